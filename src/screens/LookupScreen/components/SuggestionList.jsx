import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getLogState } from '../../../logbook'
import { selectSquareVisits } from '../../../store'
import { SPACE } from '../../../styles'
import { formatSquareLabel, joinDetails } from '../../../tools'
import { SquareRow } from '../../../ui'
import { ScreenList } from '../../components'
import { useFocusedSelector, useSetting } from '../../hooks'
import { FieldMessage } from './FieldMessage'

export function SuggestionList({ matches, onSelectMatch }) {
  const { t } = useTranslation()
  const listRef = useRef(null)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [matches])

  const locatorMessage = matches[0].kind === 'locator' && (
    <FieldMessage>
      {t('lookup.locatorOverlap', { name: matches[0].name, count: matches.length })}
    </FieldMessage>
  )
  return (
    <ScreenList
      ref={listRef}
      data={matches}
      renderItem={({ item }) => <SuggestionRow match={item} onPress={() => onSelectMatch(item)} />}
      ListHeaderComponent={locatorMessage}
      ListHeaderComponentStyle={styles.header}
      keyboardDismissMode="on-drag"
    />
  )
}

function SuggestionRow({ match, onPress }) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const { ref, kind, name, status, region, country } = match
  const visits = useFocusedSelector(state => selectSquareVisits(state, ref))
  return (
    <SquareRow
      squareRef={ref}
      logState={getLogState(visits)}
      title={kind === 'settlement' ? name : formatSquareLabel(ref, distanceUnit)}
      description={status === 'valid' ? joinDetails(region, country) : t(`common.status.${status}`)}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE } })

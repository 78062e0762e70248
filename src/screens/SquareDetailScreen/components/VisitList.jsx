import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { selectSquareVisits } from '../../../store'
import { SPACE } from '../../../styles'
import { SecondaryText, SectionHeading } from '../../../ui'
import { ScreenList, SquareFacts, SquareNotice, formatVisitCount } from '../../components'
import { useFocusedSelector } from '../../hooks'
import { SquareSummary } from './SquareSummary'
import { VisitRow } from './VisitRow'

/** The square's visits, newest first, below `map` and its summary and above its facts. */
export function VisitList({ square, map, onOpenSquare }) {
  const { t } = useTranslation()
  const visits = useFocusedSelector(state => selectSquareVisits(state, square.ref))
  const newestFirstVisits = useMemo(() => visits.slice().reverse(), [visits])
  const count = visits.length

  const header = (
    <>
      {map}
      <SquareSummary square={square} visits={visits} />
      <SquareNotice square={square} onOpenSquare={onOpenSquare} />
      {count > 0 && <SectionHeading>{formatVisitCount(count)}</SectionHeading>}
      {count === 0 && square.status === 'valid' && (
        <>
          <SectionHeading>{t('squareDetail.noVisits')}</SectionHeading>
          <SecondaryText style={styles.hint}>{t('squareDetail.noVisitsHint')}</SecondaryText>
        </>
      )}
    </>
  )
  const footer = (
    <>
      <SectionHeading>{t('squareDetail.about')}</SectionHeading>
      <SquareFacts square={square} hasSettlement={false} />
    </>
  )
  return (
    <ScreenList
      data={newestFirstVisits}
      keyExtractor={visit => visit.id}
      renderItem={renderVisit}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // With no visits there is no row to focus, and a hardware keyboard could not scroll.
      tabIndex={0}
    />
  )
}

function renderVisit({ item }) {
  return <VisitRow visit={item} />
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACE * 2 } })

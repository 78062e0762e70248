import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { parseReference } from '../../../geo'
import { SPACE } from '../../../styles'
import { formatCount, formatSquareLabel } from '../../../tools'
import { EmptyState, SegmentedControl, SquareRow } from '../../../ui'
import { ScreenList } from '../../components'
import { useSetting } from '../../hooks'

function listRefsByGoal({ needed, visited }) {
  return { log: needed, activate: needed.concat(visited).sort() }
}

/** The squares of `group` that are still to log, or still to activate, below `header`. */
export function RemainingSquareList({ group, visitsByRef, header, onOpenSquare }) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const [goal, setGoal] = useState('log')
  const refsByGoal = useMemo(() => listRefsByGoal(group.refsByState), [group])

  function renderSquare({ item: ref }) {
    const isVisited = group.refsByState.visited.includes(ref)
    const isLoggedAcrossBorder = !isVisited && ref in visitsByRef
    return (
      <SquareRow
        squareRef={ref}
        logState={isVisited ? 'visited' : 'needed'}
        title={formatSquareLabel(ref, distanceUnit)}
        description={
          isLoggedAcrossBorder
            ? t('progress.loggedElsewhere', { country: group.country })
            : parseReference(ref).areas.join(', ')
        }
        hasChevron
        onPress={() => onOpenSquare(ref)}
      />
    )
  }

  const goalOptions = Object.entries(refsByGoal).map(([value, refs]) => ({
    value,
    label: t(`progress.goal.${value}`, { total: formatCount(refs.length) })
  }))
  const listHeader = (
    <>
      {header}
      <SegmentedControl
        label={t('progress.remaining')}
        options={goalOptions}
        selectedValue={goal}
        onChange={setGoal}
      />
    </>
  )
  const completeState = (
    <EmptyState
      icon="check-decagram"
      title={t(`progress.complete.${goal}.title`)}
      body={t(`progress.complete.${goal}.body`, { name: group.name })}
    />
  )
  return (
    <ScreenList
      data={refsByGoal[goal]}
      renderItem={renderSquare}
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={completeState}
    />
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE } })

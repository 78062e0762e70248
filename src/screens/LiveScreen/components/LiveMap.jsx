import { StyleSheet } from 'react-native'

import { selectPinnedRef, selectVisitsByRef } from '../../../store'
import { SPACE } from '../../../styles'
import { GridMap } from '../../../ui'
import { useFocusedSelector } from '../../hooks'
import { isPositionCurrent } from '../isPositionCurrent'
import { NextSquarePill, PILL_AREA_HEIGHT } from './NextSquarePill'

export function LiveMap({ reading, hasBoundaryBanner }) {
  const { square, fix, isStale } = reading
  const hasPill = isPositionCurrent(reading) && !hasBoundaryBanner
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const pinnedRef = useFocusedSelector(selectPinnedRef)
  return (
    <GridMap
      centre={square}
      highlightedRef={square.ref}
      fix={isStale ? null : fix}
      pinnedRef={pinnedRef}
      visitsByRef={visitsByRef}
      isMuted={isStale}
      overlayHeight={PILL_AREA_HEIGHT}
      style={styles.map}
    >
      {hasPill && <NextSquarePill fix={fix} visitsByRef={visitsByRef} />}
    </GridMap>
  )
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: SPACE * 20 } })

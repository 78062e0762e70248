import { selectLive, selectPinnedRef, selectVisitsByRef } from '../../store'
import { GridMap } from '../../ui'
import { useFocusedSelector } from '../hooks'

function selectCurrentFix(state) {
  const { isAccurateFixExpired, lastAccurateFix } = selectLive(state)
  return isAccurateFixExpired ? null : lastAccurateFix
}

/** The map around a square, with the log, the pin and the current position. */
export function SquareMap({ squareRef, onOpenSquare, style }) {
  const fix = useFocusedSelector(selectCurrentFix)
  const pinnedRef = useFocusedSelector(selectPinnedRef)
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  return (
    <GridMap
      centreRef={squareRef}
      highlightedRef={squareRef}
      fix={fix}
      pinnedRef={pinnedRef}
      visitsByRef={visitsByRef}
      onPressSquare={onOpenSquare}
      style={style}
    />
  )
}

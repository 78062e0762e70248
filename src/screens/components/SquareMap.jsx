import { selectLastAccurateFix, selectPinnedRef, selectVisitsByRef } from '../../store'
import { GridMap } from '../../ui'
import { useFocusedSelector } from '../hooks'

/** The map around a square, with the log, the pin and the last fix. */
export function SquareMap({ squareRef, onOpenSquare, style }) {
  const fix = useFocusedSelector(selectLastAccurateFix)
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

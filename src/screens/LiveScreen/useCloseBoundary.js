import { useMemo, useState } from 'react'

import { findCloseBoundary, isMoving } from '../../geo'
import { SECOND_MS } from '../../tools'
import { isPositionCurrent } from './isPositionCurrent'

const HOLD_DURATION_MS = 10 * SECOND_MS

function isHoldActive(held, { fix, square }) {
  return (
    !isMoving(fix) &&
    square.ref === held.square.ref &&
    square.country === held.square.country &&
    Math.abs(fix.receivedAtMs - held.fix.receivedAtMs) < HOLD_DURATION_MS
  )
}

/**
 * Returns findCloseBoundary's result for `reading`, and holds it for HOLD_DURATION_MS: at the limit
 * of the margin, GPS jitter would otherwise switch the warning on and off with each fix.
 */
export function useCloseBoundary(reading) {
  const { fix, square } = reading
  const boundary = useMemo(() => fix && findCloseBoundary(fix), [fix])
  const [held, setHeld] = useState(null)
  if (boundary && held?.fix !== fix) setHeld({ boundary, fix, square })

  if (!isPositionCurrent(reading)) return null
  return boundary ?? (held && isHoldActive(held, reading) ? held.boundary : null)
}

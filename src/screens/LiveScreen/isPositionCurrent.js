import { isMoving } from '../../geo'
import { SECOND_MS } from '../../tools'

const MAX_POSITION_AGE_MS = 10 * SECOND_MS

/**
 * Tests whether `reading.fix` still says where the phone is. That ends before `reading.isStale`
 * begins if the phone was moving, as into a tunnel, or if only inaccurate fixes have followed.
 */
export function isPositionCurrent({ fix, squareAgeMs, isStale, isLowAccuracy }) {
  if (!fix || isStale) return false
  return squareAgeMs < MAX_POSITION_AGE_MS || !(isLowAccuracy || isMoving(fix))
}

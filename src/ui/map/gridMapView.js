import { SQUARE_SIZE_M } from '../../geo'
import { createView } from '../../geo/map'

const MIN_COLUMN_COUNT = 3.6
const MIN_ROW_COUNT = 1.9
const MIN_SQUARE_DP = 72
const MAX_SQUARE_DP = 160

/** Creates a view of `size` around `centre` that shows one square and part of each neighbour. */
export function createGridMapView(centre, { width, height }) {
  const fittedSquareDp = Math.min(width / MIN_COLUMN_COUNT, height / MIN_ROW_COUNT, MAX_SQUARE_DP)
  const metresPerDp = SQUARE_SIZE_M / Math.max(Math.round(fittedSquareDp), MIN_SQUARE_DP)
  return createView({ centre, metresPerDp, width, height, isStatic: true })
}

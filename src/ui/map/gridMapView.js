import { SQUARE_SIZE_M } from '../../geo'
import { createView } from '../../geo/map'

const MIN_COLUMN_COUNT = 3.6
const MIN_ROW_COUNT = 1.9
const MIN_SQUARE_DP = 72
const MAX_SQUARE_DP = 160

/**
 * Creates a view of `size` that shows the square at `centre` and part of each neighbour, above an
 * overlay that covers the bottom `overlayHeight` dp.
 */
export function createGridMapView(centre, { width, height }, overlayHeight = 0) {
  const clearHeight = height - overlayHeight
  const fittedSquareDp = Math.min(
    width / MIN_COLUMN_COUNT,
    clearHeight / MIN_ROW_COUNT,
    MAX_SQUARE_DP
  )
  const metresPerDp = SQUARE_SIZE_M / Math.max(Math.round(fittedSquareDp), MIN_SQUARE_DP)
  const northing = centre.northing - (overlayHeight / 2) * metresPerDp
  return createView({ centre: { ...centre, northing }, metresPerDp, width, height, isStatic: true })
}

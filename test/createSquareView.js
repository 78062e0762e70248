import { SQUARE_SIZE_M, getSquareOrigin } from '../src/geo'
import { createView } from '../src/geo/map'

/** Creates a view of 400 by 300 dp around the square `ref`. A square is 100 dp by default. */
export function createSquareView(ref, viewOptions) {
  const { system, easting, northing } = getSquareOrigin(ref)
  return createView({
    centre: {
      system,
      easting: easting + SQUARE_SIZE_M / 2,
      northing: northing + SQUARE_SIZE_M / 2
    },
    metresPerDp: 100,
    width: 400,
    height: 300,
    ...viewOptions
  })
}

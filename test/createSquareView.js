import { createView } from '../src/geo/map'
import { getCentreGridPoint, getSquareOrigin } from '../src/geo/squareRef'

/** Creates a view of 400 by 300 dp around the square `ref`. A square is 100 dp by default. */
export function createSquareView(ref, viewOptions) {
  const origin = getSquareOrigin(ref)
  const centre = { system: origin.system, ...getCentreGridPoint(origin) }
  return createView({ centre, metresPerDp: 100, width: 400, height: 300, ...viewOptions })
}

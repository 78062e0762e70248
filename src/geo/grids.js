import {
  AIRY_1830,
  AIRY_MODIFIED,
  WGS84,
  convertNormalToPosition,
  convertPositionToNormal,
  createHelmertShift
} from './datum'
import { createTransverseMercator } from './transverseMercator'

const GRIDS = {
  // EPSG:27700
  OSGB: {
    datum: createHelmertShift({
      ellipsoid: AIRY_1830,
      translationM: [-446.448, 125.157, -542.06],
      rotationArcsec: [-0.1502, -0.247, -0.8421],
      scalePpm: 20.4894
    }),
    projection: createTransverseMercator({
      ellipsoid: AIRY_1830,
      scaleFactor: 0.9996012717,
      trueOrigin: { lat: 49, lon: -2 },
      trueOriginGridPoint: { easting: 400000, northing: -100000 }
    })
  },
  // EPSG:29903
  IRISH: {
    datum: createHelmertShift({
      ellipsoid: AIRY_MODIFIED,
      translationM: [-482.5, 130.6, -564.6],
      rotationArcsec: [1.042, 0.214, 0.631],
      scalePpm: -8.15
    }),
    projection: createTransverseMercator({
      ellipsoid: AIRY_MODIFIED,
      scaleFactor: 1.000035,
      trueOrigin: { lat: 53.5, lon: -8 },
      trueOriginGridPoint: { easting: 200000, northing: 250000 }
    })
  },
  // EPSG:32630, UTM zone 30 north, which is on WGS84 and needs no datum shift.
  CI: {
    datum: null,
    projection: createTransverseMercator({
      ellipsoid: WGS84,
      scaleFactor: 0.9996,
      trueOrigin: { lat: 0, lon: -3 },
      trueOriginGridPoint: { easting: 500000, northing: 0 }
    })
  }
}

/** Converts a WGS84 `{ lat, lon }` to `{ easting, northing }` in metres on the grid `system`. */
export function projectToGrid(system, position) {
  const { datum, projection } = GRIDS[system]
  return projection.project(
    datum ? datum.shiftFromWgs84(position) : convertPositionToNormal(position)
  )
}

/** Converts `{ easting, northing }` in metres on the grid `system` to a WGS84 `{ lat, lon }`. */
export function unprojectFromGrid(system, gridPoint) {
  const { datum, projection } = GRIDS[system]
  const position = projection.unproject(gridPoint)
  return datum ? convertNormalToPosition(datum.shiftToWgs84(position)) : position
}

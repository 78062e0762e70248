// Datum shifts, after Ordnance Survey's "A Guide to Coordinate Systems in Great Britain".
//
// A normal is a vector `{ x, y, z }` of any length that is perpendicular to the ellipsoid. It holds
// a latitude and longitude in the form that the projection needs, with no trigonometry in between.
import { RADIANS_PER_DEGREE } from './angles'

const RADIANS_PER_ARCSECOND = RADIANS_PER_DEGREE / 3600

function createEllipsoid(semiMajorAxisM, inverseFlattening) {
  const flattening = 1 / inverseFlattening
  return { semiMajorAxisM, flattening, eccentricitySquared: flattening * (2 - flattening) }
}

export const WGS84 = createEllipsoid(6378137, 298.257223563)
export const AIRY_1830 = createEllipsoid(6377563.396, 299.3249646)
export const AIRY_MODIFIED = createEllipsoid(6377340.189, 299.3249646)

/** Converts `{ lat, lon }` to a normal of length 1. */
export function convertPositionToNormal({ lat, lon }) {
  const latRad = lat * RADIANS_PER_DEGREE
  const lonRad = lon * RADIANS_PER_DEGREE
  const cosLat = Math.cos(latRad)
  return { x: cosLat * Math.cos(lonRad), y: cosLat * Math.sin(lonRad), z: Math.sin(latRad) }
}

export function convertNormalToPosition({ x, y, z }) {
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE
  }
}

// Annex B.1, with an ellipsoid height of 0.
function convertPositionToCartesian(position, { semiMajorAxisM, eccentricitySquared }) {
  const { x, y, z } = convertPositionToNormal(position)
  const radiusM = semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * z * z)
  return { x: radiusM * x, y: radiusM * y, z: radiusM * (1 - eccentricitySquared) * z }
}

// One iteration of Annex B.2, which is within 1 mm for the heights that a datum shift produces.
// `axisOffsetM` is its term e^2 * nu * sin(latitude), written without the angle.
function convertCartesianToNormal({ x, y, z }, { semiMajorAxisM, eccentricitySquared }) {
  const axisRatioSquared = 1 - eccentricitySquared
  const axisOffsetM =
    (eccentricitySquared * semiMajorAxisM * z) /
    Math.sqrt(axisRatioSquared * (axisRatioSquared * (x * x + y * y) + z * z))
  return { x, y, z: z + axisOffsetM }
}

/**
 * Creates the seven-parameter Helmert transform of section 6.2, and its inverse. The parameters
 * go from WGS84 to the datum on `ellipsoid`; `translationM` and `rotationArcsec` are [x, y, z].
 * Each shift takes `{ lat, lon }` and returns a normal.
 */
export function createHelmertShift({ ellipsoid, translationM, rotationArcsec, scalePpm }) {
  const [translationX, translationY, translationZ] = translationM
  const [rotationX, rotationY, rotationZ] = rotationArcsec.map(
    arcseconds => arcseconds * RADIANS_PER_ARCSECOND
  )
  const scale = 1 + scalePpm / 1e6

  function shiftFromWgs84(position) {
    const { x, y, z } = convertPositionToCartesian(position, WGS84)
    const shifted = {
      x: translationX + scale * (x - rotationZ * y + rotationY * z),
      y: translationY + scale * (rotationZ * x + y - rotationX * z),
      z: translationZ + scale * (rotationX * y - rotationY * x + z)
    }
    return convertCartesianToNormal(shifted, ellipsoid)
  }

  function shiftToWgs84(position) {
    const cartesian = convertPositionToCartesian(position, ellipsoid)
    const x = (cartesian.x - translationX) / scale
    const y = (cartesian.y - translationY) / scale
    const z = (cartesian.z - translationZ) / scale
    const shifted = {
      x: x + rotationZ * y - rotationY * z,
      y: y - rotationZ * x + rotationX * z,
      z: z + rotationY * x - rotationX * y
    }
    return convertCartesianToNormal(shifted, WGS84)
  }

  return { shiftFromWgs84, shiftToWgs84 }
}

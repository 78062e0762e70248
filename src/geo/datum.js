// Datum shifts, after Ordnance Survey's "A Guide to Coordinate Systems in Great Britain".
import { RADIANS_PER_DEGREE } from './angles'

const RADIANS_PER_ARCSECOND = RADIANS_PER_DEGREE / 3600

function createEllipsoid(semiMajorAxisM, inverseFlattening) {
  const flattening = 1 / inverseFlattening
  return { semiMajorAxisM, flattening, eccentricitySquared: flattening * (2 - flattening) }
}

export const WGS84 = createEllipsoid(6378137, 298.257223563)
export const AIRY_1830 = createEllipsoid(6377563.396, 299.3249646)
export const AIRY_MODIFIED = createEllipsoid(6377340.189, 299.3249646)

// Annex B.1, with an ellipsoid height of 0.
function convertToCartesian({ lat, lon }, { semiMajorAxisM, eccentricitySquared }) {
  const latRad = lat * RADIANS_PER_DEGREE
  const lonRad = lon * RADIANS_PER_DEGREE
  const sinLat = Math.sin(latRad)
  const normalRadiusM = semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinLat * sinLat)
  const axisDistanceM = normalRadiusM * Math.cos(latRad)
  return {
    x: axisDistanceM * Math.cos(lonRad),
    y: axisDistanceM * Math.sin(lonRad),
    z: normalRadiusM * (1 - eccentricitySquared) * sinLat
  }
}

// Annex B.2. Its initial latitude is within 0.3 m for the heights that a datum shift produces, and
// one iteration brings that under 1 mm.
function convertToGeodetic({ x, y, z }, { semiMajorAxisM, eccentricitySquared }) {
  const axisDistanceM = Math.sqrt(x * x + y * y)
  const sinLat = Math.sin(Math.atan2(z, axisDistanceM * (1 - eccentricitySquared)))
  const normalRadiusM = semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinLat * sinLat)
  const latRad = Math.atan2(z + eccentricitySquared * normalRadiusM * sinLat, axisDistanceM)
  return { lat: latRad / RADIANS_PER_DEGREE, lon: Math.atan2(y, x) / RADIANS_PER_DEGREE }
}

/**
 * Creates the seven-parameter Helmert transform of section 6.2, and its inverse. The parameters
 * go from WGS84 to the datum on `ellipsoid`; `translationM` and `rotationArcsec` are [x, y, z].
 */
export function createHelmertShift({ ellipsoid, translationM, rotationArcsec, scalePpm }) {
  const [translationX, translationY, translationZ] = translationM
  const [rotationX, rotationY, rotationZ] = rotationArcsec.map(
    arcseconds => arcseconds * RADIANS_PER_ARCSECOND
  )
  const scale = 1 + scalePpm / 1e6

  function shiftFromWgs84(position) {
    const { x, y, z } = convertToCartesian(position, WGS84)
    const shifted = {
      x: translationX + scale * (x - rotationZ * y + rotationY * z),
      y: translationY + scale * (rotationZ * x + y - rotationX * z),
      z: translationZ + scale * (rotationX * y - rotationY * x + z)
    }
    return convertToGeodetic(shifted, ellipsoid)
  }

  function shiftToWgs84(position) {
    const cartesian = convertToCartesian(position, ellipsoid)
    const x = (cartesian.x - translationX) / scale
    const y = (cartesian.y - translationY) / scale
    const z = (cartesian.z - translationZ) / scale
    const shifted = {
      x: x + rotationZ * y - rotationY * z,
      y: y - rotationZ * x + rotationX * z,
      z: z + rotationY * x - rotationX * y
    }
    return convertToGeodetic(shifted, WGS84)
  }

  return { shiftFromWgs84, shiftToWgs84 }
}

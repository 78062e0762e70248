// Great-circle formulas, scaled by the WGS84 ellipsoid's local radii of curvature.
import { RADIANS_PER_DEGREE } from './angles'
import { WGS84 } from './datum'

function getCurvatureRadii(latRad) {
  const { semiMajorAxisM, eccentricitySquared } = WGS84
  const denominator = 1 - eccentricitySquared * Math.sin(latRad) ** 2
  const eastRadiusM = semiMajorAxisM / Math.sqrt(denominator)
  return { eastRadiusM, northRadiusM: (eastRadiusM * (1 - eccentricitySquared)) / denominator }
}

/** Returns `{ distanceM, bearingDeg }`: the initial true bearing, from 0 up to 360. */
export function measureBetween(from, to) {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE
  const toLatRad = to.lat * RADIANS_PER_DEGREE
  const lonOffsetRad = (to.lon - from.lon) * RADIANS_PER_DEGREE

  // The unit vector of `to`, on the east, north and up axes at `from`.
  const meridianComponent = Math.cos(toLatRad) * Math.cos(lonOffsetRad)
  const east = Math.cos(toLatRad) * Math.sin(lonOffsetRad)
  const north = Math.cos(fromLatRad) * Math.sin(toLatRad) - Math.sin(fromLatRad) * meridianComponent
  const up = Math.sin(fromLatRad) * Math.sin(toLatRad) + Math.cos(fromLatRad) * meridianComponent
  const arcRad = Math.atan2(Math.hypot(east, north), up)
  const azimuthRad = Math.atan2(east, north)

  const { eastRadiusM, northRadiusM } = getCurvatureRadii((fromLatRad + toLatRad) / 2)
  const eastM = eastRadiusM * arcRad * Math.sin(azimuthRad)
  const northM = northRadiusM * arcRad * Math.cos(azimuthRad)
  return {
    distanceM: Math.hypot(eastM, northM),
    bearingDeg: (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360
  }
}

/** Returns the position `distanceM` away from `from` on the initial true bearing `bearingDeg`. */
export function getDestination(from, { distanceM, bearingDeg }) {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE
  const { eastRadiusM, northRadiusM } = getCurvatureRadii(fromLatRad)
  const eastRad = (distanceM * Math.sin(bearingDeg * RADIANS_PER_DEGREE)) / eastRadiusM
  const northRad = (distanceM * Math.cos(bearingDeg * RADIANS_PER_DEGREE)) / northRadiusM
  const arcRad = Math.hypot(eastRad, northRad)
  const azimuthRad = Math.atan2(eastRad, northRad)

  const east = Math.sin(arcRad) * Math.sin(azimuthRad)
  const north = Math.sin(arcRad) * Math.cos(azimuthRad)
  const up = Math.cos(arcRad)
  const latRad = Math.asin(up * Math.sin(fromLatRad) + north * Math.cos(fromLatRad))
  const lonOffsetRad = Math.atan2(east, up * Math.cos(fromLatRad) - north * Math.sin(fromLatRad))
  return { lat: latRad / RADIANS_PER_DEGREE, lon: from.lon + lonOffsetRad / RADIANS_PER_DEGREE }
}

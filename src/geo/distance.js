// Great-circle formulas. Over the British Isles they are within 0.4% of the ellipsoidal distance.
import { RADIANS_PER_DEGREE } from './angles'

const EARTH_RADIUS_M = 6371008.8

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

  return {
    distanceM: EARTH_RADIUS_M * Math.atan2(Math.hypot(east, north), up),
    bearingDeg: (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360
  }
}

/** Returns the position `distanceM` away from `from` on the initial true bearing `bearingDeg`. */
export function getDestination(from, { distanceM, bearingDeg }) {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE
  const arcRad = distanceM / EARTH_RADIUS_M
  const east = Math.sin(arcRad) * Math.sin(bearingDeg * RADIANS_PER_DEGREE)
  const north = Math.sin(arcRad) * Math.cos(bearingDeg * RADIANS_PER_DEGREE)
  const up = Math.cos(arcRad)

  const latRad = Math.asin(up * Math.sin(fromLatRad) + north * Math.cos(fromLatRad))
  const lonOffsetRad = Math.atan2(east, up * Math.cos(fromLatRad) - north * Math.sin(fromLatRad))
  return { lat: latRad / RADIANS_PER_DEGREE, lon: from.lon + lonOffsetRad / RADIANS_PER_DEGREE }
}

export const RADIANS_PER_DEGREE = Math.PI / 180

/** Tests whether both angles are in range, in degrees. NaN is not. */
export function isOnEarth(lat, lon) {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
}

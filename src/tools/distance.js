import { i18n } from '../i18n'
import { formatCount } from './number'

// Below `minDistanceM` a distance is given in metres, the unit of GPS accuracy and of the grid.
const UNITS = {
  km: { lengthM: 1000, minDistanceM: 1000 },
  miles: { lengthM: 1609.344, minDistanceM: 300 }
}

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW'
]

export function formatMetres(distanceM) {
  return i18n.t('common.distance.metres', { value: formatCount(Math.round(distanceM)) })
}

/**
 * @param {'km' | 'miles'} unit
 * @returns {string} for example '12 m', '23.1 km' or '286 km'
 */
export function formatDistance(distanceM, unit) {
  const { lengthM, minDistanceM } = UNITS[unit]
  if (Math.round(distanceM) < minDistanceM) return formatMetres(distanceM)

  const distance = distanceM / lengthM
  const value = distance < 99.95 ? distance.toFixed(1) : formatCount(Math.round(distance))
  return i18n.t(`common.distance.${unit}`, { value })
}

/** Returns the nearest point of a compass with `pointCount` points: 4, 8 or 16. */
export function getCompassPoint(bearingDeg, pointCount) {
  const pointIndex = Math.round((bearingDeg / 360) * pointCount) % pointCount
  return COMPASS_POINTS[pointIndex * (COMPASS_POINTS.length / pointCount)]
}

/** @returns {string} for example '104° ESE' */
export function formatBearing(bearingDeg) {
  return `${Math.round(bearingDeg) % 360}° ${getCompassPoint(bearingDeg, 16)}`
}

/** @returns {string} for example '23.1 km · 104° ESE' */
export function formatDistanceAndBearing({ distanceM, bearingDeg }, unit) {
  return `${formatDistance(distanceM, unit)} · ${formatBearing(bearingDeg)}`
}

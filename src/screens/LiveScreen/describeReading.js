import { i18n } from '../../i18n'
import { formatAge, formatPhonetic, joinDetails } from '../../tools'
import { isPositionCurrent } from './isPositionCurrent'

function describeState(stateName) {
  return { title: i18n.t(`live.${stateName}.title`), caption: i18n.t(`live.${stateName}.caption`) }
}

function describeSquare({ status, ref, region, country, isOffshore }) {
  if (status !== 'valid') {
    return {
      title: i18n.t(`live.${status}.title`),
      caption: i18n.t(`common.statusReason.${status}`)
    }
  }
  return {
    title: joinDetails(region, country),
    caption: isOffshore ? i18n.t('live.offshoreCaption') : formatPhonetic(ref)
  }
}

function describeAge({ squareAgeMs, isLowAccuracy }) {
  if (squareAgeMs === null) return i18n.t('live.lastKnownSquare')
  return i18n.t(isLowAccuracy ? 'live.lastAccurateFix' : 'live.lastFix', {
    age: formatAge(squareAgeMs)
  })
}

/** Returns the `title` and `caption` shown under the large reference. */
export function describeReading(reading, { isLocationAvailable }) {
  if (isPositionCurrent(reading)) return describeSquare(reading.square)
  if (reading.square) return { ...describeSquare(reading.square), caption: describeAge(reading) }
  if (reading.isLowAccuracy) return describeState('inaccurate')
  return describeState(isLocationAvailable ? 'waiting' : 'unavailable')
}

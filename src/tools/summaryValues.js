import { formatGridReference, formatLocator, resolvePosition } from '../geo'
import { i18n } from '../i18n'
import { formatPhonetic } from './phonetic'
import { formatUtcTime } from './time'

function createPositionValues(ref, position) {
  const resolvedPosition = position && resolvePosition(position)
  if (resolvedPosition?.ref !== ref) return { grid: null, locator: null }
  return { grid: formatGridReference(resolvedPosition), locator: formatLocator(position) }
}

/**
 * Returns the placeholder values for `square`: { ref, status, region, country }.
 * `grid` and `locator` are null unless `position` is given and lies inside the square.
 */
export function createSummaryValues({ square, position, timeMs }) {
  return {
    ref: square.ref,
    region: square.region,
    country: square.country,
    status: i18n.t(`common.status.${square.status}`),
    time: formatUtcTime(timeMs),
    phonetic: formatPhonetic(square.ref),
    ...createPositionValues(square.ref, position)
  }
}

import { findSquareSettlement } from '../geo'
import { i18n } from '../i18n'
import { formatDistance, getCompassPoint } from './distance'

/** @returns {string | null} for example 'Chepstow' or '12.4 km NW of Lairg' */
export function formatSquareLabel(ref, distanceUnit) {
  const settlement = findSquareSettlement(ref)
  if (!settlement) return null
  if (settlement.isInside) return settlement.name
  return i18n.t('common.nearSettlement', {
    distance: formatDistance(settlement.distanceM, distanceUnit),
    direction: getCompassPoint(settlement.bearingDeg, 8),
    name: settlement.name
  })
}

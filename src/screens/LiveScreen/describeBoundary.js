import { i18n } from '../../i18n'
import { formatDistance, getCompassPoint } from '../../tools'

function formatFarSide({ kind, status, ref, country }, isNew) {
  if (status === 'roi') return i18n.t('common.status.roi')
  if (status === 'outside') return i18n.t('live.next.outside')
  if (status === 'sea') return i18n.t('live.next.sea', { ref })
  const name = kind === 'border' ? `${ref} ${country}` : ref
  return isNew ? i18n.t('live.next.new', { name }) : name
}

/** Returns the interpolation values for a result of findNextSquare, findNearestEdge or findCloseBoundary. */
export function describeBoundary(boundary, { distanceUnit, isNew = false }) {
  return {
    name: formatFarSide(boundary, isNew),
    distance: formatDistance(boundary.distanceM, distanceUnit),
    direction: i18n.t(`live.directions.${getCompassPoint(boundary.bearingDeg, 8)}`)
  }
}

// Each function takes a result of findNextSquare, findNearestEdge or findCloseBoundary.
import { i18n } from '../../i18n'
import { getCompassPoint } from '../../tools'

/** @returns {string} for example 'SY88 (new)', 'ST59 England' or 'Republic of Ireland' */
export function formatFarSide({ status, ref, country }, { hasCountry = false, isNew = false }) {
  if (status === 'roi') return i18n.t('common.status.roi')
  if (status === 'outside') return i18n.t('live.next.outside')
  if (status === 'sea') return i18n.t('live.next.sea', { ref })
  const name = hasCountry ? `${ref} ${country}` : ref
  return isNew ? i18n.t('live.next.new', { name }) : name
}

/** @returns {string} for example 'north-east' */
export function formatDirection({ bearingDeg }) {
  return i18n.t(`live.directions.${getCompassPoint(bearingDeg, 8)}`)
}

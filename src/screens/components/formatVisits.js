import { i18n } from '../../i18n'
import { getLogState } from '../../logbook'
import { formatCount, joinDetails } from '../../tools'

/** @returns {string} for example '1 visit' or '1,200 visits' */
export function formatVisitCount(count) {
  return i18n.t('common.visitCount', { count, total: formatCount(count) })
}

/** @returns {string} for example 'Not logged yet' or 'Activated · 3 visits' */
export function formatLogState(visits) {
  const logState = getLogState(visits)
  if (logState === 'needed') return i18n.t('common.notLogged')
  return joinDetails(i18n.t(`common.visitType.${logState}`), formatVisitCount(visits.length))
}

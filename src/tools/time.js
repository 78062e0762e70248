// Every `time` parameter is an ISO 8601 string or epoch milliseconds.
import { i18n } from '../i18n'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** @returns {string} for example '2027-01-06' */
export function getUtcDay(time) {
  return new Date(time).toISOString().slice(0, 10)
}

/** @returns {string} for example '14:05' */
export function formatUtcTime(time) {
  return new Date(time).toISOString().slice(11, 16)
}

function formatUtcDayAndMonth(time) {
  const date = new Date(time)
  return `${date.getUTCDate()} ${i18n.t(`common.months.${date.getUTCMonth()}`)}`
}

function getUtcYear(time) {
  return new Date(time).getUTCFullYear()
}

/** @returns {string} for example '6 Jan 2027' */
export function formatUtcDate(time) {
  return `${formatUtcDayAndMonth(time)} ${getUtcYear(time)}`
}

/** @returns {string} for example '14:05z 6 Jan 2027' */
export function formatUtcDateTime(time) {
  return `${formatUtcTime(time)}z ${formatUtcDate(time)}`
}

/** @returns {string} 'Today', 'Yesterday', '2 Jan' within the UTC year of `nowMs`, else '14 Nov 2026' */
export function formatRelativeDate(time, nowMs) {
  const day = getUtcDay(time)
  if (day === getUtcDay(nowMs)) return i18n.t('common.today')
  if (day === getUtcDay(nowMs - DAY_MS)) return i18n.t('common.yesterday')
  return getUtcYear(time) === getUtcYear(nowMs) ? formatUtcDayAndMonth(time) : formatUtcDate(time)
}

/** @returns {string} the duration in its largest whole unit, for example '14 min' */
export function formatDuration(durationMs) {
  const formatInUnit = (key, unitMs) => i18n.t(key, { count: Math.floor(durationMs / unitMs) })
  if (durationMs >= DAY_MS) return formatInUnit('common.duration.days', DAY_MS)
  if (durationMs >= HOUR_MS) return formatInUnit('common.duration.hours', HOUR_MS)
  if (durationMs >= MINUTE_MS) return formatInUnit('common.duration.minutes', MINUTE_MS)
  return formatInUnit('common.duration.seconds', SECOND_MS)
}

/** @returns {string} for example '2 s ago' */
export function formatAge(ageMs) {
  return i18n.t('common.age', { duration: formatDuration(Math.max(0, ageMs)) })
}

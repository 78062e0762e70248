// Conversions between a draft's UTC strings and the pickers' values. The calendar reads and writes
// a Date's local fields, so the UTC day is carried in those fields and never as an instant.

const TYPED_TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/
const HOURS_PER_DAY = 24
// Daylight saving time skips midnight in some time zones, but never noon.
const NOON_HOUR = 12

function formatTwoDigits(value) {
  return String(value).padStart(2, '0')
}

/** @example parsePickerDay('2027-01-06') // 6 January 2027 at noon, local time */
export function parsePickerDay(day) {
  const [year, month, dayOfMonth] = day.split('-').map(Number)
  return new Date(year, month - 1, dayOfMonth, NOON_HOUR)
}

export function formatPickerDay(date) {
  const month = formatTwoDigits(date.getMonth() + 1)
  return `${date.getFullYear()}-${month}-${formatTwoDigits(date.getDate())}`
}

/** @example parsePickerTime('14:05') // { hours: 14, minutes: 5 } */
export function parsePickerTime(time) {
  const [hours, minutes] = time.split(':').map(Number)
  return { hours, minutes }
}

export function formatPickerTime({ hours, minutes }) {
  // A hardware keyboard can enter hours of 24, which the picker displays as 00, or a fraction.
  return [hours % HOURS_PER_DAY, minutes].map(Math.floor).map(formatTwoDigits).join(':')
}

/** Returns '09:05' for '0905', '905' or '9:05', or null if `text` is not a 24-hour time. */
export function parseTypedTime(text) {
  const match = TYPED_TIME_PATTERN.exec(text.trim())
  return match && `${formatTwoDigits(match[1])}:${match[2]}`
}

import { CsvError } from './CsvError'

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december'
]
// Spreadsheets show an empty or time-only date cell as a day in 1899 or 1900.
const MIN_YEAR = 1901
// Two-digit years run from 1969, when WAB began, to 2068.
const CENTURY_PIVOT = 69

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i
const TIME_SEPARATOR_PATTERN = /^(?:t|,?\s+(?:at\s+)?)/i
const SERIAL_NUMBER_PATTERN = /^\d{5}(?:[.,]\d+)?$/
const DAY_FIRST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)/
// '27-01-06' is as likely to be year first as day first.
const AMBIGUOUS_PATTERN = /^\d\d-\d\d-\d\d(?!\d)/

// `order` is the positions of the year, month and day among the pattern's groups.
const DATE_FORMATS = [
  { pattern: /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)/, order: [1, 2, 3] },
  { pattern: /^(19\d\d|20\d\d)(\d\d)(\d\d)/, order: [1, 2, 3] },
  { pattern: DAY_FIRST_PATTERN, order: [3, 2, 1] },
  {
    pattern: /^(\d\d?)(?:st|nd|rd|th)?(?: of)?[-/.\s]*([a-z]{3,})[-/.,\s]*(\d{4}|\d\d)/i,
    order: [3, 2, 1]
  },
  { pattern: /^([a-z]{3,})\.?\s+(\d\d?)(?:st|nd|rd|th)?,?\s+(\d{4})/i, order: [3, 1, 2] }
]

/**
 * Reads the date at the start of `cell`, or throws a CsvError. Returns
 * `{ dayStartMs, timeText, isDayFirst, hasTwoDigitYear }`, where `timeText` is the rest of `cell`.
 */
export function parseDate(cell) {
  const text = cell.replace(WEEKDAY_PATTERN, '')
  const format = DATE_FORMATS.find(({ pattern }) => pattern.test(text))
  if (!format) {
    throw new CsvError(SERIAL_NUMBER_PATTERN.test(text) ? 'serialDate' : 'unreadableDate', { cell })
  }

  const match = format.pattern.exec(text)
  const [yearText, monthText, dayText] = format.order.map(groupIndex => match[groupIndex])
  const remainder = text.slice(match[0].length)
  const month = parseMonth(monthText)
  if (month === null || (remainder !== '' && !TIME_SEPARATOR_PATTERN.test(remainder))) {
    throw new CsvError('unreadableDate', { cell })
  }

  const hasTwoDigitYear = yearText.length === 2
  if (hasTwoDigitYear && AMBIGUOUS_PATTERN.test(text)) throw new CsvError('ambiguousDate', { cell })

  const year = parseYear(yearText)
  if (year < MIN_YEAR) throw new CsvError('earlyDate', { cell })

  const dayStartMs = getDayStartMs(year, month, Number(dayText))
  if (dayStartMs === null) throw new CsvError('impossibleDate', { cell })

  return {
    dayStartMs,
    timeText: remainder.replace(TIME_SEPARATOR_PATTERN, ''),
    isDayFirst: format.pattern === DAY_FIRST_PATTERN,
    hasTwoDigitYear
  }
}

/** Tests for a date, such as 01/13/2027, that exists only when its month is read first. */
export function isMonthFirstDate(cell) {
  const match = DAY_FIRST_PATTERN.exec(cell.replace(WEEKDAY_PATTERN, ''))
  if (!match) return false

  const [month, day] = [Number(match[1]), Number(match[2])]
  return day > MONTH_NAMES.length && getDayStartMs(parseYear(match[3]), month, day) !== null
}

function parseYear(text) {
  const year = Number(text)
  if (text.length > 2) return year
  return year + (year >= CENTURY_PIVOT ? 1900 : 2000)
}

function parseMonth(text) {
  if (!Number.isNaN(Number(text))) return Number(text)

  const monthIndex = MONTH_NAMES.findIndex(name => name.startsWith(text.toLowerCase()))
  return monthIndex === -1 ? null : monthIndex + 1
}

// Date.UTC rolls 30 February over into March, so the result is compared with its input.
function getDayStartMs(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day))
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : null
}

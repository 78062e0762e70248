import { MINUTE_MS } from '../../tools'
import { isIsoTime } from '../visit'
import { CsvError } from './CsvError'
import { parseDate } from './parseDate'
import { parseTime } from './parseTime'

// The device that wrote the file may have a clock slightly ahead of this one's.
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS
// visit.at has a four-digit year, which an offset could otherwise overflow.
const MAX_TIME_MS = Date.UTC(9999, 11, 31)

/**
 * Combines a row's date and time cells, or throws a CsvError. Returns `{ timeMs, assumptions }`,
 * where each assumption is a key of csvImport.assumptions.
 */
export function parseVisitTime(dateCell, timeCell, nowMs) {
  if (dateCell === '') throw new CsvError('missingDate')

  const date = parseDate(dateCell)
  const time = selectTime(date.timeText, timeCell)
  const timeMs = date.dayStartMs + (time?.sinceDayStartMs ?? 0)
  const isFuture = timeMs > Math.min(nowMs + CLOCK_TOLERANCE_MS, MAX_TIME_MS)
  // An export's own timestamps are restored even when the clock of either phone was wrong.
  if (isFuture && !isIsoTime(dateCell)) {
    throw new CsvError('futureDate', { cell: `${dateCell} ${timeCell}`.trim() })
  }

  const assumptions = []
  if (isFuture) assumptions.push('future')
  if (date.isDayFirst) assumptions.push('dayFirst')
  if (date.hasTwoDigitYear) assumptions.push('twoDigitYear')
  if (time === null) assumptions.push('midnight')
  else if (!time.hasZone) assumptions.push('utc')
  return { timeMs, assumptions }
}

function selectTime(dateCellTimeText, timeCell) {
  const dateCellTime = dateCellTimeText === '' ? null : parseTime(dateCellTimeText)
  if (timeCell === '') return dateCellTime

  const timeCellTime = parseTime(timeCell)
  // Spreadsheets and databases write a date that has no time as midnight.
  if (dateCellTime === null || dateCellTime.sinceDayStartMs === 0) return timeCellTime

  if (Math.abs(dateCellTime.sinceDayStartMs - timeCellTime.sinceDayStartMs) >= MINUTE_MS) {
    throw new CsvError('conflictingTimes', { cell: timeCell })
  }
  return dateCellTime
}

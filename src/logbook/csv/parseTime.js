import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../tools'
import { CsvError } from './CsvError'

// The groups are the clock reading, the first letter of AM or PM, and the time zone.
const TIME_PATTERN = /^([\d:.,]+)\s*(?:([ap])\.?m\.?|hrs)?\s*(.*)$/
// The groups are hours, minutes, seconds and the fraction of a second.
const CLOCK_PATTERNS = [
  /^(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?$/,
  // '0.25' is left out, because it is also a spreadsheet's number for 06:00.
  /^(\d\d|[1-9])\.(\d\d)(?:\.(\d\d))?$/,
  /^(\d\d?)(\d\d)$/,
  /^(\d\d)(\d\d)(\d\d)$/
]
const HOUR_PATTERN = /^(\d\d?)$/
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?$/
const OFFSET_MS_BY_ZONE = new Map([
  ['', 0],
  ['z', 0],
  ['utc', 0],
  ['gmt', 0],
  ['bst', HOUR_MS]
])

/**
 * Reads a time of day, or throws a CsvError. Returns `{ sinceDayStartMs, hasZone }`, measured from
 * midnight UTC: '00:30 BST' gives minus 30 minutes.
 */
export function parseTime(text) {
  const [, clockText = '', meridiem, zone = ''] = TIME_PATTERN.exec(text.toLowerCase()) ?? []
  const clockMs = parseClockMs(clockText, meridiem)
  if (clockMs === null) throw new CsvError('unreadableTime', { cell: text })

  const offsetMs = parseOffsetMs(zone)
  if (offsetMs === null) throw new CsvError('unknownZone', { cell: text })

  return { sinceDayStartMs: clockMs - offsetMs, hasZone: zone !== '' }
}

function parseClockMs(text, meridiem) {
  const patterns = meridiem ? [HOUR_PATTERN, ...CLOCK_PATTERNS] : CLOCK_PATTERNS
  const match = patterns.find(pattern => pattern.test(text))?.exec(text)
  if (!match) return null

  const hours = convertTo24Hours(Number(match[1]), meridiem)
  const minutes = Number(match[2] ?? 0)
  const seconds = Number(match[3] ?? 0)
  const milliseconds = Number((match[4] ?? '').padEnd(3, '0').slice(0, 3))
  if (hours === null || minutes > 59 || seconds > 59) return null
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS + milliseconds
}

function convertTo24Hours(hours, meridiem) {
  if (!meridiem) return hours <= 23 ? hours : null
  if (hours < 1 || hours > 12) return null
  return (hours % 12) + (meridiem === 'p' ? 12 : 0)
}

function parseOffsetMs(zone) {
  if (OFFSET_MS_BY_ZONE.has(zone)) return OFFSET_MS_BY_ZONE.get(zone)

  const match = OFFSET_PATTERN.exec(zone)
  if (!match) return null

  const offsetMs = Number(match[2]) * HOUR_MS + Number(match[3] ?? 0) * MINUTE_MS
  return match[1] === '-' ? -offsetMs : offsetMs
}

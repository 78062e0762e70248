import Papa from 'papaparse'

const COLUMN_NAMES = ['timestamp', 'latitude', 'longitude', 'accuracy_m']
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/

function parseFix(row, lineNumber) {
  function assertValidCell(columnName, isValid, description) {
    if (isValid) return
    const value = row[columnName] ?? ''
    throw new Error(`Line ${lineNumber}: ${columnName} must be ${description}, received "${value}"`)
  }

  function parseNumber(columnName) {
    const value = row[columnName] ? Number(row[columnName]) : NaN
    assertValidCell(columnName, Number.isFinite(value), 'a number')
    return value
  }

  const timeMs = ISO_TIME_PATTERN.test(row.timestamp) ? Date.parse(row.timestamp) : NaN
  assertValidCell('timestamp', Number.isFinite(timeMs), 'an ISO 8601 time with a zone')
  return {
    timeMs,
    position: { lat: parseNumber('latitude'), lon: parseNumber('longitude') },
    accuracyM: parseNumber('accuracy_m')
  }
}

/** Returns `{ timeMs, position, accuracyM }` for each row, or throws at the first invalid one. */
export function parseRoute(csvText) {
  const { data: rows, meta } = Papa.parse(csvText, {
    delimiter: ',',
    header: true,
    transform: value => value.trim()
  })
  const missingNames = COLUMN_NAMES.filter(name => !meta.fields.includes(name))
  if (missingNames.length > 0) {
    throw new Error(`The header row lacks these columns: ${missingNames.join(', ')}`)
  }

  const fixes = rows.flatMap((row, rowIndex) =>
    Object.values(row).some(Boolean) ? [parseFix(row, rowIndex + 2)] : []
  )
  if (fixes.length === 0) throw new Error('The route has no fixes')
  return fixes
}

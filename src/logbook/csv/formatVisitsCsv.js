import Papa from 'papaparse'

import { getRegion } from '../../geo'
import { FORMULA_PATTERN } from './formulas'
import { runSteps } from './steps'

export const EXPORT_COLUMN_NAMES = [
  'ref',
  'region',
  'date_utc',
  'type',
  'source',
  'lat',
  'lon',
  'accuracy_m',
  'notes'
]
const NEWLINE = '\r\n'
const VISITS_PER_STEP = 100
const SURROGATE_OR_REPLACEMENT_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF\uFFFD]/g

/** Returns RFC 4180 text: the header, then a row for each of `visits`, in the order given. */
export function formatVisitsCsv(visits) {
  return runSteps(formatVisitsCsvInSteps(visits))
}

export function* formatVisitsCsvInSteps(visits) {
  const parts = [formatRows([EXPORT_COLUMN_NAMES])]
  for (let startIndex = 0; startIndex < visits.length; startIndex += VISITS_PER_STEP) {
    yield startIndex / visits.length
    parts.push(formatRows(visits.slice(startIndex, startIndex + VISITS_PER_STEP).map(listCells)))
  }
  return parts.join('')
}

function listCells({ ref, country, at, type, source, lat, lon, accuracyM, notes }) {
  return [ref, getRegion(ref, country), at, type, source, lat, lon, accuracyM, notes]
}

function formatRows(rows) {
  const text = Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN })
  return replaceBrokenCharacters(text + NEWLINE)
}

// Import rejects a row that contains U+FFFD, which is also what UTF-8 encoding makes of an unpaired
// surrogate. Writing '?' for either keeps that visit restorable.
function replaceBrokenCharacters(text) {
  return text.replace(SURROGATE_OR_REPLACEMENT_PATTERN, match => (match.length === 2 ? match : '?'))
}

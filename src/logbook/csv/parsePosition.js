import { CsvError } from './CsvError'

const NUMBER_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/
const UNIT_PATTERN = /\s*[m°]$/i
const NO_VALUE_PATTERN = /^(?:|-|#?n\/?a|nan|null|none)$/i
const MINUS_SIGN = '\u2212'

/** Returns a row's `{ lat, lon, accuracyM }`, null where a cell is empty, or throws a CsvError. */
export function parsePosition(getCell, delimiter) {
  const lat = parseNumber(getCell('lat'), { min: -90, max: 90, errorCode: 'invalidLat' })
  const lon = parseNumber(getCell('lon'), { min: -180, max: 180, errorCode: 'invalidLon' })
  if ((lat === null) !== (lon === null)) throw new CsvError('incompletePosition')

  // Unlike a coordinate, an accuracy of '1,234' is in range whichever the comma means.
  const accuracyCell = getCell('accuracyM')
  const hasDecimalCommas = delimiter === ';' || getCell('lat').includes(',')
  if (!hasDecimalCommas && THOUSANDS_PATTERN.test(accuracyCell)) {
    throw new CsvError('ambiguousAccuracy', { cell: accuracyCell })
  }

  const accuracyM = parseNumber(accuracyCell, { min: 0, errorCode: 'invalidAccuracy' })
  return { lat, lon, accuracyM }
}

function parseNumber(cell, { min, max = Number.MAX_VALUE, errorCode }) {
  if (NO_VALUE_PATTERN.test(cell)) return null

  const text = cell.replace(UNIT_PATTERN, '').replace(',', '.').replace(MINUS_SIGN, '-')
  const number = Number(text)
  if (!NUMBER_PATTERN.test(text) || number < min || number > max) {
    throw new CsvError(errorCode, { cell })
  }
  return number
}

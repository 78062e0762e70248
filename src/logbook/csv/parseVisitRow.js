import { getCountryOfRegion, parseReference, resolvePosition } from '../../geo'
import { formatCount } from '../../tools'
import { createVisit, MAX_NOTES_LENGTH, VISIT_TYPES } from '../visit'
import { assertWellFormedRow } from './assertWellFormedRow'
import { CsvError } from './CsvError'
import { unescapeFormula } from './formulas'
import { normaliseName } from './header'
import { parsePosition } from './parsePosition'
import { parseVisitTime } from './parseVisitTime'

const TYPE_BY_NAME = new Map([
  ['', 'visited'],
  ...VISIT_TYPES.map(type => [normaliseName(type), type])
])
const SOURCE_BY_NAME = new Map([
  ['', 'manual'],
  ['manual', 'manual'],
  ['auto', 'auto'],
  ['automatic', 'auto']
])
const ERROR_CODE_BY_STATUS = { sea: 'seaSquare', roi: 'roiSquare', outside: 'outsideSquare' }

/** Returns a row's `{ visit, assumptions }`, or throws a CsvError for the first fault in it. */
export function parseVisitRow(row, header, nowMs) {
  assertWellFormedRow(row, header)
  const getRawCell = column => row.cells[header.indexByColumn[column]] ?? ''
  const getCell = column => getRawCell(column).trim()

  const square = parseSquare(getCell('ref'))
  const { timeMs, assumptions } = parseVisitTime(getCell('date'), getCell('time'), nowMs)
  const position = parsePosition(getCell, header.dialect.delimiter)
  const country = findCountry(square, getCell, position)

  const visit = createVisit({
    ref: square.ref,
    country: country ?? square.country,
    at: timeMs,
    type: parseOption(getCell('type'), TYPE_BY_NAME, 'unknownType'),
    source: parseOption(getCell('source'), SOURCE_BY_NAME, 'unknownSource'),
    notes: parseNotes(header.isPadded ? getCell('notes') : getRawCell('notes')),
    ...position
  })
  return { visit, assumptions: country ? assumptions : [...assumptions, 'largestCountry'] }
}

function parseSquare(cell) {
  if (cell === '') throw new CsvError('missingSquare')

  const square = parseReference(cell)
  if (square === null) throw new CsvError('unknownSquare', { cell })

  const { ref, status, irishGridRef } = square
  if (irishGridRef) throw new CsvError('irishGridSquare', { ref, irishGridRef })
  if (status !== 'valid') throw new CsvError(ERROR_CODE_BY_STATUS[status], { ref })
  return square
}

/** Returns null when the square is in two countries and nothing in the row says which. */
function findCountry(square, getCell, position) {
  if (square.countries.length === 1) return square.country

  const namedCountry =
    findNamedCountry(square, getCell('region')) ?? findNamedCountry(square, getCell('country'))
  if (namedCountry || position.lat === null) return namedCountry

  const { ref, country } = resolvePosition(position)
  return ref === square.ref ? country : null
}

function findNamedCountry({ areas, countries }, cell) {
  const isNamed = name => normaliseName(name) === normaliseName(cell)
  const regionCountry = getCountryOfRegion(areas.find(isNamed) ?? cell)
  return countries.find(country => country === regionCountry || isNamed(country)) ?? null
}

function parseOption(cell, optionByName, errorCode) {
  const option = optionByName.get(normaliseName(cell))
  if (option === undefined) throw new CsvError(errorCode, { cell })
  return option
}

function parseNotes(cell) {
  const notes = unescapeFormula(cell)
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new CsvError('longNotes', { length: formatCount(notes.length), limit: MAX_NOTES_LENGTH })
  }
  return notes
}

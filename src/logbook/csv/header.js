import { CsvFileError, formatExcerpt } from './CsvError'
import { isBlankCell, isBlankRow, readRows } from './readRows'

// The accepted names of each column, as normaliseName returns them. An earlier name wins.
const NAMES_BY_COLUMN = {
  ref: ['ref', 'square', 'wabsquare', 'wab', 'reference'],
  date: ['dateutc', 'date', 'datetimeutc', 'datetime'],
  time: ['timeutc', 'time', 'timegmt', 'timez', 'utc', 'gmt'],
  region: ['region', 'county'],
  country: ['country'],
  type: ['type'],
  source: ['source'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'longitude', 'long', 'lng'],
  accuracyM: ['accuracym', 'accuracy'],
  notes: ['notes', 'note', 'comments', 'comment']
}

const DELIMITERS = [',', ';', '\t', '|']
const DIALECTS = ['\n', '\r'].flatMap(newline =>
  DELIMITERS.map(delimiter => ({ delimiter, newline }))
)
const HEADER_SEARCH_LENGTH = 8192
// UTF-16 text and workbook files both decode to these when they are read as UTF-8.
const BINARY_CHARACTERS = ['\0', '\uFFFD']

/** Removes case, spaces and separators: 'Date (UTC)' and 'date_utc' are the same. */
export function normaliseName(name) {
  return name.toLowerCase().replace(/[\s_()./-]/g, '')
}

/**
 * Finds the first row that names a square column and a date column, under whichever delimiter and
 * line ending give one. Titles and a `sep=` line above it are skipped. Returns
 * `{ dialect, line, names, indexByColumn, ignoredColumnNames, isPadded }`, or throws a CsvFileError.
 * `isPadded` means that the file has spaces after its delimiters.
 */
export function* findHeaderInSteps(text) {
  const opening = text.slice(0, HEADER_SEARCH_LENGTH)
  let errorCode = null

  for (const dialect of DIALECTS) {
    for (const row of readRows(opening, dialect)) {
      const keys = row.cells.map(normaliseName)
      const hasRef = findColumnIndex(keys, 'ref') !== -1
      const hasDate = findColumnIndex(keys, 'date') !== -1
      if (hasRef && hasDate && !hasUnsplitLines(row)) return createHeader(row, keys, dialect)

      if (hasDate) errorCode = 'noSquareColumn'
      if (hasRef) errorCode ??= 'noDateColumn'
      yield 0
    }
  }

  const isBinary = BINARY_CHARACTERS.some(character => opening.includes(character))
  if (isBinary) throw new CsvFileError('notUtf8')
  if (opening.trim() === '') throw new CsvFileError('emptyFile')
  throw new CsvFileError(errorCode ?? 'noHeader')
}

/** Excludes titles, blank rows and the header, which repeats where two files were joined. */
export function isDataRow(row, header) {
  const isHeader = header.names.every((name, index) => name === row.cells[index]?.trim())
  return row.line > header.line && !isHeader && !isBlankRow(row)
}

// Split at LF, a file whose lines end in CR alone looks like one long row.
function hasUnsplitLines({ cells }) {
  return cells.some(cell => /\r(?!\n)/.test(cell))
}

function findColumnIndex(keys, column) {
  return keys.indexOf(NAMES_BY_COLUMN[column].find(name => keys.includes(name)))
}

function createHeader({ cells, line }, keys, dialect) {
  const names = cells.map(cell => cell.trim())
  const indexByColumn = {}
  for (const column of Object.keys(NAMES_BY_COLUMN)) {
    const index = findColumnIndex(keys, column)
    if (keys.lastIndexOf(keys[index]) !== index) {
      throw new CsvFileError('repeatedColumn', { line, cell: names[index] })
    }
    indexByColumn[column] = index
  }

  const usedIndexes = Object.values(indexByColumn)
  const ignoredColumnNames = names
    .filter((name, index) => !usedIndexes.includes(index) && !isBlankCell(name))
    .map(formatExcerpt)
  const isPadded = cells.some(cell => cell.startsWith(' '))
  return { dialect, line, names, indexByColumn, ignoredColumnNames, isPadded }
}

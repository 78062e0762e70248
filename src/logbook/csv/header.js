import { i18n } from '../../i18n'
import { CsvFileError, formatExcerpt } from './CsvError'
import { EXPORT_COLUMN_NAMES } from './formatVisitsCsv'
import { isBlankCell, isBlankRow, readRows } from './readRows'

// The accepted names of each column, as normaliseName returns them. An earlier name wins: beside
// 'Square', 'Ref' is a summit or a row number, and beside 'UTC', 'Time' is local time.
const NAMES_BY_COLUMN = {
  ref: ['wabsquare', 'wabref', 'square', 'wab', 'ref', 'reference'],
  date: ['dateutc', 'dategmt', 'date', 'datetimeutc', 'datetime'],
  time: ['timeutc', 'timegmt', 'timez', 'utc', 'gmt', 'time'],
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
 * `{ dialect, line, names, keys, indexByColumn, isPadded, isExport }`, or throws a CsvFileError.
 * `keys` are the normalised `names`. `isPadded` means that the file has spaces after its
 * delimiters, and `isExport` that it has exactly the columns of an export.
 */
export function* findHeaderInSteps(text) {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH)
  let errorCode = null

  for (const dialect of DIALECTS) {
    for (const row of readRows(leadingText, dialect)) {
      const keys = row.cells.map(normaliseName)
      const hasRef = hasColumn(keys, 'ref')
      const hasDate = hasColumn(keys, 'date')
      if (hasRef && hasDate && !hasUnsplitLines(row)) return createHeader(row, keys, dialect)

      if (hasDate) errorCode = 'noSquareColumn'
      if (hasRef) errorCode ??= 'noDateColumn'
      yield 0
    }
  }

  const isBinary = BINARY_CHARACTERS.some(character => leadingText.includes(character))
  if (isBinary) throw new CsvFileError('notUtf8')
  if (leadingText.trim() === '') throw new CsvFileError('emptyFile')
  throw new CsvFileError(errorCode ?? 'noHeader')
}

/** Excludes titles, blank rows and the header, which repeats where two files were joined. */
export function isDataRow(row, header) {
  const isHeader = header.keys.every((key, index) => key === normaliseName(row.cells[index] ?? ''))
  return row.line > header.line && !isHeader && !isBlankRow(row)
}

/** Refuses a data row that is a different header, since the rows below it would be misread. */
export function assertNotSecondHeader({ cells, line }) {
  const keys = cells.map(normaliseName)
  if (hasColumn(keys, 'ref') && hasColumn(keys, 'date')) {
    throw new CsvFileError('secondHeader', { line })
  }
}

/** Lists the named columns that are not imported. */
export function listIgnoredColumns({ names, indexByColumn }) {
  const usedIndexes = Object.values(indexByColumn)
  return names
    .filter((name, index) => name !== '' && !usedIndexes.includes(index))
    .map(formatExcerpt)
}

/** Lists the columns that have no name but have a value in this row. They are not imported. */
export function listUnnamedColumns({ cells }, { names }) {
  if (!names.includes('')) return []
  return cells.flatMap((cell, index) =>
    names[index] === '' && !isBlankCell(cell)
      ? i18n.t('csvImport.preview.unnamedColumn', { number: index + 1 })
      : []
  )
}

// Split at LF, a file whose lines end in CR alone looks like one long row.
function hasUnsplitLines({ cells }) {
  return cells.some(cell => /\r(?!\n)/.test(cell))
}

function findColumnIndex(keys, column) {
  return keys.indexOf(NAMES_BY_COLUMN[column].find(name => keys.includes(name)))
}

function hasColumn(keys, column) {
  return findColumnIndex(keys, column) !== -1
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

  const isPadded = cells.some(cell => cell.startsWith(' '))
  const isExport = names.join() === EXPORT_COLUMN_NAMES.join()
  return { dialect, line, names, keys, indexByColumn, isPadded, isExport }
}

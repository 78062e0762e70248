import { formatCount } from '../../tools'
import { CsvFileError } from './CsvError'
import { isDataRow } from './header'
import { readRows } from './readRows'

const MAX_IMPORT_SIZE_MB = 25
const MAX_IMPORT_ROW_COUNT = 100_000

const BYTES_PER_MB = 1_000_000
const LINES_PER_STEP = 5000

export function assertImportSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_SIZE_MB * BYTES_PER_MB) {
    throw new CsvFileError('fileTooLarge', { limit: MAX_IMPORT_SIZE_MB })
  }
}

/** Refuses too many rows before any of them is converted to a visit. */
export function* assertRowCountInSteps(text, header) {
  // Counting lines is far cheaper than parsing, and a file never has more rows than lines.
  const maxLineCount = header.line + MAX_IMPORT_ROW_COUNT
  if (!(yield* hasMoreLinesInSteps(text, header.dialect.newline, maxLineCount))) return

  let rowCount = 0
  for (const row of readRows(text, header.dialect)) {
    if (isDataRow(row, header)) rowCount++
    if (rowCount > MAX_IMPORT_ROW_COUNT) {
      throw new CsvFileError('tooManyRows', { limit: formatCount(MAX_IMPORT_ROW_COUNT) })
    }
    yield 0
  }
}

function* hasMoreLinesInSteps(text, newline, maxLineCount) {
  let offset = 0
  for (let lineCount = 1; lineCount <= maxLineCount; lineCount++) {
    const newlineOffset = text.indexOf(newline, offset)
    if (newlineOffset === -1) return false

    offset = newlineOffset + 1
    if (lineCount % LINES_PER_STEP === 0) yield 0
  }
  return offset < text.length
}

import { formatCount } from '../../tools'
import { CsvFileError } from './CsvError'
import { findLineEnd } from './readRows'

const MAX_SIZE_MB = 25
const MAX_ROW_COUNT = 100_000
const BYTES_PER_MB = 1_000_000
const LINES_PER_STEP = 500

export function assertImportSize(sizeBytes) {
  if (sizeBytes > MAX_SIZE_MB * BYTES_PER_MB) {
    throw new CsvFileError('fileTooLarge', { limit: MAX_SIZE_MB })
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new CsvFileError('tooManyRows', { limit: formatCount(MAX_ROW_COUNT) })
  }
}

/**
 * Refuses too many rows without parsing them, by counting the lines that start outside quotes and
 * contain a digit. A stray quote hides rows from this estimate, so the parser counts again.
 */
export function* assertEstimatedRowCountInSteps(text, header) {
  let rowCount = 0
  let isInsideQuotes = false
  for (let offset = 0, line = 1; offset < text.length; line++) {
    const lineText = text.slice(offset, findLineEnd(text, offset, header.dialect.newline))
    offset += lineText.length

    if (line > header.line && !isInsideQuotes && /\d/.test(lineText)) rowCount++
    assertRowCount(rowCount)

    const quoteCount = lineText.split('"').length - 1
    if (quoteCount % 2 === 1) isInsideQuotes = !isInsideQuotes
    if (line % LINES_PER_STEP === 0) yield 0
  }
}

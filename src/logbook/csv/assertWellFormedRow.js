import { parseReference } from '../../geo'
import { CsvError } from './CsvError'
import { isBlankCell } from './readRows'

/** Throws a CsvError when the cells of `row` are not the ones that the file's author wrote. */
export function assertWellFormedRow(row, header) {
  const { cells, hasBrokenQuotes } = row
  if (hasBrokenQuotes) throw new CsvError('brokenQuotes')
  if (cells.some(cell => cell.includes('\uFFFD'))) throw new CsvError('undecodableRow')
  if (!cells.slice(header.names.length).every(isBlankCell)) throw new CsvError('tooManyCells')

  // An export has every cell in every row, and its notes can hold any text.
  if (header.isExport) assertNotTruncated(row, header)
  else assertNoQuotedRows(row, header)
}

// A date or a number that is cut short can still be valid: '2027-01-1', '-2'.
function assertNotTruncated({ cells, hasLineEnding }, { names }) {
  if (!hasLineEnding && cells.length < names.length) throw new CsvError('truncatedRow')
}

// Two stray quotes, such as ditto marks, make one valid cell of all the rows between them.
function assertNoQuotedRows({ cells, line }, header) {
  const quotedLines = cells.flatMap(cell => cell.split(header.dialect.newline).slice(1))
  if (quotedLines.some(lineText => isVisitLine(lineText, header))) {
    throw new CsvError('quotedRows', { line, lastLine: line + quotedLines.length })
  }
}

function isVisitLine(lineText, { dialect, indexByColumn }) {
  const cells = lineText.split(dialect.delimiter)
  const hasDate = /\d/.test(cells[indexByColumn.date] ?? '')
  return hasDate && parseReference(cells[indexByColumn.ref] ?? '') !== null
}

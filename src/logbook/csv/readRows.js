import Papa from 'papaparse'

const BLOCK_LENGTH = 4096

/**
 * Generates every row of `text`, blank ones included, as
 * `{ cells, line, endOffset, hasBrokenQuotes, hasLineEnding }`. `line` is the physical line on
 * which the row starts, counted from 1. Papa Parse gets a block of lines at a time, so no single
 * call is long.
 */
export function* readRows(text, { delimiter, newline }) {
  let offset = 0
  let line = 1
  while (offset < text.length) {
    // Papa Parse drops a leading byte order mark without counting it in `meta.cursor`.
    if (text[offset] === Papa.BYTE_ORDER_MARK) {
      offset++
      continue
    }
    for (const { cells, source, errorCode } of parseBlock(text, offset, { delimiter, newline })) {
      offset += source.length
      yield {
        cells,
        line,
        endOffset: offset,
        hasBrokenQuotes: errorCode !== undefined,
        hasLineEnding: source.endsWith(newline)
      }
      line += source.match(/\r\n?|\n/g)?.length ?? 0
    }
  }
}

export function isBlankRow({ cells, hasBrokenQuotes }) {
  return !hasBrokenQuotes && cells.every(isBlankCell)
}

export function isBlankCell(cell) {
  return cell.trim() === ''
}

/** Returns at least one row, starting at `offset`. Only the last can have an `errorCode`. */
function parseBlock(text, offset, dialect, minLength = BLOCK_LENGTH) {
  const endOffset = findLineEnd(text, offset + minLength, dialect.newline)
  const rows = parseUntilError(text.slice(offset, endOffset), dialect)
  const { source, errorCode } = rows[rows.length - 1]
  if (errorCode === undefined) return rows

  const wellFormedRows = rows.slice(0, -1)
  const isCutByBlockEnd = errorCode === 'MissingQuotes' && endOffset < text.length
  if (isCutByBlockEnd) {
    return rows.length > 1 ? wellFormedRows : parseBlock(text, offset, dialect, minLength * 2)
  }

  // A stray quote swallows the lines after it. Ending the row at its first line recovers them.
  const firstLine = source.slice(0, findLineEnd(source, 0, dialect.newline))
  return [...wellFormedRows, { cells: [], source: firstLine, errorCode }]
}

function parseUntilError(block, dialect) {
  const rows = []
  let cursor = 0
  Papa.parse(block, {
    ...dialect,
    step({ data, errors, meta }, parser) {
      const source = block.slice(cursor, meta.cursor)
      cursor = meta.cursor
      rows.push({ cells: removeCarriageReturn(data, source), source, errorCode: errors[0]?.code })
      if (errors.length > 0) parser.abort()
    }
  })
  return rows
}

// Splitting at LF reads CRLF, LF and a mixture alike, but leaves the CR on an unquoted last cell.
function removeCarriageReturn(cells, source) {
  const lastCell = cells[cells.length - 1]
  const hasCarriageReturn = lastCell.endsWith('\r') && !source.trimEnd().endsWith('\r"')
  return hasCarriageReturn ? [...cells.slice(0, -1), lastCell.replace(/\r+$/, '')] : cells
}

export function findLineEnd(text, offset, newline) {
  const newlineOffset = text.indexOf(newline, offset)
  return newlineOffset === -1 ? text.length : newlineOffset + 1
}

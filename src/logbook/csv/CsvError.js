import { i18n } from '../../i18n'

const MAX_EXCERPT_LENGTH = 40

/** A fault in imported text. `code` is a key of csvImport.errors, and `message` is for the user. */
export class CsvError extends Error {
  constructor(code, { cell = '', ...values } = {}) {
    super(i18n.t(`csvImport.errors.${code}`, { cell: formatExcerpt(cell), ...values }))
    this.code = code
  }
}

/** A fault that makes the whole file unusable. `line` is null when no single line is the cause. */
export class CsvFileError extends CsvError {
  constructor(code, { line = null, ...values } = {}) {
    super(code, { line, ...values })
    this.line = line
  }
}

export function formatExcerpt(cell) {
  const excerpt = cell.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ')
  return cell.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt
}

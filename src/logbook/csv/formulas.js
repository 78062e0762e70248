/**
 * Text that a spreadsheet would run, which an export prefixes with an apostrophe. The pattern also
 * matches such text behind apostrophes, so that `=1` and `'=1` stay distinct in the file.
 */
export const FORMULA_PATTERN = /^'*(?:\s*[=+\-@]|[\t\r])/

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text
}

import { CsvError, CsvFileError } from './CsvError'
import { createDuplicateTest } from './duplicates'
import {
  assertNotSecondHeader,
  findHeaderInSteps,
  isDataRow,
  listIgnoredColumns,
  listUnnamedColumns
} from './header'
import { assertEstimatedRowCountInSteps, assertImportSize, assertRowCount } from './limits'
import { isMonthFirstDate } from './parseDate'
import { parseVisitRow } from './parseVisitRow'
import { readRows } from './readRows'
import { runSteps } from './steps'

/**
 * Reads the visits in CSV `text`. docs/csv.md gives the rules.
 *
 * @param {object} options.visitsByRef the log, for finding duplicates; empty by default
 * @param {number} options.nowMs the current time, for finding future dates; by default, none is
 * @returns {{
 *   visits: object[],
 *   errors: { line: ?number, code: string, message: string }[],
 *   isRefused: boolean,
 *   duplicateCount: number,
 *   squareCount: number,
 *   timeRange: ?{ firstAt: string, lastAt: string },
 *   assumptions: string[],
 *   ignoredColumnNames: string[]
 * }} `visits` are the new ones, in file order; `squareCount` and `timeRange` describe them. A
 *   refused file has no visits and one error.
 */
export function parseVisitsCsv(text, options) {
  return runSteps(parseVisitsCsvInSteps(text, options))
}

export function* parseVisitsCsvInSteps(text, { visitsByRef = {}, nowMs = Infinity } = {}) {
  try {
    // UTF-8 takes at least one byte for each UTF-16 code unit.
    assertImportSize(text.length)
    const header = yield* findHeaderInSteps(text)
    yield* assertEstimatedRowCountInSteps(text, header)
    return yield* parseRowsInSteps(text, header, { visitsByRef, nowMs })
  } catch (error) {
    if (!(error instanceof CsvFileError)) throw error
    return { ...createResult(), isRefused: true, errors: [describeError(error, error.line)] }
  }
}

function* parseRowsInSteps(text, header, { visitsByRef, nowMs }) {
  const result = createResult()
  const isDuplicate = createDuplicateTest(visitsByRef)
  const assumptions = new Set()
  const ignoredColumnNames = new Set(listIgnoredColumns(header))
  const refs = new Set()
  let rowCount = 0

  for (const row of readRows(text, header.dialect)) {
    yield row.endOffset / text.length
    if (!isDataRow(row, header)) continue
    rowCount++
    assertRowCount(rowCount)
    listUnnamedColumns(row, header).forEach(name => ignoredColumnNames.add(name))

    const { visit, error, assumptions: rowAssumptions } = tryParseRow(row, header, nowMs)
    rowAssumptions?.forEach(assumption => assumptions.add(assumption))
    if (error) {
      result.errors.push(error)
    } else if (isDuplicate(visit)) {
      result.duplicateCount++
    } else {
      result.visits.push(visit)
      result.timeRange = extendTimeRange(result.timeRange, visit.at)
      refs.add(visit.ref)
    }
  }

  return {
    ...result,
    squareCount: refs.size,
    assumptions: [...assumptions],
    ignoredColumnNames: [...ignoredColumnNames]
  }
}

function createResult() {
  return {
    visits: [],
    errors: [],
    isRefused: false,
    duplicateCount: 0,
    squareCount: 0,
    timeRange: null,
    assumptions: [],
    ignoredColumnNames: []
  }
}

function tryParseRow(row, header, nowMs) {
  try {
    return parseVisitRow(row, header, nowMs)
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    // A row with either fault always fails above, so accepted rows need no check.
    assertNotSecondHeader(row)
    assertNotMonthFirst(row, header)
    return { error: describeError(error, row.line) }
  }
}

function assertNotMonthFirst({ cells, line }, header) {
  const cell = cells[header.indexByColumn.date]?.trim() ?? ''
  if (isMonthFirstDate(cell)) throw new CsvFileError('monthFirstDate', { line, cell })
}

function describeError({ code, message }, line) {
  return { line, code, message }
}

function extendTimeRange(timeRange, at) {
  const { firstAt = at, lastAt = at } = timeRange ?? {}
  return { firstAt: at < firstAt ? at : firstAt, lastAt: at > lastAt ? at : lastAt }
}

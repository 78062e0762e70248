import { readFileSync } from 'node:fs'

import Papa from 'papaparse'

/** Reads a CSV file that has a header row, as one object of strings for each row. */
export function readCsv(path) {
  return Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data
}

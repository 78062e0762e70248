import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { readCsv } from '../readCsv'

const OUTPUT_DIRECTORY = join(__dirname, '../../src/data')

/** Reads the features of a GeoJSON FeatureCollection, which may be gzipped. */
export function readFeatures(sourceDirectory, filename) {
  const contents = readFileSync(join(sourceDirectory, filename))
  return JSON.parse(filename.endsWith('.gz') ? gunzipSync(contents) : contents).features
}

export function readRows(sourceDirectory, filename) {
  return readCsv(join(sourceDirectory, filename))
}

/** Writes `table` as compact JSON to `filename`, which is relative to src/data. */
export function writeTable(filename, table) {
  const path = join(OUTPUT_DIRECTORY, filename)
  const text = `${JSON.stringify(table)}\n`
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, text)
  console.log(`  ${filename}: ${Math.ceil(Buffer.byteLength(text) / 1000)} kB`)
}

import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'

import { readText } from './files.mjs'

export function assertExists(path) {
  assert.ok(existsSync(path), `${path} does not exist`)
}

export function assertContains(path, expectedText) {
  assert.ok(readText(path).includes(expectedText), `${path} must contain ${expectedText}`)
}

export function assertSameMembers(actualValues, expectedValues) {
  assert.deepEqual(actualValues.toSorted(), expectedValues.toSorted())
}

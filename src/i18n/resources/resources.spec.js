import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { BRITISH_ENGLISH } from '.'

const SOURCE_DIRECTORY = join(__dirname, '../..')
const SECTION_NAMES = Object.keys(BRITISH_ENGLISH).join('|')
const KEY_REFERENCE_PATTERN = new RegExp(`(['\`])((?:${SECTION_NAMES})\\.[^\`]*?)\\1`, 'g')

function listKeys(resource, path = []) {
  if (typeof resource === 'string') return [path.join('.').replace(/_(zero|one|other)$/, '')]
  return Object.entries(resource).flatMap(([name, child]) => listKeys(child, [...path, name]))
}

/** Returns a RegExp for each key in the source code, in which an interpolated part matches any name. */
function listKeyPatterns() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /(?<!\.spec)\.jsx?$/.test(path))
    .flatMap(path => [
      ...readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').matchAll(KEY_REFERENCE_PATTERN)
    ])
    .map(match => new RegExp(`^${match[2].replace(/\$\{.*?\}/g, '\\w+')}$`))
}

describe('the British English resources', () => {
  const keys = listKeys(BRITISH_ENGLISH)
  const patterns = listKeyPatterns()

  it('define every key that the source code uses', () => {
    expect(patterns.filter(pattern => !keys.some(key => pattern.test(key)))).toEqual([])
  })

  it('hold no unused key', () => {
    expect(keys.filter(key => !patterns.some(pattern => pattern.test(key)))).toEqual([])
  })
})

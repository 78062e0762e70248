// Paths are relative to the repository root, where npm runs its scripts.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { XMLParser, XMLValidator } from 'fast-xml-parser'
import { parse as parsePlist } from 'plist'

// Every element is an array, whether it occurs once or several times.
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute
})

export function readText(path) {
  return readFileSync(path, 'utf8')
}

export function readJson(path) {
  return JSON.parse(readText(path))
}

function readWellFormedXml(path) {
  const text = readText(path)
  const { err: error } = XMLValidator.validate(text)
  assert.ok(!error, `${path}:${error?.line}: ${error?.msg}`)
  return text
}

export function readXml(path) {
  return xmlParser.parse(readWellFormedXml(path))
}

export function readPlist(path) {
  return parsePlist(readWellFormedXml(path))
}

export function listFiles(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter(path => path.endsWith(suffix))
    .map(path => join(directory, path))
}

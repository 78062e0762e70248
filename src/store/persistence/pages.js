// A page is { key, visitsById: Map }. It is stored as a JSON array with one visit on each line, so
// that a syntax error costs one visit and not the page.
import { findInvalidVisitField } from '../../logbook/visit'
import { parseJson } from './json'

export const PAGE_KIND = 'visits'
export const MAX_PAGE_SIZE = 500
export const EMPTY_PAGE_TEXT = '[]'
// Marks the key of a page whose import could not check the whole log for duplicates.
export const UNCHECKED_KEY_SUFFIX = ':unchecked'

export function formatPage(page) {
  const lines = Array.from(page.visitsById.values(), visit => JSON.stringify(visit))
  return `[\n${lines.join(',\n')}\n]`
}

// A corrupt page is never overwritten: its valid visits move to this key. Once the key exists the
// corrupt page is ignored, so that a visit deleted since then does not return.
function getReplacementKey(key) {
  return `${key}:recovered`
}

function parseLines(text) {
  return text.split('\n').map(line => parseJson(line.replace(/,$/, '')))
}

function parseVisits(text) {
  if (text === null) return { visits: [], isIntact: false }

  const value = parseJson(text)
  const isArray = Array.isArray(value)
  const candidates = isArray ? value : parseLines(text)
  const visits = candidates.filter(candidate => findInvalidVisitField(candidate) === null)
  return { visits, isIntact: isArray && visits.length === candidates.length }
}

function listPageVisits(pages) {
  return pages.flatMap(page => Array.from(page.visitsById.values()))
}

export function isUncheckedPage(page) {
  return page.key.includes(UNCHECKED_KEY_SUFFIX)
}

// An export has no ids, so an imported copy is recognised by its content.
function getContentKey({ ref, country, at, type, source, notes }) {
  return `${ref} ${country} ${at} ${type} ${source} ${notes}`
}

function removeImportedCopies(pages) {
  const uncheckedPages = pages.filter(isUncheckedPage)
  if (uncheckedPages.length === 0) return

  const checkedPages = pages.filter(page => !isUncheckedPage(page))
  const contentKeys = new Set(listPageVisits(checkedPages).map(getContentKey))
  for (const page of uncheckedPages) {
    page.visitsById.forEach(visit => {
      if (!contentKeys.has(getContentKey(visit))) return
      page.visitsById.delete(visit.id)
      page.hasDuplicates = true
    })
  }
}

/** Returns the writable pages in `entries`, their visits, and the entries that are damaged. */
export function parsePages(entries) {
  const keys = new Set(entries.map(entry => entry.key))
  const visitIds = new Set()
  const pages = []
  const damagedEntries = []

  for (const entry of entries) {
    const { visits, isIntact } = parseVisits(entry.text)
    const replacementKey = getReplacementKey(entry.key)
    if (!isIntact) damagedEntries.push(entry)
    if (visits.length === 0 || keys.has(replacementKey)) continue

    const visitsById = new Map()
    for (const visit of visits) {
      if (visitIds.has(visit.id)) continue
      visitIds.add(visit.id)
      visitsById.set(visit.id, visit)
    }
    pages.push({
      key: isIntact ? entry.key : replacementKey,
      visitsById,
      hasDuplicates: visitsById.size < visits.length
    })
  }
  removeImportedCopies(pages)
  return { pages, visits: listPageVisits(pages), damagedEntries }
}

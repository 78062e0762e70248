// A page is { key, visitsById: Map }. It is stored as a JSON array with one visit on each line, so
// that a syntax error costs one visit and not the page.
import { findInvalidVisitField } from '../../logbook/visit'
import { parseJson } from './json'

export const PAGE_KIND = 'visits'
export const MAX_PAGE_SIZE = 500
export const EMPTY_PAGE_TEXT = '[]'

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

/** Returns the writable pages in `entries`, their visits, and the entries that are damaged. */
export function parsePages(entries) {
  const keys = new Set(entries.map(entry => entry.key))
  const allVisitsById = new Map()
  const pages = []
  const damagedEntries = []

  for (const entry of entries) {
    const { visits, isIntact } = parseVisits(entry.text)
    const replacementKey = getReplacementKey(entry.key)
    if (!isIntact) damagedEntries.push(entry)
    if (visits.length === 0 || keys.has(replacementKey)) continue

    const visitsById = new Map()
    for (const visit of visits) {
      if (allVisitsById.has(visit.id)) continue
      allVisitsById.set(visit.id, visit)
      visitsById.set(visit.id, visit)
    }
    pages.push({
      key: isIntact ? entry.key : replacementKey,
      visitsById,
      hasDuplicates: visitsById.size < visits.length
    })
  }
  return { pages, visits: Array.from(allVisitsById.values()), damagedEntries }
}

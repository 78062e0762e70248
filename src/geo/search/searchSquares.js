import { unprojectFromGrid } from '../grids'
import { isReferencePrefix, normaliseRefText, parseReference } from '../parseReference'
import { resolvePosition } from '../resolvePosition'
import { listValidRefs } from '../squareTable'
import { formatCoordinates, isCoordinatesPrefix, parseCoordinates } from './coordinates'
import { isGridReferencePrefix, parseGridReference } from './gridReference'
import { isLocatorPrefix, parseLocator, listLocatorSquares } from './locator'
import { searchSettlements } from './settlementSearch'

function createMatch(kind, { ref, status, region, country }, name, position = null) {
  return { ref, kind, name, region, country, status, position }
}

function matchReference(query) {
  const square = parseReference(query)
  return square ? [createMatch('reference', square, square.ref)] : null
}

function matchGridReference(query) {
  const gridReference = parseGridReference(query)
  if (!gridReference) return null

  // The position gives the country in a border square, and the square on the grid that WAB uses
  // there: a British grid reference in Belfast is in an Irish Grid square.
  const position = unprojectFromGrid(gridReference.system, gridReference)
  const resolved = resolvePosition(position)
  const isResolved =
    resolved.status === 'valid' &&
    (resolved.ref === gridReference.ref || resolved.system !== gridReference.system)
  const square = isResolved ? resolved : parseReference(gridReference.ref)
  return [createMatch('gridReference', square, gridReference.name, position)]
}

function matchCoordinates(query) {
  const position = parseCoordinates(query)
  if (!position) return null

  const resolved = resolvePosition(position)
  if (!resolved.ref) return []
  return [createMatch('coordinates', resolved, formatCoordinates(position), position)]
}

function matchLocator(query) {
  const locator = parseLocator(query)
  if (!locator) return null
  return listLocatorSquares(locator).map(square => createMatch('locator', square, locator.name))
}

function suggestSettlements(query) {
  return searchSettlements(query).map(({ name, lat, lon, ...settlement }) =>
    createMatch('settlement', { ...settlement, status: 'valid' }, name, { lat, lon })
  )
}

function suggestReferences(query) {
  const prefix = normaliseRefText(query)
  if (prefix === '' || !isReferencePrefix(prefix)) return []

  const refPattern = new RegExp(`^${prefix}\\d`)
  return listValidRefs()
    .filter(ref => refPattern.test(ref))
    .flatMap(matchReference)
}

// Two grid letters probably start a reference. A single letter more often starts a name.
function listSuggestions(query) {
  const references = suggestReferences(query)
  const settlements = suggestSettlements(query)
  return query.trim().length > 1 ? [...references, ...settlements] : [...settlements, ...references]
}

/**
 * Lists the squares that `query` could mean, best first, as
 * `{ ref, kind, name, region, country, status, position }`.
 *
 * `kind` is 'reference', 'gridReference', 'coordinates', 'locator' or 'settlement', and `name` is
 * what was matched, in its standard form. `region` is a settlement's own, or else the square's.
 * `position` is null for a reference or a locator, which name an area.
 */
export function searchSquares(query) {
  return (
    matchReference(query) ??
    matchGridReference(query) ??
    matchCoordinates(query) ??
    matchLocator(query) ??
    listSuggestions(query)
  )
}

/**
 * Says why searchSquares has no match for `query`:
 * - 'roi' or 'outside' when it is a position with that status
 * - 'reference', 'gridReference', 'locator' or 'coordinates' when it is the start of one
 * - 'unknown' otherwise
 */
export function classifyUnmatchedQuery(query) {
  const position = parseCoordinates(query) ?? parseLocator(query)?.centre
  if (position) return resolvePosition(position).status
  if (isReferencePrefix(query)) return 'reference'
  if (isGridReferencePrefix(query)) return 'gridReference'
  if (isLocatorPrefix(query)) return 'locator'
  if (isCoordinatesPrefix(query)) return 'coordinates'
  return 'unknown'
}

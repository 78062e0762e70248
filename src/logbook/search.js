import { normaliseRefText } from '../geo'
import { countSquaresByRegion, listLoggedSquares } from './loggedSquares'

/**
 * Returns the squares whose reference starts with `query`, then those whose region contains it:
 * 'ST' lists ST59 before the squares of Staffordshire. Each group keeps its order.
 */
function filterByQuery(loggedSquares, query) {
  const regionText = query.trim().toLowerCase()
  if (regionText === '') return loggedSquares

  const refPrefix = normaliseRefText(query)
  const refMatches = []
  const regionMatches = []
  for (const loggedSquare of loggedSquares) {
    if (loggedSquare.ref.startsWith(refPrefix)) {
      refMatches.push(loggedSquare)
    } else if (loggedSquare.region.toLowerCase().includes(regionText)) {
      regionMatches.push(loggedSquare)
    }
  }
  return refMatches.concat(regionMatches)
}

/** Returns the items in `region`, or all of them when `region` is null. */
function filterByRegion(items, region) {
  return region === null ? items : items.filter(item => item.region === region)
}

/**
 * Returns what the Logbook shows for a filter: `{ squares, totals, regionCounts }`.
 * `regionCounts` ignores `region`, so that another region can be chosen.
 */
export function searchLogbook(loggedSquares, { query = '', region = null } = {}) {
  const queryMatches = filterByQuery(loggedSquares, query)
  const squares = filterByRegion(queryMatches, region)
  const regionCounts = countSquaresByRegion(queryMatches)
  const totals = {
    squareCount: squares.length,
    activatedCount: squares.filter(loggedSquare => loggedSquare.isActivated).length,
    regionCount: filterByRegion(regionCounts, region).length
  }
  return { squares, totals, regionCounts }
}

/** Lists the logged squares that the Logbook shows for `filter`: `{ query, region }`. */
export function listMatchingSquares(visitsByRef, filter) {
  return searchLogbook(listLoggedSquares(visitsByRef), filter).squares
}

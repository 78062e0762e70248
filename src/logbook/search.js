import { countLogbookTotals, countSquaresByRegion, listLoggedSquares } from './loggedSquares'
import { compareVisitTimes } from './visit'

/**
 * Returns the squares whose reference starts with `query`, then those whose region contains it:
 * 'ST' lists ST59 before the squares of Staffordshire. Each group keeps its order.
 */
function filterByQuery(loggedSquares, query) {
  const regionText = query.trim().toLowerCase()
  if (regionText === '') return loggedSquares

  const refPrefix = query.replace(/\s/g, '').toUpperCase()
  const refMatches = []
  const regionMatches = []
  for (const loggedSquare of loggedSquares) {
    if (loggedSquare.ref.startsWith(refPrefix)) refMatches.push(loggedSquare)
    else if (loggedSquare.region.toLowerCase().includes(regionText))
      regionMatches.push(loggedSquare)
  }
  return refMatches.concat(regionMatches)
}

/** Returns the squares in `region`, or all of them when `region` is null. */
function filterByRegion(loggedSquares, region) {
  if (region === null) return loggedSquares
  return loggedSquares.filter(loggedSquare => loggedSquare.region === region)
}

/**
 * Returns what the Logbook shows for a filter: `{ squares, totals, regionCounts }`.
 * `regionCounts` ignores `region`, so that another region can be chosen.
 */
export function searchLogbook(loggedSquares, { query = '', region = null } = {}) {
  const queryMatches = filterByQuery(loggedSquares, query)
  const squares = filterByRegion(queryMatches, region)
  return {
    squares,
    totals: countLogbookTotals(squares),
    regionCounts: countSquaresByRegion(queryMatches)
  }
}

/** Lists, oldest first, every visit to the squares that the Logbook shows for the filter. */
export function listMatchingVisits(visitsByRef, filter) {
  const { squares } = searchLogbook(listLoggedSquares(visitsByRef), filter)
  return squares.flatMap(loggedSquare => loggedSquare.visits).sort(compareVisitTimes)
}

// A logged square is one row of the Logbook: { ref, region, firstVisitAt, isActivated, visits }.
import { getVisitRegion, isActivated } from './squareVisits'

// The store replaces only a changed square's array, so a saved visit rebuilds one logged square.
const loggedSquareByVisits = new WeakMap()

function getLoggedSquare(visits) {
  let loggedSquare = loggedSquareByVisits.get(visits)
  if (!loggedSquare) {
    const firstVisit = visits[0]
    loggedSquare = {
      ref: firstVisit.ref,
      // A stored square has no region if a later square table no longer lists it.
      region: getVisitRegion(firstVisit) ?? '',
      firstVisitAt: firstVisit.at,
      isActivated: isActivated(visits),
      visits
    }
    loggedSquareByVisits.set(visits, loggedSquare)
  }
  return loggedSquare
}

export function listLoggedSquares(visitsByRef) {
  return Object.keys(visitsByRef).map(ref => getLoggedSquare(visitsByRef[ref]))
}

// Each comparator uses `<` directly: sorting a full log calls it over 30,000 times, and
// localeCompare on Hermes calls into the operating system.
const COMPARATORS = {
  newest(first, second) {
    if (first.firstVisitAt > second.firstVisitAt) return -1
    return first.firstVisitAt === second.firstVisitAt && first.ref < second.ref ? -1 : 1
  },
  square(first, second) {
    return first.ref < second.ref ? -1 : 1
  },
  region(first, second) {
    if (first.region < second.region) return -1
    return first.region === second.region && first.ref < second.ref ? -1 : 1
  }
}

export const SORT_ORDERS = Object.keys(COMPARATORS)

/** Returns a sorted copy. `sortOrder` is one of SORT_ORDERS. */
export function sortLoggedSquares(loggedSquares, sortOrder) {
  return loggedSquares.slice().sort(COMPARATORS[sortOrder])
}

/** Returns `{ region, squareCount }` for each region, with the largest count first. */
export function countSquaresByRegion(loggedSquares) {
  const squareCountByRegion = new Map()
  for (const { region } of loggedSquares) {
    if (region) squareCountByRegion.set(region, (squareCountByRegion.get(region) ?? 0) + 1)
  }
  return Array.from(squareCountByRegion, ([region, squareCount]) => ({ region, squareCount })).sort(
    (first, second) =>
      second.squareCount - first.squareCount || (first.region < second.region ? -1 : 1)
  )
}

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

// localeCompare on Hermes calls into the operating system for every comparison.
function compareStrings(first, second) {
  if (first === second) return 0
  return first < second ? -1 : 1
}

const COMPARATORS = {
  newest: (first, second) =>
    compareStrings(second.firstVisitAt, first.firstVisitAt) ||
    compareStrings(first.ref, second.ref),
  square: (first, second) => compareStrings(first.ref, second.ref),
  region: (first, second) =>
    compareStrings(first.region, second.region) || compareStrings(first.ref, second.ref)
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
      second.squareCount - first.squareCount || compareStrings(first.region, second.region)
  )
}

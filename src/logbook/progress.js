// A group is a set of valid squares of one `kind`: a 'country', a 'largeSquare' or a 'region'.
import { COUNTRIES, getRegion, listValidSquares } from '../geo'
import { filterVisitsByCountry, isActivated } from './squareVisits'

// Each function lists the groups that a square is in. A group counts only the visits made in its
// `country`, or all of them when that is null.
const MEMBERSHIP_RULES = {
  country: square => square.countries.map(country => ({ name: country, country })),
  largeSquare: square => [{ name: square.letters, country: null }],
  region: square =>
    square.countries.map(country => ({ name: getRegion(square.ref, country), country }))
}

export const PROGRESS_GROUP_KINDS = Object.keys(MEMBERSHIP_RULES)

const groupsByKind = {}

function compareGroups(first, second) {
  const countryOrder = COUNTRIES.indexOf(first.country) - COUNTRIES.indexOf(second.country)
  return countryOrder || (first.name < second.name ? -1 : 1)
}

function createGroups(kind) {
  const groupByName = new Map()
  for (const square of listValidSquares()) {
    for (const { name, country } of MEMBERSHIP_RULES[kind](square)) {
      if (!groupByName.has(name)) groupByName.set(name, { name, country, squares: [] })
      groupByName.get(name).squares.push(square)
    }
  }
  return Array.from(groupByName.values()).sort(compareGroups)
}

/** Returns 'needed', 'visited' or 'activated' for a square with these `visits`. */
export function getLogState(visits) {
  if (visits.length === 0) return 'needed'
  return isActivated(visits) ? 'activated' : 'visited'
}

/**
 * Lists `{ kind, name, country, refsByState, loggedCount, activatedCount, totalCount }` for each
 * group of `kind`, in order of country and then name. `loggedCount` includes activated squares.
 */
export function listGroupProgress(visitsByRef, kind) {
  groupsByKind[kind] ??= createGroups(kind)
  return groupsByKind[kind].map(({ name, country, squares }) => {
    const refsByState = { needed: [], visited: [], activated: [] }
    for (const square of squares) {
      const visits = visitsByRef[square.ref] ?? []
      const countedVisits = country ? filterVisitsByCountry(visits, square, country) : visits
      refsByState[getLogState(countedVisits)].push(square.ref)
    }
    return {
      kind,
      name,
      country,
      refsByState,
      loggedCount: squares.length - refsByState.needed.length,
      activatedCount: refsByState.activated.length,
      totalCount: squares.length
    }
  })
}

/** Returns the totals over all valid squares, in which a two-country square counts once. */
export function getProgress(visitsByRef) {
  const largeSquares = listGroupProgress(visitsByRef, 'largeSquare')
  const sumCounts = countName => largeSquares.reduce((sum, group) => sum + group[countName], 0)
  return {
    overall: {
      loggedCount: sumCounts('loggedCount'),
      activatedCount: sumCounts('activatedCount'),
      totalCount: sumCounts('totalCount')
    },
    loggedLargeSquareCount: largeSquares.filter(group => group.loggedCount > 0).length
  }
}

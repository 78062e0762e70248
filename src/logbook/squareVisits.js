// `visitsByRef` is { [ref]: Visit[] }, in which each array is oldest first and never empty.
import { getRegion } from '../geo'

export function isActivated(visits) {
  return visits.some(visit => visit.type === 'activated')
}

/** Returns the largest region of the visit's square in the visit's country. */
export function getVisitRegion(visit) {
  return getRegion(visit.ref, visit.country)
}

/** Counts the squares whose first visit is on `utcDay`, for example '2027-01-06'. */
export function countNewSquaresOnDay(visitsByRef, utcDay) {
  return Object.values(visitsByRef).filter(visits => visits[0].at.startsWith(utcDay)).length
}

/**
 * Returns `{ country, logStatus }` for each country of `square`. `logStatus` is 'activated',
 * 'visited' or 'unlogged'. A visit with no country counts in the square's largest.
 */
export function listCountryLogStatuses(square, visits) {
  return square.countries.map(country => {
    const countryVisits = visits.filter(visit => (visit.country ?? square.country) === country)
    return { country, logStatus: getLogStatus(countryVisits) }
  })
}

function getLogStatus(visits) {
  if (visits.length === 0) return 'unlogged'
  return isActivated(visits) ? 'activated' : 'visited'
}

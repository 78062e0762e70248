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

/** Returns the visits to `square` in `country`. One with no country is in the square's largest. */
export function filterVisitsByCountry(visits, square, country) {
  if (square.countries.length === 1) return visits
  return visits.filter(visit => (visit.country ?? square.country) === country)
}

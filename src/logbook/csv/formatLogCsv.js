import { compareVisitTimes } from '../visit'
import { formatVisitsCsvInSteps } from './formatVisitsCsv'

const ISO_DAY_LENGTH = '2027-01-06'.length

/** Formats every visit of `loggedSquares`, oldest first. */
export function* formatLogCsvInSteps(loggedSquares) {
  const visits = yield* sortVisitsInSteps(loggedSquares)
  return yield* formatVisitsCsvInSteps(visits)
}

// A bucket sort by day, because one Array.sort of a large log would block several frames.
function* sortVisitsInSteps(loggedSquares) {
  const visitsByDay = {}
  for (const { visits } of loggedSquares) {
    for (const visit of visits) {
      const day = visit.at.slice(0, ISO_DAY_LENGTH)
      visitsByDay[day] ??= []
      visitsByDay[day].push(visit)
    }
    yield 0
  }

  const sortedVisits = []
  for (const day of Object.keys(visitsByDay).sort()) {
    visitsByDay[day].sort(compareVisitTimes).forEach(visit => sortedVisits.push(visit))
    yield 0
  }
  return sortedVisits
}

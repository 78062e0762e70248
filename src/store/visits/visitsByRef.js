// Immutable updates of { [ref]: Visit[] }. Each array is oldest first and never empty, and the
// array of an unchanged square keeps its identity, which persistence and the screens rely on.
import { compareVisitTimes } from '../../logbook/visit'

/** Adds `visits`, whose ids must be new. */
export function insertVisits(visitsByRef, visits) {
  const changedVisitsByRef = {}
  for (const visit of visits) {
    changedVisitsByRef[visit.ref] ??= visitsByRef[visit.ref]?.slice() ?? []
    changedVisitsByRef[visit.ref].push(visit)
  }
  Object.values(changedVisitsByRef).forEach(squareVisits => squareVisits.sort(compareVisitTimes))
  return { ...visitsByRef, ...changedVisitsByRef }
}

export function upsertVisit(visitsByRef, visit) {
  const squareVisits = visitsByRef[visit.ref]?.slice() ?? []
  const index = squareVisits.findIndex(({ id }) => id === visit.id)
  if (index === -1) squareVisits.push(visit)
  else squareVisits[index] = visit
  return { ...visitsByRef, [visit.ref]: squareVisits.sort(compareVisitTimes) }
}

export function removeVisit(visitsByRef, visit) {
  const squareVisits = visitsByRef[visit.ref]?.filter(({ id }) => id !== visit.id) ?? []
  const nextVisitsByRef = { ...visitsByRef, [visit.ref]: squareVisits }
  if (squareVisits.length === 0) delete nextVisitsByRef[visit.ref]
  return nextVisitsByRef
}

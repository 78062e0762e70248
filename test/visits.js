import { createVisit } from '../src/logbook'
import { insertVisits } from '../src/store/visits/visitsByRef'

const FIRST_VISIT_MS = Date.parse('2026-06-01T00:00:00Z')

/** A visit whose id is `visit-<index>`. Visits sort in the order of their indexes. */
export function createIndexedVisit(index, fields) {
  const at = FIRST_VISIT_MS + index * 60_000
  return createVisit({ id: `visit-${index}`, ref: 'SP28', at, ...fields })
}

export function createIndexedVisits(count, firstIndex = 0) {
  return Array.from({ length: count }, (_, offset) => createIndexedVisit(firstIndex + offset))
}

/** Returns a log in the store's form. Each argument is one visit's fields, and needs only `ref`. */
export function createVisitsByRef(...visitFields) {
  return insertVisits(
    {},
    visitFields.map((fields, index) => createIndexedVisit(index, fields))
  )
}

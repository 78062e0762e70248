import { nanoid } from 'nanoid/non-secure'

import { isReferencePrefix } from '../geo'

export const VISIT_TYPES = ['visited', 'activated', 'worked_from']
export const MAX_NOTES_LENGTH = 500

const REF_PATTERN = /^[A-Z]{1,2}\d\d$/
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/

// Loading validates every visit, so each of the few grid letter prefixes is looked up only once.
const legalLetters = new Set()

export function isSquareRef(value) {
  if (typeof value !== 'string' || !REF_PATTERN.test(value)) return false

  const letters = value.slice(0, -2)
  if (!legalLetters.has(letters) && isReferencePrefix(letters)) legalLetters.add(letters)
  return legalLetters.has(letters)
}

export function isIsoTime(value) {
  return (
    typeof value === 'string' && ISO_TIME_PATTERN.test(value) && !Number.isNaN(Date.parse(value))
  )
}

function isNullOrInRange(value, min, max) {
  return value === null || (Number.isFinite(value) && value >= min && value <= max)
}

/** Returns the name of the first invalid field of `visit`, or null when all are valid. */
export function findInvalidVisitField(visit) {
  if (typeof visit?.id !== 'string' || visit.id === '') return 'id'
  if (!isSquareRef(visit.ref)) return 'ref'
  if (visit.country !== null && typeof visit.country !== 'string') return 'country'
  if (!isIsoTime(visit.at)) return 'at'
  if (!VISIT_TYPES.includes(visit.type)) return 'type'
  if (visit.source !== 'auto' && visit.source !== 'manual') return 'source'
  if (!isNullOrInRange(visit.lat, -90, 90)) return 'lat'
  if (!isNullOrInRange(visit.lon, -180, 180)) return 'lon'
  if (!isNullOrInRange(visit.accuracyM, 0, Infinity)) return 'accuracyM'
  if (typeof visit.notes !== 'string' || visit.notes.length > MAX_NOTES_LENGTH) return 'notes'
  return null
}

export function assertValidVisit(visit) {
  const fieldName = findInvalidVisitField(visit)
  if (fieldName !== null) {
    throw new RangeError(`visit.${fieldName} is invalid, received ${visit?.[fieldName]}`)
  }
}

/**
 * Creates a Visit. `ref` and `at` (an ISO string or epoch ms) are required.
 * Throws a RangeError that names the first invalid field.
 */
export function createVisit({
  id = nanoid(),
  ref,
  country = null,
  at,
  type = 'visited',
  source = 'manual',
  lat = null,
  lon = null,
  accuracyM = null,
  notes = ''
}) {
  const isoTime = Number.isFinite(at) || isIsoTime(at) ? new Date(at).toISOString() : at
  const visit = { id, ref, country, at: isoTime, type, source, lat, lon, accuracyM, notes }
  assertValidVisit(visit)
  return visit
}

/** Orders visits oldest first. ISO times in UTC sort chronologically as strings. */
export function compareVisitTimes(first, second) {
  if (first.at === second.at) return 0
  return first.at < second.at ? -1 : 1
}

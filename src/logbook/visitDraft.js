// A draft holds a visit's editable fields: { country, day, time, type, notes }.
// `day` ('2027-01-06') and `time` ('14:05') are in UTC.
import { parseReference } from '../geo'
import { formatUtcTime, getUtcDay } from '../tools'
import { MAX_NOTES_LENGTH } from './visit'

export function createVisitDraft(visit) {
  return {
    country: visit.country ?? parseReference(visit.ref).country,
    day: getUtcDay(visit.at),
    time: formatUtcTime(visit.at),
    type: visit.type,
    notes: visit.notes
  }
}

export function hasDraftChanges(visit, draft) {
  return Object.entries(createVisitDraft(visit)).some(([name, value]) => draft[name] !== value)
}

function getDraftIsoTime(visit, { day, time }) {
  // The draft has no seconds, so the visit's are kept unless its time was changed.
  const isTimeUnchanged = time === formatUtcTime(visit.at)
  return isTimeUnchanged ? visit.at.replace(getUtcDay(visit.at), day) : `${day}T${time}:00.000Z`
}

/** Returns the name of the draft's invalid field ('day', 'time' or 'notes'), or null. */
export function findInvalidDraftField(visit, draft, nowMs) {
  const isoTime = getDraftIsoTime(visit, draft)
  // A visit that was logged while the clock was ahead stays editable.
  if (isoTime !== visit.at && Date.parse(isoTime) > nowMs) {
    return draft.day > getUtcDay(nowMs) ? 'day' : 'time'
  }
  return draft.notes.length > MAX_NOTES_LENGTH ? 'notes' : null
}

/** Returns `visit` with the draft's fields. Its id, source and coordinates are kept. */
export function applyVisitDraft(visit, draft) {
  const { country, type, notes } = draft
  return { ...visit, country, at: getDraftIsoTime(visit, draft), type, notes }
}

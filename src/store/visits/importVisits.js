/**
 * Stores `visits` in one transaction, and only then adds them to the state. Rejects, having changed
 * nothing, when a visit is invalid, an id is already in the log or the write fails.
 * `onProgress` receives a fraction from 0 to 1.
 */
export function importVisits(visits, { onProgress } = {}) {
  return (dispatch, getState, { persistence }) => persistence.importVisits(visits, onProgress)
}

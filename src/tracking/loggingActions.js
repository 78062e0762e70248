import { createVisit } from '../logbook/visit'
import {
  markSquareAlerted,
  saveVisit,
  selectLive,
  selectSettings,
  selectSquareVisits
} from '../store'
import { getUtcDay } from '../tools'
import { isRecent, resolveFix } from './fixes'
import { getLiveReading } from './liveReading'

const DOUBLE_TAP_WINDOW_MS = 3000

function createVisitAtFix(fix, { source, timeMs }) {
  const { ref, country } = resolveFix(fix)
  const { lat, lon, accuracyM } = fix
  return createVisit({ ref, country, at: timeMs, type: 'visited', source, lat, lon, accuracyM })
}

/** Log now. Returns the visit, or null for a double tap or a square that cannot be logged. */
export function logCurrentSquare() {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getTimeMs()
    const { canLog, fix, square } = getLiveReading(selectLive(getState()), nowMs)
    if (!canLog) return null

    const isDoubleTap = selectSquareVisits(getState(), square.ref).some(
      ({ source, at }) =>
        source === 'manual' && isRecent(Date.parse(at), nowMs, DOUBLE_TAP_WINDOW_MS)
    )
    if (isDoubleTap) return null

    const visit = createVisitAtFix(fix, { source: 'manual', timeMs: nowMs })
    dispatch(saveVisit(visit))
    return visit
  }
}

/** Records the entry into a square that `fix` has confirmed. Returns { isNew, isLogged }. */
export function logSquareEntry(fix) {
  return (dispatch, getState) => {
    const state = getState()
    const { ref } = resolveFix(fix)
    const visits = selectSquareVisits(state, ref)
    const utcDay = getUtcDay(fix.receivedAtMs)

    const isNew = visits.length === 0 && !selectLive(state).alertedRefs[ref]
    const isLogged =
      selectSettings(state).autoLog &&
      !visits.some(({ source, at }) => source === 'auto' && getUtcDay(at) === utcDay)

    if (isLogged) {
      dispatch(saveVisit(createVisitAtFix(fix, { source: 'auto', timeMs: fix.receivedAtMs })))
    }
    if (isNew) dispatch(markSquareAlerted(ref))
    return { isNew, isLogged }
  }
}

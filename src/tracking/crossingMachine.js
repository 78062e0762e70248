import { isAccurateFix, isRecent, resolveFix } from './fixes'

/**
 * The state machine's one transition. `fix.receivedAtMs` is its only source of time.
 *
 * Returns `changes` to the live state, and `crossing`: null, or `{ square, isSquareEntry }` when
 * the fix completes a dwell. A crossing that enters no square is a change of country inside one,
 * or a move to somewhere that cannot be logged: sea, offshore, ROI or outside WAB.
 */
export function applyFix(live, fix, dwellSec) {
  if (!isAccurateFix(fix)) return { changes: { lastFix: fix }, crossing: null }

  const square = resolveFix(fix)
  const isContinuous = isContinuation(live, fix)
  const isSameStay = isContinuous && resolveFix(live.lastAccurateFix).ref === square.ref
  const positionChanges = {
    lastFix: fix,
    lastAccurateFix: fix,
    isAccurateFixExpired: false,
    staySinceMs: isSameStay ? live.staySinceMs : fix.receivedAtMs
  }
  if (!live.watching) return { changes: positionChanges, crossing: null }

  const { changes, crossing } = advanceDwell(
    { ...live, candidate: isContinuous ? live.candidate : null },
    { square, nowMs: fix.receivedAtMs, dwellSec }
  )
  return { changes: { ...positionChanges, ...changes }, crossing }
}

/** False after a restart, a gap of FIX_TIMEOUT_MS, or a backward change of the clock. */
function isContinuation(live, fix) {
  return !live.isAccurateFixExpired && isRecent(live.lastAccurateFix.receivedAtMs, fix.receivedAtMs)
}

// Everywhere that cannot be logged is confirmed as a null ref, so that coming back from there to
// the same square is an entry.
function getDwellTarget({ status, ref, country, isOffshore }) {
  if (status === 'valid' && !isOffshore) return { ref, country }
  return { ref: null, country: status === 'roi' ? 'Republic of Ireland' : null }
}

function advanceDwell({ confirmedRef, confirmedCountry, candidate }, { square, nowMs, dwellSec }) {
  const { ref, country } = getDwellTarget(square)

  if (ref === confirmedRef && country === confirmedCountry) {
    return { changes: { candidate: null }, crossing: null }
  }
  // The candidate has no country, so that a border winding through a square does not delay its
  // dwell.
  if (candidate === null || candidate.ref !== ref) {
    return { changes: { candidate: { ref, sinceMs: nowMs } }, crossing: null }
  }
  if (nowMs - candidate.sinceMs < dwellSec * 1000) return { changes: {}, crossing: null }

  return {
    changes: { candidate: null, confirmedRef: ref, confirmedCountry: country },
    crossing: { square, isSquareEntry: ref !== null && ref !== confirmedRef }
  }
}

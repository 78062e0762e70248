import { selectLive, selectSquareVisits } from '../store'
import { FIX_TIMEOUT_MS, isAccurateFix, resolveFix } from './fixes'

// A screen's nowMs comes from its last tick, so it can be slightly older than the last fix.
const MAX_TICK_LAG_MS = 5000

/** Null when there is no fix, or when the clock has gone back to before it. */
function getFixAgeMs(fix, nowMs) {
  if (!fix || fix.receivedAtMs - nowMs > MAX_TICK_LAG_MS) return null
  return Math.max(0, nowMs - fix.receivedAtMs)
}

function isCurrentAge(ageMs) {
  return ageMs !== null && ageMs < FIX_TIMEOUT_MS
}

/**
 * What may be shown about the position at nowMs.
 *
 * `fix`, `square` and `squareAgeMs` describe the last accurate fix, and `isStale` says that it is
 * no longer current. `accuracyM` and `fixAgeMs` describe the last fix of any accuracy.
 */
export function getLiveReading(live, nowMs) {
  const fix = live.lastAccurateFix
  const lastFix = live.lastFix ?? fix
  const square = resolveFix(fix)
  const fixAgeMs = getFixAgeMs(lastFix, nowMs)
  const squareAgeMs = getFixAgeMs(fix, nowMs)
  const isSquareCurrent = !live.isAccurateFixExpired && isCurrentAge(squareAgeMs)
  const isLowAccuracy = isCurrentAge(fixAgeMs) && !isAccurateFix(lastFix)

  return {
    status: square && (isSquareCurrent || isLowAccuracy) ? square.status : 'nofix',
    square,
    fix,
    accuracyM: lastFix?.accuracyM ?? null,
    fixAgeMs,
    squareAgeMs,
    isLowAccuracy,
    isStale: square !== null && !isSquareCurrent,
    canLog: isSquareCurrent && square.status === 'valid'
  }
}

/** True when the current square is valid and has no visit from outside the present stay. */
export function selectIsNewSquare(state) {
  const { lastAccurateFix, staySinceMs } = selectLive(state)
  const square = resolveFix(lastAccurateFix)
  if (square?.status !== 'valid') return false

  const stayEndMs = lastAccurateFix.receivedAtMs + FIX_TIMEOUT_MS
  return selectSquareVisits(state, square.ref).every(visit => {
    const visitTimeMs = Date.parse(visit.at)
    return staySinceMs !== null && visitTimeMs >= staySinceMs && visitTimeMs < stayEndMs
  })
}

import { POSITIONS, ROUTES } from './positions'

const DORSET = POSITIONS['Near Dorchester']
const DRIVING_EAST = { accuracyM: 6, headingDeg: 84, speedMps: 20 }
const NOT_YET_ASKED = { location: 'denied', backgroundLocation: 'denied', notifications: 'denied' }
const ALL_BLOCKED = { location: 'blocked', backgroundLocation: 'blocked', notifications: 'blocked' }

/** With no `?scenario=`: a drive, with a log that the browser keeps across reloads. */
export const DEFAULT_SCENARIO = {
  route: ROUTES['Weymouth to Carlisle'],
  isWatching: true,
  isPersistent: true
}

/**
 * Every field is optional. `fix` repeats each second; `pastFix` was received once, `ageMin` ago.
 * `answers` are the replies to permission prompts, and `storedEntries` are raw storage keys.
 */
export const SCENARIOS = {
  'first-run': { fix: DORSET, permissions: NOT_YET_ASKED, settings: { onboarded: false } },
  'first-run-refusing': {
    fix: DORSET,
    permissions: NOT_YET_ASKED,
    answers: ALL_BLOCKED,
    settings: { onboarded: false }
  },
  empty: { fix: DORSET },
  'sample-log': { fix: DORSET, visitCount: 260 },
  'large-log': { fix: DORSET, visitCount: 5000 },
  driving: {
    fix: { ...DORSET, ...DRIVING_EAST },
    visitCount: 260,
    isWatching: true,
    pinnedRef: 'SZ07'
  },
  'new-square': {
    fix: { ...DORSET, ...DRIVING_EAST },
    isWatching: true,
    settings: { dwellSec: 0 }
  },
  'near-edge': { fix: { ...POSITIONS['Chepstow, by a grid line'], accuracyM: 18 } },
  belfast: { fix: POSITIONS.Belfast },
  jersey: { fix: POSITIONS.Jersey },
  offshore: { fix: POSITIONS['Offshore, by Cromer'] },
  sea: { fix: { ...POSITIONS['Open sea'], headingDeg: 185, speedMps: 9 }, isWatching: true },
  roi: { fix: { ...POSITIONS.Dundalk, headingDeg: 15, speedMps: 30 } },
  outside: { fix: POSITIONS.Paris },
  'no-fix': { pinnedRef: 'SZ07' },
  stale: { pastFix: { ...DORSET, ageMin: 14 }, pinnedRef: 'SZ07' },
  'low-accuracy': { pastFix: { ...DORSET, ageMin: 3 }, fix: { ...DORSET, accuracyM: 240 } },
  'permission-denied': {
    fix: DORSET,
    pastFix: { ...DORSET, ageMin: 14 },
    permissions: ALL_BLOCKED
  },
  approximate: { fix: { ...DORSET, accuracyM: 3000 }, permissions: { location: 'approximate' } },
  'foreground-only': {
    fix: DORSET,
    permissions: { backgroundLocation: 'denied' },
    isWatching: true
  },
  'location-off': { fix: DORSET, isLocationEnabled: false },
  'damaged-storage': {
    fix: DORSET,
    visitCount: 260,
    storedEntries: { 'v1:visits:1:damaged': '[{"id":"a","ref":"SY' }
  }
}

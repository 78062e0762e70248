import { createRuntime } from '../src/runtime'
import {
  importVisits,
  pinSquare,
  recordFix,
  selectSettings,
  setWatching,
  updateSettings
} from '../src/store'
import { MINUTE_MS } from '../src/tools'
import { createBrowserServices } from './browserServices'
import { startReceiver } from './receiver'
import { createSampleVisits } from './sampleVisits'

function createPastFix({ lat, lon, ageMin }) {
  const receivedAtMs = Date.now() - ageMin * MINUTE_MS
  const timestamp = new Date(receivedAtMs).toISOString()
  return {
    lat,
    lon,
    accuracyM: 6,
    timestamp,
    source: 'gps',
    headingDeg: null,
    speedMps: null,
    receivedAtMs
  }
}

async function seedStore({ dispatch }, { settings, visitCount, pinnedRef, pastFix, isWatching }) {
  if (visitCount)
    await dispatch(importVisits(createSampleVisits({ count: visitCount, endMs: Date.now() })))
  if (pinnedRef) dispatch(pinSquare(pinnedRef))
  if (pastFix) dispatch(recordFix({ lastAccurateFix: createPastFix(pastFix) }))
  if (isWatching) dispatch(setWatching(true))
  dispatch(updateSettings({ onboarded: true, ...settings }))
}

/** Starts the real runtime on fake services, in the state that `scenario` describes. */
export async function startPreview(scenario) {
  const services = createBrowserServices(scenario)
  services.permissions.setStatus(scenario.permissions)
  services.permissions.setAnswers(scenario.answers)
  services.location.isEnabled = scenario.isLocationEnabled ?? true

  const runtime = createRuntime(services)
  const { store } = runtime
  await runtime.ready
  // A persistent scenario is seeded only on its first load.
  if (!selectSettings(store.getState()).onboarded) await seedStore(store, scenario)

  const receiver = startReceiver(services.location)
  if (scenario.route) receiver.playRoute(scenario.route)
  if (scenario.fix) receiver.holdFix(scenario.fix)
  return { runtime, store, services, receiver }
}

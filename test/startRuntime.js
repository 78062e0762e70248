import { createRuntime } from '../src/runtime'
import { importVisits, setWatching, updateSettings } from '../src/store'
import { MAX_PAGE_SIZE } from '../src/store/persistence/pages'
import { createFakeServices } from './fakes'

// One page at a time, because a larger import waits for the clock between its pages.
async function addVisits(store, visits) {
  for (let startIndex = 0; startIndex < visits.length; startIndex += MAX_PAGE_SIZE) {
    await store.dispatch(importVisits(visits.slice(startIndex, startIndex + MAX_PAGE_SIZE)))
  }
}

/**
 * Starts the real runtime on fake services: in the foreground, with every permission granted,
 * unless the options say otherwise. `services` replaces some or all of the fakes.
 */
export async function startRuntime({
  settings,
  visits = [],
  permissions,
  isWatching,
  isForeground,
  services: overrides
} = {}) {
  const services = createFakeServices(overrides)
  if (permissions) services.permissions.setStatus(permissions)
  if (isForeground !== undefined) services.appState.setForeground(isForeground)

  const runtime = createRuntime(services)
  const { store } = runtime
  await runtime.ready

  if (settings) store.dispatch(updateSettings(settings))
  await addVisits(store, visits)
  if (isWatching !== undefined) store.dispatch(setWatching(isWatching))
  await runtime.flush()
  return { runtime, store, ...services }
}

/** Starts a runtime with watching on, and emits fixes at `position` for `durationSec`. */
export async function startWatchAt(position, { durationSec, ...options }) {
  const app = await startRuntime({ isWatching: true, ...options })
  await app.location.emitFixes(position, { durationSec })
  return app
}

/** Ends a runtime as process death does, with no flush, and starts another on the same phone. */
export function restartRuntime({ runtime, clock, permissions, storage }, options) {
  runtime.stop()
  return startRuntime({ ...options, services: { clock, permissions, storage } })
}

import { selectPermissions } from '../store'
import { tryServiceCall } from './tryServiceCall'
import { createWatchContent } from './watchContent'

/** Android's foreground service, whose notification shows the current square. */
export function createForegroundService({ store, services }) {
  const { appState, clock, watchNotification } = services
  let shouldRun = false
  let shownDisplayKey = null
  // Each step waits for the previous one, whose outcome decides between start, update and stop.
  let queue = Promise.resolve()

  // Android discards a notification posted without permission, so a grant must post it again.
  function getDisplayKey({ title, body }) {
    return [title, body, selectPermissions(store.getState()).notifications].join()
  }

  async function startService() {
    // Checked here, not when queued: Android refuses a start from the background.
    if (!appState.isForeground()) return

    const content = createWatchContent(store.getState(), clock.getTimeMs())
    const displayKey = getDisplayKey(content)
    const hasStarted = await tryServiceCall('watchNotification.start', () =>
      watchNotification.start(content)
    )
    if (hasStarted) shownDisplayKey = displayKey
  }

  async function updateService() {
    const content = createWatchContent(store.getState(), clock.getTimeMs())
    const displayKey = getDisplayKey(content)
    if (displayKey === shownDisplayKey) return

    const hasUpdated = await tryServiceCall('watchNotification.update', () =>
      watchNotification.update(content)
    )
    if (hasUpdated) shownDisplayKey = displayKey
  }

  async function stopService() {
    if (shownDisplayKey === null) return
    shownDisplayKey = null
    await tryServiceCall('watchNotification.stop', () => watchNotification.stop())
  }

  function reconcileService() {
    if (!shouldRun) return stopService()
    return shownDisplayKey === null ? startService() : updateService()
  }

  return {
    isRunning: () => shownDisplayKey !== null,

    /** Starts or stops the service, or brings its text up to date. */
    setRunning(nextShouldRun) {
      shouldRun = nextShouldRun
      queue = queue.then(reconcileService)
    }
  }
}

import { i18n } from '../i18n'
import { selectIsLocationDisabled, selectLive, selectPermissions } from '../store'
import { formatAreaLabel } from './areaLabel'
import { getLiveReading } from './liveReading'
import { tryServiceCall } from './tryServiceCall'

function formatSquareTitle(square) {
  const { ref, status, isOffshore } = square
  const statusLabel = i18n.t(`common.status.${status}`)
  if (ref === null) return statusLabel
  if (status !== 'valid') return i18n.t('notifications.watch.title', { ref, detail: statusLabel })

  const detail = isOffshore ? i18n.t('notifications.offshore') : formatAreaLabel(square)
  return i18n.t('notifications.watch.title', { ref, detail })
}

function formatTitle({ square, isStale }, isLocationDisabled) {
  if (isLocationDisabled) return i18n.t('notifications.watch.locationOff')
  return square && !isStale ? formatSquareTitle(square) : i18n.t('notifications.watch.waiting')
}

function formatBody({ square, isStale }) {
  return isStale && square.ref
    ? i18n.t('notifications.watch.lastSquare', { ref: square.ref })
    : i18n.t('notifications.watch.body')
}

/** Android's foreground service, whose notification shows the current square. */
export function createForegroundService({ store, services }) {
  const { appState, clock, watchNotification } = services
  let shouldRun = false
  let shownDisplayKey = null
  // Each step waits for the previous one, whose outcome decides between start, update and stop.
  let queue = Promise.resolve()

  function createContent() {
    const state = store.getState()
    const reading = getLiveReading(selectLive(state), clock.getTimeMs())
    return {
      title: formatTitle(reading, selectIsLocationDisabled(state)),
      body: formatBody(reading),
      stopLabel: i18n.t('notifications.watch.stop')
    }
  }

  // Android discards a notification posted without permission, so a grant must post it again.
  function getDisplayKey({ title, body }) {
    return [title, body, selectPermissions(store.getState()).notifications].join()
  }

  async function startService() {
    // Checked here, not when queued: Android refuses a start from the background.
    if (!appState.isForeground()) return

    const content = createContent()
    const displayKey = getDisplayKey(content)
    const hasStarted = await tryServiceCall('watchNotification.start', () =>
      watchNotification.start(content)
    )
    if (hasStarted) shownDisplayKey = displayKey
  }

  async function updateService() {
    const content = createContent()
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

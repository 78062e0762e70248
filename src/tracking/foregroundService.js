import { i18n } from '../i18n'
import { selectIsLocationDisabled, selectLive } from '../store'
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
  let shownContent = null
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

  async function startService() {
    // Checked here, not when queued: Android refuses a start from the background.
    if (!appState.isForeground()) return

    const content = createContent()
    const hasStarted = await tryServiceCall('watchNotification.start', () =>
      watchNotification.start(content)
    )
    if (hasStarted) shownContent = content
  }

  async function updateService() {
    const content = createContent()
    if (content.title === shownContent.title && content.body === shownContent.body) return

    const hasUpdated = await tryServiceCall('watchNotification.update', () =>
      watchNotification.update(content)
    )
    if (hasUpdated) shownContent = content
  }

  async function stopService() {
    if (shownContent === null) return
    shownContent = null
    await tryServiceCall('watchNotification.stop', () => watchNotification.stop())
  }

  function reconcileService() {
    if (!shouldRun) return stopService()
    return shownContent === null ? startService() : updateService()
  }

  return {
    isRunning: () => shownContent !== null,

    /** Starts or stops the service, or brings its text up to date. */
    setRunning(nextShouldRun) {
      shouldRun = nextShouldRun
      queue = queue.then(reconcileService)
    }
  }
}

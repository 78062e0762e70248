import { selectIsForeground, selectLive } from '../store'
import { getElapsedMs, MINUTE_MS } from '../tools'
import { getLiveReading } from './liveReading'
import { formatStatusLabel } from './squareLabels'
import { tryServiceCall } from './tryServiceCall'

// This makes 48 a day, against WidgetKit's daily budget of about 40 to 70 reloads.
const RELOAD_INTERVAL_MS = 30 * MINUTE_MS

function createSnapshot({ square, fix, isStale }) {
  if (!square) return null
  const { ref, status } = square
  const statusLabel = formatStatusLabel(square)
  return { ref, status, statusLabel, fixTimeMs: fix.receivedAtMs, isStale }
}

/** Identifies everything that the widget shows, except the fix time. */
function getDisplayKey({ square, isStale }) {
  return square ? [square.ref, square.status, square.isOffshore, isStale].join() : ''
}

export function createWidgetUpdater({ store, services: { clock, widget } }) {
  let previous = { displayKey: null, fix: null, isForeground: false }
  let reloadedDisplayKey = null
  let reloadTimeMs = -Infinity
  let staleReloadTimeMs = -Infinity

  function hasIntervalElapsed(sinceMs) {
    return getElapsedMs(clock, sinceMs) > RELOAD_INTERVAL_MS
  }

  function isReloadDue(reading, displayKey) {
    if (displayKey === reloadedDisplayKey) {
      return reading.fix !== previous.fix && hasIntervalElapsed(reloadTimeMs)
    }
    // Intermittent reception must not use up the reloads that a change of square needs.
    return !reading.isStale || hasIntervalElapsed(staleReloadTimeMs)
  }

  function recordReload(reading, displayKey) {
    reloadedDisplayKey = displayKey
    reloadTimeMs = clock.getTimeMs()
    if (reading.isStale) staleReloadTimeMs = reloadTimeMs
  }

  return {
    handleStateChange() {
      const state = store.getState()
      const isForeground = selectIsForeground(state)
      const reading = getLiveReading(selectLive(state), clock.getTimeMs())
      const displayKey = getDisplayKey(reading)

      const hasLeftForeground = previous.isForeground && !isForeground
      const shouldReload = hasLeftForeground || isReloadDue(reading, displayKey)
      const hasBackgroundFix = !isForeground && reading.fix !== previous.fix
      const shouldSave = shouldReload || hasBackgroundFix || displayKey !== previous.displayKey

      previous = { displayKey, fix: reading.fix, isForeground }
      if (shouldReload) recordReload(reading, displayKey)
      if (!shouldSave) return
      tryServiceCall('widget.saveSnapshot', () =>
        widget.saveSnapshot(createSnapshot(reading), { shouldReload })
      )
    }
  }
}

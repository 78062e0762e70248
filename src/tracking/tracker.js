import {
  expireAccurateFix,
  recordFix,
  refreshPermissions,
  selectLive,
  selectSettings,
  setForeground,
  setWatching
} from '../store'
import { createAlerts } from './alerts'
import { checkBackgroundWatch } from './backgroundCheck'
import { createBackgroundScheduler } from './backgroundScheduler'
import { createCrossingAnnouncer } from './crossingAnnouncer'
import { applyFix } from './crossingMachine'
import { FIX_TIMEOUT_MS, isAccurateFix, resolveFix, shouldDiscardFix } from './fixes'
import { logSquareEntry } from './loggingActions'
import { createTimeout } from './timeout'
import { createWatchController } from './watchController'
import { createWidgetUpdater } from './widgetUpdater'

/** Connects the crossing state machine to the store and the services. */
export function createTracker({ store, services, persistence }) {
  const { appState, clock, watchNotification } = services
  const context = { store, services }
  const alerts = createAlerts(context, persistence)
  const announcer = createCrossingAnnouncer(context)
  const backgroundScheduler = createBackgroundScheduler(context)
  const watchController = createWatchController(context, handleFix)
  const widgetUpdater = createWidgetUpdater(context)
  const expiryTimeout = createTimeout(clock)
  let unsubscribers = []

  function handleFix(deliveredFix, { isFirstOfWatch }) {
    const state = store.getState()
    const live = selectLive(state)
    const fix = { ...deliveredFix, receivedAtMs: clock.getTimeMs() }
    if (shouldDiscardFix(fix, { lastFix: live.lastFix, isFirstOfWatch })) return

    const { changes, crossing } = applyFix(live, fix, selectSettings(state).dwellSec)
    store.dispatch(recordFix(changes))
    if (!isAccurateFix(fix)) return

    expiryTimeout.restartTimer(() => store.dispatch(expireAccurateFix()), FIX_TIMEOUT_MS)
    if (crossing) handleCrossing(crossing, fix)
    if (resolveFix(fix).ref !== resolveFix(live.lastAccurateFix)?.ref) persistence.flush()
  }

  function handleCrossing({ square, isSquareEntry }, fix) {
    const { isNew, isLogged } = isSquareEntry
      ? store.dispatch(logSquareEntry(fix))
      : { isNew: false, isLogged: false }
    alerts.handleCrossing({ square, isNew, isLogged })
    announcer.handleCrossing({ square, isNew })
  }

  function handleStateChange() {
    watchController.handleStateChange()
    backgroundScheduler.handleStateChange()
    widgetUpdater.handleStateChange()
    announcer.handleStateChange()
  }

  function handleAppStateChange(isForeground) {
    if (isForeground) {
      alerts.dismissStaleAlert()
      // Android reports that location is switched off only when a watch starts.
      watchController.restartWatch()
    }
    store.dispatch(setForeground(isForeground))
    if (isForeground) store.dispatch(refreshPermissions())
    else persistence.flush()
  }

  function handleStopAction() {
    store.dispatch(setWatching(false))
    return persistence.flush()
  }

  return {
    /** Call once the stored data has loaded, so that no fix is judged against an empty log. */
    startTracking() {
      unsubscribers = [
        store.subscribe(handleStateChange),
        appState.subscribe(handleAppStateChange),
        watchNotification.subscribeToStop(handleStopAction)
      ]
      store.dispatch(setForeground(appState.isForeground()))
    },

    stopTracking() {
      unsubscribers.forEach(unsubscribe => unsubscribe())
      expiryTimeout.cancelTimer()
      watchController.stopWatch()
    },

    checkWatch: () => checkBackgroundWatch(context, { alerts, watchController })
  }
}

import { i18n } from '../i18n'
import {
  dismissNewSquareAlert,
  selectLive,
  selectPermissions,
  selectResetCount,
  selectSettings,
  selectStorageHealth,
  setWatchStopReported,
  showNewSquareAlert
} from '../store'
import { isRecent } from './fixes'
import { formatAreaLabel } from './squareLabels'
import { tryServiceCall } from './tryServiceCall'

const WATCH_STOPPED_ALERT_ID = 'watch-stopped'

/** Removes "Watching has stopped" once it is no longer true, and lets the next stop be reported. */
export function clearWatchStopReport() {
  return (dispatch, getState, { notifier }) => {
    if (!selectLive(getState()).hasReportedWatchStop) return
    dispatch(setWatchStopReported(false))
    tryServiceCall('notifier.dismissAlert', () => notifier.dismissAlert(WATCH_STOPPED_ALERT_ID))
  }
}

export function createAlerts({ store, services: { clock, notifier } }, persistence) {
  let inAppAlertTimeMs = -Infinity

  /** Resolves to whether the notification was posted. */
  async function postNotification(content) {
    const state = store.getState()
    if (selectPermissions(state).notifications !== 'granted') return false

    const { alertNotification, alertSound, alertVibrate } = selectSettings(state)
    return tryServiceCall('notifier.showAlert', () =>
      notifier.showAlert({
        ...content,
        hasSound: alertNotification && alertSound,
        hasVibration: alertNotification && alertVibrate
      })
    )
  }

  function formatNewSquareBody(square, isLogged) {
    const area = formatAreaLabel(square)
    if (!isLogged) return i18n.t('notifications.newSquare.notLogged', { area })
    // With the screen locked, nothing else reports a failed write.
    const { hasUnsavedChanges } = selectStorageHealth(store.getState())
    if (hasUnsavedChanges) return i18n.t('storage.writeFailed')
    return i18n.t('notifications.newSquare.logged', { area })
  }

  async function alertNewSquare(square, isLogged) {
    const { ref, region, country } = square
    inAppAlertTimeMs = clock.getTimeMs()
    store.dispatch(showNewSquareAlert({ ref, region, country, isLogged }))
    if (!selectSettings(store.getState()).alertNotification) return

    const resetCount = selectResetCount(store.getState())
    // If the process died between a notification and its write, the square would alert again.
    await persistence.flush()
    const wasLogCleared = selectResetCount(store.getState()) !== resetCount
    if (wasLogCleared) return

    await postNotification({
      id: `new-square-${ref}`,
      title: i18n.t('notifications.newSquare.title', { ref }),
      body: formatNewSquareBody(square, isLogged)
    })
  }

  return {
    /** Any other crossing ends the in-app alert, which would name somewhere that was left. */
    handleCrossing({ square, isNew, isLogged }) {
      if (isNew) alertNewSquare(square, isLogged)
      else store.dispatch(dismissNewSquareAlert())
    },

    dismissStaleAlert() {
      if (!isRecent(inAppAlertTimeMs, clock.getTimeMs())) store.dispatch(dismissNewSquareAlert())
    },

    /** Posted even with alertNotification off, silently, because squares are being missed. */
    notifyWatchStopped() {
      return postNotification({
        id: WATCH_STOPPED_ALERT_ID,
        title: i18n.t('notifications.watchStopped.title'),
        body: i18n.t('notifications.watchStopped.body')
      })
    }
  }
}

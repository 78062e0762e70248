import { refreshPermissions, selectIsLocationDisabled, setLocationDisabled } from '../store'
import { isValidFix } from './fixes'
import { createTimeout } from './timeout'

const RETRY_DELAY_MS = 10 * 1000
// A watch started with location switched off reports its error well within this time.
const ERROR_TIMEOUT_MS = 2 * 1000

/** The one GPS watch, restarted after the errors that end it. */
export function createLocationWatch({ store, services: { clock, location } }, onFix) {
  const recoveryTimeout = createTimeout(clock)
  let intervalSec = null
  let firstTimestamp = null

  function markLocationEnabled() {
    if (selectIsLocationDisabled(store.getState())) store.dispatch(setLocationDisabled(false))
  }

  function handleFix(fix) {
    // A cached first fix can follow an invalid one, or be delivered more than once.
    if (isValidFix(fix)) firstTimestamp ??= fix.timestamp
    recoveryTimeout.cancelTimer()
    markLocationEnabled()
    onFix(fix, { isFirstOfWatch: fix.timestamp === firstTimestamp })
  }

  function handleError({ reason }) {
    // The watch survives 'unavailable', which is a temporary loss of signal.
    if (reason === 'unavailable') return

    recoveryTimeout.restartTimer(restartWatch, RETRY_DELAY_MS)
    store.dispatch(refreshPermissions())
    store.dispatch(setLocationDisabled(reason === 'disabled'))
  }

  function restartWatch() {
    if (intervalSec === null) return
    firstTimestamp = null
    recoveryTimeout.restartTimer(markLocationEnabled, ERROR_TIMEOUT_MS)
    location.startWatch({ intervalSec, onFix: handleFix, onError: handleError })
  }

  /** Starts or adjusts the watch. A null nextIntervalSec switches GPS off. */
  function setIntervalSec(nextIntervalSec) {
    if (nextIntervalSec === intervalSec) return
    const isRunning = intervalSec !== null
    intervalSec = nextIntervalSec

    if (intervalSec === null) {
      recoveryTimeout.cancelTimer()
      location.stopWatch()
    } else if (isRunning) {
      location.setIntervalSec(intervalSec)
    } else {
      restartWatch()
    }
  }

  return { markLocationEnabled, restartWatch, setIntervalSec }
}

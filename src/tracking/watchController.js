import {
  selectIsForeground,
  selectIsLocationDisabled,
  selectIsWatching,
  selectPermissions,
  selectSettings
} from '../store'
import { clearWatchStopReport } from './alerts'
import { createForegroundService } from './foregroundService'
import { createLocationWatch } from './locationWatch'

const FOREGROUND_INTERVAL_SEC = 1

function selectCanWatchInBackground(state) {
  const { location, backgroundLocation } = selectPermissions(state)
  return selectIsWatching(state) && location === 'granted' && backgroundLocation === 'granted'
}

function selectHasLocationPermission(state) {
  return ['granted', 'approximate'].includes(selectPermissions(state).location)
}

/** Decides when GPS and the foreground service run. */
export function createWatchController(context, onFix) {
  const { store } = context
  const locationWatch = createLocationWatch(context, onFix)
  const foregroundService = createForegroundService(context)
  let isBackgroundWatchActive = false

  function getIntervalSec(state) {
    if (!selectHasLocationPermission(state)) return null
    if (selectIsForeground(state)) return FOREGROUND_INTERVAL_SEC
    return isBackgroundWatchActive ? selectSettings(state).intervalSec : null
  }

  function handleStateChange() {
    const state = store.getState()
    // Neither platform lets a background watch begin in the background, as in a headless start.
    isBackgroundWatchActive =
      selectCanWatchInBackground(state) && (isBackgroundWatchActive || selectIsForeground(state))

    foregroundService.setRunning(isBackgroundWatchActive)
    locationWatch.setIntervalSec(getIntervalSec(state))
    // Without permission no watch runs, so nothing else would end the report that location is off.
    if (!selectHasLocationPermission(state)) locationWatch.markLocationEnabled()

    const hasResumed = isBackgroundWatchActive && selectIsForeground(state)
    if (hasResumed) store.dispatch(clearWatchStopReport())
  }

  return {
    handleStateChange,
    restartWatch: locationWatch.restartWatch,

    /** True when nothing known prevents fixes from arriving in the background. */
    isBackgroundWatchHealthy() {
      return (
        isBackgroundWatchActive &&
        foregroundService.isRunning() &&
        !selectIsLocationDisabled(store.getState())
      )
    },

    stopWatch() {
      foregroundService.setRunning(false)
      locationWatch.setIntervalSec(null)
    }
  }
}

import Geolocation from '@react-native-community/geolocation'
import { Platform } from 'react-native'
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions'

import { checkLocationServicesEnabled } from './locationServices'

// Fixes are about a second apart, so one that is slightly early must still pass the throttle.
const THROTTLE_TOLERANCE_MS = 500

/** Runs at most one watch. `getCurrentPosition` is never called: on iOS it ends the watch. */
export function createLocationService() {
  let watch = null
  let nativeWatchId = null

  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' })

  function handlePosition(position) {
    if (Platform.OS === 'ios' && isThrottled(watch, position)) return
    if (position.coords.accuracy >= 0) watch.lastValidTimestampMs = position.timestamp
    watch.onFix(createFix(position))
  }

  async function handleError(error) {
    const reason = await getErrorReason(error)
    watch?.onError({ reason })
  }

  // On iOS a watch that starts while Location Services is off can stay silent.
  async function reportDisabledLocation() {
    if (!(await checkLocationServicesEnabled())) watch?.onError({ reason: 'disabled' })
  }

  function clearNativeWatch() {
    if (nativeWatchId !== null) Geolocation.clearWatch(nativeWatchId)
    nativeWatchId = null
  }

  // Android reads the interval when a watch starts. iOS has no interval, and may suspend an app
  // whose watch stops in the background, so it keeps a running watch.
  function updateNativeWatch() {
    if (Platform.OS === 'android') clearNativeWatch()
    nativeWatchId ??= Geolocation.watchPosition(handlePosition, handleError, {
      enableHighAccuracy: true,
      // The default of 100 m gives a stationary phone no fixes.
      distanceFilter: 0,
      interval: watch.intervalSec * 1000
    })
  }

  return {
    startWatch({ intervalSec, onFix, onError }) {
      watch = { intervalSec, onFix, onError, lastValidTimestampMs: null }
      updateNativeWatch()
      if (Platform.OS === 'ios') reportDisabledLocation()
    },

    setIntervalSec(intervalSec) {
      if (watch === null || watch.intervalSec === intervalSec) return
      watch.intervalSec = intervalSec
      updateNativeWatch()
    },

    stopWatch() {
      clearNativeWatch()
      watch = null
    }
  }
}

// Compares fix timestamps, not arrival times, so that a cached fix cannot delay the first new one.
function isThrottled({ intervalSec, lastValidTimestampMs }, position) {
  if (lastValidTimestampMs === null) return false
  const elapsedMs = position.timestamp - lastValidTimestampMs
  return elapsedMs >= 0 && elapsedMs < intervalSec * 1000 - THROTTLE_TOLERANCE_MS
}

// An absent heading or speed is negative: natively on iOS, and through the patch on Android.
function createFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: new Date(timestamp).toISOString(),
    source: 'gps',
    headingDeg: coords.heading >= 0 ? coords.heading : null,
    speedMps: coords.speed >= 0 ? coords.speed : null
  }
}

async function getErrorReason(error) {
  if (error.code === error.PERMISSION_DENIED) {
    const isDisabled = Platform.OS === 'ios' && !(await checkLocationServicesEnabled())
    return isDisabled ? 'disabled' : 'denied'
  }
  // Android gives this code both when location is off and when precise location is not granted.
  if (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android') {
    const result = await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)
    return result === RESULTS.GRANTED ? 'disabled' : 'denied'
  }
  return 'unavailable'
}

import { Linking, Platform } from 'react-native'
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS
} from 'react-native-permissions'

const FIRST_API_WITH_NOTIFICATION_PERMISSION = 33

export function createAndroidPermissionsService() {
  const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PERMISSIONS.ANDROID

  // A check never reports 'blocked' on Android. Only the result of a request does.
  const isBlocked = { location: false, backgroundLocation: false, notifications: false }

  function resolveStatus(name, isGranted) {
    if (!isGranted) return isBlocked[name] ? 'blocked' : 'denied'
    isBlocked[name] = false
    return 'granted'
  }

  async function getNotificationStatus() {
    const isGranted = (await checkNotifications()).status === RESULTS.GRANTED
    if (!isGranted && Platform.Version < FIRST_API_WITH_NOTIFICATION_PERMISSION) return 'blocked'
    return resolveStatus('notifications', isGranted)
  }

  async function getStatus() {
    const results = await checkMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
      ACCESS_BACKGROUND_LOCATION
    ])
    const hasFine = results[ACCESS_FINE_LOCATION] === RESULTS.GRANTED
    const hasCoarse = results[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED
    // Before Android 10 the permission is unavailable, and a location grant covers the background.
    const hasBackground =
      (hasFine || hasCoarse) && results[ACCESS_BACKGROUND_LOCATION] !== RESULTS.DENIED

    return {
      location: hasCoarse && !hasFine ? 'approximate' : resolveStatus('location', hasFine),
      backgroundLocation: resolveStatus('backgroundLocation', hasBackground),
      notifications: await getNotificationStatus()
    }
  }

  return {
    getStatus,

    async requestLocation() {
      const results = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])
      isBlocked.location = results[ACCESS_COARSE_LOCATION] === RESULTS.BLOCKED
      return getStatus()
    },

    async requestBackgroundLocation() {
      const status = await getStatus()
      // Without a location grant Android refuses this with no dialog, which would read as blocked.
      if (status.location === 'denied' || status.location === 'blocked') return status
      isBlocked.backgroundLocation = (await request(ACCESS_BACKGROUND_LOCATION)) === RESULTS.BLOCKED
      return getStatus()
    },

    async requestNotifications() {
      isBlocked.notifications = (await requestNotifications()).status === RESULTS.BLOCKED
      return getStatus()
    },

    openAppSettings() {
      return openSettings()
    },

    openLocationSettings() {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    }
  }
}

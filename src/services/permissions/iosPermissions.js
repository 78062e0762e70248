import notifee, { AuthorizationStatus } from '@notifee/react-native'
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  RESULTS
} from 'react-native-permissions'

import { checkLocationServicesEnabled } from '../locationServices'

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'FindSquare'

export function createIosPermissionsService() {
  return {
    getStatus,

    async requestLocation() {
      if ((await getLocationStatus()).location === 'approximate') {
        await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY })
      } else {
        await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)
      }
      return getStatus()
    },

    async requestBackgroundLocation() {
      await request(PERMISSIONS.IOS.LOCATION_ALWAYS)
      return getStatus()
    },

    // Through Notifee, because react-native-permissions also registers with Apple's push service.
    async requestNotifications() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false })
      return getStatus()
    },

    openAppSettings,

    // iOS has no public link to the Location Services switch.
    openLocationSettings: openAppSettings
  }
}

function openAppSettings() {
  return openSettings()
}

async function getStatus() {
  return { ...(await getLocationStatus()), notifications: await getNotificationStatus() }
}

async function getLocationStatus() {
  const location = convertResult(await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE))
  const backgroundLocation = convertResult(await check(PERMISSIONS.IOS.LOCATION_ALWAYS))

  // The app's own grants cannot be read while Location Services is off. Assuming them lets the
  // watch start and report 'disabled', which is what the user has to repair first.
  if (location === 'blocked' && !(await checkLocationServicesEnabled())) {
    return { location: 'granted', backgroundLocation: 'granted' }
  }
  const isApproximate = location === 'granted' && (await checkLocationAccuracy()) === 'reduced'
  return { location: isApproximate ? 'approximate' : location, backgroundLocation }
}

function convertResult(result) {
  if (result === RESULTS.GRANTED) return 'granted'
  return result === RESULTS.DENIED ? 'denied' : 'blocked'
}

async function getNotificationStatus() {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'denied'
  return authorizationStatus === AuthorizationStatus.DENIED ? 'blocked' : 'granted'
}

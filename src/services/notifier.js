import notifee, { AndroidImportance } from '@notifee/react-native'
import { Platform } from 'react-native'

import { i18n } from '../i18n'
import { ANDROID_NOTIFICATION_OPTIONS } from './notificationOptions'

// Android drops new notifications from an app that has 50 showing, which a long drive reaches.
const MAX_DISPLAYED_ALERT_COUNT = 20

export function createNotifierService() {
  return {
    async showAlert({ id, title, body, hasSound, hasVibration }) {
      const soundOptions = hasSound ? { sound: 'default' } : {}
      const channelId = getChannelId({ hasSound, hasVibration })

      await notifee.createChannel({
        id: channelId,
        name: i18n.t(`notifications.channels.${channelId}`),
        importance: AndroidImportance.HIGH,
        vibration: hasVibration,
        ...soundOptions
      })
      await notifee.displayNotification({
        id,
        title,
        body,
        android: { ...ANDROID_NOTIFICATION_OPTIONS, channelId, showTimestamp: true },
        // A Focus mode can let a time-sensitive notification through.
        ios: { interruptionLevel: 'timeSensitive', ...soundOptions }
      })
      if (Platform.OS === 'android') await cancelOldestAlerts()
    },

    dismissAlert: id => notifee.cancelDisplayedNotification(id)
  }
}

async function cancelOldestAlerts() {
  const ids = (await notifee.getDisplayedNotifications())
    .filter(({ notification }) => !notification.android.asForegroundService)
    .sort((first, second) => Number(second.date) - Number(first.date))
    .slice(MAX_DISPLAYED_ALERT_COUNT)
    .map(({ id }) => id)
  if (ids.length > 0) await notifee.cancelDisplayedNotifications(ids)
}

// Android fixes a channel's sound and vibration when it is created, so each pair has a channel.
function getChannelId({ hasSound, hasVibration }) {
  if (hasSound) return hasVibration ? 'soundAndVibration' : 'sound'
  return hasVibration ? 'vibration' : 'silent'
}

import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType
} from '@notifee/react-native'
import { AppState, Platform } from 'react-native'
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions'

import { i18n } from '../i18n'
import { createDeferred } from './deferred'
import { ANDROID_NOTIFICATION_OPTIONS } from './notificationOptions'

const CHANNEL_ID = 'watch'
const NOTIFICATION_ID = 'watch'
const STOP_ACTION_ID = 'stop'

/** The Android foreground service and its notification. iOS needs neither. */
export function createWatchNotificationService(notificationEvents) {
  let runner = null
  let lastOperation = Promise.resolve()

  // The service stays in the foreground, and keeps timers running, until this promise settles.
  notifee.registerForegroundService(async () => runner?.promise)

  // Operations must not overlap, because a finishing runner resets the service's static state.
  function enqueueOperation(operation) {
    if (Platform.OS !== 'android') return Promise.resolve()
    lastOperation = lastOperation.then(operation, operation)
    return lastOperation
  }

  function finishRunner() {
    runner.resolve()
    runner = null
  }

  async function startService(content) {
    if (runner !== null) return updateService(content)

    await createChannel()
    await assertStartAllowed()
    runner = createDeferred()
    try {
      await displayNotification(content)
    } catch (error) {
      finishRunner()
      throw error
    }
  }

  // Displaying the notification would start a stopped service, possibly from the background.
  async function updateService(content) {
    if (runner !== null) await displayNotification(content)
  }

  async function stopService() {
    if (runner === null) return
    finishRunner()
    await notifee.stopForegroundService()
  }

  return {
    start: content => enqueueOperation(() => startService(content)),
    update: content => enqueueOperation(() => updateService(content)),
    stop: () => enqueueOperation(stopService),

    subscribeToStop(listener) {
      return notificationEvents.subscribe(async ({ type, detail }) => {
        if (type === EventType.ACTION_PRESS && detail.pressAction.id === STOP_ACTION_ID) {
          await listener()
        }
      })
    }
  }
}

// Notifee does not catch Android's refusal to start the service, so a refusal crashes the process.
async function assertStartAllowed() {
  const permission = await check(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION)
  if (permission !== RESULTS.GRANTED || AppState.currentState !== 'active') {
    throw new Error(
      'The foreground service needs permission granted and appState active, ' +
        `received ${permission} and ${AppState.currentState}`
    )
  }
}

function createChannel() {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notifications.channels.watch'),
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false
  })
}

function displayNotification({ title, body, stopLabel }) {
  return notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      ...ANDROID_NOTIFICATION_OPTIONS,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      actions: [{ title: stopLabel, pressAction: { id: STOP_ACTION_ID } }]
    }
  })
}

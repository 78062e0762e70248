import { AppState, Platform } from 'react-native'
import BackgroundFetch from 'react-native-background-fetch'

import { createDeferred } from './deferred'

const FETCH_OPTIONS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true
}

export function createBackgroundTaskService() {
  // A headless event can arrive before the store has loaded and the callback is registered.
  const registration = createDeferred()

  async function runTask(taskId) {
    try {
      const callback = await registration.promise
      await callback()
    } catch (error) {
      console.warn(`Background task ${taskId} failed`, error)
    }
    finishTask(taskId)
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) =>
    hasTimedOut ? finishTask(taskId) : runTask(taskId)
  )

  return {
    async register(callback) {
      registration.resolve(callback)
      // Android's configure() ends a running task, which in a headless start releases the wake lock
      // before the callback has run. Android keeps the schedule from the last launch.
      if (Platform.OS === 'android') await waitUntilActive()
      try {
        await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask)
      } catch {
        // iOS rejects while Background App Refresh is off. The location watch does not need it.
      }
    }
  }
}

async function waitUntilActive() {
  if (AppState.currentState === 'active') return

  const activation = createDeferred()
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') activation.resolve()
  })
  await activation.promise
  subscription.remove()
}

function finishTask(taskId) {
  BackgroundFetch.finish(taskId)
}

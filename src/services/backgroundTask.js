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
    register: registration.resolve,

    /** iOS rejects while Background App Refresh is off. The location watch does not need it. */
    setScheduled(isScheduled) {
      return isScheduled
        ? BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask)
        : BackgroundFetch.stop()
    }
  }
}

function finishTask(taskId) {
  BackgroundFetch.finish(taskId)
}

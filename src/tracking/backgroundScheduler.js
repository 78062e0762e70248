import { selectIsForeground, selectIsWatching } from '../store'
import { tryServiceCall } from './tryServiceCall'

/** Schedules the periodic background task only while watching, since each run wakes the app. */
export function createBackgroundScheduler({ store, services: { backgroundTask } }) {
  let isScheduled = null

  return {
    handleStateChange() {
      const state = store.getState()
      const isWatching = selectIsWatching(state)
      if (isWatching === isScheduled) return
      // A headless start is itself a run of the task, and scheduling it again would end that run.
      if (isWatching && !selectIsForeground(state)) return

      isScheduled = isWatching
      tryServiceCall('backgroundTask.setScheduled', () => backgroundTask.setScheduled(isWatching))
    }
  }
}

import { createAppStore, createPersistence, refreshPermissions } from './store'
import { createTracker, tryServiceCall } from './tracking'

/** Builds everything that outlives the UI. `ready` resolves once tracking has started. */
export function createRuntime(services) {
  const { backgroundTask, files } = services
  const persistence = createPersistence(services)
  const store = createAppStore({ ...services, persistence })
  const tracker = createTracker({ store, services, persistence })
  let isStopped = false

  async function loadAndStart() {
    // Screens appear when loading ends, and would show a false permission banner before this.
    await store.dispatch(refreshPermissions())
    await persistence.load(store)
    if (isStopped) return

    tracker.startTracking()
    // An export is deleted now, not after sharing, when its receiver may still be reading it.
    tryServiceCall('files.deleteCachedFiles', () => files.deleteCachedFiles())
  }

  const ready = loadAndStart()

  backgroundTask.register(async () => {
    await ready
    await tracker.checkWatch()
    await persistence.flush()
  })

  return {
    store,
    services,
    ready,
    flush: () => persistence.flush(),
    stop() {
      isStopped = true
      tracker.stopTracking()
      persistence.stop()
    }
  }
}

import { createAppStore, createPersistence, selectVisits } from '../src/store'
import { createFakeServices } from './fakes'
import { createMemoryStorage } from './fakes/memoryStorage'

export function listKeys(storage, kind) {
  return Object.keys(storage.entries).filter(key => key.startsWith(`v1:${kind}:`))
}

/** Starts a store and its persistence on fake services, without the tracker. */
export async function startPersistence(serviceOverrides) {
  const services = createFakeServices(serviceOverrides)
  const persistence = createPersistence(services)
  const store = createAppStore({ ...services, persistence })
  await persistence.load(store)

  return {
    ...services,
    store,
    persistence,
    selectState: selector => selector(store.getState()),
    listVisitIds: () => selectVisits(store.getState()).map(visit => visit.id),

    /** Dispatches in one tick and lets writes finish, without flush(). Returns the last result. */
    async dispatchActions(...actions) {
      const results = Promise.all(actions.map(action => store.dispatch(action)))
      await Promise.all([results, services.clock.advanceTime(0)])
      return (await results).pop()
    },

    /** Kills this session and starts another. `readFaults` apply during that launch only. */
    async restartApp(readFaults = {}) {
      const { unreadableKeys = [], shouldFailListing = false, shouldFailReads = false } = readFaults
      const { storage } = services
      persistence.stop()

      Object.assign(storage, { shouldFailListing, shouldFailReads })
      storage.unreadableKeys = new Set(unreadableKeys)
      const session = await startPersistence(services)
      Object.assign(storage, { shouldFailListing: false, shouldFailReads: false })
      storage.unreadableKeys.clear()
      return session
    }
  }
}

/** Starts a session in which `actions` have been dispatched and written. */
export async function startPersistenceWith(...actions) {
  const session = await startPersistence()
  await session.dispatchActions(...actions)
  return session
}

/** Starts a session on a storage that already holds `entries`: { [key]: text }. */
export function startWithEntries(entries) {
  return startPersistence({ storage: createMemoryStorage(entries) })
}

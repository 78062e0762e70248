import { createRuntime } from '../../src/runtime'
import { selectVisits, setWatching } from '../../src/store'
import { createFakeServices } from '../fakes'

const SETTLE_DURATION_MS = 60 * 1000

export const NO_STORAGE_FAULTS = {
  shouldFailReads: false,
  shouldFailListing: false,
  shouldFailWrites: false,
  shouldFailRemovals: false
}

export function clearStorageFaults({ storage }) {
  Object.assign(storage, NO_STORAGE_FAULTS, { unreadableKeys: new Set() })
}

export function listVisitIds(storedText) {
  return Array.from(storedText.matchAll(/"id":"([^"]+)"/g), match => match[1])
}

/** What was done to the app and what it did, recorded outside it, as input to the invariants. */
function createHistory() {
  return {
    seenVisitsById: new Map(),
    /** Visits first seen in a process that could not read the whole log. */
    partialLogIds: new Set(),
    writtenIds: new Set(),
    /** Visits that the user deleted or cleared, or whose stored text was corrupted. */
    removedIds: new Set(),
    importedIdGroups: [],
    corruptEntries: {},
    /** Alerts that reached storage, and alerts that the running process can know of. */
    storedAlertRefs: new Set(),
    knownAlertRefs: new Set(),
    repeatedAlertRefs: []
  }
}

/** One process's view of storage: writes take time, and the process can die after any of them. */
function createProcessStorage(simulation) {
  const { clock, history, storage } = simulation

  async function performWrite(applyWrite) {
    const { runtime, writeDelayMs } = simulation
    if (writeDelayMs > 0) await new Promise(resolve => clock.startTimer(resolve, writeDelayMs))
    if (simulation.runtime !== runtime || runtime === null) throw new Error('The process has ended')

    await applyWrite()
    simulation.writeCountUntilCrash--
    if (simulation.writeCountUntilCrash === 0) killProcess(simulation)
  }

  return {
    getAllKeys: storage.getAllKeys,
    getItem: storage.getItem,
    removeMany: keys => performWrite(() => storage.removeMany(keys)),
    setMany(entries) {
      const { storedAlertRefs } = history
      const sentEntries = { ...entries }
      const sentText = Object.values(entries).join()
      const alertRefs = Array.from(sentText.matchAll(/"([A-Z]+\d\d)":true/g), match => match[1])
      return performWrite(async () => {
        await storage.setMany(sentEntries)
        listVisitIds(sentText).forEach(id => history.writtenIds.add(id))
        alertRefs.forEach(ref => storedAlertRefs.add(ref))
      })
    }
  }
}

function killProcess(simulation) {
  simulation.runtime?.stop()
  simulation.runtime = null
}

export async function restartProcess(simulation) {
  const { clock, history, permissions, storage } = simulation
  killProcess(simulation)

  const canReadAllKeys =
    !storage.shouldFailReads && !storage.shouldFailListing && storage.unreadableKeys.size === 0
  history.knownAlertRefs = new Set(canReadAllKeys ? history.storedAlertRefs : [])
  const notifier = {
    async dismissAlert() {},
    async showAlert({ id }) {
      const ref = /^new-square-(\w+)$/.exec(id)?.[1]
      if (!ref || simulation.runtime?.services.notifier !== notifier) return
      if (history.knownAlertRefs.has(ref)) history.repeatedAlertRefs.push(ref)
      history.knownAlertRefs.add(ref)
    }
  }

  const runtime = createRuntime(
    createFakeServices({ clock, notifier, permissions, storage: createProcessStorage(simulation) })
  )
  runtime.store.subscribe(() => {
    for (const visit of selectVisits(runtime.store.getState())) {
      if (history.seenVisitsById.has(visit.id)) continue
      history.seenVisitsById.set(visit.id, visit)
      if (!canReadAllKeys) history.partialLogIds.add(visit.id)
    }
  })
  simulation.runtime = runtime
  await runtime.ready
}

/**
 * Runs `commands` against the real runtime, then ends every fault and restarts. Resolves to the
 * history, the visits before and after that last restart, and the stored entries.
 */
export async function runSimulation(commands) {
  const { clock, permissions, storage } = createFakeServices()
  const history = createHistory()
  const noWriteFaults = { writeDelayMs: 0, writeCountUntilCrash: Infinity }
  const simulation = { clock, history, permissions, storage, runtime: null, ...noWriteFaults }
  await restartProcess(simulation)
  simulation.runtime.store.dispatch(setWatching(true))

  for (const command of commands) {
    await command.applyTo(simulation)
    await clock.advanceTime(0)
    while (simulation.runtime === null) await restartProcess(simulation)
  }

  Object.assign(simulation, noWriteFaults)
  clearStorageFaults(simulation)
  await clock.advanceTime(SETTLE_DURATION_MS)
  const visitsBeforeRestart = selectVisits(simulation.runtime.store.getState())
  await restartProcess(simulation)
  const visits = selectVisits(simulation.runtime.store.getState())

  return { history, visits, visitsBeforeRestart, storedEntries: storage.entries }
}

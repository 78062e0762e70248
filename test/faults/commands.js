import fc from 'fast-check'

import { createVisit } from '../../src/logbook'
import {
  clearAllData,
  deleteVisit,
  importVisits,
  saveVisit,
  selectVisits,
  setWatching,
  updateSettings
} from '../../src/store'
import { DAY_MS } from '../../src/tools'
import { logCurrentSquare } from '../../src/tracking'
import { pickItem } from '../pickItem'
import * as POSITIONS from '../positions'
import { clearStorageFaults, listVisitIds, NO_STORAGE_FAULTS, restartProcess } from './simulation'

const FIX_INTERVAL_MS = 15 * 1000

const CORRUPTIONS = {
  truncated: text => text.slice(0, Math.floor(text.length * 0.7)),
  binary: () => '\u0000\ufffd',
  wrongType: () => 'null'
}

async function emitFixes({ clock, runtime }, { positionName, accuracyM, fixCount }) {
  for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) {
    await clock.advanceTime(FIX_INTERVAL_MS)
    runtime.services.location.emitFix(POSITIONS[positionName], { accuracyM })
  }
}

function logNow({ runtime }) {
  runtime.store.dispatch(logCurrentSquare())
}

function editVisit({ runtime: { store } }, index) {
  const visit = pickItem(selectVisits(store.getState()), index)
  if (visit) store.dispatch(saveVisit({ ...visit, notes: `Edit ${index}` }))
}

function removeVisit({ history, runtime: { store } }, index) {
  const visit = pickItem(selectVisits(store.getState()), index)
  if (!visit) return
  history.removedIds.add(visit.id)
  store.dispatch(deleteVisit(visit))
}

function startImport({ clock, history, runtime }, refs) {
  const notes = `Import ${history.importedIdGroups.length}`
  const visits = refs.map(ref => createVisit({ ref, at: clock.getTimeMs() - DAY_MS, notes }))
  history.importedIdGroups.push(visits.map(visit => visit.id))
  // Not awaited, so that later commands overlap a slow write. A failed write rejects.
  runtime.store.dispatch(importVisits(visits)).catch(() => {})
}

function clearAll({ history, runtime }) {
  const ids = [...history.seenVisitsById.keys(), ...history.importedIdGroups.flat()]
  ids.forEach(id => history.removedIds.add(id))
  Object.assign(history, {
    corruptEntries: {},
    storedAlertRefs: new Set(),
    knownAlertRefs: new Set()
  })
  runtime.store.dispatch(clearAllData())
}

function switchWatching({ runtime }, isWatching) {
  runtime.store.dispatch(setWatching(isWatching))
}

function changeSettings({ runtime }, settings) {
  runtime.store.dispatch(updateSettings(settings))
}

function changePermissions({ permissions }, status) {
  permissions.setStatus(status)
}

function changeAppState({ runtime }, isForeground) {
  runtime.services.appState.setForeground(isForeground)
}

function startBackgroundTask({ runtime }) {
  runtime.services.backgroundTask.runTask()
}

function changeClock({ clock }, offsetMs) {
  clock.setTimeMs(clock.getTimeMs() + offsetMs)
}

function setStorageFault({ storage }, faultName) {
  storage[faultName] = true
}

function makeKeyUnreadable({ storage }, index) {
  const key = pickItem(Object.keys(storage.entries), index)
  if (key) storage.unreadableKeys.add(key)
}

function corruptValue({ history, storage }, { index, corruptionName }) {
  const key = pickItem(Object.keys(storage.entries), index)
  if (!key) return
  listVisitIds(storage.entries[key]).forEach(id => history.removedIds.add(id))
  history.storedAlertRefs = new Set()
  storage.entries[key] = CORRUPTIONS[corruptionName](storage.entries[key])
  history.corruptEntries[key] = storage.entries[key]
}

function restartWithCorruptValue(simulation, corruption) {
  corruptValue(simulation, corruption)
  return restartProcess(simulation)
}

function setWriteDelay(simulation, writeDelayMs) {
  simulation.writeDelayMs = writeDelayMs
}

function scheduleCrash(simulation, writeCount) {
  simulation.writeCountUntilCrash = writeCount
}

function defineCommand(weight, applyCommand, argumentArbitrary = fc.constant(null)) {
  const arbitrary = argumentArbitrary.map(argument => ({
    applyTo: simulation => applyCommand(simulation, argument),
    toString: () => `${applyCommand.name}(${JSON.stringify(argument)})`
  }))
  return { weight, arbitrary }
}

const indexArbitrary = fc.nat(50)
const mostlyTrueArbitrary = fc.constantFrom(true, true, true, false)
const permissionArbitrary = fc.constantFrom('granted', 'granted', 'granted', 'denied')

const commandArbitrary = fc.oneof(
  defineCommand(
    20,
    emitFixes,
    fc.record({
      positionName: fc.constantFrom(...Object.keys(POSITIONS)),
      accuracyM: fc.constantFrom(8, 8, 8, 8, 100, 101, -1),
      fixCount: fc.constantFrom(3, 3, 3, 2, 1)
    })
  ),
  defineCommand(3, logNow),
  defineCommand(3, editVisit, indexArbitrary),
  defineCommand(3, removeVisit, indexArbitrary),
  defineCommand(3, startImport, fc.subarray(['SP28', 'J37', 'SK12'], { minLength: 1 })),
  defineCommand(1, clearAll),
  defineCommand(3, switchWatching, mostlyTrueArbitrary),
  defineCommand(
    2,
    changeSettings,
    fc.record({ autoLog: mostlyTrueArbitrary, dwellSec: fc.constantFrom(0, 20) })
  ),
  defineCommand(
    2,
    changePermissions,
    fc.record({
      location: permissionArbitrary,
      backgroundLocation: permissionArbitrary,
      notifications: permissionArbitrary
    })
  ),
  defineCommand(3, changeAppState, fc.boolean()),
  defineCommand(1, startBackgroundTask),
  defineCommand(2, changeClock, fc.constantFrom(DAY_MS, -DAY_MS, 30_000, -30_000, -400 * DAY_MS)),
  defineCommand(3, setStorageFault, fc.constantFrom(...Object.keys(NO_STORAGE_FAULTS))),
  defineCommand(2, makeKeyUnreadable, indexArbitrary),
  defineCommand(5, clearStorageFaults),
  defineCommand(
    1,
    restartWithCorruptValue,
    fc.record({
      index: indexArbitrary,
      corruptionName: fc.constantFrom(...Object.keys(CORRUPTIONS))
    })
  ),
  defineCommand(2, setWriteDelay, fc.constantFrom(0, 100, 20_000)),
  defineCommand(3, scheduleCrash, fc.integer({ min: 1, max: 3 })),
  defineCommand(3, restartProcess)
)

export const commandSequenceArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' })

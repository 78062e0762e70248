import fc from 'fast-check'

import {
  clearAllData,
  deleteVisit,
  importVisits,
  pinSquare,
  saveVisit,
  selectPinnedRef,
  selectSettings,
  selectVisits,
  updateSettings
} from '..'
import { pickItem } from '../../../test/pickItem'
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions'
import { listKeys, startPersistence } from '../../../test/startPersistence'
import { createIndexedVisit, createIndexedVisits } from '../../../test/visits'

const REFS = ['SP28', 'SK12', 'J37', 'WV65']

/** Dispatches `action`, and queues its effect on the model until a write succeeds. */
async function applyChange(run, action, updateModel) {
  run.unsavedUpdates.push(updateModel)
  await run.session.dispatchActions(action)
}

function applySave(run, visit) {
  return applyChange(run, saveVisit(visit), model => model.visitsById.set(visit.id, visit))
}

async function restartApp(run, readFaults) {
  run.unsavedUpdates = []
  run.session = await run.session.restartApp(readFaults)
}

const STEPS = {
  addVisit: (run, seed) =>
    applySave(run, createIndexedVisit(run.nextIndex++, { ref: pickItem(REFS, seed) })),

  async editVisit(run, seed) {
    const visit = pickItem(run.session.selectState(selectVisits), seed)
    if (visit) await applySave(run, { ...visit, notes: `line 1,\nline ${seed}` })
  },

  async deleteVisit(run, seed) {
    const visit = pickItem(run.session.selectState(selectVisits), seed)
    if (!visit) return
    await applyChange(run, deleteVisit(visit), model => model.visitsById.delete(visit.id))
  },

  async importVisits(run, seed) {
    const visits = createIndexedVisits(pickItem([1, 2, 3, 4, 499, 501], seed), run.nextIndex)
    run.nextIndex += visits.length
    await Promise.allSettled([run.session.dispatchActions(importVisits(visits))])
    if (!run.session.storage.shouldFailWrites) {
      run.unsavedUpdates.push(model =>
        visits.forEach(visit => model.visitsById.set(visit.id, visit))
      )
    }
  },

  changeSetting(run) {
    const dwellSec = run.session.selectState(selectSettings).dwellSec + 1
    return applyChange(run, updateSettings({ dwellSec }), model =>
      Object.assign(model, { dwellSec })
    )
  },

  changePin(run, seed) {
    const currentRef = run.session.selectState(selectPinnedRef)
    const pinnedRef = pickItem(
      REFS.filter(ref => ref !== currentRef),
      seed
    )
    return applyChange(run, pinSquare(pinnedRef), model => Object.assign(model, { pinnedRef }))
  },

  clearAllData: run =>
    applyChange(run, clearAllData(), model =>
      Object.assign(model, { visitsById: new Map(), pinnedRef: null })
    ),

  setWriteFaults({ session: { storage } }, seed) {
    storage.shouldFailWrites = seed % 3 === 0
    storage.shouldFailRemovals = seed % 2 === 0
  },

  restartApp: run => restartApp(run),

  restartWithUnreadableListing: run => restartApp(run, { shouldFailListing: true }),

  restartWithUnreadableKey: (run, seed) =>
    restartApp(run, { unreadableKeys: [pickItem(Object.keys(run.session.storage.entries), seed)] }),

  restartWithCorruptVisit(run, seed) {
    const { storage } = run.session
    const id = pickItem([...run.model.visitsById.keys()], seed)
    for (const key of listKeys(storage, 'visits')) {
      storage.entries[key] = storage.entries[key].replace(`"${id}"`, pickItem(['42', '"'], seed))
    }
    run.model.visitsById.delete(id)
    return restartApp(run)
  }
}

const STEP_SEQUENCES = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(9999)), {
  maxLength: 40,
  size: 'max'
})

/** Returns a session started after `steps`, and a model of what was written successfully. */
async function runSteps(steps) {
  const model = { visitsById: new Map(), dwellSec: 20, pinnedRef: null }
  const run = { session: await startPersistence(), model, unsavedUpdates: [], nextIndex: 0 }

  for (const [name, seed] of steps) {
    await STEPS[name](run, seed)
    // Long enough for the retry of a failed write.
    await run.session.clock.advanceTime(5000)
    if (!run.session.storage.shouldFailWrites) {
      run.unsavedUpdates.splice(0).forEach(updateModel => updateModel(model))
    }
  }
  return { session: await run.session.restartApp(), model }
}

function assertAfterRandomSteps(assertInvariant) {
  const property = fc.asyncProperty(STEP_SEQUENCES, async steps =>
    assertInvariant(await runSteps(steps))
  )
  return fc.assert(property, PROPERTY_OPTIONS)
}

describe('after random edits, storage faults and restarts', () => {
  it('the log holds exactly the visits that were written', () =>
    assertAfterRandomSteps(({ session, model }) => {
      expect(session.selectState(selectVisits)).toEqual([...model.visitsById.values()])
    }))

  it('a setting holds the last value that was written', () =>
    assertAfterRandomSteps(({ session, model }) => {
      expect(session.selectState(selectSettings).dwellSec).toBe(model.dwellSec)
    }))

  it('the pin is the last one that was written', () =>
    assertAfterRandomSteps(({ session, model }) => {
      expect(session.selectState(selectPinnedRef)).toBe(model.pinnedRef)
    }))
})

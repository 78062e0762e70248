import {
  selectIsKeyListingUnreadable,
  selectResetCount,
  selectStorageHealth,
  updateStorageHealth
} from '../storage'
import { addImportedVisits } from '../visits'
import { createKeyFactory, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from './keys'
import { PAGE_KIND, UNCHECKED_KEY_SUFFIX } from './pages'
import { createPageWriter } from './pageWriter'
import { planReset } from './planReset'
import { readKeyListing } from './readStoredData'
import { createRecordWriter } from './records'
import { FIX_RECORD, LIVE_RECORD, SETTINGS_RECORD } from './recordTypes'

/**
 * Converts changes of state into transactions. `storedData` is a result of readStoredData, and
 * `defaultState` is the state before it was loaded. Calls must not overlap.
 */
export function createStorageWriter({ store, storage, clock, storedData, defaultState }) {
  const { isNewerSchema } = storedData
  const createUniqueKey = createKeyFactory(storedData.keys, clock)
  const knownKeys = new Set([...storedData.keys, ...storedData.pages.map(page => page.key)])
  const settingsWriter = openRecord(SETTINGS_RECORD, storedData.settings)
  let liveWriter = openRecord(LIVE_RECORD, storedData.live)
  let fixWriter = openRecord(FIX_RECORD, storedData.fix)
  let pageWriter = createPageWriter({ ...storedData, createKey })
  let { isVersionMissing } = storedData
  let resetCount = selectResetCount(defaultState)
  // Both accumulate until a write succeeds.
  let pendingEntries = {}
  let obsoleteKeys = []

  function createKey(kind, suffix = '') {
    const key = createUniqueKey(kind) + suffix
    knownKeys.add(key)
    return key
  }

  function openRecord(recordType, record) {
    return createRecordWriter({ recordType, record, defaultState, createKey })
  }

  async function commitEntries(entries) {
    if (Object.keys(entries).length === 0) return
    if (isNewerSchema) {
      throw new Error(`The stored schemaVersion is newer than ${SCHEMA_VERSION} and is read-only`)
    }
    const versionEntry = isVersionMissing ? { [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) } : {}
    await storage.setMany({ ...versionEntry, ...entries })
    isVersionMissing = false
  }

  /** Repeats a key listing that failed at launch. Resolves to its damaged entries. */
  async function retryKeyListing() {
    if (!selectIsKeyListingUnreadable(store.getState())) return []
    const listing = await readKeyListing(storage)
    listing.keys.forEach(key => knownKeys.add(key))
    return listing.damagedEntries
  }

  async function stageReset() {
    const { damagedEntries } = selectStorageHealth(store.getState())
    const damagedListing = await retryKeyListing()
    const plan = planReset(Array.from(knownKeys), damagedEntries)

    // Rewriting the settings keeps the valid fields of a corrupt key that the plan removes.
    pendingEntries = { ...pendingEntries, ...plan.entries, ...settingsWriter.formatTopLayer() }
    obsoleteKeys = plan.obsoleteKeys
    liveWriter = openRecord(LIVE_RECORD)
    fixWriter = openRecord(FIX_RECORD)
    pageWriter = createPageWriter({ createKey })
    store.dispatch(
      updateStorageHealth({ damagedEntries: [...damagedListing, ...plan.damagedEntries] })
    )
  }

  async function removeObsoleteKeys() {
    if (obsoleteKeys.length === 0) return
    try {
      await storage.removeMany(obsoleteKeys)
      obsoleteKeys.forEach(key => knownKeys.delete(key))
      obsoleteKeys = []
    } catch {
      // The keys are already empty, so nothing is unsaved. The next write repeats the removal.
    }
  }

  /** Writes everything that is unsaved in one transaction. Rejects when that fails. */
  async function writeChanges() {
    const state = store.getState()
    if (selectResetCount(state) !== resetCount) {
      resetCount = selectResetCount(state)
      await stageReset()
    }
    for (const writer of [settingsWriter, liveWriter, fixWriter, pageWriter]) {
      Object.assign(pendingEntries, writer.collectChanges(state))
    }
    await commitEntries(pendingEntries)
    pendingEntries = {}
    await removeObsoleteKeys()
  }

  /** Writes the chunks from prepareImport as new pages, then adds `visits` to the state. */
  async function writeImport(visits, chunks) {
    const storedVisit = visits.find(visit => pageWriter.hasVisitId(visit.id))
    if (storedVisit) throw new RangeError(`visit.id must be new, received ${storedVisit.id}`)

    const { damagedEntries } = selectStorageHealth(store.getState())
    const suffix = damagedEntries.some(({ text }) => text === null) ? UNCHECKED_KEY_SUFFIX : ''
    const pages = chunks.map(chunk => ({ ...chunk, key: createKey(PAGE_KIND, suffix) }))
    await commitEntries(Object.fromEntries(pages.map(({ key, text }) => [key, text])))

    // Collects any edits made during the write, so that the import is the only change after this.
    Object.assign(pendingEntries, pageWriter.collectChanges(store.getState()))
    store.dispatch(addImportedVisits(visits))
    pageWriter.addImportedPages(pages, store.getState())
  }

  return { writeChanges, writeImport }
}

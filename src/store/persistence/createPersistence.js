import { i18n } from '../../i18n'
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '../../tools'
import { loadStoredData } from '../actions'
import { selectLastAccurateFix } from '../live'
import { showToast } from '../notices'
import { selectSettings } from '../settings'
import { selectResetCount, selectStorageHealth, updateStorageHealth } from '../storage'
import { selectVisitsByRef } from '../visits'
import { prepareImport } from './prepareImport'
import { readStoredData } from './readStoredData'
import { LIVE_RECORD } from './recordTypes'
import { createStorageWriter } from './storageWriter'

const FIX_WRITE_INTERVAL_MS = 2 * MINUTE_MS
const RETRY_DELAY_MS = 5 * SECOND_MS

/** The values that are written as soon as they change. */
function listUnthrottledValues(state) {
  return [
    selectVisitsByRef(state),
    selectSettings(state),
    selectResetCount(state),
    ...Object.values(LIVE_RECORD.selectFields(state))
  ]
}

function createLoadAction(storedData) {
  const { settings, live, fix, visitsByRef, damagedEntries, isNewerSchema } = storedData
  return loadStoredData({
    settings: { onboarded: storedData.shouldSkipFirstRun, ...settings.fields },
    live: { ...live.fields, ...fix.fields },
    visitsByRef,
    damagedEntries,
    isNewerSchema
  })
}

/** `load(store)` fills the store from `storage`, then writes its changes. See docs/storage.md. */
export function createPersistence({ storage, clock }) {
  let store = null
  let queueTail = Promise.resolve()
  let queuedWrite = null
  let writer = null
  let previousState = null
  let lastFixWriteMs = -Infinity
  let isStopped = false
  let cancelRetry = null
  let unsubscribe = null

  function isRunning() {
    return writer !== null && !isStopped
  }

  // Native storage calls can finish out of order. The queue uses promises only, because Android
  // stops timers in the background.
  function enqueueTask(task) {
    const result = queueTail.then(task)
    queueTail = result.catch(() => {})
    return result
  }

  function reportWriteFailure(isNewerSchema) {
    const message = isNewerSchema ? i18n.t('storage.newerSchema') : i18n.t('storage.writeFailed')
    store.dispatch(updateStorageHealth({ hasUnsavedChanges: true }))
    store.dispatch(showToast({ message }))
  }

  async function writeChanges() {
    queuedWrite = null
    if (!isRunning()) return
    cancelRetry?.()
    const { hasUnsavedChanges, isNewerSchema } = selectStorageHealth(store.getState())
    try {
      await writer.writeChanges()
      if (hasUnsavedChanges) store.dispatch(updateStorageHealth({ hasUnsavedChanges: false }))
    } catch {
      if (!hasUnsavedChanges) reportWriteFailure(isNewerSchema)
      if (!isNewerSchema && !isStopped) cancelRetry = clock.startTimer(flush, RETRY_DELAY_MS)
    }
  }

  /** Resolves once a write of the current state has been attempted. Never rejects. */
  function flush() {
    queuedWrite ??= enqueueTask(writeChanges)
    return queuedWrite
  }

  function handleStateChange() {
    const state = store.getState()
    const previousValues = listUnthrottledValues(previousState)
    const hasChanged = listUnthrottledValues(state).some(
      (value, index) => value !== previousValues[index]
    )
    const isFixDue =
      selectLastAccurateFix(state) !== selectLastAccurateFix(previousState) &&
      getElapsedMs(clock, lastFixWriteMs) >= FIX_WRITE_INTERVAL_MS

    previousState = state
    if (isFixDue) lastFixWriteMs = clock.getTimeMs()
    if (hasChanged || isFixDue) flush()
  }

  async function loadStore(appStore) {
    store = appStore
    const storedData = await readStoredData(storage)
    if (isStopped) return

    const defaultState = store.getState()
    writer = createStorageWriter({ store, storage, clock, storedData, defaultState })
    store.dispatch(createLoadAction(storedData))
    previousState = store.getState()
    unsubscribe = store.subscribe(handleStateChange)
  }

  async function importVisits(visits, onProgress = () => {}) {
    // Preparation waits on timers, so it stays outside the queue, where it would delay other writes.
    const chunks = await prepareImport(visits, { clock, onProgress })
    await enqueueTask(async () => {
      if (!isRunning()) throw new Error('importVisits must be called between load() and stop()')
      // An unsaved deletion or Clear all must be stored first, or a restart would show both logs.
      await writer.writeChanges()
      await writer.writeImport(visits, chunks)
    })
    onProgress(1)
  }

  /** Starts no further write. Call flush() first to keep unsaved changes. */
  function stop() {
    isStopped = true
    unsubscribe?.()
    cancelRetry?.()
  }

  return { load: appStore => enqueueTask(() => loadStore(appStore)), flush, importVisits, stop }
}

import {
  clearAllData,
  deleteVisit,
  saveVisit,
  selectLive,
  selectSettings,
  selectStorageHealth,
  selectToast
} from '..'
import STORED_ENTRIES from '../../../test/fixtures/storageSchema1.json'
import { listKeys, startWithEntries } from '../../../test/startPersistence'
import { createIndexedVisit } from '../../../test/visits'

const VISIT = createIndexedVisit(0)
const CORRUPT_PAGE = { 'v1:visits:1:test': JSON.stringify([VISIT, null]) }

function startWithLog(extraEntries) {
  return startWithEntries({ ...STORED_ENTRIES, ...extraEntries })
}

describe('clearAllData', () => {
  it('resolves to true', async () => {
    const session = await startWithLog()

    expect(await session.dispatchActions(clearAllData())).toBe(true)
  })

  it('removes intact, corrupt and replacement pages', async () => {
    const session = await startWithLog(CORRUPT_PAGE)
    await session.dispatchActions(deleteVisit(VISIT))

    await session.dispatchActions(clearAllData())

    expect(listKeys(session.storage, 'visits')).toEqual([])
  })

  it.each([
    ['the pages', { unreadableKeys: Object.keys(STORED_ENTRIES) }],
    ['the key listing', { shouldFailListing: true }]
  ])('removes the pages after a launch that could not read %s', async (_, readFaults) => {
    const session = await (await startWithLog()).restartApp(readFaults)

    await session.dispatchActions(clearAllData())

    expect(listKeys(session.storage, 'visits')).toEqual([])
  })

  it('removes the pin, the last fix and the alert history', async () => {
    const session = await startWithLog()

    await session.dispatchActions(clearAllData())

    const { pinnedRef, lastAccurateFix, alertedRefs } = (await session.restartApp()).selectState(
      selectLive
    )
    expect([pinnedRef, lastAccurateFix, alertedRefs]).toEqual([null, null, {}])
  })

  it('deletes cached exports', async () => {
    const session = await startWithLog()
    session.files.cachedFilenames.push('export.csv')

    await session.dispatchActions(clearAllData())

    expect(session.files.cachedFilenames).toEqual([])
  })

  it('stops reporting the damage', async () => {
    const session = await startWithLog(CORRUPT_PAGE)

    await session.dispatchActions(clearAllData())

    expect(session.selectState(selectStorageHealth).damagedEntries).toEqual([])
  })

  it('leaves no corrupt key for the next launch', async () => {
    const session = await startWithLog({ schemaVersion: '?', 'v1:settings:1:test': '?' })

    await session.dispatchActions(clearAllData())

    expect((await session.restartApp()).selectState(selectStorageHealth).damagedEntries).toEqual([])
  })

  it('keeps the settings', async () => {
    const session = await startWithLog()

    await session.dispatchActions(clearAllData())

    expect((await session.restartApp()).selectState(selectSettings).dwellSec).toBe(45)
  })

  it('keeps the valid fields of corrupt settings', async () => {
    const session = await startWithLog({
      'v1:settings:9999999999999:test': '{"dwellSec":5,"theme":7}'
    })

    await session.dispatchActions(clearAllData())

    expect((await session.restartApp()).selectState(selectSettings).dwellSec).toBe(5)
  })

  it('keeps a visit saved in the same tick', async () => {
    const session = await startWithLog()

    await session.dispatchActions(clearAllData(), saveVisit(VISIT))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-0'])
  })
})

describe('an interrupted clearAllData', () => {
  it('leaves the whole log when the transaction fails', async () => {
    const session = await startWithLog()
    session.storage.shouldFailWrites = true

    await session.dispatchActions(clearAllData())

    expect((await session.restartApp()).listVisitIds()).toHaveLength(4)
  })

  it('leaves no visit when the keys are not removed after the transaction', async () => {
    const session = await startWithLog(CORRUPT_PAGE)
    session.storage.shouldFailRemovals = true

    await session.dispatchActions(clearAllData())

    expect((await session.restartApp()).listVisitIds()).toEqual([])
  })

  it('is completed by the next write', async () => {
    const session = await startWithLog()
    session.storage.shouldFailWrites = true
    await session.dispatchActions(clearAllData())
    session.storage.shouldFailWrites = false

    await session.dispatchActions(saveVisit(VISIT))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-0'])
  })

  it('resolves to false when the transaction fails', async () => {
    const session = await startWithLog()
    session.storage.shouldFailWrites = true

    expect(await session.dispatchActions(clearAllData())).toBe(false)
  })

  it('tells the user when the keys still cannot be listed', async () => {
    const session = await (await startWithLog()).restartApp({ shouldFailListing: true })
    session.storage.shouldFailListing = true

    await session.dispatchActions(clearAllData())

    expect(session.selectState(selectToast).message).toContain('Couldn’t remove everything')
  })
})

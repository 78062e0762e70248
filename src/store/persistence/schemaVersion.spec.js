import {
  clearAllData,
  importVisits,
  saveVisit,
  selectLive,
  selectSettings,
  selectStorageHealth,
  selectToast,
  selectVisits,
  updateSettings
} from '..'
import EXPECTED_STATE from '../../../test/fixtures/storageSchema1.expected.json'
import STORED_ENTRIES from '../../../test/fixtures/storageSchema1.json'
import { startWithEntries } from '../../../test/startPersistence'
import { createIndexedVisit } from '../../../test/visits'

const VISIT = createIndexedVisit(0)

describe('data stored at schemaVersion 1', () => {
  it.each([
    ['visits', selectVisits],
    ['settings', selectSettings],
    ['live', selectLive]
  ])('opens with every field of %s', async (name, selector) => {
    const session = await startWithEntries(STORED_ENTRIES)

    expect(session.selectState(selector)).toMatchObject(EXPECTED_STATE[name])
  })

  it('opens with nothing damaged', async () => {
    const session = await startWithEntries(STORED_ENTRIES)

    expect(session.selectState(selectStorageHealth).damagedEntries).toEqual([])
  })
})

describe.each([
  ['schemaVersion', { ...STORED_ENTRIES, schemaVersion: '2' }],
  ['key prefix', { schemaVersion: '?', 'v2:visits:1:test': '[]' }]
])('data with a newer %s', (_, entries) => {
  it.each([
    ['a new visit', saveVisit(VISIT)],
    ['a changed setting', updateSettings({ dwellSec: 5 })],
    ['Clear all', clearAllData()]
  ])('is untouched by %s', async (_, action) => {
    const session = await startWithEntries(entries)

    await session.dispatchActions(action)

    expect(session.storage.entries).toEqual(entries)
  })

  it('refuses an import', async () => {
    const session = await startWithEntries(entries)

    await expect(session.dispatchActions(importVisits([VISIT]))).rejects.toThrow('read-only')
  })

  it('sets isNewerSchema', async () => {
    const session = await startWithEntries(entries)

    expect(session.selectState(selectStorageHealth).isNewerSchema).toBe(true)
  })

  it('tells the user why a change is not saved', async () => {
    const session = await startWithEntries(entries)

    await session.dispatchActions(saveVisit(VISIT))

    expect(session.selectState(selectToast).message).toContain('Update the app')
  })
})

describe.each(['', '0', '"1"', '{}'])('a schemaVersion of %p', text => {
  const entries = { ...STORED_ENTRIES, schemaVersion: text }

  it('is reported as damaged', async () => {
    const session = await startWithEntries(entries)

    expect(session.selectState(selectStorageHealth).damagedEntries).toEqual([
      { key: 'schemaVersion', text }
    ])
  })

  it('does not hide the log', async () => {
    expect((await startWithEntries(entries)).listVisitIds()).toHaveLength(4)
  })
})

describe('an unreadable schemaVersion', () => {
  it('is not overwritten', async () => {
    const session = await startWithEntries({ schemaVersion: '2' })
    const faultySession = await session.restartApp({ unreadableKeys: ['schemaVersion'] })

    await faultySession.dispatchActions(saveVisit(VISIT))

    expect(session.storage.entries.schemaVersion).toBe('2')
  })
})

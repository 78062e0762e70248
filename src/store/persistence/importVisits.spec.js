import { clearAllData, deleteVisit, importVisits, saveVisit, selectVisits } from '..'
import { listKeys, startPersistence, startPersistenceWith } from '../../../test/startPersistence'
import { createIndexedVisit, createIndexedVisits } from '../../../test/visits'

const VISITS = createIndexedVisits(1250)
const OTHER_VISIT = createIndexedVisit(9999)

describe('importVisits', () => {
  it('adds the visits to the state', async () => {
    const session = await startPersistenceWith(saveVisit(OTHER_VISIT), importVisits(VISITS))

    expect(session.selectState(selectVisits)).toEqual([...VISITS, OTHER_VISIT])
  })

  it('stores the visits', async () => {
    const session = await startPersistenceWith(importVisits(VISITS))

    expect((await session.restartApp()).selectState(selectVisits)).toEqual(VISITS)
  })

  it('uses one transaction', async () => {
    const { storage } = await startPersistenceWith(importVisits(VISITS))

    expect(storage.writeCount).toBe(1)
  })

  it('reports progress for each page', async () => {
    const onProgress = jest.fn()

    await startPersistenceWith(importVisits(VISITS, { onProgress }))

    expect(onProgress.mock.calls).toEqual([[0], [0.4], [0.8], [1]])
  })

  it('lets other changes be written while it waits between pages', async () => {
    const session = await startPersistence()
    session.store.dispatch(importVisits(VISITS))

    session.store.dispatch(saveVisit(OTHER_VISIT))
    await session.persistence.flush()

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-9999'])
  })

  it('stores a deletion made as soon as it resolves', async () => {
    const session = await startPersistence()

    await session.store.dispatch(importVisits([OTHER_VISIT]))
    await session.dispatchActions(deleteVisit(OTHER_VISIT))

    expect((await session.restartApp()).listVisitIds()).toEqual([])
  })

  it('stores an unsaved Clear all first', async () => {
    const session = await startPersistenceWith(saveVisit(VISITS[0]))
    session.storage.shouldFailWrites = true
    await session.dispatchActions(clearAllData())
    session.storage.shouldFailWrites = false

    await session.store.dispatch(importVisits([OTHER_VISIT]))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-9999'])
  })
})

describe.each([
  ['setMany failed', VISITS, true],
  ['visit.ref is invalid, received 12', [...VISITS, { ...VISITS[0], id: 'x', ref: 12 }], false],
  ['visit.id must be unique, received visit-0', [...VISITS, VISITS[0]], false],
  ['visit.id must be new, received visit-9999', [...VISITS, OTHER_VISIT], false]
])('importVisits rejecting with "%s"', (expectedMessage, visits, shouldFailWrites) => {
  async function startWithRejectedImport() {
    const session = await startPersistenceWith(saveVisit(OTHER_VISIT))
    session.storage.shouldFailWrites = shouldFailWrites
    await expect(session.dispatchActions(importVisits(visits))).rejects.toThrow(expectedMessage)
    session.storage.shouldFailWrites = false
    return session
  }

  it('adds nothing to the state', async () => {
    expect((await startWithRejectedImport()).listVisitIds()).toEqual(['visit-9999'])
  })

  it('leaves nothing for a later write to store', async () => {
    const session = await startWithRejectedImport()

    await session.persistence.flush()

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-9999'])
  })
})

describe.each([
  ['a page', storage => ({ unreadableKeys: listKeys(storage, 'visits') })],
  ['the key listing', () => ({ shouldFailListing: true })]
])('a backup imported while %s was unreadable', (_, getReadFaults) => {
  const ORIGINAL = VISITS[0]
  const COPY = { ...ORIGINAL, id: 'copy' }

  async function restartAfterImport(visits) {
    const session = await startPersistenceWith(saveVisit(ORIGINAL))
    const faultySession = await session.restartApp(getReadFaults(session.storage))
    await faultySession.dispatchActions(importVisits(visits))
    return faultySession.restartApp()
  }

  it('adds only its new visits once reads succeed again', async () => {
    const session = await restartAfterImport([COPY, OTHER_VISIT])

    expect(session.listVisitIds()).toEqual(['visit-0', 'visit-9999'])
  })

  it.each([{ notes: '40 m' }, { source: 'auto' }, { country: 'Wales' }])(
    'keeps a copy that differs by %j',
    async fields => {
      const session = await restartAfterImport([{ ...COPY, ...fields }])

      expect(session.listVisitIds()).toEqual(['visit-0', 'copy'])
    }
  )

  it('keeps an identical visit that is saved afterwards', async () => {
    const session = await restartAfterImport([OTHER_VISIT])

    await session.dispatchActions(saveVisit(COPY))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-0', 'copy', 'visit-9999'])
  })

  it('does not restore the copy after the original is deleted', async () => {
    const session = await restartAfterImport([COPY])

    await session.dispatchActions(deleteVisit(ORIGINAL))

    expect((await session.restartApp()).listVisitIds()).toEqual([])
  })
})

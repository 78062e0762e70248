import {
  deleteVisit,
  markSquareAlerted,
  pinSquare,
  recordFix,
  saveVisit,
  selectLastAccurateFix,
  selectLive,
  selectSettings,
  selectStorageHealth,
  selectToast,
  setWatching,
  updateSettings
} from '..'
import { listKeys, startPersistence, startPersistenceWith } from '../../../test/startPersistence'
import { createIndexedVisit, createIndexedVisits } from '../../../test/visits'

const VISIT = createIndexedVisit(0)

function recordFixAt(lat) {
  const timestamp = '2027-01-06T14:05:00.000Z'
  const fix = { lat, lon: -1.6, accuracyM: 8, timestamp, receivedAtMs: Date.parse(timestamp) }
  return recordFix({ lastAccurateFix: fix })
}

describe('writing', () => {
  it('writes nothing at launch', async () => {
    const { storage, persistence } = await startPersistence()

    await persistence.flush()

    expect(storage.writeCount).toBe(0)
  })

  it('stores schemaVersion with the first change', async () => {
    const { storage } = await startPersistenceWith(saveVisit(VISIT))

    expect(storage.transactions).toEqual([['schemaVersion', expect.stringMatching(/^v1:visits:/)]])
  })

  it('writes the actions of one tick in one transaction', async () => {
    const { storage } = await startPersistenceWith(saveVisit(VISIT), markSquareAlerted('SP28'))

    expect(storage.writeCount).toBe(1)
  })

  it('starts no timer', async () => {
    const session = await startPersistence()
    const startTimer = jest.spyOn(session.clock, 'startTimer')

    await session.dispatchActions(saveVisit(VISIT))

    expect(startTimer).not.toHaveBeenCalled()
  })

  it('starts no write while another is in progress', async () => {
    const session = await startPersistence()
    const setMany = jest.spyOn(session.storage, 'setMany').mockReturnValue(new Promise(() => {}))

    await session.dispatchActions(saveVisit(VISIT))
    await session.dispatchActions(pinSquare('SK12'))

    expect(setMany).toHaveBeenCalledTimes(1)
  })

  it('writes a change that was made during a write', async () => {
    const session = await startPersistence()
    const { setMany } = session.storage
    jest.spyOn(session.storage, 'setMany').mockImplementationOnce(entries => {
      session.store.dispatch(saveVisit(createIndexedVisit(1)))
      return setMany(entries)
    })

    await session.dispatchActions(saveVisit(VISIT))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-0', 'visit-1'])
  })

  it('restores the settings', async () => {
    const session = await startPersistenceWith(updateSettings({ dwellSec: 45 }))

    const restarted = await session.restartApp()

    expect(restarted.selectState(selectSettings).dwellSec).toBe(45)
  })

  it('restores the live state', async () => {
    const session = await startPersistenceWith(
      setWatching(true),
      pinSquare('SK12'),
      markSquareAlerted('SP28')
    )

    const restarted = await session.restartApp()

    expect(restarted.selectState(selectLive)).toMatchObject({
      watching: true,
      pinnedRef: 'SK12',
      alertedRefs: { SP28: true }
    })
  })
})

describe('pages', () => {
  it('puts at most 500 visits in a page', async () => {
    const { storage } = await startPersistenceWith(...createIndexedVisits(1001).map(saveVisit))

    const pages = listKeys(storage, 'visits').map(key => JSON.parse(storage.entries[key]))

    expect(pages.map(page => page.length)).toEqual([500, 500, 1])
  })

  it.each([
    ['an edit', saveVisit({ ...VISIT, notes: '40 m' }), 0],
    ['a deletion', deleteVisit(createIndexedVisit(600)), 1],
    ['a new visit', saveVisit(createIndexedVisit(2000)), 2]
  ])('writes only the page of %s', async (_, action, expectedPageIndex) => {
    const session = await startPersistenceWith(...createIndexedVisits(1001).map(saveVisit))
    const { storage, dispatchActions } = await session.restartApp()

    await dispatchActions(action)

    expect(storage.transactions.at(-1)).toEqual([listKeys(storage, 'visits')[expectedPageIndex]])
  })
})

describe('the last fix', () => {
  async function readStoredLat(session) {
    return (await session.restartApp()).selectState(selectLastAccurateFix).lat
  }

  it.each([
    ['is not written again within 2 minutes', 119_999, 52.1],
    ['is written again after 2 minutes', 120_000, 52.2],
    ['is written again after the clock is set back', -3_600_000, 52.2]
  ])('%s', async (_, clockChangeMs, expectedLat) => {
    const session = await startPersistenceWith(recordFixAt(52.1))
    session.clock.setTimeMs(session.clock.getTimeMs() + clockChangeMs)

    await session.dispatchActions(recordFixAt(52.2))

    expect(await readStoredLat(session)).toBe(expectedLat)
  })

  it('is written with any other change', async () => {
    const session = await startPersistenceWith(recordFixAt(52.1))

    await session.dispatchActions(recordFixAt(52.2), pinSquare('SK12'))

    expect(await readStoredLat(session)).toBe(52.2)
  })

  it('is written by flush', async () => {
    const session = await startPersistenceWith(recordFixAt(52.1))
    await session.dispatchActions(recordFixAt(52.2))

    await session.persistence.flush()

    expect(await readStoredLat(session)).toBe(52.2)
  })
})

describe('a failed write', () => {
  async function startWithUnsavedVisit() {
    const session = await startPersistence()
    session.storage.shouldFailWrites = true
    await session.dispatchActions(saveVisit(VISIT))
    return session
  }

  it('keeps the value in memory', async () => {
    expect((await startWithUnsavedVisit()).listVisitIds()).toEqual(['visit-0'])
  })

  it('sets hasUnsavedChanges', async () => {
    const session = await startWithUnsavedVisit()

    expect(session.selectState(selectStorageHealth).hasUnsavedChanges).toBe(true)
  })

  it('shows one toast however many retries fail', async () => {
    const session = await startWithUnsavedVisit()

    await session.clock.advanceTime(60_000)

    expect(session.selectState(selectToast)).toEqual({
      id: 1,
      message: expect.stringContaining('Couldn’t save')
    })
  })

  it('is retried after 5 seconds', async () => {
    const session = await startWithUnsavedVisit()
    session.storage.shouldFailWrites = false

    await session.clock.advanceTime(5000)

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-0'])
  })

  it('is retried with the next change when no timer runs', async () => {
    const session = await startWithUnsavedVisit()
    session.storage.shouldFailWrites = false

    await session.dispatchActions(pinSquare('SK12'))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-0'])
  })

  it('clears hasUnsavedChanges once a retry succeeds', async () => {
    const session = await startWithUnsavedVisit()
    session.storage.shouldFailWrites = false

    await session.persistence.flush()

    expect(session.selectState(selectStorageHealth).hasUnsavedChanges).toBe(false)
  })
})

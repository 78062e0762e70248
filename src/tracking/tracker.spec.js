import { createManualClock } from '../../test/fakes/manualClock'
import {
  BELCOO,
  BLACKLION,
  CHEPSTOW,
  COVENTRY,
  DUBLIN,
  MERIDEN,
  NORTH_SEA,
  OFFSHORE_CROMER,
  PARIS,
  SEDBURY
} from '../../test/positions'
import { restartRuntime, startRuntime, startWatchAt } from '../../test/startRuntime'
import { createVisit } from '../logbook'
import {
  clearAllData,
  deleteVisit,
  selectLastAccurateFix,
  selectVisits,
  setWatching
} from '../store'
import { DAY_MS } from '../tools'

function listLoggedRefs(store) {
  return selectVisits(store.getState()).map(visit => visit.ref)
}

function startInMeriden(options) {
  return startWatchAt(MERIDEN, { durationSec: 25, ...options })
}

describe('auto-log', () => {
  it('saves the fix that completed the dwell', async () => {
    const { store } = await startInMeriden()

    expect(selectVisits(store.getState())).toEqual([
      {
        id: expect.any(String),
        ref: 'SP28',
        country: 'England',
        at: '2027-01-06T14:05:20.000Z',
        type: 'visited',
        source: 'auto',
        lat: 52.437,
        lon: -1.65,
        accuracyM: 8,
        notes: ''
      }
    ])
  })

  it.each([
    ['Wales', CHEPSTOW],
    ['England', SEDBURY]
  ])('saves %s as the country on that side of a two-country square', async (country, position) => {
    const { location, store } = await startRuntime({ isWatching: true })

    await location.emitFixes(position, { durationSec: 25 })

    expect(selectVisits(store.getState())).toMatchObject([{ ref: 'ST59', country }])
  })

  it.each([
    ['watching is off', { isWatching: false }],
    ['autoLog is off', { settings: { autoLog: false } }],
    ['dwellSec has not elapsed', { settings: { dwellSec: 26 } }]
  ])('logs nothing when %s', async (_, options) => {
    const { store } = await startInMeriden(options)

    expect(listLoggedRefs(store)).toEqual([])
  })

  it.each([
    ['at sea', NORTH_SEA],
    ['offshore in a valid square', OFFSHORE_CROMER],
    ['in the Republic of Ireland', DUBLIN],
    ['outside WAB', PARIS]
  ])('logs nothing %s', async (_, position) => {
    const { location, store } = await startInMeriden()

    await location.emitFixes(position, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual(['SP28'])
  })

  it('completes no dwell on a timer alone', async () => {
    const { clock, location, store } = await startRuntime({ isWatching: true })

    location.emitFix(MERIDEN)
    await clock.advanceTime(300_000)

    expect(listLoggedRefs(store)).toEqual([])
  })

  it('does not bring back a deleted visit', async () => {
    const { location, store } = await startInMeriden()

    store.dispatch(deleteVisit(selectVisits(store.getState())[0]))
    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual([])
  })

  it('leaves the log empty after Clear all', async () => {
    const { location, store } = await startInMeriden()

    await store.dispatch(clearAllData())
    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual([])
  })

  it.each([
    ['notifier', 'showAlert'],
    ['speech', 'speakText'],
    ['widget', 'saveSnapshot'],
    ['watchNotification', 'start'],
    ['watchNotification', 'update']
  ])('continues when %s.%s throws', async (serviceName, methodName) => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {})
    const app = await startRuntime({ settings: { speakCrossings: true } })
    app[serviceName][methodName] = () => {
      throw new Error('Native call failed')
    }

    app.store.dispatch(setWatching(true))
    await app.location.emitFixes(MERIDEN, { durationSec: 25 })
    app.appState.setForeground(false)
    await app.location.emitFixes(COVENTRY, { durationSec: 30 })

    expect(listLoggedRefs(app.store)).toEqual(['SP28', 'SP37'])
    warnSpy.mockRestore()
  })
})

describe('the daily limit', () => {
  function startBeforeMidnight() {
    const clock = createManualClock(Date.parse('2027-07-06T23:59:30Z'))
    return startInMeriden({ services: { clock } })
  }

  it('allows one auto visit for each square', async () => {
    const { location, store } = await startInMeriden()

    await location.emitFixes(COVENTRY, { durationSec: 25 })
    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual(['SP28', 'SP37'])
  })

  it('does not count manual visits', async () => {
    const visits = [createVisit({ ref: 'SP28', at: '2027-01-06T09:00:00Z' })]

    const { store } = await startInMeriden({ visits })

    expect(listLoggedRefs(store)).toEqual(['SP28', 'SP28'])
  })

  it('ends at midnight UTC', async () => {
    const { location, store } = await startBeforeMidnight()

    await location.emitFixes(COVENTRY, { durationSec: 25 })
    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual(['SP28', 'SP37', 'SP28'])
  })

  it('logs nothing at midnight for a parked phone', async () => {
    const { location, store } = await startBeforeMidnight()

    await location.emitFixes(MERIDEN, { durationSec: 60 })

    expect(listLoggedRefs(store)).toEqual(['SP28'])
  })

  it('logs a border square again on returning from the Republic of Ireland next day', async () => {
    const { clock, location, store } = await startRuntime({ isWatching: true })
    await location.emitFixes(BELCOO, { durationSec: 25 })
    await location.emitFixes(BLACKLION, { durationSec: 25 })

    await clock.advanceTime(DAY_MS)
    await location.emitFixes(BELCOO, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual(['H03', 'H03'])
  })

  it('logs the same square again when watching is switched on next day', async () => {
    const { clock, location, store } = await startInMeriden()
    store.dispatch(setWatching(false))

    await clock.advanceTime(DAY_MS)
    store.dispatch(setWatching(true))
    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual(['SP28', 'SP28'])
  })
})

describe('a restart', () => {
  it('discards the dwell in progress', async () => {
    const { location, store } = await restartRuntime(
      await startInMeriden({ settings: { dwellSec: 30 } })
    )

    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual([])
  })

  it('keeps the confirmed square', async () => {
    const { clock, location, store } = await restartRuntime(await startInMeriden())

    await clock.advanceTime(DAY_MS)
    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(listLoggedRefs(store)).toEqual(['SP28'])
  })

  it('keeps a fix from the last square, however briefly it was entered', async () => {
    const app = await startInMeriden()
    await app.location.emitFixes(COVENTRY, { durationSec: 1 })

    const { store } = await restartRuntime(app)

    expect(selectLastAccurateFix(store.getState())).toMatchObject(COVENTRY)
  })
})

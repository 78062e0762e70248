import { COVENTRY, MERIDEN, NORTH_SEA } from '../../test/positions'
import { restartRuntime, startRuntime, startWatchAt } from '../../test/startRuntime'
import { createVisit } from '../logbook'
import { clearAllData, selectNewSquareAlert } from '../store'

function enterCoventry(options) {
  return startWatchAt(COVENTRY, { durationSec: 20, ...options })
}

describe('the new-square notification', () => {
  it('names the square and its area', async () => {
    const { notifier } = await enterCoventry()

    expect(notifier.alerts).toMatchObject([
      { title: 'New square: SP37', body: 'Warwickshire, England. Added to your logbook.' }
    ])
  })

  it('says when the square was not logged', async () => {
    const { notifier } = await enterCoventry({ settings: { autoLog: false } })

    expect(notifier.alerts[0].body).toContain('Not logged')
  })

  it.each([
    [true, false],
    [false, true]
  ])('follows alertSound %s and alertVibrate %s', async (alertSound, alertVibrate) => {
    const { notifier } = await enterCoventry({ settings: { alertSound, alertVibrate } })

    expect(notifier.alerts).toMatchObject([{ hasSound: alertSound, hasVibration: alertVibrate }])
  })

  it.each([
    ['alertNotification is off', { settings: { alertNotification: false } }],
    ['notifications are refused', { permissions: { notifications: 'blocked' } }],
    ['watching is off', { isWatching: false }],
    [
      'the square has a visit',
      { visits: [createVisit({ ref: 'SP37', at: '2020-01-01T09:00:00Z' })] }
    ]
  ])('is not posted when %s', async (_, options) => {
    const { notifier } = await enterCoventry(options)

    expect(notifier.alerts).toEqual([])
  })

  it('waits for the write of its visit, so that a crash cannot repeat it', async () => {
    const { location, notifier, storage } = await startRuntime({ isWatching: true })
    storage.setMany = () => new Promise(() => {})

    await location.emitFixes(COVENTRY, { durationSec: 20 })

    expect(notifier.alerts).toEqual([])
  })

  it('says when the write of its visit failed', async () => {
    const { location, notifier, storage } = await startRuntime({ isWatching: true })
    storage.shouldFailWrites = true

    await location.emitFixes(COVENTRY, { durationSec: 20 })

    expect(notifier.alerts).toMatchObject([
      { title: 'New square: SP37', body: expect.stringContaining('Couldn’t save') }
    ])
  })

  it('is dropped when Clear all overtakes the write of its visit', async () => {
    const { clock, location, notifier, store } = await startRuntime({ isWatching: true })
    location.emitFix(COVENTRY)
    await clock.advanceTime(20_000)

    location.emitFix(COVENTRY)
    store.dispatch(clearAllData())
    await clock.advanceTime(0)

    expect(notifier.alerts).toEqual([])
  })

  it('is not repeated for an unlogged square, even after a restart', async () => {
    const app = await enterCoventry({ settings: { autoLog: false } })
    await app.location.emitFixes(MERIDEN, { durationSec: 20 })
    const { location, notifier } = await restartRuntime(app)

    await location.emitFixes(COVENTRY, { durationSec: 20 })

    expect(notifier.alerts).toEqual([])
  })
})

describe('the in-app alert', () => {
  const COVENTRY_ALERT = { ref: 'SP37', region: 'Warwickshire', country: 'England', isLogged: true }

  it('shows when notifications are refused', async () => {
    const { store } = await enterCoventry({ permissions: { notifications: 'blocked' } })

    expect(selectNewSquareAlert(store.getState())).toEqual(COVENTRY_ALERT)
  })

  it('ends at the next crossing', async () => {
    const { location, store } = await enterCoventry()

    await location.emitFixes(NORTH_SEA, { durationSec: 20 })

    expect(selectNewSquareAlert(store.getState())).toBeNull()
  })

  it.each([
    ['is still shown', 30_000, COVENTRY_ALERT],
    ['has ended', 120_000, null]
  ])('%s when the app opens %d ms after a background alert', async (_, delayMs, expected) => {
    const { appState, clock, location, store } = await startRuntime({ isWatching: true })
    appState.setForeground(false)
    await location.emitFixes(COVENTRY, { durationSec: 30 })

    await clock.advanceTime(delayMs)
    appState.setForeground(true)

    expect(selectNewSquareAlert(store.getState())).toEqual(expected)
  })
})

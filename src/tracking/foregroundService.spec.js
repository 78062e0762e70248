import { CROMER, DUBLIN, NORTH_SEA, OFFSHORE_CROMER, ST_HELIER } from '../../test/positions'
import { restartRuntime, startRuntime } from '../../test/startRuntime'
import { requestPermission, selectIsWatching, setWatching } from '../store'

const WAITING_CONTENT = {
  title: 'Waiting for a GPS fix',
  body: 'Watching for new squares',
  stopLabel: 'Stop'
}

describe('the foreground service', () => {
  it('starts with watching', async () => {
    const { watchNotification } = await startRuntime({ isWatching: true })

    expect(watchNotification.content).toEqual(WAITING_CONTENT)
  })

  it('resumes at the next foreground launch', async () => {
    const { watchNotification } = await restartRuntime(await startRuntime({ isWatching: true }))

    expect(watchNotification.content).toEqual(WAITING_CONTENT)
  })

  it.each([
    ['in a headless launch', { isForeground: false }],
    ['after location permission has lapsed', { permissions: { location: 'denied' } }],
    ['without background permission', { permissions: { backgroundLocation: 'denied' } }]
  ])('does not resume %s', async (_, options) => {
    const app = await startRuntime({ isWatching: true })

    const { watchNotification } = await restartRuntime(app, options)

    expect(watchNotification.content).toBeNull()
  })

  it('resumes when the app opens after a headless launch', async () => {
    const app = await restartRuntime(await startRuntime({ isWatching: true }), {
      isForeground: false
    })

    app.appState.setForeground(true)
    await app.clock.advanceTime(0)

    expect(app.watchNotification.content).toEqual(WAITING_CONTENT)
  })

  it('does not start if the app is hidden first', async () => {
    const { appState, clock, store, watchNotification } = await startRuntime()

    store.dispatch(setWatching(true))
    appState.setForeground(false)
    await clock.advanceTime(0)

    expect(watchNotification.content).toBeNull()
  })

  it('is started again after a failed start', async () => {
    const { location, store, watchNotification } = await startRuntime()
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    jest.spyOn(watchNotification, 'start').mockRejectedValueOnce(new Error('Start refused'))

    store.dispatch(setWatching(true))
    await location.emitFixes(CROMER, { durationSec: 1 })

    expect(watchNotification.content.title).toBe('TG24 · Norfolk, England')
  })

  it('stops with watching', async () => {
    const { clock, store, watchNotification } = await startRuntime({ isWatching: true })

    store.dispatch(setWatching(false))
    await clock.advanceTime(0)

    expect(watchNotification.content).toBeNull()
  })
})

describe('the watch notification', () => {
  it('has a Stop action that outlasts a restart', async () => {
    const app = await startRuntime({ isWatching: true })
    app.appState.setForeground(false)

    app.watchNotification.pressStop()
    await app.clock.advanceTime(0)
    const { store } = await restartRuntime(app)

    expect(selectIsWatching(store.getState())).toBe(false)
  })

  it.each([
    ['TG24 · Norfolk, England', CROMER],
    ['WV64 · Jersey', ST_HELIER],
    ['TG24 · Offshore', OFFSHORE_CROMER],
    ['OM00 · Sea', NORTH_SEA],
    ['Republic of Ireland', DUBLIN]
  ])('shows %s', async (expectedTitle, position) => {
    const { location, watchNotification } = await startRuntime({ isWatching: true })

    await location.emitFixes(position, { durationSec: 1 })

    expect(watchNotification.content.title).toBe(expectedTitle)
  })

  it('is updated only when its text changes', async () => {
    const { location, watchNotification } = await startRuntime({ isWatching: true })

    await location.emitFixes(CROMER, { durationSec: 300 })

    expect(watchNotification.updateCount).toBe(1)
  })

  it('is posted again when notifications are allowed during the watch', async () => {
    const { clock, store, watchNotification } = await startRuntime({
      isWatching: true,
      permissions: { notifications: 'denied' }
    })

    await store.dispatch(requestPermission('notifications'))
    await clock.advanceTime(0)

    expect(watchNotification.updateCount).toBe(1)
  })

  it('stops showing a square as current after 2 minutes with no fix', async () => {
    const { clock, location, watchNotification } = await startRuntime({ isWatching: true })
    location.emitFix(CROMER)

    await clock.advanceTime(120_000)

    expect(watchNotification.content).toMatchObject({
      title: 'Waiting for a GPS fix',
      body: 'Your last square was TG24'
    })
  })

  it('says when location is switched off', async () => {
    const { clock, location, watchNotification } = await startRuntime({ isWatching: true })

    location.emitError('disabled')
    await clock.advanceTime(0)

    expect(watchNotification.content.title).toBe('Location is switched off')
  })
})

import { MERIDEN } from '../../test/positions'
import { restartRuntime, startRuntime } from '../../test/startRuntime'
import {
  requestPermission,
  selectIsLocationDisabled,
  selectLastAccurateFix,
  updateSettings
} from '../store'

describe('GPS', () => {
  it('runs every second in the foreground, with watching off too', async () => {
    const { location } = await startRuntime({ isWatching: false })

    expect(location.intervalSec).toBe(1)
  })

  it('runs every intervalSec in the background', async () => {
    const { appState, location, store } = await startRuntime({ isWatching: true })
    store.dispatch(updateSettings({ intervalSec: 60 }))

    appState.setForeground(false)

    expect(location.intervalSec).toBe(60)
  })

  it('keeps the same watch on entering the background', async () => {
    const { appState, location } = await startRuntime({ isWatching: true })

    appState.setForeground(false)

    expect(location.startCount).toBe(1)
  })

  it.each([true, false])('runs every second on return, with watching %s', async isWatching => {
    const { appState, location } = await startRuntime({ isWatching })
    appState.setForeground(false)

    appState.setForeground(true)

    expect(location.intervalSec).toBe(1)
  })

  it.each([
    ['watching is off', { isWatching: false }],
    ['background location is refused', { permissions: { backgroundLocation: 'denied' } }],
    ['location is approximate', { permissions: { location: 'approximate' } }]
  ])('stops in the background when %s', async (_, options) => {
    const { appState, location } = await startRuntime({ isWatching: true, ...options })

    appState.setForeground(false)

    expect(location.intervalSec).toBeNull()
  })

  it('does not start without permission', async () => {
    const { location } = await startRuntime({ permissions: { location: 'denied' } })

    expect(location.startCount).toBe(0)
  })

  it('does not start in a headless launch', async () => {
    const app = await startRuntime({ isWatching: true })

    const { location } = await restartRuntime(app, { isForeground: false })

    expect(location.startCount).toBe(0)
  })

  it('starts when the permission prompt is accepted', async () => {
    const { location, store } = await startRuntime({ permissions: { location: 'denied' } })

    await store.dispatch(requestPermission('location'))

    expect(location.intervalSec).toBe(1)
  })

  it('starts on return from granting permission in system settings', async () => {
    const app = await startRuntime({ permissions: { location: 'blocked' } })
    app.appState.setForeground(false)

    app.permissions.setStatus({ location: 'granted' })
    app.appState.setForeground(true)
    await app.clock.advanceTime(0)

    expect(app.location.intervalSec).toBe(1)
  })

  it('stops when permission is withdrawn mid-watch', async () => {
    const { clock, location, permissions } = await startRuntime({ isWatching: true })

    permissions.setStatus({ location: 'blocked' })
    location.emitError('denied')
    await clock.advanceTime(60_000)

    expect(location.intervalSec).toBeNull()
  })

  it('is not restarted for a temporary loss of signal', async () => {
    const { clock, location } = await startRuntime()

    location.emitError('unavailable')
    await clock.advanceTime(60_000)

    expect(location.startCount).toBe(1)
  })
})

describe('location switched off', () => {
  async function switchLocationOff() {
    const app = await startRuntime({ isWatching: true })
    app.location.isEnabled = false
    app.location.emitError('disabled')
    await app.clock.advanceTime(35_000)
    return app
  }

  it('stays reported while retries fail', async () => {
    const { store } = await switchLocationOff()

    expect(selectIsLocationDisabled(store.getState())).toBe(true)
  })

  it('is no longer reported once it is on again, even with no fix', async () => {
    const { clock, location, store } = await switchLocationOff()

    location.isEnabled = true
    await clock.advanceTime(12_000)

    expect(selectIsLocationDisabled(store.getState())).toBe(false)
  })

  it('is no longer reported when switching it on reveals a missing permission', async () => {
    const { appState, clock, location, permissions, store } = await switchLocationOff()
    appState.setForeground(false)

    location.isEnabled = true
    permissions.setStatus({ location: 'denied' })
    appState.setForeground(true)
    await clock.advanceTime(60_000)

    expect(selectIsLocationDisabled(store.getState())).toBe(false)
  })

  it('gives fixes again within 10 s of being switched on', async () => {
    const { location, store } = await switchLocationOff()

    location.isEnabled = true
    await location.emitFixes(MERIDEN, { durationSec: 10 })

    expect(selectLastAccurateFix(store.getState())).toMatchObject(MERIDEN)
  })
})

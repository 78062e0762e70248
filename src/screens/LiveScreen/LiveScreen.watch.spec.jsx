import { act, screen } from '@testing-library/react-native'

import { createMemoryStorage } from '../../../test/fakes/memoryStorage'
import { MERIDEN } from '../../../test/positions'
import { openTab, pressButton, pressControl, renderApp, renderAppAt } from '../../../test/renderApp'

describe('the watch switch', () => {
  it('starts logging, and counts the new squares of the day', async () => {
    const { location } = await renderApp()

    await pressControl('switch', /Background watch/)
    await location.emitFixes(MERIDEN, { durationSec: 21 })

    expect(screen.getByText('On · 1 new square today')).toBeOnTheScreen()
  })

  it('does not claim to be logging while location is switched off', async () => {
    const { location } = await renderApp({ isWatching: true })

    await act(async () => location.emitError('disabled'))

    expect(screen.getByText('Needs location switched on')).toBeOnTheScreen()
  })

  it('requests a missing location permission', async () => {
    const { permissions } = await renderApp({ permissions: { location: 'denied' } })

    await pressControl('switch', /Background watch/)

    expect(permissions.requestedNames).toEqual(['location'])
  })
})

describe('the in-app alert', () => {
  it('disappears without a tap', async () => {
    const { location } = await renderApp({ isWatching: true })
    await location.emitFixes(MERIDEN, { durationSec: 21 })
    const alertTitle = screen.getByText('New square SP28')

    await location.emitFixes(MERIDEN, { durationSec: 9 })

    expect(alertTitle).not.toBeOnTheScreen()
  })
})

describe('the location banner', () => {
  it.each([
    ['Location is off for Squarewave', { location: 'blocked' }],
    ['Precise location is off', { location: 'approximate' }],
    ['Watching only while the app is open', { backgroundLocation: 'denied' }]
  ])('shows "%s" for %j', async (expectedTitle, permissions) => {
    await renderApp({ permissions, isWatching: true })

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
  })

  it('opens the app settings when permission is blocked', async () => {
    const { permissions } = await renderApp({ permissions: { location: 'blocked' } })

    await pressButton('Open settings')

    expect(permissions.openedSettings).toEqual(['app'])
  })

  it('opens the location settings when location is switched off', async () => {
    const { location, permissions } = await renderApp()
    await act(async () => location.emitError('disabled'))

    await pressButton('Open settings')

    expect(permissions.openedSettings).toEqual(['location'])
  })

  it('offers Lookup', async () => {
    await renderApp({ permissions: { location: 'blocked' } })

    await pressButton('Look up a square')

    expect(screen.getByRole('tab', { name: 'Lookup' })).toBeSelected()
  })
})

describe('storage faults', () => {
  it('reports a failed write', async () => {
    const { storage } = await renderAppAt(MERIDEN)
    storage.shouldFailWrites = true

    await pressButton('Log now')

    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen()
    expect(screen.getByText('Your latest changes aren’t saved yet')).toBeOnTheScreen()
  })

  it.each([
    ['Some saved data couldn’t be read', { 'v1:visits:1:page': '[{' }],
    ['Your log is from a newer Squarewave', { schemaVersion: '2' }]
  ])('shows "%s" for the stored entries %j', async (expectedTitle, entries) => {
    await renderApp({ services: { storage: createMemoryStorage(entries) } })

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
  })
})

describe('keepScreenOn', () => {
  it('keeps the screen on while Live is showing', async () => {
    const { keepAwake } = await renderApp({ settings: { keepScreenOn: true } })

    expect(keepAwake.isEnabled).toBe(true)
  })

  it('lets the screen sleep on another tab', async () => {
    const { keepAwake } = await renderApp({ settings: { keepScreenOn: true } })

    await openTab('Lookup')

    expect(keepAwake.isEnabled).toBe(false)
  })
})

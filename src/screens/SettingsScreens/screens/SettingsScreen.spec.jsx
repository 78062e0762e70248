import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { createSampleVisits } from '../../../../dev/sampleVisits'
import { createMemoryStorage } from '../../../../test/fakes/memoryStorage'
import { pressButton, pressControl, renderApp } from '../../../../test/renderApp'
import { selectSettings, selectVisitCount } from '../../../store'

async function openSettings(options) {
  const app = await renderApp(options)
  await pressButton('Settings')
  return app
}

describe('settings', () => {
  it.each([
    [/Log squares automatically/, { autoLog: false }],
    [/^Notification/, { alertNotification: false }],
    [/^Sound/, { alertSound: false }],
    [/Speak every crossing/, { speakCrossings: true }],
    [/Keep screen on/, { keepScreenOn: true }]
  ])('switches %s to %j', async (name, expected) => {
    const { store } = await openSettings()

    await pressControl('switch', name)

    expect(selectSettings(store.getState())).toMatchObject(expected)
  })

  it.each([
    [/Location updates/, 'Every 60 seconds', { intervalSec: 60 }],
    [/Distances/, 'Miles', { distanceUnit: 'miles' }]
  ])('changes %s to %s', async (rowName, optionName, expected) => {
    const { store } = await openSettings()

    await pressButton(rowName)
    await pressControl('radio', optionName)

    expect(selectSettings(store.getState())).toMatchObject(expected)
  })

  it('applies the dark theme at once', async () => {
    await openSettings()

    await pressButton(/Theme/)
    await pressControl('radio', 'Dark')

    expect(screen.getByText('Theme')).toHaveStyle({ color: '#E6EDEE' })
  })

  it('disables Sound when Notification is off', async () => {
    await openSettings({ settings: { alertNotification: false } })

    expect(screen.getByRole('switch', { name: 'Sound' })).toBeDisabled()
  })

  it('offers Vibration on Android only', async () => {
    await openSettings()

    expect(screen.queryAllByRole('switch', { name: 'Vibration' })).toHaveLength(
      Platform.select({ android: 1, ios: 0 })
    )
  })

  it('shows the date of the last export', async () => {
    await openSettings({ settings: { lastExportAt: '2027-01-02T09:15:00.000Z' } })

    expect(screen.getByText('Last backup 2 Jan 2027')).toBeOnTheScreen()
  })

  it('shares the text of a damaged page', async () => {
    const storage = createMemoryStorage({ 'v1:visits:1:page': '[{"ref":"SY' })
    const { files } = await openSettings({ services: { storage } })

    await pressButton('Share damaged data')

    expect(files.sharedFiles[0].text).toContain('[{"ref":"SY')
  })
})

describe('the dwell dialog', () => {
  async function enterDwell(text) {
    const app = await openSettings()
    await pressButton(/Time in a square/)
    fireEvent.changeText(screen.getByLabelText('Seconds'), text)
    return app
  }

  it('saves a whole number of seconds', async () => {
    await enterDwell('45')

    await pressButton('Save')

    expect(screen.getByText('45 seconds')).toBeOnTheScreen()
  })

  it.each(['121', '1.5', '-1', '1e1'])('refuses %s', async text => {
    await enterDwell(text)

    expect(screen.getByText('Choose a whole number up to 120 seconds')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })
})

describe('Clear all', () => {
  async function openClearAllDialog() {
    const app = await openSettings({ visits: createSampleVisits({ count: 3 }) })
    await pressButton('Clear all data')
    return app
  }

  it('states the number of visits', async () => {
    await openClearAllDialog()

    expect(screen.getByText(/^This deletes 3 visits/)).toBeOnTheScreen()
  })

  it.each([
    ['Clear all', 0],
    ['Cancel', 3]
  ])('after %s, leaves %d visits', async (buttonName, expectedCount) => {
    const { store } = await openClearAllDialog()

    await pressButton(buttonName)

    expect(selectVisitCount(store.getState())).toBe(expectedCount)
  })

  it('offers to export first', async () => {
    await openClearAllDialog()

    await pressButton('Export first')

    expect(screen.getByRole('button', { name: 'Export 3 visits' })).toBeOnTheScreen()
  })
})

describe('Permissions', () => {
  it('requests a permission that was skipped', async () => {
    await openSettings({ permissions: { notifications: 'denied' } })
    await pressButton(/^Permissions/)

    await pressButton('Allow: Notifications')

    expect(screen.getAllByText('Allowed')).toHaveLength(3)
  })
})

describe('About', () => {
  it('says that the app is not affiliated with WAB', async () => {
    await openSettings()

    await pressButton(/^About/)

    expect(screen.getByText(/not affiliated with the WAB Awards Group/)).toBeOnTheScreen()
  })
})

import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { pressButton, renderApp, restartApp } from '../../../test/renderApp'

const ALLOW_BUTTONS = ['Allow while using', 'Allow always', 'Allow notifications']

function renderFirstRun() {
  return renderApp({
    settings: { onboarded: false },
    permissions: { location: 'denied', backgroundLocation: 'denied', notifications: 'denied' }
  })
}

async function pressButtons(names) {
  for (const name of names) await pressButton(name)
}

describe('first run', () => {
  it('requests the three permissions in order', async () => {
    const { permissions } = await renderFirstRun()

    await pressButtons(ALLOW_BUTTONS)

    expect(permissions.requestedNames).toEqual(['location', 'backgroundLocation', 'notifications'])
  })

  it('ends on Live with the watch on after Start watching', async () => {
    await renderFirstRun()

    await pressButtons([...ALLOW_BUTTONS, 'Start watching'])

    expect(screen.getByRole('switch', { name: /Background watch/ })).toBeChecked()
  })

  it('leaves the watch off when the offer is declined', async () => {
    await renderFirstRun()

    await pressButtons([...ALLOW_BUTTONS, 'Not now'])

    expect(screen.getByRole('switch', { name: /Background watch/ })).not.toBeChecked()
  })

  it('requests nothing when every step is skipped', async () => {
    const { permissions } = await renderFirstRun()

    await pressButtons(['Not now', 'Not now', 'Not now', 'Go to Live'])

    expect(permissions.requestedNames).toEqual([])
  })

  it('does not return after a restart', async () => {
    await renderFirstRun()
    await pressButtons(['Not now', 'Not now', 'Not now', 'Go to Live'])

    await restartApp()

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected()
  })

  it.each([
    ['Location wasn’t allowed', { location: 'denied' }, 1],
    ['Precise location is needed', { location: 'approximate' }, 1],
    ['No logging while locked', { backgroundLocation: 'blocked' }, 2],
    ['Notifications weren’t allowed', { notifications: 'blocked' }, 3]
  ])('shows "%s" for the answers %j', async (expectedTitle, answers, stepCount) => {
    const { permissions } = await renderFirstRun()
    permissions.setAnswers(answers)

    await pressButtons(ALLOW_BUTTONS.slice(0, stepCount))

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('reports the refusal of foreground location in the background location step', async () => {
    const { permissions } = await renderFirstRun()
    permissions.setAnswers({ location: 'blocked' })

    await pressButtons(['Not now', 'Allow always'])

    expect(screen.getByRole('heading', { name: 'Location wasn’t allowed' })).toBeOnTheScreen()
  })

  it('announces a new step to screen readers', async () => {
    await renderFirstRun()

    await pressButton('Not now')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Log with the screen locked. Choose/)
    )
  })

  it('offers the system settings when a permission is blocked', async () => {
    const { permissions } = await renderFirstRun()
    permissions.setAnswers({ location: 'blocked' })

    await pressButtons(['Allow while using', 'Open settings'])

    expect(permissions.openedSettings).toEqual(['app'])
  })

  it('requests skipped foreground location before background location', async () => {
    const { permissions } = await renderFirstRun()

    await pressButtons(['Not now', 'Allow always'])

    expect(permissions.requestedNames).toEqual(['location', 'backgroundLocation'])
  })
})

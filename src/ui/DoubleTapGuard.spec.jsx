import { fireEvent, screen } from '@testing-library/react-native'

import { pressButton, renderApp } from '../../test/renderApp'

// Testing Library skips the responder system's capture phase, so this runs it.
function isTapCaptured(element) {
  if (element === null) return false
  return element.props.onStartShouldSetResponderCapture?.() || isTapCaptured(element.parent)
}

function getButton(name) {
  return screen.getByRole('button', { name })
}

async function openSettings() {
  const app = await renderApp()
  await pressButton('Settings')
  return app
}

describe('the second tap of a double tap', () => {
  it('does not confirm the dialog that the first opened', async () => {
    const { clock } = await openSettings()

    fireEvent.press(getButton('Clear all data'))
    await clock.advanceTime(150)

    expect(isTapCaptured(getButton('Clear all'))).toBe(true)
  })

  it('does not reach the screen behind the dialog that the first closed', async () => {
    const { clock } = await openSettings()
    await pressButton('Clear all data')

    fireEvent.press(getButton('Cancel'))
    await clock.advanceTime(150)

    expect(isTapCaptured(getButton('Clear all data'))).toBe(true)
  })

  it('does not go back again', async () => {
    const { clock } = await openSettings()
    await pressButton(/^About/)

    fireEvent.press(getButton('Back'))
    await clock.advanceTime(150)

    expect(isTapCaptured(getButton('Back'))).toBe(true)
  })

  it('does not skip the next step of first run', async () => {
    const { clock } = await renderApp({ settings: { onboarded: false } })
    await pressButton('Continue')

    fireEvent.press(getButton('Continue'))
    await clock.advanceTime(150)

    expect(isTapCaptured(getButton('Continue'))).toBe(true)
  })
})

describe('a tap 300 ms after another', () => {
  it('is not captured', async () => {
    const { clock } = await openSettings()

    fireEvent.press(getButton('Clear all data'))
    await clock.advanceTime(300)

    expect(isTapCaptured(getButton('Clear all'))).toBe(false)
  })
})

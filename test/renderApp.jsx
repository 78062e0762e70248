import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native'

import { App } from '../src/App'
import { createClockService } from '../src/services/clock'
import { restartRuntime, startRuntime } from './startRuntime'

const START_TIME = new Date('2027-01-06T14:32:00Z')
const TRANSITION_DURATION_MS = 500
const WINDOW_SIZE = { width: 390, height: 844 }

const user = userEvent.setup()
let currentApp = null

afterEach(() => currentApp?.runtime.stop())

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

async function mountApp(startedRuntime) {
  const { location } = startedRuntime
  const { emitFix } = location
  location.emitFix = (position, fixFields) => act(() => emitFix(position, fixFields))

  currentApp = { ...startedRuntime, user }
  render(<App runtime={currentApp.runtime} />)
  await advanceTime(0)
  return currentApp
}

/** Renders the whole app, past first run, on fake services. It takes startRuntime's options. */
export async function renderApp({ settings, services, ...options } = {}) {
  jest.setSystemTime(START_TIME)
  const clock = { ...createClockService(), advanceTime }
  return mountApp(
    await startRuntime({
      ...options,
      settings: { onboarded: true, ...settings },
      services: { clock, ...services }
    })
  )
}

/** renderApp, followed by one fix. `fix` is a position with any further Fix fields. */
export async function renderAppAt(fix, options) {
  const app = await renderApp(options)
  await app.location.emitFixes(fix, { ...fix, durationSec: 0 })
  return app
}

/** Ends the process and launches the app again on the same storage. */
export async function restartApp() {
  await advanceTime(0)
  screen.unmount()
  return mountApp(await restartRuntime(currentApp))
}

/** Presses the control with that role and accessible name, and lets any transition finish. */
export async function pressControl(role, name) {
  await user.press(screen.getByRole(role, { name }))
  await advanceTime(TRANSITION_DURATION_MS)
}

export function pressButton(name) {
  return pressControl('button', name)
}

export function openTab(name) {
  // The event bubbles to the tab view, which keeps hidden tabs mounted only once it has a size.
  fireEvent(screen.getByRole('heading', { name: 'Squarewave' }), 'layout', {
    nativeEvent: { layout: WINDOW_SIZE }
  })
  return pressControl('tab', name)
}

import { setAppState } from '../../test/native/nativeModules'
import { createAppStateService } from './appState'

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false]
])('maps the state %s to isForeground %s', async (state, expected) => {
  await setAppState(state)

  expect(createAppStateService().isForeground()).toBe(expected)
})

it('notifies only when the app leaves or returns to the screen', async () => {
  const listener = jest.fn()
  createAppStateService().subscribe(listener)

  await setAppState('inactive')
  await setAppState('background')
  await setAppState('active')

  expect(listener.mock.calls).toEqual([[false], [true]])
})

it('stops notifying after unsubscribe', async () => {
  const listener = jest.fn()
  const unsubscribe = createAppStateService().subscribe(listener)

  unsubscribe()
  await setAppState('background')

  expect(listener).not.toHaveBeenCalled()
})

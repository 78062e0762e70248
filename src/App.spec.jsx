import { act, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { openTab, pressButton, renderApp } from '../test/renderApp'
import { pinSquare, unpinSquare } from './store'

describe('App', () => {
  it('returns to Live when a notification or the widget is tapped', async () => {
    const { links } = await renderApp()
    await openTab('Lookup')
    await pressButton('Settings')

    await act(async () => links.emitOpenLive())

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected()
  })

  it('closes the keyboard when another screen opens', async () => {
    await renderApp()
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

    await pressButton('Settings')

    expect(dismissKeyboard).toHaveBeenCalled()
  })

  it('recovers from a rendering error with Try again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
    const { store } = await renderApp()
    await act(async () => store.dispatch(pinSquare('not a reference')))
    await act(async () => store.dispatch(unpinSquare()))
    consoleError.mockRestore()

    await pressButton('Try again')

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen()
  })
})

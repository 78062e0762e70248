import { screen } from '@testing-library/react-native'

import { pressButton, renderApp } from '../../test/renderApp'

async function openDialog() {
  await renderApp()
  await pressButton('Settings')
  await pressButton(/Theme/)
}

describe('Dialog', () => {
  it('hides the screen behind it from screen readers', async () => {
    await openDialog()

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
  })

  it('returns the screen to screen readers when it closes', async () => {
    await openDialog()

    await pressButton('Cancel')

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen()
  })
})

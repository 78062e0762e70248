import { screen } from '@testing-library/react-native'

import { MERIDEN } from '../positions'
import { openTab, pressButton, restartApp } from '../renderApp'
import { renderLookup } from '../renderLookup'

describe('acceptance check 7: invalid lookup', () => {
  it.each(['ZZ9', 'ZZ99'])('shows an inline error and no actions for %s', async query => {
    await renderLookup(query)

    expect(screen.getByRole('alert')).toHaveTextContent(/Not a WAB reference/)
    expect(
      screen.queryByRole('button', { name: /^(Copy|Speak|Pin to Live|Log visit)$/ })
    ).toBeNull()
  })
})

describe('acceptance check 8: log and pin from lookup', () => {
  it('shows the pinned square on Live with its distance and bearing', async () => {
    const { location } = await renderLookup('SP48')
    await location.emitFixes(MERIDEN, { durationSec: 1 })

    await pressButton('Pin to Live')
    await openTab('Live')

    expect(screen.getByText('SP48 Warwickshire')).toBeOnTheScreen()
    expect(screen.getByText('16.1 km · 90° E')).toBeOnTheScreen()
  })

  it('keeps the pin across a restart', async () => {
    await renderLookup('SP48')
    await pressButton('Pin to Live')

    await restartApp()

    expect(screen.getByText('SP48 Warwickshire')).toBeOnTheScreen()
  })

  it('adds a saved visit to the Logbook', async () => {
    await renderLookup('SP48')

    await pressButton('Log visit')
    await pressButton('Save')
    await openTab('Logbook')

    expect(screen.getByRole('button', { name: /^Sierra Papa Four Eight/ })).toBeOnTheScreen()
  })
})

import { screen } from '@testing-library/react-native'

import {
  CHEPSTOW,
  DUBLIN,
  EDINBURGH,
  MERIDEN,
  NORTH_SEA,
  OFFSHORE_CROMER,
  PARIS,
  SEDBURY
} from '../../../test/positions'
import { pressButton, renderApp, renderAppAt, restartApp } from '../../../test/renderApp'
import { createVisit } from '../../logbook'
import { selectVisits } from '../../store'

describe('the current square', () => {
  it('waits for the first fix', async () => {
    await renderApp()

    expect(screen.getByText('No fix')).toBeOnTheScreen()
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen()
  })

  it.each([
    ['Monmouthshire · Wales', CHEPSTOW],
    ['Gloucestershire · England', SEDBURY],
    ['Offshore', OFFSHORE_CROMER],
    ['Open sea', NORTH_SEA],
    ['Outside WAB', PARIS],
    ['New square', MERIDEN]
  ])('shows "%s"', async (expectedText, position) => {
    await renderAppAt(position)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each(['±8 m', '3 s ago', 'SP 238 821', 'IO92ek'])(
    'shows the readout %s',
    async expectedText => {
      const { clock } = await renderAppAt(MERIDEN)

      await clock.advanceTime(3000)

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
    }
  )

  it('counts the visits to a known square', async () => {
    const visit = createVisit({ ref: 'SP28', country: 'England', at: '2026-11-14T10:00:00.000Z' })

    await renderAppAt(MERIDEN, { visits: [visit] })

    expect(screen.getByText('Visited once')).toBeOnTheScreen()
  })

  it('keeps the last square, with its age, when fixes stop', async () => {
    const { clock } = await renderAppAt(MERIDEN)

    await clock.advanceTime(180_000)

    expect(screen.getByText('No fix')).toBeOnTheScreen()
    expect(screen.getByText('SP28')).toBeOnTheScreen()
    expect(screen.getByText('Last fix 3 min ago')).toBeOnTheScreen()
  })

  it('keeps the square when a fix elsewhere is inaccurate', async () => {
    const { location } = await renderAppAt(MERIDEN)

    await location.emitFixes(EDINBURGH, { durationSec: 2, accuracyM: 101 })

    expect(screen.getByText('Low accuracy')).toBeOnTheScreen()
    expect(screen.getByText('SP28')).toBeOnTheScreen()
  })

  it('names no square before the first accurate fix', async () => {
    await renderAppAt({ ...MERIDEN, accuracyM: 400 })

    expect(screen.getByText('Waiting for a better fix')).toBeOnTheScreen()
  })
})

describe('the action bar', () => {
  it.each(['Copy', 'Speak', 'Log now'])(
    'disables %s for a square from before a restart',
    async name => {
      await renderAppAt(MERIDEN)

      await restartApp()

      expect(screen.getByRole('button', { name })).toBeDisabled()
    }
  )

  it.each([
    ['sea', NORTH_SEA],
    ['roi', DUBLIN],
    ['outside', PARIS]
  ])('disables Log now for the status %s', async (_, position) => {
    await renderAppAt(position)

    expect(screen.getByRole('button', { name: 'Log now' })).toBeDisabled()
  })

  it('saves one manual visit for a double tap on Log now', async () => {
    const { store } = await renderAppAt(CHEPSTOW)

    await pressButton('Log now')
    await pressButton('Log now')

    expect(selectVisits(store.getState())).toMatchObject([
      { ref: 'ST59', country: 'Wales', source: 'manual' }
    ])
  })

  it('offers to edit the visit that Log now saved', async () => {
    await renderAppAt(MERIDEN)

    await pressButton('Log now')
    await pressButton('Edit')

    expect(screen.getByRole('heading', { name: 'Edit visit' })).toBeOnTheScreen()
  })

  it('shows the phonetic text when there is no voice', async () => {
    const { speech } = await renderAppAt(MERIDEN)
    speech.hasVoice = false

    await pressButton('Speak')

    expect(
      screen.getByText('This phone has no offline voice. Say: Sierra Papa Two Eight')
    ).toBeOnTheScreen()
  })

  it('copies the position placeholders', async () => {
    const settings = { summaryTemplate: '{country} {grid} {locator}' }
    const { clipboard } = await renderAppAt(MERIDEN, { settings })

    await pressButton('Copy')

    expect(clipboard.copiedTexts).toEqual(['England SP 238 821 IO92ek'])
  })
})

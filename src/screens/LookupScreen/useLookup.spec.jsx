import { fireEvent, screen } from '@testing-library/react-native'

import { getQueryField, renderLookup } from '../../../test/renderLookup'
import { MERIDEN } from '../../../test/positions'
import { pressButton } from '../../../test/renderApp'

describe('text with no match', () => {
  it.each(['Z', 'TA9', 'SP 890 0', '52.43', 'IO80'])('is no error while it is %p', async query => {
    await renderLookup(query)

    expect(screen.queryByText('Not a WAB reference')).toBeNull()
  })

  it('becomes an error when half a grid reference is submitted', async () => {
    await renderLookup('SP 890')

    fireEvent(getQueryField(), 'submitEditing')

    expect(screen.getByRole('alert')).toHaveTextContent(/Not a WAB reference/)
  })

  it('is explained when it is a position in the Republic of Ireland', async () => {
    await renderLookup('53.345, -6.265')

    expect(screen.getByText(/^That position is in the Republic of Ireland/)).toBeOnTheScreen()
  })
})

describe('suggestions', () => {
  it('opens the square of the chosen town', async () => {
    await renderLookup('newport')

    await pressButton(/Newport, Shropshire/)

    expect(screen.getByText('Newport is in SJ71.')).toBeOnTheScreen()
  })

  it('names the neighbouring square of a town on a grid line', async () => {
    await renderLookup('carlisle')

    await pressButton(/Carlisle, Cumbria/)

    expect(screen.getByText('Carlisle is in NY35, and may reach into NY45.')).toBeOnTheScreen()
  })

  it('returns to the list when the field is focused again', async () => {
    await renderLookup('newport')
    await pressButton(/Newport, Shropshire/)

    fireEvent(getQueryField(), 'focus')

    expect(screen.getByRole('button', { name: /Newport, Isle of Wight/ })).toBeOnTheScreen()
  })

  it('does not open the only completion of a reference', async () => {
    await renderLookup('OV0')

    expect(screen.getByRole('button', { name: /^Oscar Victor Zero Zero/ })).toBeOnTheScreen()
  })

  it('opens the only suggestion when the query is submitted', async () => {
    await renderLookup('chepst')

    fireEvent(getQueryField(), 'submitEditing')

    expect(screen.getByText('Chepstow is in ST59.')).toBeOnTheScreen()
  })

  it('says that a locator overlaps more than one square', async () => {
    await renderLookup('IO80uq')

    expect(screen.getByText(/^IO80uq overlaps 2 squares/)).toBeOnTheScreen()
  })
})

describe('a typed position', () => {
  it.each([
    ['sp890089', 'SP 890 089 is in SP80.'],
    ['TG 235 480', 'TG 235 480 is offshore. Only the land in TG24 counts.'],
    ['H 080 378', /^H 080 378 is in the Republic of Ireland/]
  ])('says what %s means for its square', async (query, message) => {
    await renderLookup(query)

    expect(screen.getByText(message)).toBeOnTheScreen()
  })
})

describe('an empty query', () => {
  it('offers the current square among its eight neighbours', async () => {
    const { location } = await renderLookup('')

    await location.emitFixes(MERIDEN, { durationSec: 1 })

    expect(
      screen
        .getAllByText(/^SP\d\d$/)
        .map(text => text.props.children)
        .join(' ')
    ).toBe('SP19 SP29 SP39 SP18 SP28 SP38 SP17 SP27 SP37')
  })

  it('opens a neighbouring square', async () => {
    const { location } = await renderLookup('')
    await location.emitFixes(MERIDEN, { durationSec: 1 })

    await pressButton('Sierra Papa Three Seven, Coventry')

    expect(screen.getByRole('heading', { name: 'Sierra Papa Three Seven' })).toBeOnTheScreen()
  })

  it('labels a square that has no town by the nearest one', async () => {
    const { location } = await renderLookup('')

    await location.emitFixes({ lat: 50.6695, lon: -2.3185 }, { durationSec: 1 })

    expect(screen.getByText('6.3 km NE of Overcombe')).toBeOnTheScreen()
  })

  it('does not call an old fix the current position', async () => {
    const { clock, location } = await renderLookup('')
    await location.emitFixes(MERIDEN, { durationSec: 1 })

    await clock.advanceTime(130_000)

    expect(screen.getByRole('heading', { name: 'Around your last fix' })).toBeOnTheScreen()
  })

  it('offers examples that can be run', async () => {
    await renderLookup('')

    await pressButton('Grid reference, for example NN 166 712')

    expect(screen.getByText('NN 166 712 is in NN17.')).toBeOnTheScreen()
  })
})

import { fireEvent, screen } from '@testing-library/react-native'

import { enterQuery, renderLookup } from '../../../test/renderLookup'
import { MERIDEN } from '../../../test/positions'
import { pressButton } from '../../../test/renderApp'
import { createVisit } from '../../logbook'

const ACTION_NAMES = /^(Copy|Speak|Pin to Live|Log visit)$/

describe('a valid square', () => {
  it.each([
    [' s k 1 2 ', 'Sierra Kilo One Two'],
    ['j37', 'Juliett Three Seven'],
    ['wv65', 'Whiskey Victor Six Five'],
    ['OV00', 'Oscar Victor Zero Zero']
  ])('opens for %p', async (query, phonetic) => {
    await renderLookup(query)

    expect(screen.getByRole('heading', { name: phonetic })).toBeOnTheScreen()
    expect(screen.getByText('Valid')).toBeOnTheScreen()
  })

  it('says where it is', async () => {
    await renderLookup('SH65')

    expect(screen.getByText('Gwynedd · Wales')).toBeOnTheScreen()
    expect(screen.getByText('Gwynedd, Conwy')).toBeOnTheScreen()
    expect(screen.getByText(/km SE of Llanberis$/)).toBeOnTheScreen()
    expect(screen.getByText('British National Grid')).toBeOnTheScreen()
  })

  it('names both countries of a border square', async () => {
    await renderLookup('ST59')

    expect(screen.getByText('England and Wales')).toBeOnTheScreen()
  })

  it('asks the user to check a disputed square, and keeps its actions', async () => {
    await renderLookup('SY38')

    expect(screen.getByRole('alert')).toHaveTextContent(/Check this square with WAB/)
    expect(screen.getAllByRole('button', { name: ACTION_NAMES })).toHaveLength(4)
  })

  it('says that it is not logged', async () => {
    await renderLookup('SH65')

    expect(screen.getByText('Not logged yet')).toBeOnTheScreen()
  })

  it('links to its visits once it is logged', async () => {
    const visit = createVisit({ ref: 'SH65', at: '2026-08-01T10:00:00Z', type: 'activated' })
    await renderLookup('SH65', { visits: [visit] })

    await pressButton(/Activated · 1 visit/)

    expect(screen.getByRole('heading', { name: 'Square details' })).toBeOnTheScreen()
  })

  it('gives its distance and bearing from the last fix', async () => {
    const { location } = await renderLookup('SP48')

    await location.emitFixes(MERIDEN, { durationSec: 1 })

    expect(screen.getByText('16.1 km · 90° E')).toBeOnTheScreen()
  })

  it('keeps its actions when the keyboard leaves no room for a fixed bar', async () => {
    await renderLookup('SH65')

    fireEvent(screen.getByTestId('lookup-screen'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 200 } }
    })

    expect(screen.getAllByRole('button', { name: ACTION_NAMES })).toHaveLength(4)
  })
})

describe('a square that does not count', () => {
  it.each([
    ['TA99', 'Sea', /There is no land in this square/],
    ['O13', 'Republic of Ireland', /but not the Republic/],
    ['TW84', 'Outside WAB', /WAB covers the UK/]
  ])('shows %s as %s, with a note instead of actions', async (query, status, note) => {
    await renderLookup(query)

    expect(screen.getByText(status)).toBeOnTheScreen()
    expect(screen.getByRole('alert')).toHaveTextContent(note)
    expect(screen.queryByRole('button', { name: ACTION_NAMES })).toBeNull()
  })

  it('leads from a British square over Northern Ireland to the Irish Grid square', async () => {
    await renderLookup('NW42')

    await pressButton('Open J36')

    expect(screen.getByRole('heading', { name: 'Juliett Three Six' })).toBeOnTheScreen()
  })
})

describe('Copy and Speak', () => {
  const settings = { summaryTemplate: '{ref} {region} {grid}' }

  it('leaves the position of a fix elsewhere out of the summary', async () => {
    const { clipboard, location } = await renderLookup('SH65', { settings })
    await location.emitFixes(MERIDEN, { durationSec: 1 })

    await pressButton('Copy')

    expect(clipboard.copiedTexts).toEqual(['SH65 Gwynedd'])
  })

  it('puts a typed position, and the region on its side of a border, in the summary', async () => {
    const { clipboard } = await renderLookup('ST 530 935', { settings })

    await pressButton('Copy')

    expect(clipboard.copiedTexts).toEqual(['ST59 Monmouthshire ST 530 935'])
  })

  it('speaks the square that is showing', async () => {
    const { speech } = await renderLookup('SH65')
    enterQuery('J37')

    await pressButton('Speak')

    expect(speech.spokenTexts).toEqual(['Juliett Three Seven'])
  })
})

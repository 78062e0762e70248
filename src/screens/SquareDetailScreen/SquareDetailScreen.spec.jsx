import { screen } from '@testing-library/react-native'

import { openSquareDetail } from '../../../test/logbookActions'
import { pressButton, renderApp, restartApp } from '../../../test/renderApp'
import { createVisit } from '../../logbook'
import { selectPinnedRef, selectSquareVisits } from '../../store'

const BELFAST_VISIT = createVisit({ ref: 'J37', at: '2026-11-14T10:00:00Z', lat: 54.6, lon: -5.93 })
const VISITS = [
  BELFAST_VISIT,
  createVisit({ ref: 'ST59', country: 'Wales', at: '2027-01-02T09:12:00Z', source: 'auto' }),
  createVisit({
    ref: 'ST59',
    country: 'Wales',
    at: '2027-01-06T14:05:00Z',
    type: 'activated',
    notes: '40 m net'
  })
]

async function renderSquareDetail(ref) {
  const app = await renderApp({ visits: VISITS })
  await openSquareDetail(ref)
  return app
}

async function deleteOnlyVisit() {
  await pressButton(/^Visited/)
  await pressButton('Delete')
}

describe('a logged square', () => {
  it('is labelled with its phonetic reference and settlement', async () => {
    await renderSquareDetail('ST59')

    expect(screen.getByText('Sierra Tango Five Nine · Chepstow')).toBeOnTheScreen()
  })

  it('names its settlement once', async () => {
    await renderSquareDetail('ST59')

    expect(screen.getAllByText(/Chepstow/)).toHaveLength(1)
  })

  it('lists its visits, newest first', async () => {
    await renderSquareDetail('ST59')

    const [firstRow, secondRow] = screen.getAllByHintText('Edit or delete this visit')
    expect(firstRow).toHaveTextContent(/Activated · Wales14:05z 6 Jan 202740 m net/)
    expect(secondRow).toHaveTextContent(/Visited · Wales09:12z 2 Jan 2027 · logged automatically/)
  })

  it('shows the state of each of its countries', async () => {
    await renderSquareDetail('ST59')

    expect(screen.getByText('Wales activated')).toBeOnTheScreen()
    expect(screen.getByText('England not logged')).toBeOnTheScreen()
  })

  it('can be pinned', async () => {
    const { store } = await renderSquareDetail('ST59')

    await pressButton('Pin to Live')

    expect(selectPinnedRef(store.getState())).toBe('ST59')
  })

  it('can be unpinned', async () => {
    const { store } = await renderSquareDetail('ST59')
    await pressButton('Pin to Live')

    await pressButton('Unpin')

    expect(selectPinnedRef(store.getState())).toBeNull()
  })

  it('stays open when its last visit is deleted', async () => {
    await renderSquareDetail('J37')

    await deleteOnlyVisit()

    expect(screen.getByRole('heading', { name: 'No visits yet' })).toBeOnTheScreen()
  })

  it('stores its deleted last visit again on Undo', async () => {
    await renderSquareDetail('J37')
    await deleteOnlyVisit()

    await pressButton('Undo')

    const { store } = await restartApp()
    expect(selectSquareVisits(store.getState(), 'J37')).toEqual([BELFAST_VISIT])
  })
})

describe('an unlogged square', () => {
  it('shows a visit as soon as it is added', async () => {
    await renderSquareDetail('SH65')

    await pressButton('Add visit')
    await pressButton('Save')

    expect(screen.getByRole('heading', { name: '1 visit' })).toBeOnTheScreen()
  })

  it.each(['TA99', 'O13', 'TW44'])('says that %s does not count', async ref => {
    await renderSquareDetail(ref)

    expect(screen.getByText('Doesn’t count for WAB')).toBeOnTheScreen()
  })

  it('cannot be logged or pinned when it does not count', async () => {
    await renderSquareDetail('TA99')

    expect(screen.getByRole('button')).toHaveAccessibleName('Back')
  })

  it('lists its areas', async () => {
    await renderSquareDetail('SH65')

    expect(screen.getByText('Gwynedd, Conwy')).toBeOnTheScreen()
  })

  it.each([
    ['TA99', 'Tango Alfa Nine Nine · 76.3 km E of Flamborough'],
    ['NW42', 'November Whiskey Four Two']
  ])('captions %s as "%s"', async (ref, expectedCaption) => {
    await renderSquareDetail(ref)

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen()
  })

  it('leads to the Irish Grid square when it is over Northern Ireland', async () => {
    await renderSquareDetail('NW42')

    await pressButton(/^Open J/)

    expect(screen.getByRole('heading', { name: /^Juliett/ })).toBeOnTheScreen()
  })
})

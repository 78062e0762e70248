import { act, screen } from '@testing-library/react-native'

import { enterLogbookQuery, listLogbookRefs } from '../../../test/logbookActions'
import { openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp'
import { createVisit } from '../../logbook'
import { deleteVisit, saveVisit, selectIsWatching } from '../../store'

const BELFAST_VISIT = createVisit({ ref: 'J37', at: '2026-11-14T10:00:00Z' })
const VISITS = [
  BELFAST_VISIT,
  createVisit({ ref: 'ST59', country: 'Wales', at: '2027-01-02T10:00:00Z' }),
  createVisit({ ref: 'ST59', country: 'England', at: '2027-01-06T13:00:00Z', type: 'activated' }),
  createVisit({ ref: 'SY68', at: '2027-01-05T10:00:00Z' }),
  createVisit({ ref: 'SY78', at: '2027-01-06T10:00:00Z' })
]

async function renderLogbook(options) {
  const app = await renderApp({ visits: VISITS, ...options })
  await openTab('Logbook')
  return app
}

describe('the list', () => {
  it('has one row a square, with the newest first visit at the top', async () => {
    await renderLogbook()

    expect(listLogbookRefs()).toEqual(['SY78', 'SY68', 'ST59', 'J37'])
  })

  it('describes a square by its region, settlement, first visit and visit count', async () => {
    await renderLogbook()

    expect(screen.getByRole('button', { name: /^Sierra Tango/ })).toHaveAccessibleName(
      'Sierra Tango Five Nine, Monmouthshire, Chepstow, first visit 2 Jan, 2 visits, activated'
    )
  })

  it('shows the totals', async () => {
    await renderLogbook()

    expect(screen.root).toHaveTextContent(/4squares1activated3regions/)
  })

  it('gains a square that is logged while it is showing', async () => {
    const { store } = await renderLogbook()

    await act(async () => store.dispatch(saveVisit(createVisit({ ref: 'SY88', at: Date.now() }))))

    expect(listLogbookRefs()).toContain('SY88')
  })

  it('ignores the layout event of a row that a search has removed', async () => {
    await renderLogbook()
    const [lastCell] = screen.UNSAFE_root.findAll(
      ({ props }) => props.index === 3 && props.onLayout
    )
    const { onLayout } = lastCell.props

    enterLogbookQuery('J37')

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 63 } } })).not.toThrow()
  })

  it.each([
    ['Square', ['J37', 'ST59', 'SY68', 'SY78']],
    ['Region', ['J37', 'SY68', 'SY78', 'ST59']]
  ])('sorts by %s', async (sortOrderLabel, expectedRefs) => {
    await renderLogbook()

    await pressButton('Sort: Newest')
    await pressControl('radio', sortOrderLabel)

    expect(listLogbookRefs()).toEqual(expectedRefs)
  })

  it('closes the sort dialog when a notification opens Live', async () => {
    const { links } = await renderLogbook()
    await pressButton('Sort: Newest')

    await act(async () => links.emitOpenLive())

    expect(screen.queryByText('Sort by')).toBeNull()
  })
})

describe('the region filter', () => {
  it('lists only the squares of the pressed region', async () => {
    await renderLogbook()

    await pressControl('checkbox', 'Dorset, 2 squares')

    expect(listLogbookRefs()).toEqual(['SY78', 'SY68'])
  })

  it('is cleared by a second press', async () => {
    await renderLogbook()
    await pressControl('checkbox', 'Dorset, 2 squares')

    await pressControl('checkbox', 'Dorset, 2 squares')

    expect(listLogbookRefs()).toHaveLength(4)
  })

  it('is passed to Export', async () => {
    await renderLogbook()
    await pressControl('checkbox', 'Dorset, 2 squares')

    await pressButton('Export')

    expect(screen.getByRole('radio', { name: /Dorset/ })).toBeOnTheScreen()
  })
})

describe('with no results', () => {
  it('names the query', async () => {
    await renderLogbook()

    enterLogbookQuery(' Wessex ')

    expect(
      screen.getByText('No square or region in your logbook matches “Wessex”.')
    ).toBeOnTheScreen()
  })

  it('names a selected region that excludes the matches', async () => {
    await renderLogbook()
    await pressControl('checkbox', 'Dorset, 2 squares')

    enterLogbookQuery('J3')

    expect(screen.getByText('None of your squares in Dorset matches “J3”.')).toBeOnTheScreen()
  })

  it('names a selected region whose last square was deleted', async () => {
    const { store } = await renderLogbook()
    await pressControl('checkbox', 'County Antrim, 1 square')

    await act(async () => store.dispatch(deleteVisit(BELFAST_VISIT)))

    expect(screen.getByText('You have no squares in County Antrim.')).toBeOnTheScreen()
  })

  it('clears both the query and the region on Show all squares', async () => {
    await renderLogbook()
    await pressControl('checkbox', 'Dorset, 2 squares')
    enterLogbookQuery('J3')

    await pressButton('Show all squares')

    expect(listLogbookRefs()).toHaveLength(4)
  })
})

describe('with an empty log', () => {
  it('says how to log a square', async () => {
    await renderLogbook({ visits: [] })

    expect(
      screen.getByText('No squares logged yet — start Live watch or look one up.')
    ).toBeOnTheScreen()
  })

  it('starts the watch', async () => {
    const { store } = await renderLogbook({ visits: [] })

    await pressButton('Start Live watch')

    expect(selectIsWatching(store.getState())).toBe(true)
  })

  it('asks for location permission when starting the watch without it', async () => {
    const { permissions } = await renderLogbook({ visits: [], permissions: { location: 'denied' } })

    await pressButton('Start Live watch')

    expect(permissions.requestedNames).toEqual(['location'])
  })

  it.each([
    ['Open Live', 'Live'],
    ['Look up a square', 'Lookup']
  ])('opens a tab on %s', async (buttonName, expectedTabName) => {
    await renderLogbook({ visits: [], isWatching: true })

    await pressButton(buttonName)

    expect(screen.getByRole('tab', { name: expectedTabName })).toBeSelected()
  })

  it('opens Import', async () => {
    await renderLogbook({ visits: [] })

    await pressButton('Import a CSV log')

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen()
  })
})

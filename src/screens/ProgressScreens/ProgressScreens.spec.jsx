import { screen } from '@testing-library/react-native'

import { openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp'
import { createVisit } from '../../logbook'

const AT = '2027-01-02T09:12:00Z'

// HP, in the north of Shetland, has the valid squares HP40, HP50, HP51, HP60, HP61 and HP62.
const VISITS = [
  createVisit({ ref: 'HP50', country: 'Scotland', at: AT, type: 'activated' }),
  createVisit({ ref: 'HP60', country: 'Scotland', at: AT }),
  createVisit({ ref: 'TL04', country: 'England', at: AT })
]

async function openProgress(kindLabel, visits = VISITS) {
  await renderApp({ visits })
  await openTab('Map')
  await pressButton(/^Progress/)
  await pressControl('radio', kindLabel)
}

async function openLargeSquareHP() {
  await openProgress('Large square')
  await pressButton(/^Hotel Papa,/)
}

function listRemainingRefs() {
  return screen.getAllByText(/^HP\d\d$/).map(text => text.props.children)
}

describe('ProgressScreen', () => {
  it('says how to start when nothing is logged', async () => {
    await openProgress('Country', [])

    expect(screen.getByText(/^Nothing is logged yet/)).toBeOnTheScreen()
  })

  it('does not round the first few squares down to 0%', async () => {
    await openProgress('Country')

    expect(screen.getByText('<1%')).toBeOnTheScreen()
  })

  it.each([
    ['Country', /^Scotland, 2 of [\d,]+ logged, 1 activated$/],
    ['Large square', 'Hotel Papa, Shetland Islands, 2 of 6 logged, 1 activated'],
    ['Region', /^Bedfordshire, 1 of \d+ logged, 0 activated$/]
  ])('counts squares by %s', async (kindLabel, name) => {
    await openProgress(kindLabel)

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })
})

describe('ProgressGroupScreen', () => {
  it('lists the regions of a country', async () => {
    await openProgress('Country')

    await pressButton(/^England,/)

    expect(screen.getByRole('button', { name: /^Bedfordshire, 1 of/ })).toBeOnTheScreen()
  })

  it('draws each square of a large square in its state', async () => {
    await openLargeSquareHP()

    expect(
      screen.getByRole('button', { name: 'Hotel Papa Five Zero, activated' })
    ).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Hotel Papa Six Zero, visited' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Hotel Papa Six One, needed' })).toBeOnTheScreen()
  })

  it('lists the squares that are still to log', async () => {
    await openLargeSquareHP()

    expect(listRemainingRefs()).toEqual(['HP40', 'HP51', 'HP61', 'HP62'])
  })

  it('lists the squares that are still to activate', async () => {
    await openLargeSquareHP()

    await pressControl('radio', 'To activate (5)')

    expect(listRemainingRefs()).toEqual(['HP40', 'HP51', 'HP60', 'HP61', 'HP62'])
  })

  it('removes a needed square from the list once a visit is added from its details', async () => {
    await openLargeSquareHP()

    await pressButton(/^Hotel Papa Four Zero, .* of /)
    await pressButton('Add visit')
    await pressButton('Save')
    await pressButton('Back')

    expect(listRemainingRefs()).toEqual(['HP51', 'HP61', 'HP62'])
  })

  it('says when a needed square is logged only across a border', async () => {
    await openProgress('Region', [createVisit({ ref: 'SJ27', country: 'Wales', at: AT })])

    await pressButton(/^Cheshire,/)

    expect(screen.getByText('Logged, but not in England')).toBeOnTheScreen()
  })

  it('says when every square is logged', async () => {
    await openProgress('Large square', [
      createVisit({ ref: 'HT93', at: AT }),
      createVisit({ ref: 'HT94', at: AT })
    ])

    await pressButton(/^Hotel Tango,/)

    expect(screen.getByText('You have logged every square in HT.')).toBeOnTheScreen()
  })
})

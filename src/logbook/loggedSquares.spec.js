import { createVisitsByRef } from '../../test/visits'
import { insertVisits } from '../store/visits/visitsByRef'
import { countSquaresByRegion, listLoggedSquares, sortLoggedSquares } from './loggedSquares'
import { createVisit } from './visit'

const VISITS_BY_REF = createVisitsByRef(
  { ref: 'SY78', at: '2027-01-04T10:00:00Z' },
  { ref: 'ST59', at: '2027-01-02T10:00:00Z', country: 'Wales' },
  { ref: 'ST59', at: '2027-01-06T10:00:00Z', country: 'England', type: 'activated' },
  { ref: 'SY68', at: '2027-01-04T10:00:00Z' },
  { ref: 'J37', at: '2027-01-03T10:00:00Z' }
)
const LOGGED_SQUARES = listLoggedSquares(VISITS_BY_REF)

describe('listLoggedSquares', () => {
  it('gives a square the date and region of its first visit', () => {
    expect(listLoggedSquares({ ST59: VISITS_BY_REF.ST59 })).toEqual([
      {
        ref: 'ST59',
        region: 'Monmouthshire',
        firstVisitAt: '2027-01-02T10:00:00.000Z',
        isActivated: true,
        visits: VISITS_BY_REF.ST59
      }
    ])
  })

  it('rebuilds only the square of a saved visit', () => {
    const visit = createVisit({ ref: 'J37', at: '2027-01-06T12:00:00Z' })

    const loggedSquares = listLoggedSquares(insertVisits(VISITS_BY_REF, [visit]))

    const rebuiltSquares = loggedSquares.filter(square => !LOGGED_SQUARES.includes(square))
    expect(rebuiltSquares.map(({ ref }) => ref)).toEqual(['J37'])
  })

  it('lists a stored square that the square table lacks, with no region', () => {
    const visit = createVisit({ ref: 'TA99', at: '2027-01-06T12:00:00Z' })

    expect(listLoggedSquares({ TA99: [visit] })).toMatchObject([{ ref: 'TA99', region: '' }])
  })
})

describe('sortLoggedSquares', () => {
  it.each([
    ['newest', ['SY68', 'SY78', 'J37', 'ST59']],
    ['square', ['J37', 'ST59', 'SY68', 'SY78']],
    ['region', ['J37', 'SY68', 'SY78', 'ST59']]
  ])('sorts by %s, then by reference', (sortOrder, expectedRefs) => {
    expect(sortLoggedSquares(LOGGED_SQUARES, sortOrder).map(({ ref }) => ref)).toEqual(expectedRefs)
  })

  it('leaves its argument in order', () => {
    sortLoggedSquares(LOGGED_SQUARES, 'square')

    expect(LOGGED_SQUARES.map(({ ref }) => ref)).toEqual(['SY78', 'ST59', 'SY68', 'J37'])
  })
})

describe('countSquaresByRegion', () => {
  it('lists the largest count first, and equal counts alphabetically', () => {
    expect(countSquaresByRegion(LOGGED_SQUARES)).toEqual([
      { region: 'Dorset', squareCount: 2 },
      { region: 'County Antrim', squareCount: 1 },
      { region: 'Monmouthshire', squareCount: 1 }
    ])
  })

  it('leaves out a square with no region', () => {
    expect(countSquaresByRegion([{ ref: 'TA99', region: '' }])).toEqual([])
  })
})

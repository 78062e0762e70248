import fc from 'fast-check'

import { createSampleVisits } from '../../dev/sampleVisits'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { createVisitsByRef } from '../../test/visits'
import { insertVisits } from '../store/visits/visitsByRef'
import { listLoggedSquares, SORT_ORDERS, sortLoggedSquares } from './loggedSquares'
import { listMatchingSquares, searchLogbook } from './search'

const VISITS_BY_REF = createVisitsByRef(
  { ref: 'SK02', at: '2027-01-05T10:00:00Z' },
  { ref: 'SY78', at: '2027-01-01T10:00:00Z' },
  { ref: 'SY78', at: '2027-01-03T10:00:00Z', type: 'activated' },
  { ref: 'SY68', at: '2027-01-02T10:00:00Z' },
  { ref: 'ST59', at: '2027-01-04T10:00:00Z', country: 'Wales' },
  { ref: 'ST59', at: '2027-01-06T10:00:00Z', country: 'England' }
)
const LOGGED_SQUARES = listLoggedSquares(VISITS_BY_REF)

function listMatchingRefs(loggedSquares, filter) {
  return searchLogbook(loggedSquares, filter).squares.map(({ ref }) => ref)
}

describe('searchLogbook', () => {
  it.each([
    ['a blank query', '  ', ['SK02', 'SY78', 'SY68', 'ST59']],
    ['a reference prefix', 'SY', ['SY78', 'SY68']],
    ['a reference in lower case with spaces', ' sy 7 ', ['SY78']],
    ['a region substring', 'mouth', ['ST59']],
    ['a region in upper case with surrounding spaces', ' DORSET ', ['SY78', 'SY68']]
  ])('matches %s', (description, query, expectedRefs) => {
    expect(listMatchingRefs(LOGGED_SQUARES, { query })).toEqual(expectedRefs)
  })

  it.each([
    ['the end of a reference', '78'],
    ['the region of a later visit', 'Gloucestershire'],
    ['a regular expression', '.*']
  ])('does not match %s', (description, query) => {
    expect(listMatchingRefs(LOGGED_SQUARES, { query })).toEqual([])
  })

  it('lists reference matches before region matches', () => {
    expect(listMatchingRefs(LOGGED_SQUARES, { query: 'st' })).toEqual(['ST59', 'SK02'])
  })

  it('applies query and region together', () => {
    const filter = { query: 'st', region: 'Staffordshire' }

    expect(listMatchingRefs(LOGGED_SQUARES, filter)).toEqual(['SK02'])
  })

  it('totals squares, not visits', () => {
    const { totals } = searchLogbook(LOGGED_SQUARES)

    expect(totals).toEqual({ squareCount: 4, activatedCount: 1, regionCount: 3 })
  })

  it('totals only the matching squares', () => {
    const { totals } = searchLogbook(LOGGED_SQUARES, { region: 'Dorset' })

    expect(totals).toEqual({ squareCount: 2, activatedCount: 1, regionCount: 1 })
  })

  it('counts every region that matches query, whichever region is selected', () => {
    const { regionCounts } = searchLogbook(LOGGED_SQUARES, { query: 'st', region: 'Staffordshire' })

    expect(regionCounts).toEqual([
      { region: 'Monmouthshire', squareCount: 1 },
      { region: 'Staffordshire', squareCount: 1 }
    ])
  })
})

describe('listMatchingSquares', () => {
  it('lists every square when there is no filter', () => {
    expect(listMatchingSquares(VISITS_BY_REF)).toHaveLength(4)
  })

  it('includes the visits of a matching square in its other region', () => {
    expect(listMatchingSquares(VISITS_BY_REF, { query: 'Monmouthshire' })).toMatchObject([
      { ref: 'ST59', visits: [{ country: 'Wales' }, { country: 'England' }] }
    ])
  })
})

describe('for any log and query', () => {
  const loggedSquaresArbitrary = fc
    .record({ count: fc.integer({ min: 1, max: 200 }), seed: fc.integer({ min: 1, max: 1e6 }) })
    .map(options => listLoggedSquares(insertVisits({}, createSampleVisits(options))))
  const queryArbitrary = fc.string({ unit: fc.constantFrom(...'sSnNthie 1'), maxLength: 3 })

  it('selecting a region lists as many squares as its count says', () => {
    const property = fc.property(loggedSquaresArbitrary, queryArbitrary, (squares, query) => {
      const { regionCounts } = searchLogbook(squares, { query })

      const listedCounts = regionCounts.map(({ region }) => ({
        region,
        squareCount: listMatchingRefs(squares, { query, region }).length
      }))
      expect(listedCounts).toEqual(regionCounts)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('typing one more character never adds a square', () => {
    const property = fc.property(loggedSquaresArbitrary, queryArbitrary, (squares, query) => {
      const previousRefs = listMatchingRefs(squares, { query: query.slice(0, -1) })

      expect(previousRefs).toEqual(expect.arrayContaining(listMatchingRefs(squares, { query })))
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it.each(SORT_ORDERS)('the %s order does not depend on the stored order', sortOrder => {
    const property = fc.property(loggedSquaresArbitrary, queryArbitrary, (squares, query) => {
      const reversedSquares = squares.slice().reverse()

      expect(listMatchingRefs(sortLoggedSquares(reversedSquares, sortOrder), { query })).toEqual(
        listMatchingRefs(sortLoggedSquares(squares, sortOrder), { query })
      )
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})

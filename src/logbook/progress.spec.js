import { createVisitsByRef } from '../../test/visits'
import { getProgress, listGroupProgress } from './progress'

function findGroup(visitsByRef, kind, name) {
  return listGroupProgress(visitsByRef, kind).find(group => group.name === name)
}

function listLoggedGroupNames(visitsByRef, kind) {
  return listGroupProgress(visitsByRef, kind)
    .filter(group => group.loggedCount > 0)
    .map(group => group.name)
}

const BOTH_SIDES_OF_ST59 = createVisitsByRef(
  { ref: 'ST59', country: 'Wales', type: 'activated' },
  { ref: 'ST59', country: 'England' }
)

describe('getProgress', () => {
  it('counts nothing out of 3,087 squares in an empty log', () => {
    expect(getProgress({})).toEqual({
      overall: { loggedCount: 0, activatedCount: 0, totalCount: 3087 },
      loggedLargeSquareCount: 0
    })
  })

  it('counts a square once, even with visits in two countries', () => {
    expect(getProgress(BOTH_SIDES_OF_ST59).overall.loggedCount).toBe(1)
  })

  it('counts only the type activated as an activation', () => {
    const visitsByRef = createVisitsByRef(
      { ref: 'SP28', type: 'visited' },
      { ref: 'SP37', type: 'activated' },
      { ref: 'SP26', type: 'worked_from' }
    )

    expect(getProgress(visitsByRef).overall).toMatchObject({ loggedCount: 3, activatedCount: 1 })
  })

  it('counts the large squares that have a logged square', () => {
    const visitsByRef = createVisitsByRef({ ref: 'SP28' }, { ref: 'SP37' }, { ref: 'J37' })

    expect(getProgress(visitsByRef).loggedLargeSquareCount).toBe(2)
  })

  it('ignores a stored visit to a square that is not valid', () => {
    expect(getProgress(createVisitsByRef({ ref: 'TA99' })).overall.loggedCount).toBe(0)
  })
})

describe('listGroupProgress by country', () => {
  it('counts each of the 64 two-country squares in both totals', () => {
    const totalCounts = listGroupProgress({}, 'country').map(group => group.totalCount)

    expect(totalCounts.reduce((sum, count) => sum + count)).toBe(3087 + 64)
  })

  it('credits a two-country square only to the country of its visit', () => {
    const visitsByRef = createVisitsByRef({ ref: 'ST59', country: 'Wales' })

    expect(listLoggedGroupNames(visitsByRef, 'country')).toEqual(['Wales'])
  })

  it('credits a two-country square to each country where it has a visit', () => {
    expect(listLoggedGroupNames(BOTH_SIDES_OF_ST59, 'country')).toEqual(['England', 'Wales'])
  })

  it('does not credit an activation to the country across the border', () => {
    expect(findGroup(BOTH_SIDES_OF_ST59, 'country', 'England').activatedCount).toBe(0)
  })

  it('credits a visit with no country to the main country of its square', () => {
    expect(listLoggedGroupNames(createVisitsByRef({ ref: 'ST59' }), 'country')).toEqual(['England'])
  })
})

describe('listGroupProgress by region', () => {
  it('credits a square to its largest region only', () => {
    expect(listLoggedGroupNames(createVisitsByRef({ ref: 'SH65' }), 'region')).toEqual(['Gwynedd'])
  })

  it('credits a two-country square to its largest region in each country', () => {
    expect(listLoggedGroupNames(BOTH_SIDES_OF_ST59, 'region')).toEqual([
      'Gloucestershire',
      'Monmouthshire'
    ])
  })

  it('sorts the regions by country and then by name', () => {
    const visitsByRef = createVisitsByRef({ ref: 'NJ72' }, { ref: 'TR04' }, { ref: 'SY78' })

    expect(listLoggedGroupNames(visitsByRef, 'region')).toEqual(['Dorset', 'Kent', 'Aberdeenshire'])
  })
})

describe('listGroupProgress by large square', () => {
  it('lists the valid squares by state', () => {
    const visitsByRef = createVisitsByRef({ ref: 'SV91', type: 'activated' }, { ref: 'SV81' })

    expect(findGroup(visitsByRef, 'largeSquare', 'SV').refsByState).toEqual({
      needed: ['SV80', 'SV90'],
      visited: ['SV81'],
      activated: ['SV91']
    })
  })
})

import { parseReference } from '../geo'
import {
  countNewSquaresOnDay,
  filterVisitsByCountry,
  getVisitRegion,
  isActivated
} from './squareVisits'

describe('isActivated', () => {
  it('is true when any visit is of type activated', () => {
    expect(isActivated([{ type: 'visited' }, { type: 'activated' }])).toBe(true)
  })

  it('is false for the other visit types', () => {
    expect(isActivated([{ type: 'visited' }, { type: 'worked_from' }])).toBe(false)
  })
})

describe('getVisitRegion', () => {
  it.each([
    ['Wales', 'Monmouthshire'],
    ['England', 'Gloucestershire'],
    [null, 'Gloucestershire']
  ])('gives a visit to ST59 with country %s the region %s', (country, expectedRegion) => {
    expect(getVisitRegion({ ref: 'ST59', country })).toBe(expectedRegion)
  })
})

describe('countNewSquaresOnDay', () => {
  it('counts first visits from the first to the last millisecond of the UTC day', () => {
    const visitsByRef = {
      SY68: [{ at: '2027-01-05T23:59:59.999Z' }],
      SY78: [{ at: '2027-01-06T00:00:00.000Z' }],
      SY88: [{ at: '2027-01-06T23:59:59.999Z' }],
      SY98: [{ at: '2027-01-07T00:00:00.000Z' }]
    }

    expect(countNewSquaresOnDay(visitsByRef, '2027-01-06')).toBe(2)
  })

  it('does not count a square that was visited again on the day', () => {
    const visitsByRef = {
      SY78: [{ at: '2027-01-02T10:00:00.000Z' }, { at: '2027-01-06T10:00:00.000Z' }]
    }

    expect(countNewSquaresOnDay(visitsByRef, '2027-01-06')).toBe(0)
  })
})

describe('filterVisitsByCountry', () => {
  const visits = [{ country: 'England' }, { country: 'Wales' }, { country: null }]

  it('returns the visits in one country of a two-country square', () => {
    expect(filterVisitsByCountry(visits, parseReference('ST59'), 'Wales')).toEqual([
      { country: 'Wales' }
    ])
  })

  it('counts a visit with no country in the largest country', () => {
    expect(filterVisitsByCountry(visits, parseReference('ST59'), 'England')).toEqual([
      { country: 'England' },
      { country: null }
    ])
  })
})

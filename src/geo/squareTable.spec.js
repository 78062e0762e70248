import { getCountryOfRegion, getRegion } from './squareTable'

describe('getRegion', () => {
  it.each([
    ['England', 'Gloucestershire'],
    ['Wales', 'Monmouthshire']
  ])('returns the largest region in %s of a two-country square', (country, region) => {
    expect(getRegion('ST59', country)).toBe(region)
  })

  it.each([null, 'Jersey'])('falls back to the largest region for the country %s', country => {
    expect(getRegion('ST59', country)).toBe('Gloucestershire')
  })

  it('returns the nearest region for a listed square with no mapped land', () => {
    expect(getRegion('TV79', 'England')).toBe('East Sussex')
  })

  it('returns null for a sea square', () => {
    expect(getRegion('TA99', 'England')).toBeNull()
  })
})

describe('getCountryOfRegion', () => {
  it.each([
    ['Powys', 'Wales'],
    ['County Down', 'Northern Ireland'],
    ['Alderney', 'Guernsey']
  ])('puts %s in %s', (region, country) => {
    expect(getCountryOfRegion(region)).toBe(country)
  })

  it('returns null for an unknown region', () => {
    expect(getCountryOfRegion('Normandy')).toBeNull()
  })
})

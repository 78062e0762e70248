import { formatGridReference, formatLocator } from './readouts'

describe('formatGridReference', () => {
  it.each([
    ['SY 776 856', 'OSGB', 377600, 85600],
    ['NT 000 009', 'OSGB', 300000, 600900],
    ['MC 035 165', 'OSGB', -296450, 916550],
    ['J 338 740', 'IRISH', 333800, 374000],
    ['WV 648 485', 'CI', 564800, 5448500]
  ])('formats %s', (expected, system, easting, northing) => {
    expect(formatGridReference({ system, easting, northing })).toBe(expected)
  })

  it('truncates, so that it stays in the same square', () => {
    const position = { system: 'OSGB', easting: 499999.9, northing: 209999.9 }

    expect(formatGridReference(position)).toBe('SP 999 099')
  })

  it('returns null for a position on no grid', () => {
    expect(formatGridReference({ system: null, easting: null, northing: null })).toBeNull()
  })
})

describe('formatLocator', () => {
  it.each([
    ['IO91wm', 51.508, -0.128],
    ['JO01al', 51.478, 0],
    ['IO91xl', 51.478, -0.0001],
    ['FN31pr', 41.7147, -72.7272],
    ['QF56od', -33.86, 151.21],
    ['AA00aa', -90, -180],
    ['RR99xx', 90, 180]
  ])('formats %s', (expected, lat, lon) => {
    expect(formatLocator({ lat, lon })).toBe(expected)
  })

  it.each([
    [NaN, 0],
    [91, 0],
    [0, -181]
  ])('returns null for %d, %d', (lat, lon) => {
    expect(formatLocator({ lat, lon })).toBeNull()
  })
})

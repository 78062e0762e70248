import { formatSquareRef, getSquareCentre, getSquareOrigin, getOffsetRef } from './squareRef'

const ORIGINS = [
  ['SV00', 'OSGB', 0, 0],
  ['TQ38', 'OSGB', 530000, 180000],
  ['OV00', 'OSGB', 500000, 500000],
  ['HP61', 'OSGB', 460000, 1210000],
  ['MC01', 'OSGB', -300000, 910000],
  ['XA89', 'OSGB', 80000, -10000],
  ['J37', 'IRISH', 330000, 370000],
  ['V00', 'IRISH', 0, 0],
  ['WV64', 'CI', 560000, 5440000],
  ['WA50', 'CI', 550000, 5500000]
]

describe('formatSquareRef', () => {
  it.each(ORIGINS)('names %s from its south-west corner', (ref, system, easting, northing) => {
    expect(formatSquareRef(system, { easting, northing })).toBe(ref)
  })

  it('truncates and never rounds', () => {
    expect(formatSquareRef('OSGB', { easting: 499999.99, northing: 299999.99 })).toBe('SP99')
  })

  it.each([
    ['OSGB', 1500000, 0],
    ['OSGB', NaN, NaN],
    ['IRISH', -1, 0],
    ['CI', 499999, 5450000]
  ])('returns null where %s has no letters: %d, %d', (system, easting, northing) => {
    expect(formatSquareRef(system, { easting, northing })).toBeNull()
  })
})

describe('getSquareOrigin', () => {
  it.each(ORIGINS)('returns the south-west corner of %s', (ref, system, easting, northing) => {
    expect(getSquareOrigin(ref)).toEqual({ system, easting, northing })
  })

  it('returns null for a malformed reference', () => {
    expect(getSquareOrigin('SI28')).toBeNull()
  })
})

describe('getSquareCentre', () => {
  it('returns a WGS84 position', () => {
    expect(getSquareCentre('TQ38')).toEqual({
      lat: expect.closeTo(51.548, 3),
      lon: expect.closeTo(-0.054, 3)
    })
  })
})

describe('getOffsetRef', () => {
  it('crosses 100 km lines', () => {
    expect(getOffsetRef('SP99', { east: 1, north: 1 })).toBe('TF00')
  })

  it('is null beyond the lettered blocks', () => {
    expect(getOffsetRef('V00', { east: -1, north: 0 })).toBeNull()
  })
})

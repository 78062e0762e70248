import fc from 'fast-check'

import {
  BELCOO,
  BLACKLION,
  CHEPSTOW,
  DUBLIN,
  NORTH_SEA,
  OFFSHORE_CROMER,
  PARIS,
  SEDBURY
} from '../../test/positions'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { getDestination } from './distance'
import { unprojectFromGrid } from './grids'
import { parseReference } from './parseReference'
import { resolvePosition } from './resolvePosition'

const ROCKALL = { lat: 57.596, lon: -13.687 }

// Whole microdegrees are spread evenly, whereas fc.double favours values near zero.
function createPositionArbitrary({ west, south, east, north }) {
  const createDegreesArbitrary = (min, max) =>
    fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map(value => value / 1e6)
  return fc.record({
    lat: createDegreesArbitrary(south, north),
    lon: createDegreesArbitrary(west, east)
  })
}

describe('resolvePosition on land', () => {
  it.each([
    ['Oxford', 51.752, -1.258, 'SP50', 'England', 'Oxfordshire'],
    ['Lowestoft', 52.478, 1.751, 'TM59', 'England', 'Suffolk'],
    ['Aberystwyth', 52.415, -4.083, 'SN58', 'Wales', 'Ceredigion'],
    ['Baltasound', 60.76, -0.86, 'HP60', 'Scotland', 'Shetland Islands'],
    ['Hirta', 57.815, -8.59, 'NF09', 'Scotland', 'Na h-Eileanan Siar'],
    ['the Mull of Kintyre', 55.311, -5.79, 'NR50', 'Scotland', 'Argyll and Bute'],
    ['Ramsey', 54.321, -4.385, 'SC49', 'Isle of Man', 'Isle of Man'],
    ['Omagh', 54.595, -7.312, 'H47', 'Northern Ireland', 'County Tyrone'],
    ['Clevedon Pill', 51.428, -2.872, 'ST37', 'England', 'Somerset'],
    ['Steep Holm', 51.3395, -3.109, 'ST26', 'England', 'Somerset'],
    ['Rathlin', 55.298, -6.2, 'D15', 'Northern Ireland', 'County Antrim'],
    ['Gorey', 49.203, -2.025, 'WV75', 'Jersey', 'Jersey'],
    ['St Peter Port', 49.456, -2.54, 'WV37', 'Guernsey', 'Guernsey'],
    ['Sark', 49.432, -2.36, 'WV47', 'Guernsey', 'Sark']
  ])('resolves %s', (_name, lat, lon, ref, country, region) => {
    const result = resolvePosition({ lat, lon })

    expect(result).toMatchObject({ status: 'valid', ref, country, region, isOffshore: false })
  })

  it.each([
    [499999.9, 'SP95'],
    [500000.1, 'TL05']
  ])('puts easting %d, 10 cm from a grid line, in %s', (easting, ref) => {
    expect(resolvePosition(unprojectFromGrid('OSGB', { easting, northing: 255000 })).ref).toBe(ref)
  })
})

describe('resolvePosition in a two-country square', () => {
  it.each([
    ['Chepstow', CHEPSTOW, 'ST59', 'Wales', 'Monmouthshire'],
    ['Sedbury', SEDBURY, 'ST59', 'England', 'Gloucestershire'],
    ['Coldstream', { lat: 55.651, lon: -2.253 }, 'NT83', 'Scotland', 'Scottish Borders'],
    ['Cornhill', { lat: 55.647, lon: -2.224 }, 'NT83', 'England', 'Northumberland']
  ])('gives %s its own country and region', (_name, position, ref, country, region) => {
    expect(resolvePosition(position)).toMatchObject({ ref, country, region })
  })

  it.each([
    [659500, 'Scotland'],
    [656500, 'England']
  ])('gives the sea off Berwick at northing %d to %s, which is nearer', (northing, country) => {
    const position = unprojectFromGrid('OSGB', { easting: 399000, northing })

    expect(resolvePosition(position)).toMatchObject({ ref: 'NT95', country })
  })
})

describe('resolvePosition in Ireland', () => {
  it('gives the Republic an Irish Grid point but no square', () => {
    expect(resolvePosition(DUBLIN)).toEqual({
      status: 'roi',
      ref: null,
      system: 'IRISH',
      easting: expect.closeTo(315600, -3),
      northing: expect.closeTo(234100, -3),
      country: null,
      region: null,
      isOffshore: false
    })
  })

  it('separates two villages in one square by the border', () => {
    expect([BELCOO, BLACKLION].map(resolvePosition)).toMatchObject([
      { status: 'valid', ref: 'H03' },
      { status: 'roi', ref: null }
    ])
  })

  it('puts Malin Head, north of Northern Ireland, in the Republic', () => {
    expect(resolvePosition({ lat: 55.38, lon: -7.37 }).status).toBe('roi')
  })
})

describe('resolvePosition on water', () => {
  it('gives a square with no land a reference but no country', () => {
    const result = resolvePosition(NORTH_SEA)

    expect(result).toMatchObject({ status: 'sea', ref: 'OM00', country: null, region: null })
  })

  it('keeps the offshore part of a coastal square valid', () => {
    const result = resolvePosition(OFFSHORE_CROMER)

    expect(result).toMatchObject({ status: 'valid', ref: 'TG24', isOffshore: true })
  })

  it.each([
    [1400, false],
    [1650, true]
  ])('at %d m from an islet has isOffshore %s', (distanceM, isOffshore) => {
    const position = getDestination(ROCKALL, { distanceM, bearingDeg: 90 })

    expect(resolvePosition(position)).toMatchObject({ ref: 'MC01', isOffshore })
  })

  it.each([
    ['the Bristol Channel', 51.4, -3.02],
    ['Tor Bay', 50.43, -3.495],
    ['Aberdeen Bay', 57.16, -2.035],
    ['Yell Sound', 60.62, -1.24]
  ])('counts a county’s seaward extension in %s as offshore', (_name, lat, lon) => {
    expect(resolvePosition({ lat, lon })).toMatchObject({ status: 'valid', isOffshore: true })
  })

  it.each([
    ['the Prince of Wales Bridge', 51.5745, -2.7016],
    ['the sands of Morecambe Bay', 54.1, -2.95],
    ['Maplin Sands', 51.57, 0.93]
  ])('does not count %s as offshore', (_name, lat, lon) => {
    expect(resolvePosition({ lat, lon })).toMatchObject({ status: 'valid', isOffshore: false })
  })

  it('does not count the middle of an inland lough as offshore', () => {
    const result = resolvePosition({ lat: 54.58, lon: -6.42 })

    expect(result).toMatchObject({ status: 'valid', isOffshore: false })
  })
})

describe('resolvePosition outside WAB', () => {
  it('returns no grid point', () => {
    expect(resolvePosition(PARIS)).toEqual({
      status: 'outside',
      ref: null,
      system: null,
      easting: null,
      northing: null,
      country: null,
      region: null,
      isOffshore: false
    })
  })

  it.each([
    ['Boulogne', 50.726, 1.613],
    ['Carteret, opposite Jersey', 49.378, -1.79],
    ['Chausey, beside the Minquiers', 48.873, -1.83],
    ['Ostend', 51.225, 2.92],
    ['Vlissingen', 51.45, 3.57],
    ['Suðuroy in the Faroes', 61.41, -6.71],
    ['Fedje in Norway', 60.78, 4.71]
  ])('excludes %s', (_name, lat, lon) => {
    expect(resolvePosition({ lat, lon }).status).toBe('outside')
  })

  it.each([
    [NaN, -2],
    [52, Infinity],
    [52, null],
    [undefined, undefined],
    [412, -2],
    [52, 358]
  ])('treats the invalid coordinates %s, %s as outside', (lat, lon) => {
    expect(resolvePosition({ lat, lon }).status).toBe('outside')
  })
})

describe('resolvePosition anywhere', () => {
  it.each([
    [
      'any coordinate on Earth',
      createPositionArbitrary({ west: -180, south: -90, east: 180, north: 90 })
    ],
    ['any pair of numbers', fc.record({ lat: fc.double(), lon: fc.double() })]
  ])('gives %s a status', (_description, positions) => {
    const property = fc.property(positions, position => {
      expect(['valid', 'sea', 'roi', 'outside']).toContain(resolvePosition(position).status)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns only references that parseReference accepts', () => {
    const results = createPositionArbitrary({ west: -15, south: 48, east: 5, north: 62 })
      .map(resolvePosition)
      .filter(result => result.ref !== null)
    const property = fc.property(results, ({ ref, system }) => {
      expect(parseReference(ref)).toMatchObject({ ref, system })
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

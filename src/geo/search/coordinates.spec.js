import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../../test/propertyOptions'
import { formatCoordinates, parseCoordinates } from './coordinates'

describe('parseCoordinates', () => {
  it.each([
    '52.4412, -1.6534',
    '52.4412,-1.6534',
    '52.4412 -1.6534',
    '+52.4412\t−1.6534',
    '(52.4412, –1.6534)',
    '52.4412° N, 1.6534° W',
    '52.4412º, -1.6534º',
    '52.4412n 1.6534w',
    'N52.4412 W1.6534',
    '1.6534W 52.4412N',
    '52,4412; -1,6534',
    '52,4412, -1,6534',
    'Lat: 52.4412 Long: -1.6534',
    'geo:52.4412,-1.6534',
    'N 52° 26.472 W 001° 39.204',
    `52°26'28.3"N 1°39'12.2"W`,
    '52°26′28.3″N 1°39′12.2″W',
    '52 26 28.3, -1 39 12.2'
  ])('reads %p', text => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(52.4412, 4),
      lon: expect.closeTo(-1.6534, 4)
    })
  })

  it('starts the longitude at the second degree sign', () => {
    expect(parseCoordinates("52°30' 1°3'")).toEqual({ lat: 52.5, lon: 1.05 })
  })

  it('applies the sign of zero degrees to the minutes', () => {
    expect(parseCoordinates('51 30, -0 45')).toEqual({ lat: 51.5, lon: -0.75 })
  })

  it.each([
    '',
    '52.4412',
    '52.4412N 1.6534',
    '52.4412N 1.6534S',
    '52.4412W 1.6534W',
    '91, 0',
    '52, 181',
    '52 60 N 1 38 W',
    '52.4.3, -1.6',
    '52.4, -1.6, 120',
    '52°2',
    `52°26'1"`,
    '52 26 1 2'
  ])('rejects %p', text => {
    expect(parseCoordinates(text)).toBeNull()
  })

  it('reads what formatCoordinates writes', () => {
    const createDegreesArbitrary = max => fc.double({ min: -max, max, noNaN: true })

    fc.assert(
      fc.property(createDegreesArbitrary(90), createDegreesArbitrary(180), (lat, lon) => {
        expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({
          lat: expect.closeTo(lat, 3),
          lon: expect.closeTo(lon, 3)
        })
      }),
      PROPERTY_OPTIONS
    )
  })
})

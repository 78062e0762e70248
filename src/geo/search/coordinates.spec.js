import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../../test/propertyOptions'
import { formatCoordinates, parseCoordinates } from './coordinates'

describe('parseCoordinates', () => {
  it.each([
    '52.4376, -1.6478',
    '52.4376,-1.6478',
    '52.4376 -1.6478',
    '+52.4376\t−1.6478',
    '(52.4376, –1.6478)',
    '52.4376° N, 1.6478° W',
    '52.4376º, -1.6478º',
    '52.4376n 1.6478w',
    'N52.4376 W1.6478',
    '1.6478W 52.4376N',
    '52,4376; -1,6478',
    '52,4376, -1,6478',
    'Lat: 52.4376 Long: -1.6478',
    'geo:52.4376,-1.6478',
    'N 52° 26.256 W 001° 38.868',
    `52°26'15.4"N 1°38'52.1"W`,
    '52°26′15.4″N 1°38′52.1″W',
    '52 26 15.4, -1 38 52.1'
  ])('reads %p', text => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(52.4376, 4),
      lon: expect.closeTo(-1.6478, 4)
    })
  })

  it('starts the longitude at the second degree sign', () => {
    expect(parseCoordinates("52°30' 1°3'")).toEqual({ lat: 52.5, lon: 1.05 })
  })

  it('applies the sign of zero degrees to the minutes', () => {
    expect(parseCoordinates('51 30, -0 30')).toEqual({ lat: 51.5, lon: -0.5 })
  })

  it.each([
    '',
    '52.4376',
    '52.4376N 1.6478',
    '52.4376N 1.6478S',
    '52.4376W 1.6478W',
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
    const createDegrees = max => fc.double({ min: -max, max, noNaN: true })

    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
        expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({
          lat: expect.closeTo(lat, 3),
          lon: expect.closeTo(lon, 3)
        })
      }),
      PROPERTY_OPTIONS
    )
  })
})

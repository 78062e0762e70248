import { BELCOO, BELFAST, BLACKLION, MERIDEN } from '../../test/positions'
import { unprojectFromGrid } from './grids'
import { measureToSquare } from './measureToSquare'

// On the central meridian, where grid north is true north.
const POSITION = unprojectFromGrid('OSGB', { easting: 400000, northing: 255000 })

describe('measureToSquare', () => {
  it.each([
    ['SP28', MERIDEN],
    ['H03', BELCOO]
  ])('reports a position inside %s', (ref, position) => {
    expect(measureToSquare(position, ref)).toEqual({ distanceM: 0, bearingDeg: 0, isInside: true })
  })

  it('measures to the nearest side', () => {
    expect(measureToSquare(POSITION, 'SP25')).toEqual({
      distanceM: expect.closeTo(20000, -2),
      bearingDeg: expect.closeTo(90, 1),
      isInside: false
    })
  })

  it('measures to the nearest corner', () => {
    expect(measureToSquare(POSITION, 'SP27')).toMatchObject({
      distanceM: expect.closeTo(25000, -2),
      bearingDeg: expect.closeTo(53.1, 1)
    })
  })

  it('gives a true bearing where grid north differs', () => {
    const southUist = unprojectFromGrid('OSGB', { easting: 75000, northing: 825000 })

    expect(measureToSquare(southUist, 'NF74').bearingDeg).toBeCloseTo(355.5, 0)
  })

  it('measures to a square on another grid', () => {
    expect(measureToSquare(BELFAST, 'SC28').distanceM).toBeCloseTo(85000, -4)
  })

  it('measures to the border from the part of the square that is in the Republic', () => {
    expect(measureToSquare(BLACKLION, 'H03')).toMatchObject({
      distanceM: expect.closeTo(400, -3),
      isInside: false
    })
  })

  it('measures to within 0.5% from the other side of the world', () => {
    const sydney = { lat: -33.86, lon: 151.21 }

    expect(measureToSquare(sydney, 'TQ38').distanceM / 16985000).toBeCloseTo(1, 2)
  })
})

import fc from 'fast-check'

import { BELCOO, BELFAST, BLACKLION, MERIDEN } from '../../test/positions'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { measureBetween } from './distance'
import { unprojectFromGrid } from './grids'
import { measureToSquare } from './measureToSquare'
import { getSquareCentre } from './squareRef'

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

  // The expected distances are from a search of each square at intervals of 100 m.
  it.each([
    ['J11', { lat: 54.0288, lon: -6.1008 }, 5400],
    ['C52', { lat: 55.0834, lon: -7.2413 }, 1600],
    ['WV76', { lat: 49.4353, lon: -1.8345 }, 13300]
  ])(
    'measures to the part of %s that is outside the Republic and France',
    (ref, position, distanceM) => {
      expect(measureToSquare(position, ref).distanceM).toBeCloseTo(distanceM, -3)
    }
  )

  it('measures to within 0.5% from the other side of the world', () => {
    const sydney = { lat: -33.86, lon: 151.21 }

    expect(measureToSquare(sydney, 'TQ38').distanceM / 16985000).toBeCloseTo(1, 2)
  })

  // Transverse Mercator is singular on the equator, 90 degrees from the central meridian. The
  // expected values are from Vincenty's formulae.
  it.each([
    ['WV64', 87, 9939000, 319.1],
    ['WV64', -93, 10069000, 40.9],
    ['SP28', 88, 9978000, 322.4],
    ['J37', 82, 9868000, 324.6]
  ])('measures to %s from the equator at longitude %d', (ref, lon, distanceM, bearingDeg) => {
    expect(measureToSquare({ lat: 0, lon }, ref)).toEqual({
      distanceM: expect.closeTo(distanceM, -5),
      bearingDeg: expect.closeTo(bearingDeg, 0),
      isInside: false
    })
  })

  it('is about half a square less than the distance to the centre, from anywhere on Earth', () => {
    const positions = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 })
    })
    const refs = fc.constantFrom('SP28', 'MC01', 'J37', 'WV64')
    const property = fc.property(positions, refs, (position, ref) => {
      const centreDistanceM = measureBetween(position, getSquareCentre(ref)).distanceM

      const differenceM = centreDistanceM - measureToSquare(position, ref).distanceM

      expect(differenceM).toBeGreaterThan(4500)
      expect(differenceM).toBeLessThan(7500)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

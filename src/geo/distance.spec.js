import fc from 'fast-check'

import { MERIDEN } from '../../test/positions'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { getDestination, measureBetween } from './distance'

describe('measureBetween', () => {
  it('measures a degree of latitude on the ellipsoid', () => {
    const result = measureBetween({ lat: 54.5, lon: -2 }, { lat: 55.5, lon: -2 })

    expect(result).toEqual({ distanceM: expect.closeTo(111324, -1), bearingDeg: 0 })
  })

  it('measures a hundredth of a degree of longitude on the ellipsoid', () => {
    const result = measureBetween({ lat: 60, lon: 0 }, { lat: 60, lon: -0.01 })

    expect(result).toEqual({
      distanceM: expect.closeTo(558, 1),
      bearingDeg: expect.closeTo(270, 1)
    })
  })

  it('gives the initial bearing of the great circle', () => {
    const { bearingDeg } = measureBetween({ lat: 55, lon: -7 }, { lat: 55, lon: 1 })

    expect(bearingDeg).toBeCloseTo(86.7, 1)
  })

  it('is zero from a position to itself', () => {
    expect(measureBetween(MERIDEN, MERIDEN).distanceM).toBe(0)
  })

  it('measures to the antipode', () => {
    const { distanceM } = measureBetween({ lat: 52, lon: -2 }, { lat: -52, lon: 178 })

    expect(distanceM / 20004000).toBeCloseTo(1, 1)
  })
})

describe('getDestination', () => {
  it('is the inverse of measureBetween across a square', () => {
    const offsets = fc.record({
      distanceM: fc.integer({ min: 1, max: 15000 }),
      bearingDeg: fc.integer({ min: 1, max: 359 })
    })
    const property = fc.property(offsets, offset => {
      expect(measureBetween(MERIDEN, getDestination(MERIDEN, offset))).toEqual({
        distanceM: expect.closeTo(offset.distanceM, 0),
        bearingDeg: expect.closeTo(offset.bearingDeg, 2)
      })
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

import fc from 'fast-check'

import { BELCOO, BLACKLION, CHEPSTOW, DUBLIN, MERIDEN, PARIS } from '../../test/positions'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { getDestination } from './distance'
import {
  findCloseBoundary,
  findNearestEdge,
  findNextSquare,
  isMoving,
  isNearBoundary
} from './edges'
import { unprojectFromGrid } from './grids'
import { resolvePosition } from './resolvePosition'

const STATIONARY = { accuracyM: 10, speedMps: 0, headingDeg: null }

function createFix(system, easting, northing, fields) {
  return { ...unprojectFromGrid(system, { easting, northing }), ...STATIONARY, ...fields }
}

describe('isMoving', () => {
  it.each([
    [null, false],
    [1.9, false],
    [2, true]
  ])('at %s m/s is %s', (speedMps, expected) => {
    expect(isMoving({ speedMps })).toBe(expected)
  })
})

describe('findNextSquare', () => {
  it('finds the square ahead, not the nearest one', () => {
    expect(findNextSquare(createFix('OSGB', 401000, 256000, { headingDeg: 180 }))).toEqual({
      kind: 'gridLine',
      status: 'valid',
      ref: 'SP04',
      country: 'England',
      distanceM: expect.closeTo(6000, -1),
      bearingDeg: expect.closeTo(180, 1)
    })
  })

  it('crosses a 100 km line', () => {
    expect(findNextSquare(createFix('OSGB', 498000, 255000, { headingDeg: 90 })).ref).toBe('TL05')
  })

  it('allows for grid convergence: true north leaves a Hebridean square to the east', () => {
    expect(findNextSquare(createFix('OSGB', 79800, 821000, { headingDeg: 0 })).ref).toBe('NF82')
  })

  it('reports a sea square ahead', () => {
    const next = findNextSquare(createFix('OSGB', 622000, 341000, { headingDeg: 0 }))

    expect(next).toMatchObject({ status: 'sea', ref: 'TG25', country: null })
  })

  it.each([
    ['the Irish Grid to OSGB', -5.497, 90, 'NW76'],
    ['OSGB to the Irish Grid', -5.487, 270, 'D61']
  ])('crosses from %s in the North Channel', (_description, lon, headingDeg, ref) => {
    const next = findNextSquare({ lat: 54.94, lon, headingDeg })

    expect(next).toMatchObject({ kind: 'border', ref })
  })

  it('leaves the Channel Islands for French waters', () => {
    const next = findNextSquare({ lat: 49.715, lon: -2.07, headingDeg: 90 })

    expect(next).toMatchObject({ kind: 'border', status: 'outside', ref: null })
  })

  it('enters the Republic at the land border inside a square', () => {
    const next = findNextSquare({ ...BELCOO, headingDeg: 215 })

    expect(next).toMatchObject({ kind: 'border', status: 'roi', ref: null })
  })

  it('enters Northern Ireland from the Republic, ignoring the grid lines on the way', () => {
    const dundalk = { lat: 54.005, lon: -6.4 }

    const next = findNextSquare({ ...dundalk, headingDeg: 0 })

    expect(next).toMatchObject({ status: 'valid', ref: 'J01', country: 'Northern Ireland' })
  })

  it('looks past a change of country inside the square', () => {
    const next = findNextSquare({ ...CHEPSTOW, headingDeg: 90 })

    expect(next).toMatchObject({ ref: 'ST69', country: 'England' })
  })

  it.each([
    ['without a heading', { ...MERIDEN, headingDeg: null }],
    ['deep in the Republic', { ...DUBLIN, headingDeg: 270 }],
    ['far outside WAB', { ...PARIS, headingDeg: 0 }],
    ['for invalid coordinates', { lat: NaN, lon: Infinity, headingDeg: 0 }]
  ])('returns null %s', (_description, fix) => {
    expect(findNextSquare(fix)).toBeNull()
  })

  it('never skips a square on any heading from anywhere around Northern Ireland', () => {
    const fixes = fc
      .tuple(
        fc.integer({ min: 180000, max: 400000 }),
        fc.integer({ min: 290000, max: 470000 }),
        fc.nat(359)
      )
      .map(([easting, northing, headingDeg]) =>
        createFix('IRISH', easting + 0.5, northing + 0.5, { headingDeg })
      )
      .filter(fix => resolvePosition(fix).ref !== null)
    const property = fc.property(fixes, fc.nat(90), (fix, percent) => {
      const distanceM = (findNextSquare(fix).distanceM * percent) / 100

      const beforeEdge = getDestination(fix, { distanceM, bearingDeg: fix.headingDeg })

      expect(resolvePosition(beforeEdge).ref).toBe(resolvePosition(fix).ref)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('findNearestEdge', () => {
  it('finds the nearest grid line and the square beyond it', () => {
    expect(findNearestEdge(createFix('OSGB', 401200, 254000))).toEqual({
      kind: 'gridLine',
      status: 'valid',
      ref: 'SO95',
      country: 'England',
      distanceM: expect.closeTo(1200, -1),
      bearingDeg: expect.closeTo(270, 1)
    })
  })

  it('finds an edge from the centre of a square', () => {
    expect(findNearestEdge(createFix('OSGB', 405000, 255000)).distanceM).toBeCloseTo(5000, -1)
  })

  it.each([
    ['Northern Ireland', BELCOO, { status: 'roi', ref: null }],
    ['the Republic', BLACKLION, { status: 'valid', ref: 'H03' }]
  ])('finds the Irish border from %s', (_name, position, farSide) => {
    expect(findNearestEdge(position)).toMatchObject({ kind: 'border', ...farSide })
  })

  it.each([DUBLIN, PARIS, { lat: NaN, lon: NaN }])(
    'returns null with no edge near %j',
    position => {
      expect(findNearestEdge(position)).toBeNull()
    }
  )
})

describe('findCloseBoundary', () => {
  it('names the square across a grid line', () => {
    expect(findCloseBoundary(createFix('OSGB', 429992, 285000))).toMatchObject({
      kind: 'gridLine',
      ref: 'SP38',
      distanceM: expect.closeTo(8, 1),
      marginM: 15
    })
  })

  it('names the other country of the same square', () => {
    const welshEndOfWyeBridge = { lat: 51.6458, lon: -2.6722, ...STATIONARY, accuracyM: 60 }

    const boundary = findCloseBoundary(welshEndOfWyeBridge)

    expect(boundary).toMatchObject({ kind: 'border', ref: 'ST59', country: 'England' })
  })

  it('returns null while moving', () => {
    expect(findCloseBoundary(createFix('OSGB', 429992, 285000, { speedMps: 2 }))).toBeNull()
  })

  it('limits its search when the accuracy is infinite', () => {
    const fix = createFix('OSGB', 429000, 285000, { accuracyM: Infinity })

    expect(findCloseBoundary(fix).ref).toBe('SP38')
  })
})

describe('isNearBoundary', () => {
  it.each([
    [14, 10, true],
    [16, 10, false],
    [84, 80, true]
  ])('%d m from a grid line with accuracy %d m is %s', (distanceM, accuracyM, expected) => {
    const fix = createFix('OSGB', 420000 + distanceM, 285000, { accuracyM })

    expect(isNearBoundary(fix)).toBe(expected)
  })

  it.each([
    [34, true],
    [36, false]
  ])('%d m from a land border with accuracy 10 m is %s', (distanceM, expected) => {
    const border = findNearestEdge(BELCOO)
    const position = getDestination(BELCOO, { ...border, distanceM: border.distanceM - distanceM })

    expect(isNearBoundary({ ...position, ...STATIONARY })).toBe(expected)
  })

  it.each([
    [249, true],
    [251, false]
  ])('%d m from a grid line in the Channel Islands is %s', (distanceM, expected) => {
    expect(isNearBoundary(createFix('CI', 565000, 5450000 + distanceM))).toBe(expected)
  })
})

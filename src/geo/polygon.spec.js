import { decodeRing, indexPolygon, isInPolygon, listSegmentsNear } from './polygon'

// A 10 km square with a diamond-shaped hole of radius 2 km at its centre.
const SHELL = [0, 0, 10000, 0, 0, 10000, -10000, 0]
const HOLE = [5000, 3000, 2000, 2000, -2000, 2000, -2000, -2000]
const POLYGON = indexPolygon([SHELL, HOLE])

describe('decodeRing', () => {
  it('adds each offset to the previous vertex', () => {
    expect(decodeRing([100, 200, 5, -10, -20, 0])).toEqual([
      { easting: 100, northing: 200 },
      { easting: 105, northing: 190 },
      { easting: 85, northing: 190 }
    ])
  })
})

describe('isInPolygon', () => {
  it.each([
    ['between the shell and the hole', 3500, 3500],
    ['level with two vertices of the hole', 1000, 5000],
    ['level with the lowest vertex of the hole', 1000, 3000],
    ['on the south-west corner, as a square does', 0, 0]
  ])('includes a point %s', (_description, easting, northing) => {
    expect(isInPolygon(POLYGON, { easting, northing })).toBe(true)
  })

  it.each([
    ['in the hole', 4500, 4500],
    ['west of the shell', -1, 5000],
    ['north of every band', 5000, 50000],
    ['on the east side, as a square does', 10000, 5000]
  ])('excludes a point %s', (_description, easting, northing) => {
    expect(isInPolygon(POLYGON, { easting, northing })).toBe(false)
  })
})

describe('listSegmentsNear', () => {
  it('lists a segment once although it spans several bands', () => {
    expect(listSegmentsNear(POLYGON, { easting: 500, northing: 5000 }, 2000)).toMatchObject([
      { start: { easting: 0, northing: 10000 }, end: { easting: 0, northing: 0 } }
    ])
  })

  it('omits the segment between two vertices that were rounded to the same metre', () => {
    const triangle = indexPolygon([[0, 0, 10, 0, 0, 0, 0, 10]])

    expect(listSegmentsNear(triangle, { easting: 0, northing: 0 }, 100)).toHaveLength(3)
  })
})

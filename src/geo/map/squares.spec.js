import { createSquareView } from '../../../test/createSquareView'
import { listValidRefs } from '../squareTable'
import { buildSquarePaths, findRefAt, listSquaresInView, locateSquare } from './squares'
import { getPointAt } from './view'

describe('locateSquare', () => {
  it('draws a square upright on its own grid', () => {
    expect(locateSquare(createSquareView('J37'), 'J48')).toEqual({
      x: expect.closeTo(300),
      y: expect.closeTo(50),
      rotationDeg: expect.closeTo(0)
    })
  })

  it.each([
    ['J37', 4.8],
    ['WV64', 0.8]
  ])('rotates %s by %d degrees in an OSGB view', (ref, expectedDeg) => {
    const view = createSquareView('SP28', { metresPerDp: 2500 })

    expect(locateSquare(view, ref).rotationDeg).toBeCloseTo(expectedDeg, 1)
  })
})

describe('listSquaresInView', () => {
  it('lists the valid squares of both grids across the North Channel', () => {
    const squares = listSquaresInView(createSquareView('NR50')).filter(square => square.isValid)

    expect(squares.map(square => square.ref)).toEqual(expect.arrayContaining(['NR60', 'D24']))
  })
})

describe('findRefAt', () => {
  const overview = createSquareView('SP28', { metresPerDp: 2500 })

  it('finds every valid square at the point where it is drawn', () => {
    const missedRefs = listValidRefs().filter(
      ref => findRefAt(overview, locateSquare(overview, ref)) !== ref
    )

    expect(missedRefs).toEqual([])
  })

  it.each([
    ['the North Sea', { lat: 56.2, lon: 1.3 }, 'OM00'],
    ['Dublin', { lat: 53.345, lon: -6.265 }, 'O13'],
    ['Calais', { lat: 50.95, lon: 1.86 }, null]
  ])('names the square, if any, in %s', (_, position, expectedRef) => {
    expect(findRefAt(overview, getPointAt(overview, position))).toBe(expectedRef)
  })
})

describe('buildSquarePaths', () => {
  it('merges the squares of each grid into one path', () => {
    expect(buildSquarePaths(['SP28', 'J37', 'MC01', 'WV64'])).toEqual({
      OSGB: 'M42 28h1v1h-1zM-30 91h1v1h-1z',
      IRISH: 'M33 37h1v1h-1z',
      CI: 'M56 544h1v1h-1z'
    })
  })
})

import { BELFAST, MERIDEN } from '../../../test/positions'
import { projectToGrid } from '../grids'
import { applyTransform, createView, getPointAt, getPositionAt, getViewHeadingDeg } from './view'

function createViewAt(system, position, metresPerDp = 100) {
  const centre = { system, ...projectToGrid(system, position) }
  return createView({ centre, metresPerDp, width: 400, height: 200 })
}

function createPointMatcher(x, y) {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) }
}

it('puts east to the right of the centre, and north above it', () => {
  const centre = { system: 'OSGB', easting: 425000, northing: 285000 }
  const view = createView({ centre, metresPerDp: 100, width: 400, height: 200 })

  const point = applyTransform(view.transforms.OSGB, { easting: 430000, northing: 287000 })

  expect(point).toEqual(createPointMatcher(250, 80))
})

it('converts a point back to its position', () => {
  const position = getPositionAt(createViewAt('OSGB', MERIDEN), { x: 200, y: 100 })

  expect(position).toEqual({ lat: expect.closeTo(52.437, 6), lon: expect.closeTo(-1.65, 6) })
})

it.each([
  ['OSGB', 'IRISH', 100, BELFAST, { lat: 54.66, lon: -5.67 }],
  ['OSGB', 'CI', 100, { lat: 49.2, lon: -2.1 }, { lat: 49.26, lon: -2.25 }],
  ['IRISH', 'OSGB', 100, { lat: 55.3, lon: -5.8 }, { lat: 55.22, lon: -6.14 }],
  ['IRISH', 'OSGB', 2500, MERIDEN, BELFAST],
  ['CI', 'OSGB', 2500, MERIDEN, { lat: 49.2, lon: -2.1 }]
])(
  'draws an %s grid point at its true position in an %s view of %d m per dp',
  (system, viewSystem, metresPerDp, centre, position) => {
    const view = createViewAt(viewSystem, centre, metresPerDp)
    const { x, y } = getPointAt(view, position)

    const point = applyTransform(view.transforms[system], projectToGrid(system, position))

    expect(point).toEqual(createPointMatcher(x, y))
  }
)

it('turns a true heading by the convergence of the grid', () => {
  const headingDeg = getViewHeadingDeg(createViewAt('OSGB', BELFAST), { ...BELFAST, headingDeg: 0 })

  expect(headingDeg).toBeCloseTo(3.2, 1)
})

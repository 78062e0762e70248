import { locateSquare } from '../../geo/map'
import { createGridMapView } from './gridMapView'

const CENTRE_OF_SP28 = { system: 'OSGB', easting: 425000, northing: 285000 }

describe('createGridMapView', () => {
  it.each([
    [0, 100],
    [40, 80]
  ])('with overlayHeight %d centres the square at y %d', (overlayHeight, expectedY) => {
    const view = createGridMapView(CENTRE_OF_SP28, { width: 360, height: 200 }, overlayHeight)

    expect(locateSquare(view, 'SP28').y).toBeCloseTo(expectedY)
  })
})

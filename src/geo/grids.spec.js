import fc from 'fast-check'
import proj4 from 'proj4'

import { PROJ4_DEFINITIONS } from '../../test/proj4Definitions'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { measureBetween } from './distance'
import { projectToGrid, unprojectFromGrid } from './grids'
import { measureGridDistance } from './segments'

// Each covers all the land of its grid: for OSGB, from Rockall and Scilly to Shetland.
const GRID_RANGES = [
  { system: 'OSGB', west: -300000, east: 660000, south: 0, north: 1230000 },
  { system: 'IRISH', west: 180000, east: 370000, south: 300000, north: 460000 },
  { system: 'CI', west: 510000, east: 590000, south: 5410000, north: 5520000 }
]

describe.each(GRID_RANGES)('the $system grid', ({ system, west, east, south, north }) => {
  const converter = proj4('EPSG:4326', PROJ4_DEFINITIONS[system])
  const gridPoints = fc.record({
    easting: fc.integer({ min: west, max: east }),
    northing: fc.integer({ min: south, max: north })
  })

  function unprojectWithProj4({ easting, northing }) {
    const [lon, lat] = converter.inverse([easting, northing])
    return { lat, lon }
  }

  it('projects to within 10 cm of proj4', () => {
    const property = fc.property(gridPoints.map(unprojectWithProj4), position => {
      const [easting, northing] = converter.forward([position.lon, position.lat])

      const gridPoint = projectToGrid(system, position)

      expect(measureGridDistance(gridPoint, { easting, northing })).toBeLessThan(0.1)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('unprojects to within 10 cm of proj4', () => {
    const property = fc.property(gridPoints, gridPoint => {
      const position = unprojectFromGrid(system, gridPoint)

      expect(measureBetween(position, unprojectWithProj4(gridPoint)).distanceM).toBeLessThan(0.1)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns to within 1 cm of a grid point after a round trip', () => {
    const property = fc.property(gridPoints, gridPoint => {
      const result = projectToGrid(system, unprojectFromGrid(system, gridPoint))

      expect(measureGridDistance(result, gridPoint)).toBeLessThan(0.01)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

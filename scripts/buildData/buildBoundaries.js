import Densifier from 'jsts/org/locationtech/jts/densify/Densifier.js'
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js'

import { unprojectFromGrid } from '../../src/geo/grids'
import { readFeatures, writeTable } from './files'
import {
  createPolygon,
  createRectangle,
  listPolygons,
  listRings,
  mergePolygons,
  projectCoordinates,
  simplifyGeometry
} from './geometry'
import { encodeRings } from './rings'
import { measureSquareAreas } from './squareAreas'

const TOLERANCE_M = 10

const OSGB_RECTANGLE = { west: 0, south: 0, east: 800000, north: 1300000 }

// WV and WA. Guernsey's waters reach 1.5 km further west, where WAB has no letters.
const CI_RECTANGLE = { west: 500000, south: 5400000, east: 600000, north: 5600000 }

const EAST_OF_EXTENT_DEG = { west: 4, south: 49, east: 7, north: 62 }

// The source is clipped at 61.2 N, but the OSGB rectangle reaches 61.5 N and takes in Suðuroy.
const CLIPPED_FAROESE_WATERS_DEG = { west: -7.4, south: 61.2, east: -6.2, north: 62 }

// A straight line in degrees is a curve on the grid, and the reverse.
const DENSIFY_STEP_DEG = 0.02
const DENSIFY_STEP_M = 2000

function projectDensified(system, polygonDeg) {
  const [densified] = listPolygons(Densifier.densify(polygonDeg, DENSIFY_STEP_DEG))
  const lonLatRings = listRings(densified).map(ring => ring.map(({ x, y }) => [x, y]))
  return createPolygon(lonLatRings.map(ring => projectCoordinates(system, ring)))
}

// Unlike a coast, a limit at sea has segments that are tens of kilometres long.
function projectWaters(system, feature) {
  const polygonsDeg = feature.geometry.coordinates.map(rings =>
    createPolygon(rings.map(ring => ring.map(([lon, lat]) => new Coordinate(lon, lat))))
  )
  return mergePolygons(polygonsDeg.map(polygonDeg => projectDensified(system, polygonDeg)))
}

// Simplifies the shared border once, so that the two polygons neither overlap nor leave a gap.
function simplifyAdjacent(first, second) {
  const simplifiedFirst = simplifyGeometry(first, TOLERANCE_M)
  // The union's only holes are slivers where the source's two copies of the border differ.
  const [outline] = listRings(first.union(second))
  const remainder = simplifyGeometry(createPolygon([outline]), TOLERANCE_M).difference(
    simplifiedFirst
  )
  const interiorPoint = second.getInteriorPoint()
  return [simplifiedFirst, listPolygons(remainder).find(part => part.contains(interiorPoint))]
}

function createExtent(projectTerritory) {
  const unitedKingdom = projectTerritory('OSGB', 'GB')
  const excluded = mergePolygons([
    ...['FR', 'BE', 'NL', 'FO'].map(isoCode => projectTerritory('OSGB', isoCode)),
    projectDensified('OSGB', createRectangle(EAST_OF_EXTENT_DEG)),
    projectDensified('OSGB', createRectangle(CLIPPED_FAROESE_WATERS_DEG))
  ])
  const remainder = createRectangle(OSGB_RECTANGLE).union(unitedKingdom).difference(excluded)
  // Gaps between the excluded polygons leave slivers on the continent.
  const parts = listPolygons(remainder).filter(part => part.intersects(unitedKingdom))
  return simplifyGeometry(mergePolygons(parts), TOLERANCE_M)
}

function createChannelIslands(projectTerritory) {
  const waters = mergePolygons(['JE', 'GG'].map(isoCode => projectTerritory('CI', isoCode)))
  return simplifyGeometry(waters.intersection(createRectangle(CI_RECTANGLE)), TOLERANCE_M)
}

// The bounding box in degrees, rounded outwards to 2 decimal places.
function computeBounds(system, geometry) {
  const positions = Densifier.densify(geometry.convexHull(), DENSIFY_STEP_M)
    .getCoordinates()
    .map(({ x, y }) => unprojectFromGrid(system, { easting: x, northing: y }))
  const lats = positions.map(position => position.lat)
  const lons = positions.map(position => position.lon)
  return {
    west: Math.floor(Math.min(...lons) * 100) / 100,
    south: Math.floor(Math.min(...lats) * 100) / 100,
    east: Math.ceil(Math.max(...lons) * 100) / 100,
    north: Math.ceil(Math.max(...lats) * 100) / 100
  }
}

function encodeBoundary(id, system, geometry) {
  return { id, system, bounds: computeBounds(system, geometry), rings: encodeRings(geometry) }
}

function listOsgbLetters(extent) {
  const letters = measureSquareAreas('OSGB', extent).map(([ref]) => ref.slice(0, 2))
  return Array.from(new Set(letters)).sort()
}

/** Writes the polygons that select a position's grid, in the order in which they are tested. */
export function buildBoundaries(sourceDirectory) {
  const territories = readFeatures(sourceDirectory, 'territories.geojson')
  const irishFeatures = readFeatures(sourceDirectory, 'ni-roi-boundaries.geojson')

  function projectTerritory(system, isoCode) {
    const feature = territories.find(({ properties }) => properties.iso_code === isoCode)
    return projectWaters(system, feature)
  }

  function projectIrishFeature(id) {
    const feature = irishFeatures.find(({ properties }) => properties.id === id)
    return projectWaters('IRISH', feature)
  }

  const [northernIreland, republicOfIreland] = simplifyAdjacent(
    projectIrishFeature('NI'),
    projectIrishFeature('ROI')
  )
  const extent = createExtent(projectTerritory)

  writeTable('boundaries.json', {
    osgbLetters: listOsgbLetters(extent),
    boundaries: [
      encodeBoundary('NI', 'IRISH', northernIreland),
      encodeBoundary('ROI', 'IRISH', republicOfIreland),
      encodeBoundary('CI', 'CI', createChannelIslands(projectTerritory)),
      encodeBoundary('WAB_EXTENT', 'OSGB', extent)
    ]
  })
}

import { formatSquareRef } from '../../src/geo/squareRef'
import { readFeatures, writeTable } from './files'
import { listPolygons, mergePolygons, projectFeature, simplifyGeometry } from './geometry'
import { readBorders } from './mapBorders'
import { encodeLines, encodePolygons } from './mapChunks'
import { computeGridLines } from './mapGridLines'

const WAB_ISO_CODES = ['GB', 'IM', 'JE', 'GG']
const MIN_MAINLAND_AREA_M2 = 5e8
const MIN_ROCK_RADIUS_M = 120

const DETAIL_LEVELS = [
  { filename: 'mapLocal.json', unitM: 25, toleranceM: 45, minAreaM2: 5e3, tileSizeM: 32e3 },
  { filename: 'mapRegional.json', unitM: 100, toleranceM: 220, minAreaM2: 1e5, tileSizeM: 130e3 },
  { filename: 'mapOverview.json', unitM: 250, toleranceM: 800, minAreaM2: 2e6, tileSizeM: 700e3 }
]

// Returns the largest polygon of each square. A rock can be all that makes its square valid, as
// Rockall is, so these are drawn however small they are.
function findIsolatedIslands(polygons) {
  const largestByRef = new Map()
  const smallestFirst = polygons
    .map(polygon => ({ polygon, areaM2: polygon.getArea() }))
    .sort((first, second) => first.areaM2 - second.areaM2)
  for (const { polygon } of smallestFirst) {
    for (const { x, y } of polygon.getCoordinates()) {
      largestByRef.set(formatSquareRef('OSGB', { easting: x, northing: y }), polygon)
    }
  }
  return new Set(largestByRef.values())
}

function enlargeRock(polygon) {
  const isVisible = polygon.getArea() >= Math.PI * MIN_ROCK_RADIUS_M ** 2
  return isVisible ? polygon : polygon.getCentroid().buffer(MIN_ROCK_RADIUS_M)
}

function encodeLand(polygons, level) {
  const isolatedIslands = findIsolatedIslands(polygons)
  const drawnPolygons = polygons.flatMap(polygon => {
    if (isolatedIslands.has(polygon)) return [enlargeRock(polygon)]
    return polygon.getArea() >= level.minAreaM2 ? [polygon] : []
  })
  return encodePolygons(drawnPolygons, level)
}

// The source splits the continent by country, and an unmerged border would be drawn as coast.
function mergeMainlands(polygons) {
  const isMainland = polygon => polygon.getArea() >= MIN_MAINLAND_AREA_M2
  const mainlands = listPolygons(mergePolygons(polygons.filter(isMainland)))
  return mainlands.concat(polygons.filter(polygon => !isMainland(polygon)))
}

/** Writes the land and its borders at each level of detail, and the grid lines. */
export function buildMap(sourceDirectory) {
  const features = readFeatures(sourceDirectory, 'coastline-osm.geojson.gz')
  const isInWab = feature => WAB_ISO_CODES.includes(feature.properties.iso_code)
  const projectLand = feature => listPolygons(projectFeature('OSGB', feature))
  const land = features.filter(isInWab).flatMap(projectLand)
  const outsideLand = mergeMainlands(
    features.filter(feature => !isInWab(feature)).flatMap(projectLand)
  )
  const borders = readBorders(sourceDirectory)

  for (const level of DETAIL_LEVELS) {
    writeTable(level.filename, {
      unitM: level.unitM,
      layers: {
        land: encodeLand(land, level),
        outsideLand: encodeLand(outsideLand, level),
        borders: encodeLines(simplifyGeometry(borders, level.toleranceM), level.unitM)
      }
    })
  }
  writeTable('mapGridLines.json', computeGridLines())
}

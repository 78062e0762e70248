import ArrayList from 'jsts/java/util/ArrayList.js'
import Densifier from 'jsts/org/locationtech/jts/densify/Densifier.js'
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js'
import VoronoiDiagramBuilder from 'jsts/org/locationtech/jts/triangulate/VoronoiDiagramBuilder.js'

import { SQUARE_SIZE_M, getSquareOrigin } from '../../src/geo/squareRef'
import {
  createSquarePolygon,
  geometryFactory,
  listPolygons,
  mergePolygons,
  simplifyGeometry
} from './geometry'
import { encodeRings } from './rings'

// With the rounding to whole metres, these two keep a land border within 15 m of its source.
const LAND_TOLERANCE_M = 3
const ZONE_TOLERANCE_M = 8

const COAST_SITE_SPACING_M = 100

// Cells that overlap slightly merge without the failures that nearly coincident edges cause.
const CELL_OVERLAP_M = 0.01

// A zone extends past its square, so that only the real border lies inside the square.
const ZONE_MARGIN_M = 50

function clipCountryLand(country, landParts, area) {
  const clippedParts = landParts
    .filter(part => part.country === country)
    .flatMap(part => listPolygons(part.geometry))
    .filter(polygon => area.intersects(polygon.getEnvelope()))
    .map(polygon => polygon.intersection(area))
  return simplifyGeometry(mergePolygons(clippedParts), LAND_TOLERANCE_M)
}

// Whole metres keep the triangulation's arithmetic exact.
function listSites(land) {
  return Densifier.densify(land, COAST_SITE_SPACING_M)
    .getCoordinates()
    .map(({ x, y }) => new Coordinate(Math.round(x), Math.round(y)))
}

// Returns the part of `sea` that is nearer to `land` than to `otherLand`: the Voronoi cells of
// points along its coast.
function findNearerSea(sea, land, otherLand) {
  const landSites = listSites(land)
  const landSiteKeys = new Set(landSites.map(String))
  const sites = new ArrayList()
  landSites.concat(listSites(otherLand)).forEach(site => sites.add(site))

  const builder = new VoronoiDiagramBuilder()
  builder.setSites(sites)
  const cells = listPolygons(builder.getSubdivision().getVoronoiDiagram(geometryFactory))
    .filter(cell => landSiteKeys.has(String(cell.getUserData())))
    .filter(cell => cell.getEnvelopeInternal().intersects(sea.getEnvelopeInternal()))
    .map(cell => cell.convexHull().buffer(CELL_OVERLAP_M))
  return mergePolygons(cells).intersection(sea)
}

function createZone(origin, land, otherLand) {
  const clipLand = (geometry, area) => mergePolygons([geometry.intersection(area)])
  const square = createSquarePolygon(origin, ZONE_MARGIN_M)
  const sea = square.difference(land).difference(otherLand)
  // Each country was simplified separately, which leaves slivers along the border.
  if (sea.buffer(-LAND_TOLERANCE_M).isEmpty()) return clipLand(land, square)

  const surroundings = createSquarePolygon(origin, SQUARE_SIZE_M)
  const nearerSea = findNearerSea(
    sea,
    clipLand(land, surroundings),
    clipLand(otherLand, surroundings)
  )
  return mergePolygons([clipLand(land, square), nearerSea])
}

/**
 * Returns `{ [ref]: rings }` for two-country `squares`: the part that is in the second of the
 * square's `countries`. Sea belongs to the country of the nearest land.
 */
export function computeCountryZones(squares, landParts) {
  const area = mergePolygons(
    squares.map(({ ref }) => createSquarePolygon(getSquareOrigin(ref), SQUARE_SIZE_M))
  )
  const countries = Array.from(new Set(squares.flatMap(square => square.countries)))
  const landByCountry = Object.fromEntries(
    countries.map(country => [country, clipCountryLand(country, landParts, area)])
  )

  return Object.fromEntries(
    squares.map(({ ref, countries: [first, second] }) => {
      const zone = createZone(getSquareOrigin(ref), landByCountry[second], landByCountry[first])
      return [ref, encodeRings(simplifyGeometry(zone, ZONE_TOLERANCE_M))]
    })
  )
}

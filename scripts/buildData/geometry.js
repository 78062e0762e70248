// Conversions to and from JSTS geometries, whose coordinates are metres on one grid.
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js'
import Envelope from 'jsts/org/locationtech/jts/geom/Envelope.js'
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js'
// Adds intersection(), union(), buffer() and the predicates to every geometry.
import 'jsts/org/locationtech/jts/monkey.js'
import TopologyPreservingSimplifier from 'jsts/org/locationtech/jts/simplify/TopologyPreservingSimplifier.js'

import { projectToGrid } from '../../src/geo/grids'
import { SQUARE_SIZE_M } from '../../src/geo/squareRef'

export const geometryFactory = new GeometryFactory()

/** Projects GeoJSON `[lon, lat]` pairs to JSTS coordinates on the grid `system`. */
export function projectCoordinates(system, lonLatPairs) {
  return lonLatPairs.map(([lon, lat]) => {
    const { easting, northing } = projectToGrid(system, { lat, lon })
    return new Coordinate(easting, northing)
  })
}

/** Creates a polygon from closed arrays of JSTS coordinates: the shell, then any holes. */
export function createPolygon(rings) {
  const [shell, ...holes] = rings.map(ring => geometryFactory.createLinearRing(ring))
  return geometryFactory.createPolygon(shell, holes)
}

/** Projects a GeoJSON MultiPolygon feature to a JSTS MultiPolygon on the grid `system`. */
export function projectFeature(system, feature) {
  return geometryFactory.createMultiPolygon(
    feature.geometry.coordinates.map(rings =>
      createPolygon(rings.map(ring => projectCoordinates(system, ring)))
    )
  )
}

export function createRectangle({ west, south, east, north }) {
  return geometryFactory.toGeometry(new Envelope(west, east, south, north))
}

/** Creates the 10 km square with the given south-west corner, extended by `marginM` all round. */
export function createSquarePolygon({ easting, northing }, marginM = 0) {
  return createRectangle({
    west: easting - marginM,
    south: northing - marginM,
    east: easting + SQUARE_SIZE_M + marginM,
    north: northing + SQUARE_SIZE_M + marginM
  })
}

/** Lists the members of a collection, or `geometry` itself if it is not one. */
export function listParts(geometry) {
  return Array.from({ length: geometry.getNumGeometries() }, (_, index) =>
    geometry.getGeometryN(index)
  )
}

/** Lists the polygons of `geometry`, without the points and lines that an overlay can leave. */
export function listPolygons(geometry) {
  return listParts(geometry).filter(part => part.getGeometryType() === 'Polygon' && !part.isEmpty())
}

/** Lists a polygon's rings as closed arrays of JSTS coordinates: the shell, then any holes. */
export function listRings(polygon) {
  const holes = Array.from({ length: polygon.getNumInteriorRing() }, (_, index) =>
    polygon.getInteriorRingN(index)
  )
  return [polygon.getExteriorRing(), ...holes].map(ring => ring.getCoordinates())
}

/** Returns the union of the polygons in `geometries`. */
export function mergePolygons(geometries) {
  const polygons = geometryFactory.createMultiPolygon(geometries.flatMap(listPolygons))
  return polygons.isEmpty() ? polygons : polygons.union()
}

/** Removes vertices without moving a line more than `toleranceM`, or dropping or crossing one. */
export function simplifyGeometry(geometry, toleranceM) {
  return TopologyPreservingSimplifier.simplify(geometry, toleranceM)
}

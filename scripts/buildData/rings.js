import TopologyPreservingSimplifier from 'jsts/org/locationtech/jts/simplify/TopologyPreservingSimplifier.js'

import { listPolygons, listRings } from './geometry'

/** Removes vertices without moving a line more than `toleranceM`, or dropping or crossing one. */
export function simplifyGeometry(geometry, toleranceM) {
  return TopologyPreservingSimplifier.simplify(geometry, toleranceM)
}

function encodeRing(ring) {
  const values = ring.slice(0, -1).flatMap(({ x, y }) => [Math.round(x), Math.round(y)])
  return values.map((value, index) => value - (values[index - 2] ?? 0))
}

/** Encodes the polygons of `geometry` as the rings that src/geo/polygon.js reads. */
export function encodeRings(geometry) {
  return listPolygons(geometry).flatMap(listRings).map(encodeRing)
}

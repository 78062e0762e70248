import { listPolygons, listRings } from './geometry'

function encodeRing(ring) {
  const values = ring.slice(0, -1).flatMap(({ x, y }) => [Math.round(x), Math.round(y)])
  return values.map((value, index) => value - (values[index - 2] ?? 0))
}

/** Encodes the polygons of `geometry` as the rings that src/geo/polygon.js reads. */
export function encodeRings(geometry) {
  return listPolygons(geometry).flatMap(listRings).map(encodeRing)
}

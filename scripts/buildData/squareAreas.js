// Measures a geometry's area in each 10 km square. Only areas are needed, so rings are clipped by
// the Sutherland-Hodgman algorithm, which is far faster on 3 million vertices than an overlay.
import Area from 'jsts/org/locationtech/jts/algorithm/Area.js'
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js'

import { SQUARE_SIZE_M, formatSquareRef } from '../../src/geo/squareRef'
import { listPolygons, listRings } from './geometry'

// Clipping leaves edges of zero width along a square's sides, whose area is rounding error.
const AREA_EPSILON_M2 = 0.01

// Keeps the part of the closed `ring` where `getOffset(coordinate)` is 0 or more.
function clipToHalfPlane(ring, getOffset) {
  const clipped = []
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1]
    const end = ring[index]
    const isStartInside = getOffset(start) >= 0
    const isEndInside = getOffset(end) >= 0
    if (isStartInside !== isEndInside) {
      const fraction = getOffset(start) / (getOffset(start) - getOffset(end))
      const x = start.x + fraction * (end.x - start.x)
      const y = start.y + fraction * (end.y - start.y)
      clipped.push(new Coordinate(x, y))
    }
    if (isEndInside) clipped.push(end)
  }
  return clipped.concat(clipped.slice(0, 1))
}

// Splits `ring` at the grid lines of `axis`, 'x' or 'y', into `{ startM, ring }` strips.
function splitIntoStrips(ring, axis) {
  const minM = ring.reduce((min, coordinate) => Math.min(min, coordinate[axis]), Infinity)
  const maxM = ring.reduce((max, coordinate) => Math.max(max, coordinate[axis]), -Infinity)
  const firstStartM = Math.floor(minM / SQUARE_SIZE_M) * SQUARE_SIZE_M
  const strips = []
  for (let startM = firstStartM; startM < maxM; startM += SQUARE_SIZE_M) {
    const remainder = clipToHalfPlane(ring, point => point[axis] - startM)
    const strip = clipToHalfPlane(remainder, point => startM + SQUARE_SIZE_M - point[axis])
    strips.push({ startM, ring: strip })
  }
  return strips
}

/** Returns `[ref, areaM2]` for each square of the grid `system` that `geometry` overlaps. */
export function measureSquareAreas(system, geometry) {
  const areaByRef = new Map()

  function addRing(ring, sign) {
    for (const column of splitIntoStrips(ring, 'x')) {
      for (const cell of splitIntoStrips(column.ring, 'y')) {
        const ref = formatSquareRef(system, { easting: column.startM, northing: cell.startM })
        areaByRef.set(ref, (areaByRef.get(ref) ?? 0) + sign * Area.ofRing(cell.ring))
      }
    }
  }

  for (const [shell, ...holes] of listPolygons(geometry).map(listRings)) {
    addRing(shell, 1)
    holes.forEach(hole => addRing(hole, -1))
  }
  return Array.from(areaByRef).filter(([, areaM2]) => areaM2 > AREA_EPSILON_M2)
}

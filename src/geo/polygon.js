// A polygon's segments are indexed by bands of northing, so that a query reads only a few of them.
const BAND_HEIGHT_M = 1000

function getBandIndex(northing) {
  return Math.floor(northing / BAND_HEIGHT_M)
}

/**
 * Decodes a ring from src/data to grid points. It is a flat array of metres: the easting and
 * northing of the first vertex, then the offset of each vertex from the previous one.
 */
export function decodeRing(ring) {
  const points = []
  let easting = 0
  let northing = 0
  for (let index = 0; index < ring.length; index += 2) {
    easting += ring[index]
    northing += ring[index + 1]
    points.push({ easting, northing })
  }
  return points
}

/** Joins grid points into a closed ring of segments `{ start, end }`, none of zero length. */
export function listRingSegments(points) {
  return points
    .map((start, index) => ({ start, end: points[(index + 1) % points.length] }))
    .filter(({ start, end }) => start.easting !== end.easting || start.northing !== end.northing)
}

/** Indexes a polygon from src/data, given its encoded shells and holes in any order. */
export function indexPolygon(rings) {
  const segmentsByBand = new Map()
  for (const segment of rings.map(decodeRing).flatMap(listRingSegments)) {
    const firstBand = getBandIndex(Math.min(segment.start.northing, segment.end.northing))
    const lastBand = getBandIndex(Math.max(segment.start.northing, segment.end.northing))
    for (let band = firstBand; band <= lastBand; band++) {
      if (segmentsByBand.has(band)) segmentsByBand.get(band).push(segment)
      else segmentsByBand.set(band, [segment])
    }
  }
  return { segmentsByBand }
}

/** Tests a grid point by the even-odd rule, with a ray to the east. */
export function isInPolygon(polygon, { easting, northing }) {
  let isInside = false
  for (const { start, end } of polygon.segmentsByBand.get(getBandIndex(northing)) ?? []) {
    const isStartNorth = start.northing > northing
    const isEndNorth = end.northing > northing
    if (isStartNorth === isEndNorth) continue

    const fraction = (northing - start.northing) / (end.northing - start.northing)
    if (easting < start.easting + fraction * (end.easting - start.easting)) isInside = !isInside
  }
  return isInside
}

/** Lists every segment `{ start, end }` within `radiusM` of a grid point, and a few beyond it. */
export function listSegmentsNear(polygon, { easting, northing }, radiusM) {
  const segments = new Set()
  const lastBand = getBandIndex(northing + radiusM)
  for (let band = getBandIndex(northing - radiusM); band <= lastBand; band++) {
    for (const segment of polygon.segmentsByBand.get(band) ?? []) {
      const isWest = Math.max(segment.start.easting, segment.end.easting) < easting - radiusM
      const isEast = Math.min(segment.start.easting, segment.end.easting) > easting + radiusM
      if (!isWest && !isEast) segments.add(segment)
    }
  }
  return Array.from(segments)
}

// A polygon's segments are indexed by bands of northing, so that a query reads only a few of them.
const BAND_HEIGHT_M = 1000

const NO_SEGMENTS = []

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

function addBounds({ start, end }) {
  return {
    start,
    end,
    west: Math.min(start.easting, end.easting),
    south: Math.min(start.northing, end.northing),
    east: Math.max(start.easting, end.easting),
    north: Math.max(start.northing, end.northing)
  }
}

/** Indexes a polygon from src/data, given its encoded shells and holes in any order. */
export function indexPolygon(rings) {
  const segmentsByBand = new Map()
  for (const segment of rings.map(decodeRing).flatMap(listRingSegments).map(addBounds)) {
    const lastBand = getBandIndex(segment.north)
    for (let band = getBandIndex(segment.south); band <= lastBand; band++) {
      if (segmentsByBand.has(band)) segmentsByBand.get(band).push(segment)
      else segmentsByBand.set(band, [segment])
    }
  }
  return { segmentsByBand }
}

function getEastingAt({ start, end }, northing) {
  const fraction = (northing - start.northing) / (end.northing - start.northing)
  return start.easting + fraction * (end.easting - start.easting)
}

/** Tests a grid point by the even-odd rule, with a ray to the east. */
export function isInPolygon(polygon, { easting, northing }) {
  const segments = polygon.segmentsByBand.get(getBandIndex(northing)) ?? NO_SEGMENTS
  let isInside = false
  // Without a JIT compiler, an indexed loop is much faster than for...of.
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index]
    if (northing < segment.south || northing >= segment.north || easting >= segment.east) continue
    if (easting < segment.west || easting < getEastingAt(segment, northing)) isInside = !isInside
  }
  return isInside
}

/** Lists every segment `{ start, end }` within `radiusM` of a grid point, and a few beyond it. */
export function listSegmentsNear(polygon, { easting, northing }, radiusM) {
  const segments = new Set()
  const west = easting - radiusM
  const east = easting + radiusM
  const lastBand = getBandIndex(northing + radiusM)
  for (let band = getBandIndex(northing - radiusM); band <= lastBand; band++) {
    for (const segment of polygon.segmentsByBand.get(band) ?? NO_SEGMENTS) {
      if (segment.east >= west && segment.west <= east) segments.add(segment)
    }
  }
  return Array.from(segments)
}

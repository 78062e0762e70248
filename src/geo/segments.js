// Plane geometry of grid points, and of segments `{ start, end }` between two distinct ones.

// Well above the 2 mm by which a grid point moves when it is unprojected and projected again.
const SIDE_OFFSET_M = 0.05

// At a sharp corner, a point beside the vertex itself can be outside the corner.
const VERTEX_CLEARANCE_M = 0.5

export function measureGridDistance(from, to) {
  return Math.hypot(to.easting - from.easting, to.northing - from.northing)
}

function getOffset(from, to) {
  return { east: to.easting - from.easting, north: to.northing - from.northing }
}

function getCrossProduct(first, second) {
  return first.east * second.north - first.north * second.east
}

/** Returns the point that is `fraction` of the way from the segment's start to its end. */
export function interpolateSegment({ start, end }, fraction) {
  return {
    easting: start.easting + fraction * (end.easting - start.easting),
    northing: start.northing + fraction * (end.northing - start.northing)
  }
}

function clampToRange(value, min, max) {
  return Math.min(Math.max(value, min), max)
}

/** Returns the point of a bounding box that is nearest to a grid point. */
export function clampGridPoint({ easting, northing }, { west, south, east, north }) {
  return {
    easting: clampToRange(easting, west, east),
    northing: clampToRange(northing, south, north)
  }
}

/** Returns the fraction along `segment` of its nearest point to `gridPoint`. */
export function findNearestFraction(segment, gridPoint) {
  const direction = getOffset(segment.start, segment.end)
  const offset = getOffset(segment.start, gridPoint)
  const dotProduct = offset.east * direction.east + offset.north * direction.north
  return clampToRange(dotProduct / (direction.east ** 2 + direction.north ** 2), 0, 1)
}

/** Returns the fraction along `segment` at which the segment `path` crosses it, or null. */
export function findCrossingFraction(segment, path) {
  const direction = getOffset(segment.start, segment.end)
  const pathDirection = getOffset(path.start, path.end)
  const offset = getOffset(segment.start, path.start)
  const determinant = getCrossProduct(direction, pathDirection)
  if (determinant === 0) return null

  const fraction = getCrossProduct(offset, pathDirection) / determinant
  const pathFraction = getCrossProduct(offset, direction) / determinant
  const isCrossing = fraction >= 0 && fraction <= 1 && pathFraction > 0 && pathFraction <= 1
  return isCrossing ? fraction : null
}

/** Lists two points just either side of `segment`, at `fraction` along it. */
export function listSidePoints(segment, fraction) {
  const lengthM = measureGridDistance(segment.start, segment.end)
  const clearance = VERTEX_CLEARANCE_M / lengthM
  const centre = interpolateSegment(segment, clampToRange(fraction, clearance, 1 - clearance))
  const direction = getOffset(segment.start, segment.end)
  return [SIDE_OFFSET_M, -SIDE_OFFSET_M].map(offsetM => ({
    easting: centre.easting + (offsetM * direction.north) / lengthM,
    northing: centre.northing - (offsetM * direction.east) / lengthM
  }))
}

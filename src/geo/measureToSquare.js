import { getGridPolygon } from './boundaries'
import { getDestination, measureBetween } from './distance'
import { listSquareSides } from './edges'
import { projectToGrid, unprojectFromGrid } from './grids'
import { isInPolygon, listSegmentsNear } from './polygon'
import {
  clampGridPoint,
  findCrossingFraction,
  findNearestFraction,
  interpolateSegment,
  measureGridDistance
} from './segments'
import { SQUARE_SIZE_M, getCentreGridPoint, getSquareCentre, getSquareOrigin } from './squareRef'

const MAX_PROJECTED_DISTANCE_M = 1000000

// A grid distorts with distance, and is singular 90 degrees from its central meridian. A remote
// position is replaced by a nearer one on the same great circle, which faces the same corner.
function clampDistanceFrom(centre, position) {
  const { distanceM, bearingDeg } = measureBetween(centre, position)
  if (distanceM <= MAX_PROJECTED_DISTANCE_M) return position
  return getDestination(centre, { distanceM: MAX_PROJECTED_DISTANCE_M, bearingDeg })
}

function clampToSquare(gridPoint, { easting: west, northing: south }) {
  const bounds = { west, south, east: west + SQUARE_SIZE_M, north: south + SQUARE_SIZE_M }
  return clampGridPoint(gridPoint, bounds)
}

function isInSquare(gridPoint, origin) {
  return measureGridDistance(gridPoint, clampToSquare(gridPoint, origin)) === 0
}

function listNearestPoints(segments, gridPoint) {
  return segments.map(segment =>
    interpolateSegment(segment, findNearestFraction(segment, gridPoint))
  )
}

function listIntersections(segments, side) {
  return segments.flatMap(segment => {
    const fraction = findCrossingFraction(segment, side)
    return fraction === null ? [] : [interpolateSegment(segment, fraction)]
  })
}

// Only the part of a square inside its grid's polygon has the square's reference: the Republic's
// part of an Irish square, for example, does not.
function findNearestPoint(gridPoint, origin) {
  const polygon = getGridPolygon(origin.system)
  const clampedPoint = clampToSquare(gridPoint, origin)
  if (isInPolygon(polygon, clampedPoint)) return clampedPoint

  const border = listSegmentsNear(polygon, getCentreGridPoint(origin), SQUARE_SIZE_M / 2)
  const sides = listSquareSides(origin)
  const [nearest] = [
    ...listNearestPoints(border, gridPoint).filter(point => isInSquare(point, origin)),
    ...listNearestPoints(sides, gridPoint).filter(point => isInPolygon(polygon, point)),
    ...sides.flatMap(side => listIntersections(border, side))
  ]
    .map(point => ({ point, distanceM: measureGridDistance(gridPoint, point) }))
    .sort((first, second) => first.distanceM - second.distanceM)
  return nearest?.point ?? clampedPoint
}

/**
 * Measures from a position to the nearest point of the square `ref`. Returns
 * `{ distanceM, bearingDeg, isInside }` with a true bearing; inside the square both numbers are 0.
 */
export function measureToSquare(position, ref) {
  const origin = getSquareOrigin(ref)
  const gridPoint = projectToGrid(origin.system, clampDistanceFrom(getSquareCentre(ref), position))
  const nearestPoint = findNearestPoint(gridPoint, origin)
  if (measureGridDistance(gridPoint, nearestPoint) === 0) {
    return { distanceM: 0, bearingDeg: 0, isInside: true }
  }

  const nearestPosition = unprojectFromGrid(origin.system, nearestPoint)
  return { ...measureBetween(position, nearestPosition), isInside: false }
}

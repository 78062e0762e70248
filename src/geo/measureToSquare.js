import { getRoiPolygon } from './boundaries'
import { measureBetween } from './distance'
import { projectToGrid, unprojectFromGrid } from './grids'
import { isInPolygon, listSegmentsNear } from './polygon'
import {
  clampToRange,
  findNearestFraction,
  interpolateSegment,
  measureGridDistance
} from './segments'
import { SQUARE_SIZE_M, getSquareOrigin } from './squareRef'

function clampToSquare({ easting, northing }, origin) {
  return {
    easting: clampToRange(easting, origin.easting, origin.easting + SQUARE_SIZE_M),
    northing: clampToRange(northing, origin.northing, origin.northing + SQUARE_SIZE_M)
  }
}

function isInSquare(gridPoint, origin) {
  return measureGridDistance(gridPoint, clampToSquare(gridPoint, origin)) === 0
}

// The Republic's part of an Irish square is not in WAB, so there the nearest point is on the border.
function findNearestPoint(gridPoint, origin) {
  const clampedPoint = clampToSquare(gridPoint, origin)
  if (origin.system !== 'IRISH' || !isInPolygon(getRoiPolygon(), clampedPoint)) return clampedPoint

  const radiusM = SQUARE_SIZE_M / 2
  const centre = { easting: origin.easting + radiusM, northing: origin.northing + radiusM }
  const [nearest] = listSegmentsNear(getRoiPolygon(), centre, radiusM)
    .map(segment => interpolateSegment(segment, findNearestFraction(segment, gridPoint)))
    .filter(point => isInSquare(point, origin))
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
  const gridPoint = projectToGrid(origin.system, position)
  const nearestPoint = findNearestPoint(gridPoint, origin)
  if (measureGridDistance(gridPoint, nearestPoint) === 0) {
    return { distanceM: 0, bearingDeg: 0, isInside: true }
  }

  const nearestPosition = unprojectFromGrid(origin.system, nearestPoint)
  return { ...measureBetween(position, nearestPosition), isInside: false }
}

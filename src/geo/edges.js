// An edge is a grid line or a border: any segment at which resolvePosition's answer can change.
import { getBoundaryPolygon, getCountryZone, isInBounds, listBoundaries } from './boundaries'
import { getDestination, measureBetween } from './distance'
import { projectToGrid, unprojectFromGrid } from './grids'
import { listRingSegments, listSegmentsNear } from './polygon'
import { resolvePosition } from './resolvePosition'
import {
  findCrossingFraction,
  findNearestFraction,
  interpolateSegment,
  listSidePoints,
  measureGridDistance
} from './segments'
import { SQUARE_SIZE_M, getSquareOrigin } from './squareRef'

const MIN_MOVING_SPEED_MPS = 2

// Longer than a square's diagonal, so that there is always an edge ahead from inside a square.
const SEARCH_RADIUS_M = 15000
// SEARCH_RADIUS_M in degrees of longitude at 62 N, rounded up.
const SEARCH_RADIUS_DEG = 0.3

// A grid line has the Helmert transform's error; a border has its survey's and simplification's.
const DATA_ERROR_M = { gridLine: 5, border: 25 }

// WAB maps of the Channel Islands use either WGS84 or ED50, whose grid lines are up to 205 m apart.
const CI_MARGIN_M = 250

/** Lists the four sides of the square with the given south-west corner, as segments. */
export function listSquareSides({ easting, northing }) {
  return listRingSegments([
    { easting, northing },
    { easting, northing: northing + SQUARE_SIZE_M },
    { easting: easting + SQUARE_SIZE_M, northing: northing + SQUARE_SIZE_M },
    { easting: easting + SQUARE_SIZE_M, northing }
  ])
}

function isNearBounds({ west, south, east, north }, { lat, lon }) {
  const searchBounds = {
    west: west - SEARCH_RADIUS_DEG,
    south: south - SEARCH_RADIUS_DEG,
    east: east + SEARCH_RADIUS_DEG,
    north: north + SEARCH_RADIUS_DEG
  }
  return isInBounds(searchBounds, lat, lon)
}

// Each group is `{ kind, system, gridPoint, segments }`, with `position` as a point on its grid.
function listEdgeGroups(position, current, radiusM) {
  const groups = listBoundaries()
    .filter(boundary => isNearBounds(boundary.bounds, position))
    .map(boundary => {
      const gridPoint = projectToGrid(boundary.system, position)
      const segments = listSegmentsNear(getBoundaryPolygon(boundary), gridPoint, radiusM)
      return { kind: 'border', system: boundary.system, gridPoint, segments }
    })
  if (!current.ref) return groups

  const { ref, system } = current
  const countryZone = getCountryZone(ref)
  const countryBorder = countryZone ? listSegmentsNear(countryZone, current, radiusM) : []
  const sides = listSquareSides(getSquareOrigin(ref))
  return [
    { kind: 'gridLine', system, gridPoint: current, segments: sides },
    { kind: 'border', system, gridPoint: current, segments: countryBorder },
    ...groups
  ]
}

function createEdgePoint({ kind, system, gridPoint }, segment, fraction) {
  const point = interpolateSegment(segment, fraction)
  const distanceM = measureGridDistance(gridPoint, point)
  return { kind, system, segment, fraction, point, distanceM }
}

function listNearestPoints(position, current, radiusM) {
  return listEdgeGroups(position, current, radiusM)
    .flatMap(group =>
      group.segments.map(segment =>
        createEdgePoint(group, segment, findNearestFraction(segment, group.gridPoint))
      )
    )
    .filter(edgePoint => edgePoint.distanceM <= radiusM)
}

// Projecting both ends of the path allows for each grid's convergence from true north.
function listCrossingPoints(fix, current) {
  const getPositionAhead = distanceM =>
    getDestination(fix, { distanceM, bearingDeg: fix.headingDeg })
  const pathEnd = getPositionAhead(SEARCH_RADIUS_M)
  const pathMiddle = getPositionAhead(SEARCH_RADIUS_M / 2)

  const edgePoints = []
  for (const group of listEdgeGroups(pathMiddle, current, SEARCH_RADIUS_M / 2)) {
    const path = {
      start: projectToGrid(group.system, fix),
      end: projectToGrid(group.system, pathEnd)
    }
    for (const segment of group.segments) {
      const fraction = findCrossingFraction(segment, path)
      if (fraction === null) continue
      edgePoints.push(createEdgePoint({ ...group, gridPoint: path.start }, segment, fraction))
    }
  }
  return edgePoints
}

// Not every edge changes the answer: the WAB extent, for one, runs on under Guernsey's waters. So
// this resolves both sides of each, nearest first, until `isFarSide` accepts one.
function findFarSide(position, edgePoints, isFarSide) {
  edgePoints.sort((first, second) => first.distanceM - second.distanceM)
  for (const { kind, system, segment, fraction, point } of edgePoints) {
    const farSide = listSidePoints(segment, fraction)
      .map(sidePoint => resolvePosition(unprojectFromGrid(system, sidePoint)))
      .find(isFarSide)
    if (!farSide) continue

    const { status, ref, country } = farSide
    const { distanceM, bearingDeg } = measureBetween(position, unprojectFromGrid(system, point))
    return { kind, status, ref, country, distanceM, bearingDeg }
  }
  return null
}

function isDifferentSquare(first, second) {
  return first.ref !== second.ref || first.status !== second.status
}

function getMarginM(fix, system, kind) {
  const marginM = fix.accuracyM + DATA_ERROR_M[kind]
  return system === 'CI' ? Math.max(marginM, CI_MARGIN_M) : marginM
}

export function isMoving(fix) {
  return fix.speedMps >= MIN_MOVING_SPEED_MPS
}

/**
 * Finds the first change of square or status along the true heading `fix.headingDeg`. Returns
 * `{ kind, status, ref, country, distanceM, bearingDeg }`, where `kind` is 'gridLine' or 'border'
 * and the next three describe the far side. Returns null without a heading or an edge in 15 km.
 */
export function findNextSquare(fix) {
  if (!Number.isFinite(fix.headingDeg)) return null

  const current = resolvePosition(fix)
  const edgePoints = listCrossingPoints(fix, current)
  return findFarSide(fix, edgePoints, side => isDifferentSquare(side, current))
}

/** Finds the nearest change of square or status in any direction, as findNextSquare describes. */
export function findNearestEdge(position) {
  const current = resolvePosition(position)
  const radiusM = current.ref ? SQUARE_SIZE_M / 2 : SEARCH_RADIUS_M
  const edgePoints = listNearestPoints(position, current, radiusM)
  return findFarSide(position, edgePoints, side => isDifferentSquare(side, current))
}

/**
 * Finds the nearest edge that a stationary fix could really be beyond, given its accuracy and the
 * data's error. The result is as findNextSquare describes, with that margin as `marginM`. A change
 * of country within one square counts.
 */
export function findCloseBoundary(fix) {
  if (isMoving(fix)) return null

  const current = resolvePosition(fix)
  const radiusM = Math.min(getMarginM(fix, current.system, 'border'), SEARCH_RADIUS_M)
  const edgePoints = listNearestPoints(fix, current, radiusM).filter(
    ({ kind, distanceM }) => distanceM < getMarginM(fix, current.system, kind)
  )
  const isFarSide = side => isDifferentSquare(side, current) || side.country !== current.country
  const boundary = findFarSide(fix, edgePoints, isFarSide)
  return boundary && { ...boundary, marginM: getMarginM(fix, current.system, boundary.kind) }
}

export function isNearBoundary(fix) {
  return findCloseBoundary(fix) !== null
}

// A view is a rectangle of map, upright on one grid. Its points are `{ x, y }` in dp from top left.
import { RADIANS_PER_DEGREE } from '../angles'
import { getDestination } from '../distance'
import { projectToGrid, unprojectFromGrid } from '../grids'
import { clampGridPoint } from '../segments'
import { SQUARE_SIZE_M } from '../squareRef'

// The part of each grid that a map can show squares in.
const GRID_BOUNDS = {
  OSGB: { west: -330000, south: -10000, east: 800000, north: 1300000 },
  IRISH: { west: 180000, south: 290000, east: 400000, north: 490000 },
  CI: { west: 500000, south: 5400000, east: 600000, north: 5540000 }
}

const SAMPLE_DISTANCE_M = 1000

/** Converts `{ system, easting, northing }` to `{ easting, northing }` on `targetSystem`. */
export function convertGridPoint(gridPoint, targetSystem) {
  if (gridPoint.system === targetSystem) return gridPoint
  return projectToGrid(targetSystem, unprojectFromGrid(gridPoint.system, gridPoint))
}

/**
 * Converts a grid point to a point of the view. `eastX` and `eastY` are the view offset of one
 * metre to grid east, and `originX` and `originY` locate the grid's origin.
 */
export function applyTransform({ eastX, eastY, originX, originY }, { easting, northing }) {
  return {
    x: originX + eastX * easting + eastY * northing,
    y: originY + eastY * easting - eastX * northing
  }
}

function invertTransform({ eastX, eastY, originX, originY }, { x, y }) {
  const determinant = eastX * eastX + eastY * eastY
  return {
    easting: (eastX * (x - originX) + eastY * (y - originY)) / determinant,
    northing: (eastY * (x - originX) - eastX * (y - originY)) / determinant
  }
}

// All three grids are conformal, so one is locally a rotated and scaled copy of another. The error
// grows with the square of the distance from the anchor: 2 m at 20 km, and 50 m at 100 km.
function fitTransform(system, { centre, metresPerDp, width, height }) {
  const anchor = clampGridPoint(convertGridPoint(centre, system), GRID_BOUNDS[system])
  const start = convertGridPoint({ ...anchor, system }, centre.system)
  const end = convertGridPoint(
    { ...anchor, system, easting: anchor.easting + SAMPLE_DISTANCE_M },
    centre.system
  )
  const eastX = (end.easting - start.easting) / SAMPLE_DISTANCE_M / metresPerDp
  const eastY = (start.northing - end.northing) / SAMPLE_DISTANCE_M / metresPerDp
  const offset = applyTransform({ eastX, eastY, originX: 0, originY: 0 }, anchor)
  return {
    eastX,
    eastY,
    originX: width / 2 + (start.easting - centre.easting) / metresPerDp - offset.x,
    originY: height / 2 - (start.northing - centre.northing) / metresPerDp - offset.y
  }
}

/**
 * Creates a view from `{ centre, metresPerDp, width, height, isStatic }`. `centre` is
 * `{ system, easting, northing }`, and `isStatic` says that the view's edges are those on screen.
 */
export function createView(options) {
  return {
    ...options,
    squareSizeDp: SQUARE_SIZE_M / options.metresPerDp,
    transforms: Object.fromEntries(
      Object.keys(GRID_BOUNDS).map(system => [system, fitTransform(system, options)])
    )
  }
}

/** Returns the bounding box of `view` on the grid `system`, in metres. */
export function getViewBounds({ width, height, transforms }, system) {
  const corners = [0, width].flatMap(x =>
    [0, height].map(y => invertTransform(transforms[system], { x, y }))
  )
  const eastings = corners.map(corner => corner.easting)
  const northings = corners.map(corner => corner.northing)
  return {
    west: Math.min(...eastings),
    south: Math.min(...northings),
    east: Math.max(...eastings),
    north: Math.max(...northings)
  }
}

/** Lists the south-west corner of each square in `view`, on all three grids. */
export function listSquareOrigins(view) {
  const origins = []
  for (const [system, gridBounds] of Object.entries(GRID_BOUNDS)) {
    const bounds = getViewBounds(view, system)
    const west = Math.floor(Math.max(bounds.west, gridBounds.west) / SQUARE_SIZE_M) * SQUARE_SIZE_M
    const south =
      Math.floor(Math.max(bounds.south, gridBounds.south) / SQUARE_SIZE_M) * SQUARE_SIZE_M
    const east = Math.min(bounds.east, gridBounds.east)
    const north = Math.min(bounds.north, gridBounds.north)
    for (let northing = south; northing < north; northing += SQUARE_SIZE_M) {
      for (let easting = west; easting < east; easting += SQUARE_SIZE_M) {
        origins.push({ system, easting, northing })
      }
    }
  }
  return origins
}

/** Returns the WGS84 `{ lat, lon }` at a point of `view`. */
export function getPositionAt({ centre, transforms }, point) {
  return unprojectFromGrid(centre.system, invertTransform(transforms[centre.system], point))
}

/** Returns the point of `view` at a WGS84 `{ lat, lon }`. */
export function getPointAt({ centre, transforms }, position) {
  return applyTransform(transforms[centre.system], projectToGrid(centre.system, position))
}

/** Converts the true heading of `fix` to degrees clockwise from the top of `view`. */
export function getViewHeadingDeg(view, fix) {
  const destination = getDestination(fix, {
    distanceM: SAMPLE_DISTANCE_M,
    bearingDeg: fix.headingDeg
  })
  const start = getPointAt(view, fix)
  const end = getPointAt(view, destination)
  return Math.atan2(end.x - start.x, start.y - end.y) / RADIANS_PER_DEGREE
}

export function isPointInView({ width, height }, { x, y }) {
  return x >= 0 && x <= width && y >= 0 && y <= height
}

/** Formats the SVG transform for paths on the grid `system` whose unit is `unitM` metres. */
export function formatSvgTransform(view, system, unitM) {
  const { eastX, eastY, originX, originY } = view.transforms[system]
  const factors = [eastX, eastY, eastY, -eastX].map(factor => factor * unitM)
  return `matrix(${[...factors, originX, originY].map(value => value.toFixed(9)).join(' ')})`
}

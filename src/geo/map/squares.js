import { RADIANS_PER_DEGREE } from '../angles'
import { projectToGrid } from '../grids'
import { resolvePosition } from '../resolvePosition'
import { SQUARE_SIZE_M, formatSquareRef, getCentreGridPoint, getSquareOrigin } from '../squareRef'
import { listSquareRegions } from '../squareTable'
import { applyTransform, getPositionAt, listSquareOrigins } from './view'

function isValidRef(ref) {
  return listSquareRegions(ref).length > 0
}

/** Returns the centre in `view` of the square with the given south-west corner. */
export function getSquarePoint(view, origin) {
  return applyTransform(view.transforms[origin.system], getCentreGridPoint(origin))
}

/** Returns `{ x, y, rotationDeg }`: a square's centre in `view`, and its clockwise rotation. */
export function locateSquare(view, ref) {
  const origin = getSquareOrigin(ref)
  const { eastX, eastY } = view.transforms[origin.system]
  return {
    ...getSquarePoint(view, origin),
    rotationDeg: Math.atan2(eastY, eastX) / RADIANS_PER_DEGREE
  }
}

/** Lists `{ ref, origin, isValid }` for the squares of every grid in `view`. */
export function listSquaresInView(view) {
  return listSquareOrigins(view).map(origin => {
    const ref = formatSquareRef(origin.system, origin)
    return { ref, origin, isValid: isValidRef(ref) }
  })
}

/** Returns the reference of the square drawn at a point of `view`, or null outside WAB. */
export function findRefAt(view, point) {
  const position = getPositionAt(view, point)
  const resolved = resolvePosition(position)
  if (resolved.system) return formatSquareRef(resolved.system, resolved)

  // Some of Jersey's squares reach into French waters, and are drawn whole.
  const ref = formatSquareRef('CI', projectToGrid('CI', position))
  return isValidRef(ref) ? ref : null
}

/** Merges squares into `{ [system]: path }`: SVG path data whose unit is one square. */
export function buildSquarePaths(refs) {
  const pathBySystem = {}
  for (const ref of refs) {
    const { system, easting, northing } = getSquareOrigin(ref)
    pathBySystem[system] ??= ''
    pathBySystem[system] += `M${easting / SQUARE_SIZE_M} ${northing / SQUARE_SIZE_M}h1v1h-1z`
  }
  return pathBySystem
}

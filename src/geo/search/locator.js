// Maidenhead locators. One of six characters is about 5 km across, so it can overlap four squares.
// One of four characters covers over a hundred, and so is not accepted.
import { unprojectFromGrid } from '../grids'
import { parseReference } from '../parseReference'
import { resolvePosition } from '../resolvePosition'
import { SQUARE_SIZE_M, formatSquareRef } from '../squareRef'

// Only the fields around the British Isles: most others can be mistaken for a postcode.
const LOCATOR_PATTERN = /^([IJ][NOP]\d\d) ?([A-X]{2}(?:\d\d(?:[A-X]{2})?)?)$/
const PREFIX_PATTERN = /^[IJ][NOP](?:\d|\d\d ?(?:[A-X]?|[A-X]{2}(?:\d|\d\d[A-X])))?$/

// The number of cells into which each pair of characters divides the cell before it, on each axis.
const DIVISION_COUNTS = [18, 10, 24, 10, 24]

const DIAGONALS = [
  { east: -1, north: -1 },
  { east: 1, north: -1 },
  { east: -1, north: 1 },
  { east: 1, north: 1 }
]

function getCellIndex(character) {
  return /\d/.test(character) ? Number(character) : character.charCodeAt(0) - 'A'.charCodeAt(0)
}

/** Parses a locator to `{ name, centre, widthDeg, heightDeg }`, or returns null. */
export function parseLocator(text) {
  const match = LOCATOR_PATTERN.exec(text.trim().toUpperCase())
  if (!match) return null

  const cell = { west: -180, south: -90, widthDeg: 360, heightDeg: 180 }
  const pairs = (match[1] + match[2]).match(/../g)
  pairs.forEach((pair, pairIndex) => {
    cell.widthDeg /= DIVISION_COUNTS[pairIndex]
    cell.heightDeg /= DIVISION_COUNTS[pairIndex]
    cell.west += getCellIndex(pair[0]) * cell.widthDeg
    cell.south += getCellIndex(pair[1]) * cell.heightDeg
  })

  const { west, south, widthDeg, heightDeg } = cell
  return {
    name: match[1] + match[2].toLowerCase(),
    centre: { lat: south + heightDeg / 2, lon: west + widthDeg / 2 },
    widthDeg,
    heightDeg
  }
}

/** Tests whether `text` would become a locator with more characters. */
export function isLocatorPrefix(text) {
  return PREFIX_PATTERN.test(text.trim().toUpperCase())
}

// Lists a position 1 m inside each of the four squares that meet nearest to a grid point.
function listPositionsAtNearestCorner({ system, easting, northing }) {
  const roundToGridLine = metres => Math.round(metres / SQUARE_SIZE_M) * SQUARE_SIZE_M
  return DIAGONALS.map(({ east, north }) =>
    unprojectFromGrid(system, {
      easting: roundToGridLine(easting) + east,
      northing: roundToGridLine(northing) + north
    })
  )
}

// A position in the Republic of Ireland has no ref, but can be in a square that spans the border.
function findSquareAt(position) {
  const resolved = resolvePosition(position)
  if (resolved.status !== 'roi') return resolved.ref ? resolved : null

  const square = parseReference(formatSquareRef(resolved.system, resolved))
  return square?.status === 'valid' ? square : null
}

/** Lists `{ ref, status, region, country }` for each square that a locator overlaps, centre first. */
export function listLocatorSquares({ centre, widthDeg, heightDeg }) {
  const isInLocator = ({ lat, lon }) =>
    Math.abs(lat - centre.lat) < heightDeg / 2 && Math.abs(lon - centre.lon) < widthDeg / 2
  const resolvedCentre = resolvePosition(centre)
  const locatorCorners = DIAGONALS.map(({ east, north }) => ({
    lat: centre.lat + (north * heightDeg) / 2,
    lon: centre.lon + (east * widthDeg) / 2
  }))
  // Grid north is not true north, so a square can overlap the locator without holding its corner.
  const squareCorners = resolvedCentre.system ? listPositionsAtNearestCorner(resolvedCentre) : []

  return [centre, ...locatorCorners, ...squareCorners.filter(isInLocator)]
    .map(findSquareAt)
    .filter(Boolean)
    .filter(({ ref }, index, squares) => squares.findIndex(other => other.ref === ref) === index)
}

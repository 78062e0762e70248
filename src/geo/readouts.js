import { isOnEarth } from './angles'
import { BLOCK_SIZE_M, formatSquareRef, getBlockLetters } from './squareRef'

const GRID_REFERENCE_RESOLUTION_M = 100

// A Maidenhead locator divides each axis into 18 fields of 10 squares of 24 subsquares.
const SUBSQUARES_PER_SQUARE = 24
const SUBSQUARES_PER_FIELD = 10 * SUBSQUARES_PER_SQUARE
const SUBSQUARE_COUNT = 18 * SUBSQUARES_PER_FIELD
const LOCATOR_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWX'

function formatBlockOffset(coordinateM) {
  const offsetM = coordinateM - Math.floor(coordinateM / BLOCK_SIZE_M) * BLOCK_SIZE_M
  return String(Math.floor(offsetM / GRID_REFERENCE_RESOLUTION_M)).padStart(3, '0')
}

/** Formats a result of resolvePosition as 'SY 776 856', or returns null if it is on no grid. */
export function formatGridReference({ system, easting, northing }) {
  const ref = system && formatSquareRef(system, { easting, northing })
  if (!ref) return null
  return `${getBlockLetters(ref)} ${formatBlockOffset(easting)} ${formatBlockOffset(northing)}`
}

function splitLocatorAxis(offsetDeg, rangeDeg) {
  // The north pole and 180 degrees east belong to the last subsquare.
  const index = Math.min(Math.floor(offsetDeg * (SUBSQUARE_COUNT / rangeDeg)), SUBSQUARE_COUNT - 1)
  return {
    field: LOCATOR_LETTERS[Math.floor(index / SUBSQUARES_PER_FIELD)],
    square: Math.floor((index % SUBSQUARES_PER_FIELD) / SUBSQUARES_PER_SQUARE),
    subsquare: LOCATOR_LETTERS[index % SUBSQUARES_PER_SQUARE].toLowerCase()
  }
}

/** Formats a Maidenhead locator such as 'IO80uq', or returns null for a position not on Earth. */
export function formatLocator({ lat, lon }) {
  if (!isOnEarth(lat, lon)) return null

  const east = splitLocatorAxis(lon + 180, 360)
  const north = splitLocatorAxis(lat + 90, 180)
  return ['field', 'square', 'subsquare'].map(part => `${east[part]}${north[part]}`).join('')
}

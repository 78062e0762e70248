// Conversions between grid coordinates and references such as SP28, J37 and WV64.
import { unprojectFromGrid } from './grids'

export const SQUARE_SIZE_M = 10000

// A block is the 100 km square that a reference's letters name.
const SQUARES_PER_BLOCK = 10
export const BLOCK_SIZE_M = SQUARES_PER_BLOCK * SQUARE_SIZE_M

// These fill a 5 x 5 matrix by rows, from the north-west.
const LETTERS = 'ABCDEFGHJKLMNOPQRSTUVWXYZ'
const MATRIX_SIZE = 5

// The first OSGB letter names a 500 km square, and the grid's origin is the corner of S.
const OSGB_ORIGIN_CELL = { column: 2, row: 1 }

// The two MGRS blocks of UTM zone 30 that hold the Channel Islands.
const CI_BLOCKS = [
  { letters: 'WV', column: 5, row: 54 },
  { letters: 'WA', column: 5, row: 55 }
]

const REF_PATTERN = /^([A-HJ-Z]{1,2})(\d)(\d)$/

function getModulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor
}

function getLetter(column, row) {
  const isInMatrix = column >= 0 && column < MATRIX_SIZE && row >= 0 && row < MATRIX_SIZE
  return isInMatrix ? LETTERS[(MATRIX_SIZE - 1 - row) * MATRIX_SIZE + column] : null
}

function getLetterCell(letter) {
  const index = LETTERS.indexOf(letter)
  return { column: index % MATRIX_SIZE, row: MATRIX_SIZE - 1 - Math.floor(index / MATRIX_SIZE) }
}

function formatBlockLetters(system, column, row) {
  if (system === 'IRISH') return getLetter(column, row)
  if (system === 'CI') {
    return CI_BLOCKS.find(block => block.column === column && block.row === row)?.letters ?? null
  }

  const firstLetter = getLetter(
    OSGB_ORIGIN_CELL.column + Math.floor(column / MATRIX_SIZE),
    OSGB_ORIGIN_CELL.row + Math.floor(row / MATRIX_SIZE)
  )
  if (!firstLetter) return null
  return firstLetter + getLetter(getModulo(column, MATRIX_SIZE), getModulo(row, MATRIX_SIZE))
}

function parseBlockLetters(letters) {
  const firstCell = getLetterCell(letters[0])
  if (letters.length === 1) return { system: 'IRISH', column: firstCell.column, row: firstCell.row }

  const ciBlock = CI_BLOCKS.find(block => block.letters === letters)
  if (ciBlock) return { system: 'CI', column: ciBlock.column, row: ciBlock.row }

  const secondCell = getLetterCell(letters[1])
  return {
    system: 'OSGB',
    column: (firstCell.column - OSGB_ORIGIN_CELL.column) * MATRIX_SIZE + secondCell.column,
    row: (firstCell.row - OSGB_ORIGIN_CELL.row) * MATRIX_SIZE + secondCell.row
  }
}

/** Returns the reference of the square holding a grid point, or null where it has no letters. */
export function formatSquareRef(system, { easting, northing }) {
  const column = Math.floor(easting / SQUARE_SIZE_M)
  const row = Math.floor(northing / SQUARE_SIZE_M)
  const letters = formatBlockLetters(
    system,
    Math.floor(column / SQUARES_PER_BLOCK),
    Math.floor(row / SQUARES_PER_BLOCK)
  )
  if (!letters) return null
  return letters + getModulo(column, SQUARES_PER_BLOCK) + getModulo(row, SQUARES_PER_BLOCK)
}

/** Returns the south-west corner `{ system, easting, northing }`, or null if `ref` is malformed. */
export function getSquareOrigin(ref) {
  const match = REF_PATTERN.exec(ref)
  if (!match) return null

  const { system, column, row } = parseBlockLetters(match[1])
  return {
    system,
    easting: column * BLOCK_SIZE_M + Number(match[2]) * SQUARE_SIZE_M,
    northing: row * BLOCK_SIZE_M + Number(match[3]) * SQUARE_SIZE_M
  }
}

/** Returns the letters that name the block of `ref`: 'SP' for SP28. */
export function getBlockLetters(ref) {
  return ref.slice(0, -2)
}

/** Returns the centre `{ easting, northing }` of the square with the given south-west corner. */
export function getCentreGridPoint({ easting, northing }) {
  return { easting: easting + SQUARE_SIZE_M / 2, northing: northing + SQUARE_SIZE_M / 2 }
}

/** Returns the WGS84 `{ lat, lon }` of the centre of the square `ref`. */
export function getSquareCentre(ref) {
  const origin = getSquareOrigin(ref)
  return unprojectFromGrid(origin.system, getCentreGridPoint(origin))
}

/** Returns the square that is `east` and `north` squares from `ref` on its own grid, or null. */
export function getOffsetRef(ref, { east, north }) {
  const { system, easting, northing } = getSquareOrigin(ref)
  return formatSquareRef(system, {
    easting: easting + east * SQUARE_SIZE_M,
    northing: northing + north * SQUARE_SIZE_M
  })
}

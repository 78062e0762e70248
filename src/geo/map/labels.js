// Lays out a view's labels so that none overlaps another. A label's `box` is in dp.
import { resolvePosition } from '../resolvePosition'
import { BLOCK_SIZE_M, SQUARE_SIZE_M, formatSquareRef, getSquareOrigin } from '../squareRef'
import { listValidRefs } from '../squareTable'
import { createCollisionIndex } from './collisionIndex'
import { getCellCentre, listSquaresInView } from './squares'
import { layOutTownLabels } from './townLabels'
import { applyTransform, getPositionAt, listCellOrigins } from './view'

const MIN_REF_SQUARE_DP = 44
const MIN_TOWN_SQUARE_DP = 70
const MIN_BLOCK_DP = 30

// The advance of every Roboto Mono glyph, as a fraction of the font size.
const MONO_GLYPH_WIDTH = 0.6

const PIN_SIZE_DP = 22

let validBlockLetters

function isValidBlock(letters) {
  validBlockLetters ??= new Set(listValidRefs().map(ref => ref.slice(0, -2)))
  return validBlockLetters.has(letters)
}

function measureMonoText(text, fontSize) {
  return { width: text.length * fontSize * MONO_GLYPH_WIDTH, height: fontSize }
}

// Returns a box of `size` in the top `side` corner of a square. With `view.isStatic`, that is the
// corner of the square's visible part, and the result is null if the box does not fit there.
function getCornerBox(view, origin, side, { width, height }) {
  const insetDp = Math.min(view.squareSizeDp / 14, 8)
  const corner = applyTransform(view.transforms[origin.system], {
    easting: origin.easting + (side === 'left' ? 0 : SQUARE_SIZE_M),
    northing: origin.northing + SQUARE_SIZE_M
  })
  const squareLeft = side === 'left' ? corner.x : corner.x - view.squareSizeDp
  const squareRight = squareLeft + view.squareSizeDp
  const left = (view.isStatic ? Math.max(squareLeft, 0) : squareLeft) + insetDp
  const right = (view.isStatic ? Math.min(squareRight, view.width) : squareRight) - insetDp
  const top = (view.isStatic ? Math.max(corner.y, 0) : corner.y) + insetDp
  const bottom = corner.y + view.squareSizeDp - insetDp
  if (right - left < width || bottom - top < height) return null
  return { x: side === 'left' ? left : right - width, y: top, width, height }
}

function getCentredBox(centre, { width, height }) {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height }
}

function layOutPin(view, pinnedRef, collisionIndex) {
  const origin = getSquareOrigin(pinnedRef)
  const size = { width: PIN_SIZE_DP, height: PIN_SIZE_DP }
  const box =
    view.squareSizeDp >= MIN_TOWN_SQUARE_DP
      ? getCornerBox(view, origin, 'right', size)
      : getCentredBox(getCellCentre(view, origin, SQUARE_SIZE_M), size)
  return box && collisionIndex.reserveBox(box) ? box : null
}

function layOutRefLabels(view, squares, collisionIndex) {
  const fontSize = view.squareSizeDp >= MIN_TOWN_SQUARE_DP ? 12 : 11
  return squares.flatMap(({ ref, origin, isValid }) => {
    const box = getCornerBox(view, origin, 'left', measureMonoText(ref, fontSize))
    if (!box) return []

    // The grids overlap, so a square without land is labelled only where its own grid applies.
    const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
    const isOnOwnGrid = isValid || resolvePosition(getPositionAt(view, centre)).ref === ref
    return isOnOwnGrid && collisionIndex.reserveBox(box) ? [{ text: ref, box }] : []
  })
}

function layOutBlockLabels(view, collisionIndex) {
  const blockSizeDp = BLOCK_SIZE_M / view.metresPerDp
  if (blockSizeDp < MIN_BLOCK_DP) return []

  const fontSize = Math.round(9 + blockSizeDp / 18)
  return listCellOrigins(view, BLOCK_SIZE_M).flatMap(origin => {
    const text = formatSquareRef(origin.system, origin).slice(0, -2)
    const centre = getCellCentre(view, origin, BLOCK_SIZE_M)
    const box = getCentredBox(centre, measureMonoText(text, fontSize))
    return isValidBlock(text) && collisionIndex.reserveBox(box) ? [{ text, box }] : []
  })
}

/**
 * Returns `{ pinBox, validRefs, seaRefs, blocks, towns }`, in order of priority. The scale of
 * `view` decides which lists of `{ text, box }` are filled. `pinBox` is null if it is not in view.
 */
export function layOutLabels(view, pinnedRef) {
  const collisionIndex = createCollisionIndex(view)
  const hasRefs = view.squareSizeDp >= MIN_REF_SQUARE_DP
  const hasTowns = view.squareSizeDp >= MIN_TOWN_SQUARE_DP
  const squares = hasRefs ? listSquaresInView(view) : []
  const validSquares = squares.filter(square => square.isValid)
  const seaSquares = squares.filter(square => !square.isValid)

  return {
    pinBox: pinnedRef ? layOutPin(view, pinnedRef, collisionIndex) : null,
    validRefs: layOutRefLabels(view, validSquares, collisionIndex),
    seaRefs: layOutRefLabels(view, seaSquares, collisionIndex),
    blocks: hasRefs ? [] : layOutBlockLabels(view, collisionIndex),
    towns: hasTowns ? layOutTownLabels(view, validSquares, collisionIndex) : []
  }
}

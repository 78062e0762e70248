// Lays out a view's labels so that none overlaps another. A label's `box` is in dp.
import { resolvePosition } from '../resolvePosition'
import { BLOCK_SIZE_M, SQUARE_SIZE_M, getSquareOrigin } from '../squareRef'
import { listBlocks } from './blocks'
import { createCollisionIndex } from './collisionIndex'
import { getSquarePoint, listSquaresInView } from './squares'
import { isTownInBox, layOutMajorTowns, layOutSquareTowns } from './townLabels'
import { applyTransform, getPositionAt } from './view'

// The side of a square at which each kind of label appears.
const MIN_MAJOR_TOWN_SQUARE_DP = 8
const MIN_REF_SQUARE_DP = 44
const MIN_TOWN_SQUARE_DP = 66

// Letters in a smaller block would hide too many of its shaded squares.
const MIN_BLOCK_DP = 55

// The advance of every Roboto Mono glyph, as a fraction of the font size.
const MONO_GLYPH_WIDTH = 0.6

const PIN_SIZE_DP = 22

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
      : getCentredBox(getSquarePoint(view, origin), size)
  return box && collisionIndex.reserveBox(box) ? box : null
}

// The grids overlap, so a square without land is labelled only where its own grid applies.
function isBoxOnOwnGrid(view, box, ref) {
  const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  return resolvePosition(getPositionAt(view, centre)).ref === ref
}

function layOutRefLabels(view, squares, collisionIndex) {
  const hasTowns = view.squareSizeDp >= MIN_TOWN_SQUARE_DP
  return squares.flatMap(square => {
    const { ref, origin, isValid } = square
    const size = measureMonoText(ref, hasTowns ? 12 : 11)
    const leftBox = getCornerBox(view, origin, 'left', size)
    if (!leftBox || (!isValid && !isBoxOnOwnGrid(view, leftBox, ref))) return []

    const boxes =
      hasTowns && isTownInBox(view, square, leftBox)
        ? [getCornerBox(view, origin, 'right', size), leftBox]
        : [leftBox]
    const box = boxes.filter(Boolean).find(collisionIndex.reserveBox)
    return box ? [{ text: ref, box }] : []
  })
}

function layOutBlockLabels(view, collisionIndex) {
  const blockSizeDp = BLOCK_SIZE_M / view.metresPerDp
  if (blockSizeDp < MIN_BLOCK_DP) return []

  const fontSize = Math.round(9 + blockSizeDp / 18)
  return listBlocks().flatMap(({ letters: text, labelPoint }) => {
    const centre = applyTransform(view.transforms[labelPoint.system], labelPoint)
    const box = getCentredBox(centre, measureMonoText(text, fontSize))
    return collisionIndex.reserveBox(box) ? [{ text, box }] : []
  })
}

function layOutTownLabels(view, squares, collisionIndex) {
  if (view.squareSizeDp < MIN_MAJOR_TOWN_SQUARE_DP) return []
  if (view.squareSizeDp < MIN_TOWN_SQUARE_DP) return layOutMajorTowns(view, collisionIndex)
  return layOutSquareTowns(view, squares, collisionIndex)
}

/**
 * Returns `{ pinBox, validRefs, seaRefs, blocks, towns }`, in order of priority. The scale of
 * `view` decides which lists of `{ text, box }` are filled. `pinBox` is null if it is not in view.
 */
export function layOutLabels(view, pinnedRef) {
  const collisionIndex = createCollisionIndex(view)
  const hasRefs = view.squareSizeDp >= MIN_REF_SQUARE_DP
  const squares = hasRefs ? listSquaresInView(view) : []
  const validSquares = squares.filter(square => square.isValid)
  const seaSquares = squares.filter(square => !square.isValid)

  return {
    pinBox: pinnedRef ? layOutPin(view, pinnedRef, collisionIndex) : null,
    validRefs: layOutRefLabels(view, validSquares, collisionIndex),
    seaRefs: layOutRefLabels(view, seaSquares, collisionIndex),
    blocks: hasRefs ? [] : layOutBlockLabels(view, collisionIndex),
    towns: layOutTownLabels(view, validSquares, collisionIndex)
  }
}

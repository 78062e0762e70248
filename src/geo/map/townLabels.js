import { getSettlementTable } from '../search/settlements'
import { getSquarePoint } from './squares'
import { applyTransform, isPointInView } from './view'

export const TOWN_FONT_SIZE = 12

const LINE_HEIGHT_DP = 14
const DOT_RADIUS_DP = 3

// The distance from the centre of a town's dot to its name.
const DOT_CLEARANCE_DP = 6

// Of the most prominent towns, a view considers this many for each dp of a square's side.
const MAJOR_TOWNS_PER_SQUARE_DP = 30
const MAJOR_TOWN_SPACING_DP = 64

// Upper bounds of Roboto's advances, as fractions of the font size.
const GLYPH_WIDTHS = { narrow: 0.35, regular: 0.58, capital: 0.72, wide: 0.89 }

function classifyGlyph(glyph) {
  if ("fijlrtI -'’.".includes(glyph)) return 'narrow'
  if ('mwMW'.includes(glyph)) return 'wide'
  return glyph === glyph.toLowerCase() ? 'regular' : 'capital'
}

function estimateWidthDp(text) {
  const widthEm = text.split('').reduce((sum, glyph) => sum + GLYPH_WIDTHS[classifyGlyph(glyph)], 0)
  return widthEm * TOWN_FONT_SIZE
}

// Where a name can go, in order of preference: beside the dot, then above or below it. `offset` is
// from the dot to the name's anchor, on its centre line.
const PLACEMENTS = [
  { textAnchor: 'start', offset: { x: DOT_CLEARANCE_DP, y: 0 } },
  { textAnchor: 'end', offset: { x: -DOT_CLEARANCE_DP, y: 0 } },
  ...[-11, 11].flatMap(y => [
    { textAnchor: 'middle', offset: { x: 0, y } },
    { textAnchor: 'start', offset: { x: -DOT_CLEARANCE_DP, y } },
    { textAnchor: 'end', offset: { x: DOT_CLEARANCE_DP, y } }
  ])
]

// The fraction of a name's width that is to the left of its anchor.
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 }

function listCandidates(text, dot) {
  const width = estimateWidthDp(text)
  return PLACEMENTS.map(({ textAnchor, offset }) => {
    const anchor = { x: dot.x + offset.x, y: dot.y + offset.y }
    const x = anchor.x - width * ANCHOR_FRACTIONS[textAnchor]
    const y = anchor.y - LINE_HEIGHT_DP / 2
    return { text, dot, anchor, textAnchor, box: { x, y, width, height: LINE_HEIGHT_DP } }
  })
}

// Reserves a town's dot and the first of its `candidates` that is free, or else neither.
function reserveCandidate(candidates, collisionIndex) {
  const { x, y } = candidates[0].dot
  const dotSize = 2 * DOT_RADIUS_DP
  const dotBox = { x: x - DOT_RADIUS_DP, y: y - DOT_RADIUS_DP, width: dotSize, height: dotSize }
  if (!collisionIndex.isBoxFree(dotBox)) return undefined

  const label = candidates.find(({ box }) => collisionIndex.reserveBox(box))
  if (label) collisionIndex.reserveBox(dotBox)
  return label
}

// A name is best inside its square, and worst with a grid line running along its length.
function computePenalty({ x, y, width, height }, squareCentre, squareSizeDp) {
  const horizontalExcess = Math.abs(x + width / 2 - squareCentre.x) - (squareSizeDp - width) / 2
  const verticalExcess = Math.abs(y + height / 2 - squareCentre.y) - (squareSizeDp - height) / 2
  if (verticalExcess > 0 && verticalExcess < height) return 2
  return horizontalExcess > 0 || verticalExcess > 0 ? 1 : 0
}

// `index` is a row of the settlement table, which has the most prominent first.
function locateTown(view, index) {
  const { eastings, northings, regions, regionIndexes } = getSettlementTable()
  const transform = view.transforms[regions[regionIndexes[index]].system]
  return applyTransform(transform, { easting: eastings[index], northing: northings[index] })
}

/** Tests whether `box` would cover the dot of the main town of `square`. */
export function isTownInBox(view, square, { x, y, width, height }) {
  const index = getSettlementTable().mainIndexByRef[square.ref]
  if (index === undefined) return false

  const dot = locateTown(view, index)
  return (
    Math.abs(x + width / 2 - dot.x) < width / 2 + DOT_CLEARANCE_DP &&
    Math.abs(y + height / 2 - dot.y) < height / 2 + DOT_CLEARANCE_DP
  )
}

/** Returns `{ text, dot, anchor, textAnchor, box }` for each square's main town that has room. */
export function layOutSquareTowns(view, squares, collisionIndex) {
  const { names, mainIndexByRef } = getSettlementTable()
  const towns = squares
    .map(({ ref, origin }) => ({ origin, index: mainIndexByRef[ref] }))
    .filter(({ index }) => index !== undefined)
    .sort((first, second) => first.index - second.index)

  return towns.flatMap(({ origin, index }) => {
    const squareCentre = getSquarePoint(view, origin)
    const getPenalty = ({ box }) => computePenalty(box, squareCentre, view.squareSizeDp)
    const candidates = listCandidates(names[index], locateTown(view, index))
    candidates.sort((first, second) => getPenalty(first) - getPenalty(second))
    return reserveCandidate(candidates, collisionIndex) ?? []
  })
}

/** Returns the same for a well-spaced few of the most prominent towns in `view`. */
export function layOutMajorTowns(view, collisionIndex) {
  const { names } = getSettlementTable()
  const townCount = Math.min(view.squareSizeDp * MAJOR_TOWNS_PER_SQUARE_DP, names.length)
  const labels = []
  const isNearLabel = ({ x, y }) =>
    labels.some(({ dot }) => (dot.x - x) ** 2 + (dot.y - y) ** 2 < MAJOR_TOWN_SPACING_DP ** 2)

  for (let index = 0; index < townCount; index++) {
    const dot = locateTown(view, index)
    if (!isPointInView(view, dot) || isNearLabel(dot)) continue

    const label = reserveCandidate(listCandidates(names[index], dot), collisionIndex)
    if (label) labels.push(label)
  }
  return labels
}

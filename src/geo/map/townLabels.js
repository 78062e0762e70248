import { getMainSettlement } from '../search/settlements'
import { applyTransform } from './view'

export const TOWN_FONT_SIZE = 12

const LINE_HEIGHT_DP = 16

// The distance from the centre of a town's dot to its name, and to any other label.
const DOT_CLEARANCE_DP = 6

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

// Lists a name's positions in order of preference: right of the dot, left, above and below. `box`
// holds both the dot and the name, and `anchor` is on the name's centre line.
function listPlacements({ x, y }, textWidth) {
  const row = {
    y: y - LINE_HEIGHT_DP / 2,
    width: textWidth + 2 * DOT_CLEARANCE_DP,
    height: LINE_HEIGHT_DP
  }
  const column = {
    x: x - textWidth / 2,
    width: textWidth,
    height: LINE_HEIGHT_DP + DOT_CLEARANCE_DP
  }
  return [
    {
      textAnchor: 'start',
      anchor: { x: x + DOT_CLEARANCE_DP, y },
      box: { ...row, x: x - DOT_CLEARANCE_DP }
    },
    {
      textAnchor: 'end',
      anchor: { x: x - DOT_CLEARANCE_DP, y },
      box: { ...row, x: x + DOT_CLEARANCE_DP - row.width }
    },
    {
      textAnchor: 'middle',
      anchor: { x, y: y - column.height / 2 },
      box: { ...column, y: y + DOT_CLEARANCE_DP / 2 - column.height }
    },
    {
      textAnchor: 'middle',
      anchor: { x, y: y + column.height / 2 },
      box: { ...column, y: y - DOT_CLEARANCE_DP / 2 }
    }
  ]
}

/** Returns `{ text, dot, anchor, textAnchor, box }` for each square's main town that has room. */
export function layOutTownLabels(view, squares, collisionIndex) {
  return squares.flatMap(({ ref, origin }) => {
    const town = getMainSettlement(ref)
    if (!town) return []

    const dot = applyTransform(view.transforms[origin.system], town)
    const placement = listPlacements(dot, estimateWidthDp(town.name)).find(({ box }) =>
      collisionIndex.reserveBox(box)
    )
    return placement ? [{ ...placement, ref, text: town.name, dot }] : []
  })
}

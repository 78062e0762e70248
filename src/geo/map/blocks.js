import { unprojectFromGrid } from '../grids'
import { resolvePosition } from '../resolvePosition'
import { SQUARE_SIZE_M, getBlockLetters, getSquareOrigin } from '../squareRef'
import { listValidRefs } from '../squareTable'

let blocks

function getMeanCentre(refs) {
  const origins = refs.map(getSquareOrigin)
  const getMean = axis =>
    origins.reduce((sum, origin) => sum + origin[axis], 0) / origins.length + SQUARE_SIZE_M / 2
  return { system: origins[0].system, easting: getMean('easting'), northing: getMean('northing') }
}

function findLabelPoint(letters, validRefs) {
  const centre = getSquareOrigin(`${letters}55`)
  const { status, system } = resolvePosition(unprojectFromGrid(centre.system, centre))
  if (system === centre.system && status !== 'roi') return centre

  // The block's grid does not apply at its centre: that of NW, for one, is in County Antrim.
  return getMeanCentre(validRefs.filter(ref => getBlockLetters(ref) === letters))
}

/** Lists `{ letters, labelPoint }` for each 100 km block that has a valid square. */
export function listBlocks() {
  if (!blocks) {
    const validRefs = listValidRefs()
    const allLetters = Array.from(new Set(validRefs.map(getBlockLetters)))
    blocks = allLetters.map(letters => ({
      letters,
      labelPoint: findLabelPoint(letters, validRefs)
    }))
  }
  return blocks
}

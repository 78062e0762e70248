import { measureBetween } from '../distance'
import { unprojectFromGrid } from '../grids'
import { parseReference } from '../parseReference'
import { formatSquareRef, getSquareCentre } from '../squareRef'
import { findNearestSettlementIndex } from './nearestSettlement'

let settlementTable

/**
 * Returns the table of src/data, loading it on first use. `names`, `eastings`, `northings` and
 * `regionIndexes` are parallel arrays, with the most prominent settlement first.
 */
export function getSettlementTable() {
  settlementTable ??= require('../../data/settlements.json')
  return settlementTable
}

/** Returns `{ name, ref, region, country, lat, lon, easting, northing }` for a row of the table. */
export function getSettlement(index) {
  const { names, eastings, northings, regions, regionIndexes } = getSettlementTable()
  const { name: region, country, system } = regions[regionIndexes[index]]
  // The table truncates to metres. The middle of that metre is never on a grid line.
  const gridPoint = { easting: eastings[index] + 0.5, northing: northings[index] + 0.5 }
  return {
    name: names[index],
    ref: formatSquareRef(system, gridPoint),
    region,
    country,
    ...unprojectFromGrid(system, gridPoint),
    ...gridPoint
  }
}

/** Returns the most prominent settlement inside the square `ref`, or null if it has none. */
export function getMainSettlement(ref) {
  const index = getSettlementTable().mainIndexByRef[ref]
  return index === undefined ? null : getSettlement(index)
}

// The scan of the table is done in advance for valid squares, which are listed by the thousand.
function findNearestSettlement(ref) {
  const table = getSettlementTable()
  return getSettlement(table.nearestIndexByRef[ref] ?? findNearestSettlementIndex(table, ref))
}

/**
 * Returns `{ name, distanceM, bearingDeg, isInside }` for the main settlement of the square `ref`,
 * or else the nearest one, measured from the settlement to the centre of the square. Returns null
 * for land that WAB does not map on this grid, where the nearest in the table is across the sea.
 */
export function findSquareSettlement(ref) {
  const square = parseReference(ref)
  const isOpenSea = square?.status === 'sea' && !square.irishGridRef
  if (square?.status !== 'valid' && !isOpenSea) return null

  const settlement = getMainSettlement(ref) ?? findNearestSettlement(ref)
  return {
    name: settlement.name,
    ...measureBetween(settlement, getSquareCentre(ref)),
    isInside: settlement.ref === ref
  }
}

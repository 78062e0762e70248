import { getCentreGridPoint, getSquareOrigin } from '../squareRef'

/** Returns the index in `table` of the settlement nearest to the centre of `ref`, on its grid. */
export function findNearestSettlementIndex(table, ref) {
  const { regions, regionIndexes, eastings, northings } = table
  const origin = getSquareOrigin(ref)
  const { easting: centreEasting, northing: centreNorthing } = getCentreGridPoint(origin)

  let nearestIndex = -1
  let nearestDistanceM = Infinity
  regionIndexes.forEach((regionIndex, index) => {
    if (regions[regionIndex].system !== origin.system) return

    const distanceM = Math.hypot(eastings[index] - centreEasting, northings[index] - centreNorthing)
    if (distanceM < nearestDistanceM) {
      nearestIndex = index
      nearestDistanceM = distanceM
    }
  })
  return nearestIndex
}

export const COUNTRIES = [
  'England',
  'Scotland',
  'Wales',
  'Northern Ireland',
  'Isle of Man',
  'Jersey',
  'Guernsey'
]

let squareTable

function getSquareTable() {
  squareTable ??= require('../data/squares.json')
  return squareTable
}

export function listValidRefs() {
  return Object.keys(getSquareTable().regionIndexesByRef)
}

/** Lists a square's regions `{ name, country }`, largest first. Only a valid square has any. */
export function listSquareRegions(ref) {
  const { regions, regionIndexesByRef } = getSquareTable()
  const regionIndexes = regionIndexesByRef[ref]
  return Array.isArray(regionIndexes) ? regionIndexes.map(index => regions[index]) : []
}

/** Tests whether the map data and the published list of squares disagree about `ref`. */
export function isDisputedRef(ref) {
  return getSquareTable().disputedRefs.includes(ref)
}

/**
 * Returns the square's largest region in `country`, or its largest of all if it has none there.
 * Returns null if `ref` is not a valid square.
 */
export function getRegion(ref, country) {
  const regions = listSquareRegions(ref)
  return (regions.find(region => region.country === country) ?? regions[0])?.name ?? null
}

/** Returns the country of the region named `regionName`, or null if there is no such region. */
export function getCountryOfRegion(regionName) {
  return getSquareTable().regions.find(region => region.name === regionName)?.country ?? null
}

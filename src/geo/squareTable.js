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

function loadSquareTable() {
  const { regions, disputedRefs, regionIndexesByRef } = require('../data/squares.json')
  const getRegionAt = index => regions[index]
  const regionsByRef = new Map()
  for (const ref in regionIndexesByRef) {
    regionsByRef.set(ref, regionIndexesByRef[ref].map(getRegionAt))
  }
  return { regions, disputedRefs, regionsByRef }
}

function getSquareTable() {
  squareTable ??= loadSquareTable()
  return squareTable
}

export function listValidRefs() {
  return Array.from(getSquareTable().regionsByRef.keys())
}

/** Lists a square's regions `{ name, country }`, largest first. Only a valid square has any. */
export function listSquareRegions(ref) {
  return getSquareTable().regionsByRef.get(ref) ?? []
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
  if (regions.length === 0) return null
  if (regions[0].country === country) return regions[0].name
  return (regions.find(region => region.country === country) ?? regions[0]).name
}

/** Returns the country of the region named `regionName`, or null if there is no such region. */
export function getCountryOfRegion(regionName) {
  return getSquareTable().regions.find(region => region.name === regionName)?.country ?? null
}

// Cleans and ranks the rows of GeoNames. The corrections cover only each square's main settlement.
import { readRows } from './files'

// Local government districts, which have no position of their own.
const DISTRICT_NAMES = ['High Peak', 'Mendip', 'Rossendale']

const CORRECTED_NAMES = new Map([
  ['Basford, Stoke-on-Trent', 'Basford'],
  ['Ellesmere Port Town', 'Ellesmere Port'],
  ['Isle Of Mull', 'Isle of Mull'],
  ['Londonderry County Borough', 'Londonderry']
])

// Suburbs and localities rank last, because some carry the population of a whole borough.
const MINOR_FEATURE_CODES = ['PPLX', 'PPLL']

// These are coded as towns, and would outrank Mold, Ramsgate and Port Talbot in their squares.
const OVERRANKED_NAMES = ['Buckley', 'Saint Peters', 'Taibach']

function isMinor(row) {
  return MINOR_FEATURE_CODES.includes(row.feature_code) || OVERRANKED_NAMES.includes(row.name)
}

function compareProminence(first, second) {
  if (isMinor(first) !== isMinor(second)) return isMinor(first) ? 1 : -1
  return Number(second.population) - Number(first.population)
}

function formatName(sourceName) {
  const name = CORRECTED_NAMES.get(sourceName) ?? sourceName
  return name.replace(/\b(Saint|St\.) /g, 'St ').replace(/'/g, '’')
}

/** Reads `{ name, country, lat, lon }` for each settlement, with the most prominent first. */
export function readRankedSettlements(sourceDirectory) {
  return readRows(sourceDirectory, 'settlements.csv')
    .filter(row => !DISTRICT_NAMES.includes(row.name))
    .sort(compareProminence)
    .map(row => ({
      name: formatName(row.name),
      country: row.country,
      lat: Number(row.latitude),
      lon: Number(row.longitude)
    }))
}

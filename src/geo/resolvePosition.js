import {
  getBoundaryPolygon,
  getCountryZone,
  getOffshoreZone,
  isNearBounds,
  listBoundaries
} from './boundaries'
import { projectToGrid } from './grids'
import { isInPolygon } from './polygon'
import { SQUARE_SIZE_M, formatSquareRef } from './squareRef'
import { listSquareRegions } from './squareTable'

const NO_GRID_POINT = { easting: null, northing: null }

// More than any grid has, so that a row and a column make one unique number.
const MAX_COLUMN_COUNT = 1000

const squareDataBySystem = { OSGB: new Map(), IRISH: new Map(), CI: new Map() }

function createResult(status, ref, system, { easting, northing }) {
  return { status, ref, system, easting, northing, country: null, region: null, isOffshore: false }
}

function readSquareData(ref) {
  return {
    ref,
    regions: listSquareRegions(ref),
    countryZone: getCountryZone(ref),
    offshoreZone: getOffshoreZone(ref)
  }
}

function getSquareData(system, gridPoint) {
  const column = Math.floor(gridPoint.easting / SQUARE_SIZE_M)
  const row = Math.floor(gridPoint.northing / SQUARE_SIZE_M)
  const key = row * MAX_COLUMN_COUNT + column
  const cache = squareDataBySystem[system]
  if (!cache.has(key)) cache.set(key, readSquareData(formatSquareRef(system, gridPoint)))
  return cache.get(key)
}

function selectRegion({ regions, countryZone }, gridPoint) {
  if (!countryZone || !isInPolygon(countryZone, gridPoint)) return regions[0]
  return regions.find(region => region.country !== regions[0].country)
}

function resolveGridPoint(system, gridPoint) {
  const squareData = getSquareData(system, gridPoint)
  const { ref, regions, offshoreZone } = squareData
  if (regions.length === 0) return createResult('sea', ref, system, gridPoint)

  const { easting, northing } = gridPoint
  const { name: region, country } = selectRegion(squareData, gridPoint)
  const isOffshore = offshoreZone !== null && isInPolygon(offshoreZone, gridPoint)
  return { status: 'valid', ref, system, easting, northing, country, region, isOffshore }
}

/**
 * Resolves a WGS84 `{ lat, lon }` to
 * `{ status, ref, system, easting, northing, country, region, isOffshore }`.
 *
 * - 'valid' has every field. `region` is the square's largest in the position's `country`.
 * - 'sea' has no country or region.
 * - 'roi' has only its Irish Grid point.
 * - 'outside' has nothing, and is also the result for coordinates that are not on Earth.
 */
export function resolvePosition(position) {
  const boundaries = listBoundaries()
  for (let index = 0; index < boundaries.length; index++) {
    const boundary = boundaries[index]
    if (!isNearBounds(boundary, position, 0)) continue

    const { id, system } = boundary
    const gridPoint = projectToGrid(system, position)
    if (!isInPolygon(getBoundaryPolygon(boundary), gridPoint)) continue

    if (id === 'ROI') return createResult('roi', null, system, gridPoint)
    return resolveGridPoint(system, gridPoint)
  }
  return createResult('outside', null, null, NO_GRID_POINT)
}

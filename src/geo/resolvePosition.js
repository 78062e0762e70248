import {
  getBoundaryPolygon,
  getCountryZone,
  getOffshoreZone,
  isInBounds,
  listBoundaries
} from './boundaries'
import { projectToGrid } from './grids'
import { isInPolygon, listSegmentsNear } from './polygon'
import { SQUARE_SIZE_M, formatSquareRef } from './squareRef'
import { listSquareRegions } from './squareTable'

const NO_GRID_POINT = { easting: null, northing: null }

// More than any grid has, so that a row and a column make one unique number.
const MAX_COLUMN_COUNT = 1000

const cellsByBoundaryId = { NI: new Map(), ROI: new Map(), CI: new Map(), WAB_EXTENT: new Map() }

function createResult(status, ref, system, { easting, northing }) {
  return { status, ref, system, easting, northing, country: null, region: null, isOffshore: false }
}

// A cell is one square of a boundary's grid. `isInterior` means that all of it is in the boundary.
function createCell(boundary, column, row) {
  const polygon = getBoundaryPolygon(boundary)
  const centre = { easting: (column + 0.5) * SQUARE_SIZE_M, northing: (row + 0.5) * SQUARE_SIZE_M }
  const hasBorder = listSegmentsNear(polygon, centre, SQUARE_SIZE_M / 2).length > 0
  const ref = formatSquareRef(boundary.system, centre)
  const regions = listSquareRegions(ref)
  return {
    ref,
    isInterior: !hasBorder && isInPolygon(polygon, centre),
    mainRegion: regions[0],
    zoneRegion: regions.find(region => region.country !== regions[0].country),
    countryZone: getCountryZone(ref),
    offshoreZone: getOffshoreZone(ref)
  }
}

function getCell(boundary, { easting, northing }) {
  const column = Math.floor(easting / SQUARE_SIZE_M)
  const row = Math.floor(northing / SQUARE_SIZE_M)
  const key = row * MAX_COLUMN_COUNT + column
  const cells = cellsByBoundaryId[boundary.id]
  let cell = cells.get(key)
  if (!cell) {
    cell = createCell(boundary, column, row)
    cells.set(key, cell)
  }
  return cell
}

function resolveInCell(cell, system, gridPoint) {
  const { ref, mainRegion, zoneRegion, countryZone, offshoreZone } = cell
  if (!mainRegion) return createResult('sea', ref, system, gridPoint)

  const { easting, northing } = gridPoint
  const isInCountryZone = countryZone !== null && isInPolygon(countryZone, gridPoint)
  const { name: region, country } = isInCountryZone ? zoneRegion : mainRegion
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
  const { lat, lon } = position
  // isInBounds would take null for 0, which is a longitude inside the extent.
  const boundaries = Number.isFinite(lon) ? listBoundaries() : []
  let system = null
  let gridPoint = null
  for (let index = 0; index < boundaries.length; index++) {
    const boundary = boundaries[index]
    if (!isInBounds(boundary.bounds, lat, lon)) continue

    if (boundary.system !== system) {
      system = boundary.system
      gridPoint = projectToGrid(system, position)
    }
    const cell = getCell(boundary, gridPoint)
    if (!cell.isInterior && !isInPolygon(getBoundaryPolygon(boundary), gridPoint)) continue

    if (boundary.id === 'ROI') return createResult('roi', null, system, gridPoint)
    return resolveInCell(cell, system, gridPoint)
  }
  return createResult('outside', null, null, NO_GRID_POINT)
}

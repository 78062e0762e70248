import {
  getBoundaryPolygon,
  getCountryZone,
  getOffshoreZone,
  listBoundariesNear
} from './boundaries'
import { projectToGrid } from './grids'
import { isInPolygon } from './polygon'
import { formatSquareRef } from './squareRef'
import { listSquareRegions } from './squareTable'

function createResult({ status, ref, system, gridPoint, region, isOffshore }) {
  return {
    status,
    ref: ref ?? null,
    system: system ?? null,
    easting: gridPoint?.easting ?? null,
    northing: gridPoint?.northing ?? null,
    country: region?.country ?? null,
    region: region?.name ?? null,
    isOffshore: isOffshore ?? false
  }
}

function selectRegion(ref, regions, gridPoint) {
  const secondCountryRegion = regions.find(region => region.country !== regions[0].country)
  const isInSecondCountry = secondCountryRegion && isInPolygon(getCountryZone(ref), gridPoint)
  return isInSecondCountry ? secondCountryRegion : regions[0]
}

function resolveGridPoint(system, gridPoint) {
  const ref = formatSquareRef(system, gridPoint)
  const regions = listSquareRegions(ref)
  if (regions.length === 0) return createResult({ status: 'sea', ref, system, gridPoint })

  const region = selectRegion(ref, regions, gridPoint)
  const offshoreZone = getOffshoreZone(ref)
  const isOffshore = offshoreZone !== null && isInPolygon(offshoreZone, gridPoint)
  return createResult({ status: 'valid', ref, system, gridPoint, region, isOffshore })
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
  for (const boundary of listBoundariesNear(position, 0)) {
    const { id, system } = boundary
    const gridPoint = projectToGrid(system, position)
    if (!isInPolygon(getBoundaryPolygon(boundary), gridPoint)) continue

    if (id === 'ROI') return createResult({ status: 'roi', system, gridPoint })
    return resolveGridPoint(system, gridPoint)
  }
  return createResult({ status: 'outside' })
}

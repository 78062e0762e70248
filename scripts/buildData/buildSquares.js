import { SQUARE_SIZE_M, getSquareOrigin } from '../../src/geo/squareRef'
import { computeCountryZones } from './countryZones'
import { readRows, writeTable } from './files'
import { createSquarePolygon } from './geometry'
import { readLand } from './land'
import { computeOffshoreZones } from './offshoreZones'
import { removeSeawardExtensions } from './seawardExtensions'
import { measureSquareAreas } from './squareAreas'

// Returns { [ref]: { [region]: areaM2 } } for every square that contains land.
function measureRegionAreas(landParts) {
  const regionAreasByRef = {}
  for (const { region, system, geometry } of landParts) {
    for (const [ref, areaM2] of measureSquareAreas(system, geometry)) {
      regionAreasByRef[ref] ??= {}
      regionAreasByRef[ref][region] = (regionAreasByRef[ref][region] ?? 0) + areaM2
    }
  }
  return regionAreasByRef
}

function sortByArea(regions, regionAreas = {}) {
  return regions.sort((first, second) => (regionAreas[second] ?? 0) - (regionAreas[first] ?? 0))
}

function findNearestRegion(ref, landParts) {
  const origin = getSquareOrigin(ref)
  const square = createSquarePolygon(origin)
  const surroundings = createSquarePolygon(origin, SQUARE_SIZE_M)
  const [nearest] = landParts
    .filter(({ system, geometry }) => system === origin.system && surroundings.intersects(geometry))
    .map(({ region, geometry }) => ({ region, distanceM: square.distance(geometry) }))
    .sort((first, second) => first.distanceM - second.distanceM)
  if (!nearest) throw new RangeError(`ref ${ref} has no land within ${SQUARE_SIZE_M} m`)
  return nearest.region
}

/** Writes the valid squares, and the zones that divide a square by country or offshore limit. */
export function buildSquares(sourceDirectory) {
  // A seaward extension places a border, but is not land when ranking regions or measuring offshore.
  const regionParts = readLand(sourceDirectory)
  const landParts = removeSeawardExtensions(regionParts, sourceDirectory)
  const countryByRegion = Object.fromEntries(regionParts.map(part => [part.region, part.country]))
  const regionAreasByRef = measureRegionAreas(regionParts)
  const landAreasByRef = measureRegionAreas(landParts)
  const listedRefs = readRows(sourceDirectory, 'wab-squares-wavelog.csv').map(row => row.ref)
  const refs = Array.from(new Set([...Object.keys(regionAreasByRef), ...listedRefs])).sort()

  const squares = refs.map(ref => {
    const regionAreas = regionAreasByRef[ref]
    const areas = regionAreas
      ? sortByArea(Object.keys(regionAreas), landAreasByRef[ref])
      : [findNearestRegion(ref, landParts)]
    const countries = Array.from(new Set(areas.map(region => countryByRegion[region])))
    return { ref, areas, countries, isDisputed: !regionAreas || !listedRefs.includes(ref) }
  })

  const regions = Object.keys(countryByRegion).sort()
  writeTable('squares.json', {
    regions: regions.map(name => ({ name, country: countryByRegion[name] })),
    disputedRefs: squares.filter(square => square.isDisputed).map(square => square.ref),
    regionIndexesByRef: Object.fromEntries(
      squares.map(({ ref, areas }) => [ref, areas.map(region => regions.indexOf(region))])
    )
  })

  const twoCountrySquares = squares.filter(square => square.countries.length === 2)
  writeTable('countryZones.json', computeCountryZones(twoCountrySquares, regionParts))
  writeTable('offshoreZones.json', computeOffshoreZones(refs, landParts))
}

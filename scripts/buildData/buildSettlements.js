import IndexedPointInAreaLocator from 'jsts/org/locationtech/jts/algorithm/locate/IndexedPointInAreaLocator.js'
import Location from 'jsts/org/locationtech/jts/geom/Location.js'

import { findNearestSettlementIndex } from '../../src/geo/search/nearestSettlement'
import { formatSquareRef } from '../../src/geo/squareRef'
import { listValidRefs } from '../../src/geo/squareTable'
import { writeTable } from './files'
import { geometryFactory, projectCoordinates } from './geometry'
import { readLand } from './land'
import { readRankedSettlements } from './rankedSettlements'

// The position of a harbour village can be just off the coast.
const MAX_OFFSHORE_DISTANCE_M = 100

function findLandPart(landParts, coordinate) {
  const point = geometryFactory.createPoint(coordinate)
  return (
    landParts.find(({ locator }) => locator.locate(coordinate) !== Location.EXTERIOR) ??
    landParts.find(({ geometry }) => geometry.distance(point) <= MAX_OFFSHORE_DISTANCE_M)
  )
}

function locateSettlement({ name, country, lat, lon }, landParts) {
  const countryParts = landParts.filter(part => part.country === country)
  const { system } = countryParts[0]
  const [coordinate] = projectCoordinates(system, [[lon, lat]])
  const landPart = findLandPart(countryParts, coordinate)
  if (!landPart) throw new RangeError(`settlement ${name} at ${lat}, ${lon} is not in ${country}`)

  const gridPoint = { easting: Math.floor(coordinate.x), northing: Math.floor(coordinate.y) }
  return { name, region: landPart.region, ref: formatSquareRef(system, gridPoint), ...gridPoint }
}

function removeDuplicates(settlements) {
  const keys = settlements.map(({ ref, name }) => `${ref} ${name.toLowerCase()}`)
  return settlements.filter((_, index) => keys.indexOf(keys[index]) === index)
}

function createColumns(settlements, landParts) {
  const regionNames = Array.from(new Set(settlements.map(({ region }) => region))).sort()
  return {
    regions: regionNames.map(name => {
      const { country, system } = landParts.find(part => part.region === name)
      return { name, country, system }
    }),
    names: settlements.map(({ name }) => name),
    eastings: settlements.map(({ easting }) => easting),
    northings: settlements.map(({ northing }) => northing),
    regionIndexes: settlements.map(({ region }) => regionNames.indexOf(region))
  }
}

/** Writes every settlement, and the main or else the nearest settlement of each valid square. */
export function buildSettlements(sourceDirectory) {
  const landParts = readLand(sourceDirectory).map(part => ({
    ...part,
    locator: new IndexedPointInAreaLocator(part.geometry)
  }))
  const settlements = removeDuplicates(
    readRankedSettlements(sourceDirectory).map(settlement =>
      locateSettlement(settlement, landParts)
    )
  )
  const columns = createColumns(settlements, landParts)

  const mainIndexByRef = {}
  const nearestIndexByRef = {}
  for (const ref of listValidRefs()) {
    const mainIndex = settlements.findIndex(settlement => settlement.ref === ref)
    if (mainIndex >= 0) mainIndexByRef[ref] = mainIndex
    else nearestIndexByRef[ref] = findNearestSettlementIndex(columns, ref)
  }
  writeTable('settlements.json', { ...columns, mainIndexByRef, nearestIndexByRef })
}

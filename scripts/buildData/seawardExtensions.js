// Boundary-Line follows low water, except where a statute extends a county over open sea. Nothing
// in the source marks those extensions, so the large ones are listed here with OSGB bounds. Each
// has a narrow foreshore, so the high water line can stand in for low water.
import { readFeatures } from './files'
import { createRectangle, listPolygons, mergePolygons, projectFeature } from './geometry'

const EXTENSION_BOUNDS_BY_REGION = {
  // From Avonmouth to Flat Holm and Steep Holm.
  Bristol: { west: 320000, south: 158000, east: 350000, north: 185000 },
  // Tor Bay.
  Devon: { west: 288000, south: 53000, east: 298000, north: 71000 },
  'Aberdeen City': { west: 394000, south: 800000, east: 401000, north: 811000 },
  // Yell Sound and Sullom Voe.
  'Shetland Islands': { west: 432000, south: 1165000, east: 455000, north: 1197000 }
}

function createSeaPolygon(bounds, highWaterLand) {
  const rectangle = createRectangle(bounds)
  const land = listPolygons(highWaterLand)
    .filter(polygon => rectangle.intersects(polygon))
    .map(polygon => polygon.intersection(rectangle))
  return rectangle.difference(mergePolygons(land))
}

/** Returns `landParts`, a result of readLand, with the listed extensions cut back to high water. */
export function removeSeawardExtensions(landParts, sourceDirectory) {
  const coastline = readFeatures(sourceDirectory, 'coastline-osm.geojson.gz').find(
    feature => feature.properties.iso_code === 'GB'
  )
  const highWaterLand = projectFeature('OSGB', coastline)

  return landParts.map(part => {
    const bounds = EXTENSION_BOUNDS_BY_REGION[part.region]
    if (!bounds) return part
    return { ...part, geometry: part.geometry.difference(createSeaPolygon(bounds, highWaterLand)) }
  })
}

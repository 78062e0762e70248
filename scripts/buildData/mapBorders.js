import LineMerger from 'jsts/org/locationtech/jts/operation/linemerge/LineMerger.js'

import { readFeatures } from './files'
import { geometryFactory, projectCoordinates } from './geometry'

function listFeatureRings(features) {
  return features.flatMap(feature => feature.geometry.coordinates.flat())
}

// Adjacent features of one source have identical vertices along their common border.
function listSharedSegments(features, isOnFirstSide) {
  const otherRings = listFeatureRings(features.filter(feature => !isOnFirstSide(feature)))
  const otherVertexKeys = new Set(otherRings.flat().map(String))
  return listFeatureRings(features.filter(isOnFirstSide)).flatMap(ring =>
    ring
      .slice(1)
      .map((vertex, index) => [ring[index], vertex])
      .filter(segment => segment.every(vertex => otherVertexKeys.has(String(vertex))))
  )
}

/** Returns England's borders with Scotland and Wales, and the Irish border, as OSGB lines. */
export function readBorders(sourceDirectory) {
  const britishSegments = listSharedSegments(
    readFeatures(sourceDirectory, 'gb-regions.geojson.gz'),
    ({ properties }) => properties.country === 'England'
  )
  const irishSegments = listSharedSegments(
    readFeatures(sourceDirectory, 'ni-roi-boundaries.geojson'),
    ({ properties }) => properties.id === 'NI'
  )

  const merger = new LineMerger()
  for (const segment of britishSegments.concat(irishSegments)) {
    merger.add(geometryFactory.createLineString(projectCoordinates('OSGB', segment)))
  }
  return geometryFactory.createMultiLineString(merger.getMergedLineStrings().toArray())
}

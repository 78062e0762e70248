// Encodes OSGB geometries as the chunks that src/geo/map/layers.js reads.
import Orientation from 'jsts/org/locationtech/jts/algorithm/Orientation.js'
import DouglasPeuckerLineSimplifier from 'jsts/org/locationtech/jts/simplify/DouglasPeuckerLineSimplifier.js'

import { createRectangle, listParts, listPolygons, listRings } from './geometry'

// Tiles overlap, so that neither simplification nor anti-aliasing leaves a seam between them.
const TILE_OVERLAP_TOLERANCES = 5

function formatPath(coordinates, unitM) {
  const points = coordinates.map(({ x, y }) => [Math.round(x / unitM), Math.round(y / unitM)])
  const offsets = points
    .slice(1)
    .map(([x, y], index) => [x - points[index][0], y - points[index][1]])
    .filter(([x, y]) => x !== 0 || y !== 0)
  // A rock smaller than unitM keeps one segment, which its stroke turns into a dot.
  const segments = offsets.length > 0 ? offsets.flat() : [1, 0]
  return `M${points[0].join(' ')}l${segments.join(' ')}`.replaceAll(' -', '-')
}

// Shells run anticlockwise and holes clockwise, so that the nonzero rule fills overlapping tiles.
function formatPolygon(polygon, { unitM, toleranceM }) {
  const rings = listRings(polygon).map((ring, index) =>
    Orientation.isCCW(ring) === (index === 0) ? ring : [...ring].reverse()
  )
  return rings
    .map(ring => DouglasPeuckerLineSimplifier.simplify(ring, toleranceM))
    .map(ring => `${formatPath(ring.slice(0, -1), unitM)}z`)
    .join('')
}

function computeBounds(geometries) {
  const envelopes = geometries.map(geometry => geometry.getEnvelopeInternal())
  return {
    west: Math.min(...envelopes.map(envelope => envelope.getMinX())),
    south: Math.min(...envelopes.map(envelope => envelope.getMinY())),
    east: Math.max(...envelopes.map(envelope => envelope.getMaxX())),
    north: Math.max(...envelopes.map(envelope => envelope.getMaxY()))
  }
}

function createChunk(geometries, path) {
  const { west, south, east, north } = computeBounds(geometries)
  const southWestKm = [west, south].map(valueM => Math.floor(valueM / 1000))
  const northEastKm = [east, north].map(valueM => Math.ceil(valueM / 1000))
  return [...southWestKm, ...northEastKm, path]
}

function clipPolygons(polygons, bounds) {
  const rectangle = createRectangle(bounds)
  const envelope = rectangle.getEnvelopeInternal()
  return polygons
    .filter(polygon => envelope.intersects(polygon.getEnvelopeInternal()))
    .flatMap(polygon =>
      envelope.contains(polygon.getEnvelopeInternal())
        ? [polygon]
        : listPolygons(polygon.intersection(rectangle))
    )
}

// Halves the longer side of the polygons' bounds until no side exceeds `tileSizeM`.
function splitIntoTiles(polygons, level) {
  if (polygons.length === 0) return []

  const bounds = computeBounds(polygons)
  const isWide = bounds.east - bounds.west > bounds.north - bounds.south
  const [lowSide, highSide] = isWide ? ['west', 'east'] : ['south', 'north']
  if (bounds[highSide] - bounds[lowSide] <= level.tileSizeM) return [polygons]

  const middleM = (bounds[lowSide] + bounds[highSide]) / 2
  const overlapM = TILE_OVERLAP_TOLERANCES * level.toleranceM
  return [
    { ...bounds, [highSide]: middleM + overlapM },
    { ...bounds, [lowSide]: middleM - overlapM }
  ].flatMap(half => splitIntoTiles(clipPolygons(polygons, half), level))
}

/** Returns a chunk for each tile of `polygons`. `level` is `{ unitM, toleranceM, tileSizeM }`. */
export function encodePolygons(polygons, level) {
  return splitIntoTiles(polygons, level).map(tile =>
    createChunk(tile, tile.map(polygon => formatPolygon(polygon, level)).join(''))
  )
}

/** Returns a chunk for each line in `geometry`. */
export function encodeLines(geometry, unitM) {
  return listParts(geometry)
    .filter(line => line.getLength() > unitM)
    .map(line => createChunk([line], formatPath(line.getCoordinates(), unitM)))
}

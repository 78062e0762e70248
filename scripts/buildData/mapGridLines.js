import Densifier from 'jsts/org/locationtech/jts/densify/Densifier.js'
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js'

import { convertGridPoint } from '../../src/geo/map/view'
import { decodeRing } from '../../src/geo/polygon'
import { BLOCK_SIZE_M, SQUARE_SIZE_M, getSquareOrigin } from '../../src/geo/squareRef'
import { listValidRefs } from '../../src/geo/squareTable'
import {
  createPolygon,
  createSquarePolygon,
  geometryFactory,
  mergePolygons,
  simplifyGeometry
} from './geometry'
import { encodeLines } from './mapChunks'

const UNIT_M = 10

// A straight line on one grid is a curve on another.
const DENSIFY_STEP_M = 5000

function convertToOsgb(system, geometry) {
  if (system === 'OSGB' || geometry.isEmpty()) return geometry

  const converted = Densifier.densify(geometry, DENSIFY_STEP_M).copy()
  for (const coordinate of converted.getCoordinates()) {
    const gridPoint = { system, easting: coordinate.x, northing: coordinate.y }
    const { easting, northing } = convertGridPoint(gridPoint, 'OSGB')
    coordinate.setCoordinate(new Coordinate(easting, northing))
  }
  converted.geometryChanged()
  return simplifyGeometry(converted, UNIT_M)
}

// buffer(0) removes the spikes that rounding to whole metres can leave in a ring.
function readBoundary(id) {
  const { boundaries } = require('../../src/data/boundaries.json')
  return boundaries
    .find(boundary => boundary.id === id)
    .rings.map(ring => decodeRing(ring).map(point => new Coordinate(point.easting, point.northing)))
    .map(coordinates => createPolygon([[...coordinates, coordinates[0]]]).buffer(0))
    .reduce((result, polygon) => result.symDifference(polygon))
}

function mergeValidSquares(system) {
  const origins = listValidRefs()
    .map(getSquareOrigin)
    .filter(origin => origin.system === system)
  return mergePolygons(origins.map(origin => createSquarePolygon(origin)))
}

// Each grid is drawn where it applies, and over the foreign part of its valid squares.
function createZones() {
  const republicOfIreland = readBoundary('ROI')
  const irishZone = readBoundary('NI').union(mergeValidSquares('IRISH'))
  const channelIslandsZone = readBoundary('CI').union(mergeValidSquares('CI'))
  const osgbZone = readBoundary('WAB_EXTENT')
    .difference(convertToOsgb('IRISH', irishZone.union(republicOfIreland)))
    .difference(convertToOsgb('CI', channelIslandsZone))
  return { OSGB: osgbZone, IRISH: irishZone, CI: channelIslandsZone }
}

function createLine(startX, startY, endX, endY) {
  return geometryFactory.createLineString([
    new Coordinate(startX, startY),
    new Coordinate(endX, endY)
  ])
}

// Lists the multiples of `step`, from the last one at or below `min` to the last below `max`.
function listMultiples(step, min, max) {
  const firstIndex = Math.floor(min / step)
  const length = Math.ceil(max / step) - firstIndex
  return Array.from({ length }, (_, index) => (firstIndex + index) * step)
}

function listGridLines(zone, spacingM) {
  const envelope = zone.getEnvelopeInternal()
  envelope.expandBy(spacingM)
  const [west, east] = [envelope.getMinX(), envelope.getMaxX()]
  const [south, north] = [envelope.getMinY(), envelope.getMaxY()]
  return [
    ...listMultiples(spacingM, west, east).map(x => createLine(x, south, x, north)),
    ...listMultiples(spacingM, south, north).map(y => createLine(west, y, east, y))
  ].map(line => line.intersection(zone))
}

/** Returns the table of each grid's 10 km lines, 100 km lines and outer limit. */
export function computeGridLines() {
  const zones = Object.entries(createZones())

  function encodeLayer(listLines) {
    return zones.flatMap(([system, zone]) =>
      listLines(zone).flatMap(line => encodeLines(convertToOsgb(system, line), UNIT_M))
    )
  }

  return {
    unitM: UNIT_M,
    layers: {
      squareLines: encodeLayer(zone => listGridLines(zone, SQUARE_SIZE_M)),
      blockLines: encodeLayer(zone => listGridLines(zone, BLOCK_SIZE_M)),
      limits: encodeLayer(zone => [zone.getBoundary()])
    }
  }
}

// The polygon tables of src/data. Each is loaded, and each polygon indexed, on first use.
import { indexPolygon } from './polygon'

let boundaryTable
let countryZones
let offshoreZones
const polygonByRings = new Map()

function getBoundaryTable() {
  boundaryTable ??= require('../data/boundaries.json')
  return boundaryTable
}

function getPolygon(rings) {
  if (!rings) return null
  if (!polygonByRings.has(rings)) polygonByRings.set(rings, indexPolygon(rings))
  return polygonByRings.get(rings)
}

/** Lists the boundaries `{ id, system }` in order of precedence: NI, ROI, CI, WAB_EXTENT. */
export function listBoundaries() {
  return getBoundaryTable().boundaries
}

export function isInBounds(bounds, lat, lon) {
  return lon <= bounds.east && lat <= bounds.north && lon >= bounds.west && lat >= bounds.south
}

/** Returns a boundary's polygon, on the grid `boundary.system`. */
export function getBoundaryPolygon(boundary) {
  return getPolygon(boundary.rings)
}

/** Returns the polygon within which the grid `system` names squares. NI precedes ROI. */
export function getGridPolygon(system) {
  return getBoundaryPolygon(listBoundaries().find(boundary => boundary.system === system))
}

/** Returns the polygon of a square's second country, or null if the square has only one. */
export function getCountryZone(ref) {
  countryZones ??= require('../data/countryZones.json')
  return getPolygon(countryZones[ref])
}

/** Returns the polygon of a valid square's offshore part, or null if it has none. */
export function getOffshoreZone(ref) {
  offshoreZones ??= require('../data/offshoreZones.json')
  return getPolygon(offshoreZones[ref])
}

/** Lists the letter pairs of the OSGB blocks that the WAB extent touches. */
export function listOsgbLetters() {
  return getBoundaryTable().osgbLetters
}

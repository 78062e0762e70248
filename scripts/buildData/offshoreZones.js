import DouglasPeuckerLineSimplifier from 'jsts/org/locationtech/jts/simplify/DouglasPeuckerLineSimplifier.js'

import { getBlockLetters, getSquareOrigin } from '../../src/geo/squareRef'
import {
  createPolygon,
  createSquarePolygon,
  listPolygons,
  listRings,
  mergePolygons,
  simplifyGeometry
} from './geometry'
import { encodeRings } from './rings'

const OFFSHORE_LIMIT_M = 1500

// The cost of a buffer grows steeply with the number of vertices within its distance, so a short
// buffer first closes the creeks and joins the islets.
const FIRST_BUFFER_M = 200

// Applied three times, so the limit is accurate to about 60 m.
const TOLERANCE_M = 20

const MIN_RING_LENGTH = 4

function simplifyRing(ring) {
  const simplified = DouglasPeuckerLineSimplifier.simplify(ring, TOLERANCE_M)
  return simplified.length >= MIN_RING_LENGTH ? simplified : ring
}

function createInshoreZone(landParts) {
  const bufferedPolygons = landParts
    .flatMap(({ geometry }) => listPolygons(geometry))
    .map(polygon => createPolygon(listRings(polygon).map(simplifyRing)).buffer(FIRST_BUFFER_M))
  const smoothedLand = simplifyGeometry(mergePolygons(bufferedPolygons), TOLERANCE_M)
  const inshoreZone = mergePolygons(
    listPolygons(smoothedLand).map(polygon => polygon.buffer(OFFSHORE_LIMIT_M - FIRST_BUFFER_M))
  )
  return simplifyGeometry(inshoreZone, TOLERANCE_M)
}

// An overlay reads every vertex, so the inshore zone is cut down to one 100 km block first.
function computeBlockEntries(blockRefs, inshoreZone) {
  const squares = blockRefs.map(ref => createSquarePolygon(getSquareOrigin(ref)))
  const block = mergePolygons(squares).getEnvelope().buffer(TOLERANCE_M)
  const blockInshoreZone = mergePolygons([inshoreZone.intersection(block)])
  return blockRefs.map((ref, index) => [
    ref,
    encodeRings(squares[index].difference(blockInshoreZone))
  ])
}

/** Returns `{ [ref]: rings }`: the part of each square that is beyond the offshore limit. */
export function computeOffshoreZones(refs, landParts) {
  const inshoreZoneBySystem = Object.fromEntries(
    ['OSGB', 'IRISH', 'CI'].map(system => [
      system,
      createInshoreZone(landParts.filter(part => part.system === system))
    ])
  )
  const entries = Array.from(new Set(refs.map(getBlockLetters))).flatMap(letters => {
    const blockRefs = refs.filter(ref => getBlockLetters(ref) === letters)
    const { system } = getSquareOrigin(blockRefs[0])
    return computeBlockEntries(blockRefs, inshoreZoneBySystem[system])
  })
  return Object.fromEntries(entries.filter(([, rings]) => rings.length > 0))
}

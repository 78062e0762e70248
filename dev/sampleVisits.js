import { getOffsetRef, getSquareCentre, listValidSquares, parseReference } from '../src/geo'
import { HOUR_MS, MINUTE_MS } from '../src/tools'

const HOME_REF = 'SY78'
const JOURNEY_LENGTH = 24
const NEIGHBOUR_OFFSETS = [
  { east: 0, north: 1 },
  { east: 1, north: 1 },
  { east: 1, north: 0 },
  { east: 1, north: -1 },
  { east: 0, north: -1 },
  { east: -1, north: -1 },
  { east: -1, north: 0 },
  { east: -1, north: 1 }
]
const ACTIVATION_NOTES = [
  '40 m net from the lay-by, 23 contacts',
  '2 m FM from the trig point',
  '80 m, end-fed wire, heavy QSB',
  ''
]

/** Returns a seeded generator of numbers in [0, 1): the Park-Miller "minimal standard". */
function createRandom(seed) {
  let state = seed
  return () => {
    state = (state * 48271) % 2147483647
    return state / 2147483647
  }
}

/** Returns `count` visits, oldest first, as journeys through adjacent squares up to `endMs`. */
export function createSampleVisits({ count, seed = 1, endMs = Date.UTC(2027, 0, 6, 9) }) {
  const getRandom = createRandom(seed)
  const pickRandom = items => items[Math.floor(getRandom() * items.length)]

  const visits = []
  let journeyRefs = [HOME_REF]
  let timeMs = endMs
  while (visits.length < count) {
    const ref = journeyRefs.at(-1)
    timeMs -= (7 + Math.floor(getRandom() * 9)) * MINUTE_MS
    const activation = getRandom() < 0.14 && {
      type: 'activated',
      source: 'manual',
      notes: pickRandom(ACTIVATION_NOTES)
    }
    visits.push({
      ...createAutoVisit(`sample-${seed}-${visits.length}`, ref, timeMs),
      ...activation
    })

    const nextRefs = NEIGHBOUR_OFFSETS.map(offset => getOffsetRef(ref, offset)).filter(
      nextRef => parseReference(nextRef)?.status === 'valid' && !journeyRefs.includes(nextRef)
    )
    if (nextRefs.length > 0 && journeyRefs.length < JOURNEY_LENGTH) {
      journeyRefs.push(pickRandom(nextRefs))
    } else {
      journeyRefs = [pickRandom(listValidSquares()).ref]
      timeMs -= (24 + Math.floor(getRandom() * 24)) * HOUR_MS
    }
  }
  return visits.reverse()
}

function createAutoVisit(id, ref, timeMs) {
  const { lat, lon } = getSquareCentre(ref)
  return {
    id,
    ref,
    country: parseReference(ref).country,
    at: new Date(timeMs).toISOString(),
    type: 'visited',
    source: 'auto',
    lat: Number(lat.toFixed(6)),
    lon: Number(lon.toFixed(6)),
    accuracyM: 8,
    notes: ''
  }
}

import { measureBetween } from '../src/geo'

const FIX_INTERVAL_MS = 1000
const ROUTE_SPEED_MPS = 25
// A route plays faster than the speed it reports, so that a square takes under a minute.
const ROUTE_STEP_M = ROUTE_SPEED_MPS * 8

function* generateRouteFixes(waypoints) {
  const positions = waypoints.map(([lat, lon]) => ({ lat, lon }))
  for (let legIndex = 1; legIndex < positions.length; legIndex++) {
    const [from, to] = positions.slice(legIndex - 1)
    const { distanceM, bearingDeg } = measureBetween(from, to)
    for (let travelledM = 0; travelledM < distanceM; travelledM += ROUTE_STEP_M) {
      const fraction = travelledM / distanceM
      yield {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + (to.lon - from.lon) * fraction,
        headingDeg: bearingDeg,
        speedMps: ROUTE_SPEED_MPS
      }
    }
  }
  yield positions.at(-1)
}

/** Feeds the fake location service once a second, from a fixed position or along a route. */
export function startReceiver(location) {
  let currentFix = null
  let routeFixes = null
  let accuracyM = 6

  function emitNextFix() {
    currentFix = routeFixes?.next().value ?? currentFix
    if (currentFix) location.emitFix(currentFix, { ...currentFix, accuracyM })
  }

  setInterval(emitNextFix, FIX_INTERVAL_MS)

  return {
    /** A null `fix` is a loss of signal. */
    holdFix(fix) {
      currentFix = fix
      routeFixes = null
      accuracyM = fix?.accuracyM ?? accuracyM
      emitNextFix()
    },
    playRoute(waypoints) {
      routeFixes = generateRouteFixes(waypoints)
      emitNextFix()
    },
    getAccuracyM: () => accuracyM,
    setAccuracyM(nextAccuracyM) {
      accuracyM = nextAccuracyM
    }
  }
}

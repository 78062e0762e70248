import { selectVisits } from '../../src/store'
import { createManualClock } from '../../test/fakes/manualClock'
import { startRuntime } from '../../test/startRuntime'
import { parseRoute } from './parseRoute'

/**
 * Feeds a recorded route to the real runtime, with watching on, default settings and the clock
 * following the timestamps. Resolves to the visits that it logged.
 */
export async function replayRoute(csvText) {
  const fixes = parseRoute(csvText)
  const clock = createManualClock(fixes[0].timeMs)
  const { location, runtime, store } = await startRuntime({ isWatching: true, services: { clock } })

  for (const { timeMs, position, accuracyM } of fixes) {
    await clock.advanceTime(Math.max(0, timeMs - clock.getTimeMs()))
    // A timestamp earlier than the previous one moves the clock backwards.
    clock.setTimeMs(timeMs)
    location.emitFix(position, { accuracyM })
  }

  runtime.stop()
  return selectVisits(store.getState())
}

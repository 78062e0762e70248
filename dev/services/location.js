const RECEIVER_INTERVAL_SEC = 1
const DEFAULT_FIX_FIELDS = { accuracyM: 8, source: 'gps', headingDeg: null, speedMps: null }

/** A scripted receiver. As on a phone, it delivers only to a running watch, at its interval. */
export function createFakeLocation(clock) {
  let listeners = null
  let lastDeliveryMs = -Infinity

  function isFixDue() {
    const elapsedMs = Math.abs(clock.getTimeMs() - lastDeliveryMs)
    return (
      location.intervalSec === RECEIVER_INTERVAL_SEC || elapsedMs >= location.intervalSec * 1000
    )
  }

  const location = {
    /** The interval of the running watch, or null while GPS is off. */
    intervalSec: null,
    startCount: 0,
    /** The phone's location switch. A watch started while it is off fails and stays silent. */
    isEnabled: true,

    startWatch({ intervalSec, onFix, onError }) {
      listeners = location.isEnabled ? { onFix, onError } : null
      lastDeliveryMs = -Infinity
      location.intervalSec = intervalSec
      location.startCount++
      if (!location.isEnabled) onError({ reason: 'disabled' })
    },

    setIntervalSec(intervalSec) {
      if (location.intervalSec === null) return
      lastDeliveryMs = -Infinity
      location.intervalSec = intervalSec
    },

    stopWatch() {
      listeners = null
      location.intervalSec = null
    },

    emitFix({ lat, lon }, fixFields) {
      if (!listeners || !location.isEnabled || !isFixDue()) return
      lastDeliveryMs = clock.getTimeMs()
      const timestamp = new Date(lastDeliveryMs).toISOString()
      listeners.onFix({ lat, lon, timestamp, ...DEFAULT_FIX_FIELDS, ...fixFields })
    },

    /** Moves the phone's location switch. Switching it off ends a running watch with an error. */
    setEnabled(isEnabled) {
      location.isEnabled = isEnabled
      if (!isEnabled) location.emitError('disabled')
    },

    emitError(reason) {
      listeners?.onError({ reason })
    },

    /** Emits a fix now and after each second of durationSec. Needs a clock with advanceTime. */
    async emitFixes(position, { durationSec, ...fixFields }) {
      location.emitFix(position, fixFields)
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += RECEIVER_INTERVAL_SEC) {
        await clock.advanceTime(RECEIVER_INTERVAL_SEC * 1000)
        location.emitFix(position, fixFields)
      }
      await clock.advanceTime(0)
    }
  }

  return location
}

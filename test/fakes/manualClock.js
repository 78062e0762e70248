// Jest's fake timers replace the global setImmediate, but not this one.
import { setImmediate as flushPromises } from 'node:timers/promises'

const DEFAULT_START_TIME_MS = Date.parse('2027-01-06T14:05:00Z')

/** A clock service that moves only when told to. */
export function createManualClock(startTimeMs = DEFAULT_START_TIME_MS) {
  const timers = new Set()
  let elapsedMs = 0
  let wallClockOffsetMs = startTimeMs

  function findNextTimer(endMs) {
    return [...timers]
      .sort((first, second) => first.dueMs - second.dueMs)
      .find(timer => timer.dueMs <= endMs)
  }

  return {
    getTimeMs: () => wallClockOffsetMs + elapsedMs,

    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: elapsedMs + delayMs }
      timers.add(timer)
      return () => timers.delete(timer)
    },

    /** Runs the timers that fall due, in order, and the promise callbacks around each. */
    async advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs
      await flushPromises()
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer)
        elapsedMs = timer.dueMs
        timer.callback()
        await flushPromises()
      }
      elapsedMs = endMs
    },

    /** Changes the wall clock. As on a phone, running timers are not affected. */
    setTimeMs(timeMs) {
      wallClockOffsetMs = timeMs - elapsedMs
    }
  }
}

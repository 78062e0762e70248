export function createClockService() {
  return {
    /** Wall-clock time, which the user or the network can move in either direction. */
    getTimeMs() {
      return Date.now()
    },

    /** Returns a function that cancels the timer. */
    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs)
      return () => clearTimeout(timerId)
    }
  }
}

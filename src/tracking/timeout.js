/** Holds at most one pending timer of `clock`. */
export function createTimeout(clock) {
  let cancelPendingTimer = null

  function cancelTimer() {
    cancelPendingTimer?.()
    cancelPendingTimer = null
  }

  function restartTimer(callback, delayMs) {
    cancelTimer()
    cancelPendingTimer = clock.startTimer(callback, delayMs)
  }

  return { cancelTimer, restartTimer }
}

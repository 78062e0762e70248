// Every `clock` parameter is the clock service.

/** Returns an absolute difference, so that a clock set backwards still ends an interval. */
export function getElapsedMs(clock, sinceMs) {
  return Math.abs(clock.getTimeMs() - sinceMs)
}

export function yieldToEventLoop(clock) {
  return new Promise(resolve => clock.startTimer(resolve, 0))
}

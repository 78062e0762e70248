// Long CSV operations are generators that yield their progress (0 to 1) after each short step and
// return their result. The same generator can then run synchronously or between UI frames.
import { getElapsedMs, yieldToEventLoop } from '../../tools'

// The rest of a 16 ms frame is for the step that is running, garbage collection and a render.
const CHUNK_DURATION_MS = 5

export function runSteps(steps) {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}

/**
 * Runs `steps`, returning to the event loop every CHUNK_DURATION_MS. Resolves to their result, or
 * to null if `isCancelled()` becomes true first.
 */
export async function runStepsInChunks(steps, { clock, onProgress, isCancelled }) {
  while (!isCancelled?.()) {
    const step = runChunk(steps, clock)
    if (step.done) return step.value

    // Whole percentages, so that a caller renders at most 100 times.
    onProgress?.(Math.floor(step.value * 100) / 100)
    await yieldToEventLoop(clock)
  }
  return null
}

function runChunk(steps, clock) {
  const startMs = clock.getTimeMs()
  let step = steps.next()
  while (!step.done && getElapsedMs(clock, startMs) < CHUNK_DURATION_MS) {
    step = steps.next()
  }
  return step
}

import { runStepsInChunks } from './steps'

/** Ten steps that each take `stepDurationMs` on a clock whose timers fire at once. */
function createTimedSteps(stepDurationMs) {
  let timeMs = 0
  function* generateSteps() {
    for (let stepCount = 1; stepCount <= 10; stepCount++) {
      timeMs += stepDurationMs
      yield stepCount / 10
    }
    return 'result'
  }
  return {
    steps: generateSteps(),
    clock: { getTimeMs: () => timeMs, startTimer: jest.fn(callback => callback()) }
  }
}

describe('runStepsInChunks', () => {
  it('resolves to the result of the steps', async () => {
    const { steps, clock } = createTimedSteps(2)

    expect(await runStepsInChunks(steps, { clock })).toBe('result')
  })

  it.each([2, -2])(
    'yields to the event loop after 5 ms when a step moves the clock by %i ms',
    async stepDurationMs => {
      const { steps, clock } = createTimedSteps(stepDurationMs)

      await runStepsInChunks(steps, { clock })

      expect(clock.startTimer).toHaveBeenCalledTimes(3)
    }
  )

  it('reports progress once for each chunk', async () => {
    const { steps, clock } = createTimedSteps(2)
    const onProgress = jest.fn()

    await runStepsInChunks(steps, { clock, onProgress })

    expect(onProgress.mock.calls).toEqual([[0.3], [0.6], [0.9]])
  })

  it('resolves to null once cancelled', async () => {
    const { steps, clock } = createTimedSteps(2)
    const isCancelled = () => clock.getTimeMs() > 0

    expect(await runStepsInChunks(steps, { clock, isCancelled })).toBeNull()
  })
})

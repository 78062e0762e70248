import { restartRuntime, startRuntime } from '../../test/startRuntime'

describe('the background task schedule', () => {
  it('starts with the watch', async () => {
    const { backgroundTask } = await startRuntime({ isWatching: true })

    expect(backgroundTask.isScheduled).toBe(true)
  })

  it('ends when Stop is pressed with the screen locked', async () => {
    const { appState, backgroundTask, watchNotification } = await startRuntime({ isWatching: true })
    appState.setForeground(false)

    watchNotification.pressStop()

    expect(backgroundTask.isScheduled).toBe(false)
  })

  it('is not changed by a headless start', async () => {
    const app = await startRuntime({ isWatching: true })

    const { backgroundTask } = await restartRuntime(app, { isForeground: false })

    expect(backgroundTask.isScheduled).toBeNull()
  })
})

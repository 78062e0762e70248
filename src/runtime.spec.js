import { createFakeServices } from '../test/fakes'
import { startRuntime } from '../test/startRuntime'
import { createRuntime } from './runtime'

describe('createRuntime', () => {
  it('starts no watch until the stored data has loaded', async () => {
    const services = createFakeServices()
    services.storage.getAllKeys = () => new Promise(() => {})

    createRuntime(services)
    await services.clock.advanceTime(60_000)

    expect(services.location.startCount).toBe(0)
  })

  it('starts no watch when it is stopped while loading', async () => {
    const runtime = createRuntime(createFakeServices())

    runtime.stop()
    await runtime.ready

    expect(runtime.services.location.startCount).toBe(0)
  })

  it('switches GPS off when it is stopped', async () => {
    const { location, runtime } = await startRuntime({ isWatching: true })

    runtime.stop()

    expect(location.intervalSec).toBeNull()
  })

  it('deletes the exports cached by an earlier launch', async () => {
    const services = createFakeServices()
    services.files.cachedFilenames = ['squarewave-2027-01-05.csv']

    await createRuntime(services).ready

    expect(services.files.cachedFilenames).toEqual([])
  })
})

import { NativeModules } from 'react-native'

import { emitNativeEvent, runHeadlessTask, setAppState } from '../../test/native/nativeModules'
import { describePlatform } from '../../test/native/platforms'
import { createBackgroundTaskService } from './backgroundTask'

const { RNBackgroundFetch } = NativeModules
const EVENT = { taskId: 'fetch-1', timeout: false }
const TIMEOUT_EVENT = { taskId: 'fetch-1', timeout: true }

function createPendingPromise() {
  return new Promise(() => {})
}

it('schedules a task that survives termination and reboot', async () => {
  await createBackgroundTaskService().register(jest.fn())

  expect(RNBackgroundFetch.configure).toHaveBeenCalledWith({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true
  })
})

it('finishes the task after the callback', async () => {
  await createBackgroundTaskService().register(jest.fn())

  await emitNativeEvent('fetch', EVENT)

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1')
})

it('does not finish the task while the callback is running', async () => {
  await createBackgroundTaskService().register(createPendingPromise)

  await emitNativeEvent('fetch', EVENT)

  expect(RNBackgroundFetch.finish).not.toHaveBeenCalled()
})

it('finishes the task when the callback rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await createBackgroundTaskService().register(() => Promise.reject(new Error('Write failed')))

  await emitNativeEvent('fetch', EVENT)

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1')
})

it('finishes the task at once on a timeout', async () => {
  await createBackgroundTaskService().register(createPendingPromise)

  await emitNativeEvent('fetch', TIMEOUT_EVENT)

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1')
})

it('finishes a headless task at once on a timeout', async () => {
  createBackgroundTaskService()

  await runHeadlessTask('BackgroundFetch', TIMEOUT_EVENT)

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1')
})

it('runs a headless task that arrived before the callback was registered', async () => {
  const callback = jest.fn()
  const backgroundTask = createBackgroundTaskService()

  await Promise.all([runHeadlessTask('BackgroundFetch', EVENT), backgroundTask.register(callback)])

  expect(callback).toHaveBeenCalledTimes(1)
})

it('does not reject when Background App Refresh is off', async () => {
  RNBackgroundFetch.configure.mockRejectedValue(new Error('1'))

  await expect(createBackgroundTaskService().register(jest.fn())).resolves.toBeUndefined()
})

describePlatform('android', () => {
  it('schedules the task after a headless start only once the app opens', async () => {
    await setAppState('background')
    createBackgroundTaskService().register(jest.fn())
    await runHeadlessTask('BackgroundFetch', EVENT)
    expect(RNBackgroundFetch.configure).not.toHaveBeenCalled()

    await setAppState('active')

    expect(RNBackgroundFetch.configure).toHaveBeenCalledTimes(1)
  })
})

describePlatform('ios', () => {
  it('schedules the task in a background launch', async () => {
    await setAppState('background')

    await createBackgroundTaskService().register(jest.fn())

    expect(RNBackgroundFetch.configure).toHaveBeenCalledTimes(1)
  })
})

import { NativeModules } from 'react-native'

import { emitNativeEvent, runHeadlessTask } from '../../test/native/nativeModules'
import { createBackgroundTaskService } from './backgroundTask'

const { RNBackgroundFetch } = NativeModules
const EVENT = { taskId: 'fetch-1', timeout: false }
const TIMEOUT_EVENT = { taskId: 'fetch-1', timeout: true }

function scheduleTask(callback) {
  const backgroundTask = createBackgroundTaskService()
  backgroundTask.register(callback)
  return backgroundTask.setScheduled(true)
}

function createPendingPromise() {
  return new Promise(() => {})
}

it('schedules a task that survives termination and reboot', async () => {
  await scheduleTask(jest.fn())

  expect(RNBackgroundFetch.configure).toHaveBeenCalledWith({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true
  })
})

it('finishes the task after the callback', async () => {
  await scheduleTask(jest.fn())

  await emitNativeEvent('fetch', EVENT)

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1')
})

it('does not finish the task while the callback is running', async () => {
  await scheduleTask(createPendingPromise)

  await emitNativeEvent('fetch', EVENT)

  expect(RNBackgroundFetch.finish).not.toHaveBeenCalled()
})

it('finishes the task when the callback rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await scheduleTask(() => Promise.reject(new Error('Write failed')))

  await emitNativeEvent('fetch', EVENT)

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1')
})

it('finishes the task at once on a timeout', async () => {
  await scheduleTask(createPendingPromise)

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

it('cancels the schedule', async () => {
  await createBackgroundTaskService().setScheduled(false)

  expect(RNBackgroundFetch.stop).toHaveBeenCalledWith(null)
})

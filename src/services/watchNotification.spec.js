import { NativeModules } from 'react-native'

import {
  deviceState,
  flushPromises,
  runHeadlessTask,
  setAppState
} from '../../test/native/nativeModules'
import { describePlatform } from '../../test/native/platforms'
import { createNotificationEvents } from './notificationEvents'
import { createWatchNotificationService } from './watchNotification'

const { NotifeeApiModule } = NativeModules
const CONTENT = { title: 'SP28', body: 'Watching for new squares', stopLabel: 'Stop' }
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task'
const EVENT_TASK_NAME = 'app.notifee.notification-event'
const SERVICE_TYPE_LOCATION = 8

let watchNotification

beforeEach(() => {
  watchNotification = createWatchNotificationService(createNotificationEvents())
})

async function startRunner() {
  const onFinish = jest.fn()
  runHeadlessTask(SERVICE_TASK_NAME, { notification: {} }).then(onFinish)
  await flushPromises()
  return onFinish
}

describePlatform('android', () => {
  it('starts a location service whose notification has a Stop action', async () => {
    await watchNotification.start(CONTENT)

    expect(NotifeeApiModule.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'SP28',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [SERVICE_TYPE_LOCATION],
        actions: [{ title: 'Stop', pressAction: { id: 'stop' } }]
      }
    })
  })

  it('refuses to start from the background', async () => {
    await setAppState('background')

    await expect(watchNotification.start(CONTENT)).rejects.toThrow('granted and background')
  })

  it('refuses to start without location permission', async () => {
    deviceState.permissionResults.ACCESS_COARSE_LOCATION = 'denied'

    await expect(watchNotification.start(CONTENT)).rejects.toThrow('denied and active')
  })

  it('updates the notification under the same id', async () => {
    await watchNotification.start(CONTENT)

    await watchNotification.update({ ...CONTENT, title: 'SP37' })

    expect(NotifeeApiModule.displayNotification.mock.calls).toMatchObject([
      [{ id: 'watch', title: 'SP28' }],
      [{ id: 'watch', title: 'SP37' }]
    ])
  })

  it('ignores an update after a failed start', async () => {
    NotifeeApiModule.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'))
    await expect(watchNotification.start(CONTENT)).rejects.toThrow('Start not allowed')

    await watchNotification.update(CONTENT)

    expect(NotifeeApiModule.displayNotification).toHaveBeenCalledTimes(1)
  })

  it('stops a service whose start was still in progress', async () => {
    await Promise.all([watchNotification.start(CONTENT), watchNotification.stop()])

    expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(1)
  })

  it('keeps the runner pending while the service runs', async () => {
    await watchNotification.start(CONTENT)

    expect(await startRunner()).not.toHaveBeenCalled()
  })

  it('finishes the runner when the service is stopped', async () => {
    await watchNotification.start(CONTENT)
    const onFinish = await startRunner()

    await watchNotification.stop()
    await flushPromises()

    expect(onFinish).toHaveBeenCalled()
  })

  it('finishes a runner that Android starts after the stop', async () => {
    await watchNotification.start(CONTENT)
    await watchNotification.stop()

    expect(await startRunner()).toHaveBeenCalled()
  })

  it.each([
    ['the Stop action', { type: 2, detail: { pressAction: { id: 'stop' } } }, 1],
    ['a tap', { type: 1, detail: { pressAction: { id: 'default' } } }, 0],
    ['a delivery', { type: 3, detail: {} }, 0]
  ])('reports a stop only for the Stop action, given %s', async (description, event, callCount) => {
    const listener = jest.fn()
    watchNotification.subscribeToStop(listener)

    await runHeadlessTask(EVENT_TASK_NAME, event)

    expect(listener).toHaveBeenCalledTimes(callCount)
  })
})

describePlatform('ios', () => {
  it('displays no notification', async () => {
    await watchNotification.start(CONTENT)

    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled()
  })
})

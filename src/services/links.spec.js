import { emitNativeEvent, runHeadlessTask } from '../../test/native/nativeModules'
import { describePlatform } from '../../test/native/platforms'
import { createLinksService } from './links'
import { createNotificationEvents } from './notificationEvents'

const NOTIFICATION_EVENT_NAME = 'app.notifee.notification-event'
const PRESS_EVENT = { type: 1, detail: {} }
const DISMISS_EVENT = { type: 0, detail: {} }

function subscribeToOpenLive() {
  const listener = jest.fn()
  const unsubscribe = createLinksService(createNotificationEvents()).subscribeToOpenLive(listener)
  return { listener, unsubscribe }
}

it.each([
  ['the widget URL', 'url', { url: 'squarewave://live' }],
  ['a notification tap', NOTIFICATION_EVENT_NAME, PRESS_EVENT]
])('opens Live for %s', async (description, eventName, payload) => {
  const { listener } = subscribeToOpenLive()

  await emitNativeEvent(eventName, payload)

  expect(listener).toHaveBeenCalledTimes(1)
})

it.each([
  ['another URL', 'url', { url: 'squarewave://settings' }],
  ['a dismissed notification', NOTIFICATION_EVENT_NAME, DISMISS_EVENT]
])('ignores %s', async (description, eventName, payload) => {
  const { listener } = subscribeToOpenLive()

  await emitNativeEvent(eventName, payload)

  expect(listener).not.toHaveBeenCalled()
})

it('ignores both sources after unsubscribe', async () => {
  const { listener, unsubscribe } = subscribeToOpenLive()

  unsubscribe()
  await emitNativeEvent('url', { url: 'squarewave://live' })
  await emitNativeEvent(NOTIFICATION_EVENT_NAME, PRESS_EVENT)

  expect(listener).not.toHaveBeenCalled()
})

describePlatform('android', () => {
  it('opens Live for a tap that arrives as a background event', async () => {
    const { listener } = subscribeToOpenLive()

    await runHeadlessTask(NOTIFICATION_EVENT_NAME, PRESS_EVENT)

    expect(listener).toHaveBeenCalledTimes(1)
  })
})

import { NativeModules } from 'react-native'

import '../../test/native/nativeModules'
import { describePlatform } from '../../test/native/platforms'
import { i18n } from '../i18n'
import { createNotifierService } from './notifier'

const { NotifeeApiModule } = NativeModules
const CONTENT = { id: 'SP28', title: 'New square: SP28', body: 'West Midlands' }

async function showAlert(style) {
  await createNotifierService().showAlert({
    ...CONTENT,
    hasSound: true,
    hasVibration: true,
    ...style
  })
  return NotifeeApiModule.displayNotification.mock.lastCall[0]
}

/** Oldest first. On Android, date is the post time in epoch milliseconds, as a string. */
function createDisplayedAlerts(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `alert-${index}`,
    date: String(Date.UTC(2027, 0, 6, 14, index)),
    notification: { android: { asForegroundService: false } }
  }))
}

it('displays the title and body', async () => {
  expect(await showAlert()).toMatchObject(CONTENT)
})

it('rejects when the system refuses the notification', async () => {
  NotifeeApiModule.displayNotification.mockRejectedValue(new Error('Permission denied'))

  await expect(showAlert()).rejects.toThrow('Permission denied')
})

describePlatform('android', () => {
  describe.each([
    { channelId: 'soundAndVibration', hasSound: true, hasVibration: true, sound: 'default' },
    { channelId: 'sound', hasSound: true, hasVibration: false, sound: 'default' },
    { channelId: 'vibration', hasSound: false, hasVibration: true, sound: undefined },
    { channelId: 'silent', hasSound: false, hasVibration: false, sound: undefined }
  ])('the channel $channelId', ({ channelId, sound, ...style }) => {
    it('is used for its style of alert', async () => {
      expect((await showAlert(style)).android.channelId).toBe(channelId)
    })

    it('is created with that style', async () => {
      await showAlert(style)

      const [channel] = NotifeeApiModule.createChannel.mock.lastCall
      expect(channel).toMatchObject({ id: channelId, vibration: style.hasVibration })
      expect(channel.sound).toBe(sound)
    })

    it('has a name for the system settings', () => {
      expect(i18n.exists(`notifications.channels.${channelId}`)).toBe(true)
    })
  })

  it('opens the app on a tap', async () => {
    expect((await showAlert()).android.pressAction.launchActivity).toBe('default')
  })

  it('dismisses an alert by its id', async () => {
    await createNotifierService().dismissAlert('watch-stopped')

    const [cancelledIds] = NotifeeApiModule.cancelAllNotificationsWithIds.mock.lastCall
    expect(cancelledIds).toEqual(['watch-stopped'])
  })

  it('cancels the alerts that are older than the newest 20', async () => {
    NotifeeApiModule.getDisplayedNotifications.mockResolvedValue(createDisplayedAlerts(22))

    await showAlert()

    const [cancelledIds] = NotifeeApiModule.cancelAllNotificationsWithIds.mock.lastCall
    expect(cancelledIds).toEqual(['alert-1', 'alert-0'])
  })

  it('does not count the watch notification as an alert', async () => {
    NotifeeApiModule.getDisplayedNotifications.mockResolvedValue([
      { id: 'watch', date: '0', notification: { android: { asForegroundService: true } } },
      ...createDisplayedAlerts(20)
    ])

    await showAlert()

    expect(NotifeeApiModule.cancelAllNotificationsWithIds).not.toHaveBeenCalled()
  })
})

describePlatform('ios', () => {
  it.each([
    [true, 'default'],
    [false, undefined]
  ])('maps hasSound %s to the sound %s', async (hasSound, expected) => {
    expect((await showAlert({ hasSound })).ios.sound).toBe(expected)
  })

  it('marks the alert as time sensitive', async () => {
    expect((await showAlert()).ios.interruptionLevel).toBe('timeSensitive')
  })
})

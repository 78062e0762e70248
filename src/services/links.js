import { EventType } from '@notifee/react-native'
import { Linking } from 'react-native'

const LIVE_URL = 'squarewave://live'

/** A cold start opens on Live already, so the initial URL and notification are not read. */
export function createLinksService(notificationEvents) {
  return {
    subscribeToOpenLive(listener) {
      const urlSubscription = Linking.addEventListener('url', ({ url }) => {
        if (url === LIVE_URL) listener()
      })
      const unsubscribeFromEvents = notificationEvents.subscribe(({ type }) => {
        if (type === EventType.PRESS) listener()
      })

      return () => {
        urlSubscription.remove()
        unsubscribeFromEvents()
      }
    }
  }
}

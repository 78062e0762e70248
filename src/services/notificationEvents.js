import notifee from '@notifee/react-native'

/** Merges Notifee's foreground events with its background events, which allow only one handler. */
export function createNotificationEvents() {
  const listeners = new Set()

  // Android keeps the process running until the background handler's promise settles.
  async function dispatchEvent(event) {
    await Promise.all([...listeners].map(listener => listener(event)))
  }

  notifee.onForegroundEvent(dispatchEvent)
  notifee.onBackgroundEvent(dispatchEvent)

  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    }
  }
}

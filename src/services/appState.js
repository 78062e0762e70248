import { AppState } from 'react-native'

// iOS is 'inactive' while still on screen: under a permission dialog or Control Centre.
const FOREGROUND_STATES = ['active', 'inactive']

export function createAppStateService() {
  function isForeground() {
    return FOREGROUND_STATES.includes(AppState.currentState)
  }

  function subscribe(listener) {
    let wasForeground = isForeground()
    const subscription = AppState.addEventListener('change', state => {
      const isNowForeground = FOREGROUND_STATES.includes(state)
      if (isNowForeground === wasForeground) return
      wasForeground = isNowForeground
      listener(isNowForeground)
    })
    return () => subscription.remove()
  }

  return { isForeground, subscribe }
}

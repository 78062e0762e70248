import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled`, Android's back button calls the memoised `onBack` instead of navigating. */
export function useAndroidBack(isEnabled, onBack) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android'

  useEffect(() => {
    if (!isActive) return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [isActive, onBack])
}

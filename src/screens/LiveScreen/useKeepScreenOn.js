import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { useServices, useSetting } from '../hooks'

export function useKeepScreenOn() {
  const { keepAwake } = useServices()
  const isFocused = useIsFocused()
  const isEnabled = useSetting('keepScreenOn') && isFocused

  useEffect(() => {
    if (!isEnabled) return undefined
    keepAwake.setEnabled(true)
    return () => keepAwake.setEnabled(false)
  }, [isEnabled, keepAwake])
}

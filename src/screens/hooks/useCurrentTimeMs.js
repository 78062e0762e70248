import { useIsFocused } from '@react-navigation/native'
import { useEffect, useReducer } from 'react'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '../../store'
import { useServices } from './useServices'

/** Returns the clock's time, and renders again every `intervalMs` while the screen is visible. */
export function useCurrentTimeMs(intervalMs) {
  const { clock } = useServices()
  const isFocused = useIsFocused()
  const isForeground = useSelector(selectIsForeground)
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0)

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined
    const intervalId = setInterval(requestRender, intervalMs)
    return () => clearInterval(intervalId)
  }, [intervalMs, isFocused, isForeground])

  return clock.getTimeMs()
}

import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

/**
 * `useSelector`, except that the value is frozen while the screen is hidden. Tabs and covered
 * screens stay mounted, and would otherwise render again for every fix and every saved visit.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused()
  return useSelector(selector, (previous, next) => !isFocused || previous === next)
}

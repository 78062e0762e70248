import { useSafeAreaFrame } from 'react-native-safe-area-context'

export function useIsLandscape() {
  const { width, height } = useSafeAreaFrame()
  return width > height
}

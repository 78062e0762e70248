import { useTheme } from 'react-native-paper'

/** Returns `{ background, foreground }` for each log state, in the order of the legend. */
export function useStateColors() {
  const { colors } = useTheme()
  return {
    activated: { background: colors.activated, foreground: colors.onAccent },
    visited: { background: colors.visited, foreground: colors.onVisited },
    needed: { background: colors.needed, foreground: colors.onNeutral }
  }
}

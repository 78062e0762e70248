import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { DARK_COLORS, LIGHT_COLORS } from './colors'
import { FONTS } from './fonts'

function createTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {
      ...baseTheme.colors,
      ...colors,
      // The palette has one hue, so Material's secondary and tertiary roles repeat the primary one.
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.onPrimaryContainer,
      surface: colors.background,
      onBackground: colors.onSurface,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card
      }
    },
    tones: {
      valid: { background: colors.valid, foreground: colors.onValid },
      sea: { background: colors.sea, foreground: colors.onSea },
      notice: { background: colors.notice, foreground: colors.onNotice },
      neutral: { background: colors.neutral, foreground: colors.onNeutral },
      error: { background: colors.errorContainer, foreground: colors.onErrorContainer }
    }
  }
}

export const THEMES = {
  light: createTheme(MD3LightTheme, LIGHT_COLORS),
  dark: createTheme(MD3DarkTheme, DARK_COLORS)
}

import { configureFonts } from 'react-native-paper'

// Each name is both the file's name in assets/fonts (Android) and its PostScript name (iOS).
export const FONT_FAMILIES = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  mono: 'RobotoMono-Bold',
  slab: 'RobotoSlab-Medium',
  slabBlack: 'RobotoSlab-Black'
}

const { regular, medium, mono, slab, slabBlack } = FONT_FAMILIES

function createFont(fontFamily, fontSize, lineHeight) {
  // A family holds one weight, and any other fontWeight makes Android fall back to the system font.
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 }
}

export const FONTS = configureFonts({
  config: {
    default: { fontFamily: regular, fontWeight: 'normal', letterSpacing: 0 },
    displayLarge: createFont(regular, 56, 64),
    displayMedium: createFont(regular, 44, 52),
    displaySmall: createFont(regular, 36, 44),
    headlineLarge: createFont(slabBlack, 30, 36),
    headlineMedium: createFont(slabBlack, 28, 34),
    headlineSmall: createFont(slab, 22, 28),
    titleLarge: createFont(slab, 20, 26),
    titleMedium: createFont(medium, 16, 22),
    titleSmall: createFont(medium, 14, 20),
    labelLarge: createFont(medium, 15, 20),
    labelMedium: createFont(medium, 13, 18),
    labelSmall: createFont(medium, 11, 16),
    bodyLarge: createFont(regular, 16, 23),
    bodyMedium: createFont(regular, 14, 20),
    bodySmall: createFont(regular, 13, 18),
    appBarTitle: createFont(slabBlack, 22, 28),
    sectionHeading: createFont(slab, 17, 24),
    monoLarge: createFont(mono, 20, 26),
    monoMedium: createFont(mono, 14, 20)
  }
})

import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { THEMES } from './themes'

const WCAG_AA_CONTRAST = 4.5

const PAGE_TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'error']
const TEXT_ROLES_BY_BACKGROUND = {
  background: [...PAGE_TEXT_ROLES, 'stale', 'onNotice'],
  surfaceVariant: PAGE_TEXT_ROLES,
  card: PAGE_TEXT_ROLES,
  appBar: ['onAppBar', 'onAppBarVariant'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer'],
  errorContainer: ['onErrorContainer'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
  accent: ['onAccent'],
  valid: ['onValid'],
  sea: ['onSea'],
  notice: ['onNotice'],
  neutral: ['onNeutral'],
  mapLand: ['onSurface', 'onSurfaceVariant'],
  mapSea: ['onSurface', 'onSurfaceVariant']
}
const ROLE_PAIRS = Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(([backgroundRole, textRoles]) =>
  textRoles.map(textRole => [textRole, backgroundRole])
)

// WCAG 2.2, "relative luminance".
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', MD3LightTheme],
  ['dark', MD3DarkTheme]
])('the %s theme', (themeName, paperTheme) => {
  const { colors } = THEMES[themeName]

  it.each(ROLE_PAIRS)('meets WCAG AA with %s on %s', (textRole, backgroundRole) => {
    expect(getContrast(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST
    )
  })

  it('keeps only black from the default palette of Paper', () => {
    const inheritedRoles = Object.keys(paperTheme.colors).filter(
      role => colors[role] === paperTheme.colors[role]
    )

    expect(inheritedRoles).toEqual(['shadow', 'scrim'])
  })
})

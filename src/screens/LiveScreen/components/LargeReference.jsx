import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { FONT_FAMILIES, useStyles } from '../../../styles'
import { formatPhonetic } from '../../../tools'
import { Icon, useLayoutSize } from '../../../ui'

const PLACEHOLDER_ICONS = { roi: 'flag-outline', outside: 'earth', nofix: 'satellite-variant' }

// The size of a four-character reference, as multiples of its font size.
const HEIGHT_EM = 1.08
const WIDTH_EM = 2.4

/** The reference of `square`, or an icon if it has none, as large as its parent has room for. */
export function LargeReference({ square, isStale, minFontSize, maxFontSize }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const [size, handleLayout] = useLayoutSize()
  const fontSize = size ? Math.min(size.height / HEIGHT_EM, size.width / WIDTH_EM) : minFontSize
  const heightLimits = { height: minFontSize * HEIGHT_EM, maxHeight: maxFontSize * HEIGHT_EM }
  const lineHeight = fontSize * HEIGHT_EM
  // `size` is rounded up, so without minHeight the box could be too short for the line.
  const textSize = { fontSize, lineHeight, minHeight: lineHeight, letterSpacing: fontSize * -0.03 }

  return (
    <View style={[styles.root, heightLimits]} onLayout={handleLayout}>
      {square?.ref ? (
        <Text
          role="heading"
          aria-label={formatPhonetic(square.ref)}
          allowFontScaling={false}
          style={[styles.reference, textSize, isStale && styles.stale]}
        >
          {square.ref}
        </Text>
      ) : (
        <Icon
          name={PLACEHOLDER_ICONS[square?.status ?? 'nofix']}
          size={fontSize * 0.7}
          color={colors.stale}
        />
      )}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    reference: { fontFamily: FONT_FAMILIES.mono },
    stale: { color: colors.stale }
  })
}

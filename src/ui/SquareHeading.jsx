import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { FONT_FAMILIES, MAX_BAR_FONT_SCALE, SPACE } from '../styles'
import { formatPhonetic } from '../tools'
import { SecondaryText } from './SecondaryText'
import { StatusBadge } from './StatusBadge'

/** A square's reference and status, above a `title` (usually its region) and a `caption`. */
export function SquareHeading({ square, title, caption }) {
  return (
    <View style={styles.root}>
      <View style={styles.row}>
        <Text
          role="heading"
          aria-label={formatPhonetic(square.ref)}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.reference}
        >
          {square.ref}
        </Text>
        {/* The status of a British square over Northern Ireland is 'sea', which would mislead. */}
        {!square.irishGridRef && <StatusBadge status={square.status} />}
      </View>
      <Text variant="titleLarge">{title}</Text>
      {caption ? <SecondaryText variant="bodyLarge">{caption}</SecondaryText> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { paddingHorizontal: SPACE * 2, paddingTop: SPACE * 1.5, paddingBottom: SPACE * 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE
  },
  reference: { fontFamily: FONT_FAMILIES.mono, fontSize: 48, lineHeight: 58, letterSpacing: -1 }
})

import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { MAX_BAR_FONT_SCALE, SPACE, useStyles } from '../styles'
import { formatCount } from '../tools'
import { SecondaryText } from './SecondaryText'

/** @param {{ count: number, label: string }[]} props.totals shown side by side */
export function Totals({ totals }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.root}>
      {totals.map(({ count, label }, index) => (
        <View key={label} accessible style={[styles.total, index > 0 && styles.divided]}>
          <Text
            variant="headlineMedium"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.count}
          >
            {formatCount(count)}
          </Text>
          <SecondaryText variant="bodySmall" style={styles.label}>
            {label}
          </SecondaryText>
        </View>
      ))}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { flexDirection: 'row', paddingVertical: SPACE * 1.5 },
    total: { flex: 1, alignItems: 'center', paddingHorizontal: SPACE / 4 },
    divided: { borderLeftWidth: 1, borderColor: colors.outlineVariant },
    count: { color: colors.primary },
    label: { maxWidth: '100%', textAlign: 'center' }
  })
}

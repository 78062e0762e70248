import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { FONT_FAMILIES, MAX_BAR_FONT_SCALE, SPACE, useStyles } from '../../../styles'
import { formatCount } from '../../../tools'
import { SecondaryText } from '../../../ui'
import { useStateColors } from '../useStateColors'
import { CountsBar } from './CountsBar'

// Rounds down, so that 100% always means that every square is logged.
function formatPercentage(loggedCount, totalCount) {
  const percentage = Math.floor((100 * loggedCount) / totalCount)
  return percentage === 0 && loggedCount > 0 ? '<1' : String(percentage)
}

export function ProgressSummary({ counts }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const stateColors = useStateColors()
  const { loggedCount, activatedCount, totalCount } = counts
  const countByState = {
    activated: activatedCount,
    visited: loggedCount - activatedCount,
    needed: totalCount - loggedCount
  }
  return (
    <View style={styles.root}>
      <View accessible style={styles.headline}>
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.loggedCount}>
          {formatCount(loggedCount)}
        </Text>
        <SecondaryText
          variant="bodyLarge"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.total}
        >
          {t('progress.ofTotal', { total: formatCount(totalCount) })}
        </SecondaryText>
        <Text variant="monoLarge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('progress.percentage', { percentage: formatPercentage(loggedCount, totalCount) })}
        </Text>
      </View>
      <CountsBar counts={counts} />
      <View style={styles.legend}>
        {Object.entries(stateColors).map(([state, { background }]) => (
          <View key={state} accessible style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: background }]} />
            <SecondaryText variant="bodySmall">
              <Text variant="labelMedium">{formatCount(countByState[state])}</Text>{' '}
              {t(`progress.state.${state}`)}
            </SecondaryText>
          </View>
        ))}
      </View>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { gap: SPACE * 1.25, padding: SPACE * 2 },
    headline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE },
    loggedCount: {
      fontFamily: FONT_FAMILIES.slabBlack,
      fontSize: 44,
      lineHeight: 52,
      color: colors.primary
    },
    total: { flex: 1 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE * 1.5, rowGap: SPACE / 2 },
    legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACE * 0.75 },
    swatch: { width: SPACE * 1.5, height: SPACE * 1.5, borderRadius: SPACE * 0.375 }
  })
}

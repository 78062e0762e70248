import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE, useStyles } from '../../../styles'

export function StepIndicator({ stepIndex, stepCount }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View
      accessible
      role="img"
      aria-label={t('firstRun.stepLabel', { number: stepIndex + 1, total: stepCount })}
      style={styles.root}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { flexDirection: 'row', gap: SPACE * 0.75, paddingTop: SPACE },
    dot: {
      width: SPACE,
      height: SPACE,
      borderRadius: SPACE / 2,
      backgroundColor: colors.outline,
      opacity: 0.5
    },
    currentDot: { width: SPACE * 3, backgroundColor: colors.primary, opacity: 1 }
  })
}

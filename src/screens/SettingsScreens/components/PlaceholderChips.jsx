import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { MIN_TOUCH_SIZE, SPACE, useStyles } from '../../../styles'
import { SUMMARY_PLACEHOLDERS } from '../../../tools'

/** A chip is disabled when its placeholder is longer than `remainingLength`. */
export function PlaceholderChips({ remainingLength, onInsert }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.root}>
      {SUMMARY_PLACEHOLDERS.map(name => {
        const placeholder = `{${name}}`
        const isDisabled = placeholder.length > remainingLength
        return (
          <TouchableRipple
            key={name}
            role="button"
            aria-label={t('settings.summary.addPlaceholder', { name })}
            borderless
            disabled={isDisabled}
            onPress={() => onInsert(placeholder)}
            style={[styles.chip, isDisabled && styles.disabled]}
          >
            <Text variant="monoMedium" style={styles.label}>
              {placeholder}
            </Text>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACE,
      paddingHorizontal: SPACE * 2,
      paddingTop: SPACE / 2
    },
    chip: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACE * 1.5,
      borderRadius: SPACE * 1.5,
      backgroundColor: colors.primaryContainer
    },
    label: { color: colors.onPrimaryContainer },
    disabled: { opacity: 0.4 }
  })
}

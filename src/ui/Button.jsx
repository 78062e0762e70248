import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'

import { MIN_TOUCH_SIZE, SPACE } from '../styles'
import { Icon } from './Icon'

const BUTTON_ICON_SIZE = 20
const MAX_LABEL_FONT_SCALE = 1.6

/**
 * Unlike Paper's Button, this one wraps a long or enlarged label instead of truncating it.
 *
 * @param {'primary' | 'tonal' | 'text' | 'danger'} props.variant
 */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  onPress,
  style
}) {
  const { colors } = useTheme()
  const { backgroundColor, color } = getButtonColors(colors, variant, isDisabled)
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      borderless
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.root, { backgroundColor }, style]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={color} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} size={BUTTON_ICON_SIZE} color={color} />}
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

function getButtonColors(colors, variant, isDisabled) {
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    text: { color: colors.primary },
    danger: { color: colors.error }
  }[variant]
  if (!isDisabled) return { backgroundColor, color }
  return {
    backgroundColor: backgroundColor && colors.surfaceDisabled,
    color: colors.onSurfaceDisabled
  }
}

const styles = StyleSheet.create({
  root: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    borderRadius: SPACE * 4,
    justifyContent: 'center'
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE * 0.75,
    paddingHorizontal: SPACE * 1.25,
    paddingVertical: SPACE
  },
  label: { flexShrink: 1, textAlign: 'center' }
})

import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'

import { SPACE, useStyles } from '../styles'
import { Icon } from './Icon'
import { SecondaryText } from './SecondaryText'

/**
 * A flat row with a divider. It starts with `icon` or any `leading` element, and is a button when
 * it has `onPress`. `children` follow `description`. Further props (`role`, `aria-*`) go to the
 * root view.
 */
export function ListRow({
  icon,
  leading,
  title,
  spokenTitle,
  description,
  trailing,
  hasChevron = false,
  isDanger = false,
  isDisabled = false,
  maxFontScale,
  onPress,
  children,
  ...rootProps
}) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const content = (
    <View style={[styles.content, isDisabled && styles.disabled]}>
      {icon ? <Icon name={icon} color={isDanger ? colors.error : undefined} /> : leading}
      <View style={styles.texts}>
        <Text
          variant="titleMedium"
          aria-label={spokenTitle}
          maxFontSizeMultiplier={maxFontScale}
          style={isDanger && styles.danger}
        >
          {title}
        </Text>
        {description ? (
          <SecondaryText maxFontSizeMultiplier={maxFontScale}>{description}</SecondaryText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  )

  if (!onPress) {
    return (
      <View style={styles.root} {...rootProps}>
        {content}
      </View>
    )
  }
  return (
    <TouchableRipple
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={styles.root}
      {...rootProps}
    >
      {content}
    </TouchableRipple>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { borderBottomWidth: 1, borderColor: colors.outlineVariant },
    content: {
      minHeight: SPACE * 7,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE * 2,
      paddingHorizontal: SPACE * 2
    },
    texts: { flex: 1, paddingVertical: SPACE * 1.25 },
    danger: { color: colors.error },
    disabled: { opacity: 0.5 }
  })
}

import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { SPACE, useStyles } from '../styles'

/** A field's border and visible label. `children` supply the accessible name. */
export function FieldOutline({ label, isFocused = false, isInvalid, isInDialog, style, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.root, style]}>
      <View style={[styles.border, isFocused && styles.focused, isInvalid && styles.invalid]} />
      {children}
      <Text
        aria-hidden
        variant="bodySmall"
        numberOfLines={1}
        style={[
          styles.label,
          isInDialog && styles.dialogLabel,
          isFocused && styles.focusedLabel,
          isInvalid && styles.invalidLabel
        ]}
      >
        {label}
      </Text>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { marginTop: SPACE * 1.5 },
    // A separate view, so that a thicker border does not move the content.
    border: {
      position: 'absolute',
      inset: 0,
      borderRadius: SPACE,
      borderWidth: 1,
      borderColor: colors.outline
    },
    focused: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderWidth: 2, borderColor: colors.error },
    label: {
      position: 'absolute',
      top: 0,
      left: SPACE,
      transform: [{ translateY: '-50%' }],
      paddingHorizontal: SPACE / 2,
      backgroundColor: colors.background,
      color: colors.onSurfaceVariant,
      pointerEvents: 'none'
    },
    dialogLabel: { backgroundColor: colors.card },
    focusedLabel: { color: colors.primary },
    invalidLabel: { color: colors.error }
  })
}

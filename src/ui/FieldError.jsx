import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { SPACE, useStyles } from '../styles'
import { Icon } from './Icon'

const ERROR_ICON_SIZE = 20

export function FieldError({ message }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return (
    <View role="alert" accessible style={styles.root}>
      <Icon name="alert-circle-outline" size={ERROR_ICON_SIZE} color={colors.error} />
      <Text variant="bodyMedium" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { flexDirection: 'row', gap: SPACE, paddingTop: SPACE },
    message: { flex: 1, color: colors.error }
  })
}

import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { SPACE } from '../styles'
import { Icon } from './Icon'
import { SecondaryText } from './SecondaryText'

/**
 * A centred message that fills its parent. `children` are the Buttons that say what to do next.
 * `tone`, which is optional, is one of Badge's and colours the icon.
 */
export function EmptyState({ icon, tone, title, body, children }) {
  const { colors, tones } = useTheme()
  const { background, foreground } = tones[tone] ?? {
    background: colors.primaryContainer,
    foreground: colors.onPrimaryContainer
  }
  return (
    <View style={styles.root}>
      <View style={[styles.iconTile, { backgroundColor: background }]}>
        <Icon name={icon} size={SPACE * 5} color={foreground} />
      </View>
      <Text role="heading" variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.text}>
        {body}
      </SecondaryText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  root: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE,
    padding: SPACE * 3
  },
  iconTile: {
    marginBottom: SPACE,
    padding: SPACE * 2,
    borderRadius: SPACE * 2.5
  },
  text: { maxWidth: SPACE * 45, textAlign: 'center' },
  actions: { width: '100%', maxWidth: SPACE * 36, gap: SPACE, marginTop: SPACE * 2 }
})

import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { SPACE } from '../styles'
import { Icon } from './Icon'

/** @param {'valid' | 'sea' | 'notice' | 'neutral' | 'error'} props.tone */
export function Badge({ icon, label, tone = 'neutral' }) {
  const { background, foreground } = useTheme().tones[tone]
  return (
    <View style={[styles.root, { backgroundColor: background }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="titleSmall" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: {
    minHeight: SPACE * 3.75,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE * 0.75,
    paddingLeft: SPACE,
    paddingRight: SPACE * 1.5,
    borderRadius: SPACE * 3
  },
  label: { flexShrink: 1 }
})

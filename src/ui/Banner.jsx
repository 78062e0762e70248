import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'

import { MIN_TOUCH_SIZE, SPACE } from '../styles'
import { spellReferences } from '../tools'
import { Icon } from './Icon'

/** @param {{ label: string, onPress: Function }[]} props.actions */
export function Banner({ icon, title, body, tone = 'notice', actions = [] }) {
  const { background, foreground: color } = useTheme().tones[tone]
  return (
    <View style={[styles.root, { backgroundColor: background }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View role="alert" accessible aria-label={spellReferences(`${title}. ${body}`)}>
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
          <Text variant="bodyMedium" style={{ color }}>
            {body}
          </Text>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <TouchableRipple
                key={label}
                role="button"
                borderless
                onPress={onPress}
                style={styles.action}
              >
                <Text variant="titleSmall" style={[styles.actionLabel, { color }]}>
                  {label}
                </Text>
              </TouchableRipple>
            ))}
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    gap: SPACE * 1.5,
    paddingHorizontal: SPACE * 2,
    paddingVertical: SPACE * 1.5
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACE,
    marginBottom: -SPACE * 1.5
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE,
    borderRadius: SPACE
  },
  actionLabel: { textDecorationLine: 'underline' }
})

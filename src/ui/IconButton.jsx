import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { MIN_TOUCH_SIZE } from '../styles'
import { Icon } from './Icon'

export function IconButton({ icon, label, color, isDisabled = false, onPress }) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.root, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  root: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center'
  },
  disabled: { opacity: 0.4 }
})

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { useTheme } from 'react-native-paper'

import { ICON_SIZE } from '../styles'

/** A decorative Material Design icon. The text beside it carries the meaning for screen readers. */
export function Icon({ name, size = ICON_SIZE, color }) {
  const { colors } = useTheme()
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      aria-hidden
    />
  )
}

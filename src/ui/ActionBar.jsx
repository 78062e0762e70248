import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACE, useStyles } from '../styles'
import { Button } from './Button'

/** The bar of ActionButtons at the foot of a screen. Buttons that do not fit wrap to a new row. */
export function ActionBar({ edges = ['left', 'right', 'bottom'], children }) {
  const styles = useStyles(createStyles)
  return (
    <SafeAreaView edges={edges} style={styles.root}>
      <View style={styles.buttons}>{children}</View>
    </SafeAreaView>
  )
}

/** Takes Button's props. `weight` is its share of the row's spare width. */
export function ActionButton({ weight = 1, minWidth = MIN_TOUCH_SIZE, ...buttonProps }) {
  const styles = useStyles(createStyles)
  return <Button {...buttonProps} style={[styles.button, { flexGrow: weight, minWidth }]} />
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { backgroundColor: colors.surfaceVariant },
    buttons: {
      ...CONTENT_COLUMN,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACE,
      padding: SPACE * 1.5
    },
    button: { minHeight: SPACE * 6.5 }
  })
}

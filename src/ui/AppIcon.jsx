import { StyleSheet, View } from 'react-native'

import { SPACE, useStyles } from '../styles'
import { Logo } from './Logo'

export function AppIcon() {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.root}>
      <Logo size={SPACE * 6} />
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { padding: SPACE * 1.5, borderRadius: SPACE * 2.5, backgroundColor: colors.appBar }
  })
}

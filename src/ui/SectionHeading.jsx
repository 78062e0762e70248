import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { SPACE, useStyles } from '../styles'

export function SectionHeading({ children }) {
  const styles = useStyles(createStyles)
  return (
    <Text role="heading" variant="sectionHeading" style={styles.root}>
      {children}
    </Text>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      paddingHorizontal: SPACE * 2,
      paddingTop: SPACE * 2.5,
      paddingBottom: SPACE / 2,
      color: colors.primary
    }
  })
}

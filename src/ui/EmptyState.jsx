import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { SPACE, useStyles } from '../styles'
import { Icon } from './Icon'
import { SecondaryText } from './SecondaryText'

/** A centred message that fills its parent. `children` are the Buttons that say what to do next. */
export function EmptyState({ icon, title, body, children }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <View style={styles.root}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={SPACE * 5} color={colors.onPrimaryContainer} />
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

function createStyles({ colors }) {
  return StyleSheet.create({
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
      borderRadius: SPACE * 2.5,
      backgroundColor: colors.primaryContainer
    },
    text: { maxWidth: SPACE * 45, textAlign: 'center' },
    actions: { width: '100%', maxWidth: SPACE * 36, gap: SPACE, marginTop: SPACE * 2 }
  })
}

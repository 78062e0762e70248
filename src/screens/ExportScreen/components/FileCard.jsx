import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { SPACE, useStyles } from '../../../styles'
import { Icon, SecondaryText } from '../../../ui'

export function FileCard({ filename }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View accessible style={styles.root}>
      <Icon name="file-table-outline" size={SPACE * 4} color={colors.primary} />
      <View style={styles.texts}>
        <Text variant="titleSmall">{filename}</Text>
        <SecondaryText>{t('csvExport.fileContents')}</SecondaryText>
      </View>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE,
      marginTop: SPACE * 2,
      marginHorizontal: SPACE * 2,
      padding: SPACE * 1.5,
      borderRadius: SPACE * 1.5,
      backgroundColor: colors.surfaceVariant
    },
    texts: { flex: 1 }
  })
}

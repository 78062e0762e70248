import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { SPACE } from '../../../styles'
import { formatUtcDate } from '../../../tools'
import { Badge, SecondaryText } from '../../../ui'
import { useSetting } from '../../hooks'

export function BackupStatus() {
  const { t } = useTranslation()
  const lastExportAt = useSetting('lastExportAt')
  return (
    <View style={styles.root}>
      <Text role="heading" variant="headlineSmall">
        {t('csvExport.backup.title')}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.body}>
        {t('csvExport.backup.body')}
      </SecondaryText>
      {lastExportAt === null ? (
        <Badge tone="notice" icon="shield-alert-outline" label={t('csvExport.backup.never')} />
      ) : (
        <Badge
          tone="valid"
          icon="shield-check-outline"
          label={t('csvExport.backup.last', { date: formatUtcDate(lastExportAt) })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  root: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE * 2,
    paddingTop: SPACE * 3,
    paddingBottom: SPACE / 2
  },
  body: { marginTop: SPACE / 2, marginBottom: SPACE * 1.5 }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../../styles'
import { EmptyState, ListRow, SectionHeading } from '../../../ui'
import { ScreenScrollView } from '../../components'

const ICON_BY_TOPIC = {
  backup: 'backup-restore',
  spreadsheet: 'table-large',
  duplicates: 'content-duplicate'
}

export function ImportIntroduction() {
  const { t } = useTranslation()
  return (
    <ScreenScrollView>
      <View style={styles.hero}>
        <EmptyState
          icon="tray-arrow-down"
          title={t('csvImport.choose.title')}
          body={t('csvImport.choose.body')}
        />
      </View>
      <SectionHeading>{t('csvImport.choose.heading')}</SectionHeading>
      {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`csvImport.choose.topics.${topic}.title`)}
          description={t(`csvImport.choose.topics.${topic}.description`)}
        />
      ))}
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACE * 2 }
})

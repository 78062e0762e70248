import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { version } from '../../../../app.json'
import { SPACE } from '../../../styles'
import { AppIcon, ListRow, SecondaryText, SectionHeading } from '../../../ui'
import { Screen, ScreenScrollView, StackHeader } from '../../components'

const PRIVACY_ICONS = { offline: 'cloud-off-outline', backup: 'export-variant' }
const CREDIT_NAMES = ['os', 'osni', 'osm', 'geonames', 'wavelog']

export function AboutScreen() {
  const { t } = useTranslation()
  // The page holds no control, so tabIndex lets a hardware keyboard scroll it.
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <ScreenScrollView tabIndex={0}>
        <View style={styles.identity}>
          <AppIcon />
          <Text variant="headlineMedium" style={styles.centred}>
            {t('common.appName')}
          </Text>
          <SecondaryText variant="monoMedium">
            {t('settings.about.version', { version })}
          </SecondaryText>
          <Text variant="bodyLarge" style={styles.centred}>
            {t('settings.about.tagline')}
          </Text>
          <SecondaryText style={styles.centred}>{t('settings.about.affiliation')}</SecondaryText>
        </View>

        <SectionHeading>{t('settings.about.privacyHeading')}</SectionHeading>
        {Object.entries(PRIVACY_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.about.privacy.${name}.title`)}
            description={t(`settings.about.privacy.${name}.body`)}
          />
        ))}

        <SectionHeading>{t('settings.about.creditsHeading')}</SectionHeading>
        {CREDIT_NAMES.map(name => (
          <ListRow
            key={name}
            title={t(`settings.about.credits.${name}.title`)}
            description={t(`settings.about.credits.${name}.body`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: SPACE,
    paddingHorizontal: SPACE * 2,
    paddingTop: SPACE * 3
  },
  centred: { textAlign: 'center' }
})

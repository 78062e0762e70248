import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { INTERVAL_OPTIONS_SEC, selectPermissions } from '../../../store'
import { formatUtcDate } from '../../../tools'
import { ListRow, SecondaryText, SectionHeading } from '../../../ui'
import { Screen, ScreenScrollView, StackHeader } from '../../components'
import { useSetting } from '../../hooks'
import { AlertSettings } from '../components/AlertSettings'
import { ClearAllSetting } from '../components/ClearAllSetting'
import { DamagedDataBanner } from '../components/DamagedDataBanner'
import { DwellSetting } from '../components/DwellSetting'
import { SettingChoice } from '../components/SettingChoice'
import { SettingSwitch } from '../components/SettingSwitch'
import { useSummaryPreview } from '../useSummaryPreview'

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const summaryPreview = useSummaryPreview()
  const lastExportAt = useSetting('lastExportAt')
  const permissions = useSelector(selectPermissions)
  const missingPermissionCount = Object.values(permissions).filter(
    status => status !== 'granted'
  ).length
  const exportDescription = lastExportAt
    ? t('csvExport.backup.last', { date: formatUtcDate(lastExportAt) })
    : t('csvExport.backup.never')

  return (
    <Screen header={<StackHeader title={t('common.settings')} />}>
      <ScreenScrollView>
        <DamagedDataBanner />

        <SectionHeading>{t('settings.sections.logging')}</SectionHeading>
        <SettingSwitch name="autoLog" icon="map-marker-plus-outline" />
        <DwellSetting />
        <SettingChoice name="intervalSec" icon="update" options={INTERVAL_OPTIONS_SEC} />

        <SectionHeading>{t('settings.sections.alerts')}</SectionHeading>
        <AlertSettings />

        <SectionHeading>{t('settings.sections.onAir')}</SectionHeading>
        <ListRow
          icon="text-short"
          title={t('settings.summary.title')}
          description={<SecondaryText variant="monoMedium">{summaryPreview}</SecondaryText>}
          hasChevron
          onPress={() => navigation.navigate('SummaryTemplate')}
        />
        <ListRow
          icon="alphabetical-variant"
          title={t('settings.alphabet.title')}
          description={t('settings.alphabet.description')}
        />

        <SectionHeading>{t('settings.sections.display')}</SectionHeading>
        <SettingChoice name="theme" icon="theme-light-dark" options={['system', 'light', 'dark']} />
        <SettingChoice name="distanceUnit" icon="map-marker-distance" options={['km', 'miles']} />
        <SettingSwitch name="keepScreenOn" icon="cellphone-screenshot" />

        <SectionHeading>{t('settings.sections.data')}</SectionHeading>
        <ListRow
          icon="export-variant"
          title={t('csvExport.title')}
          description={exportDescription}
          hasChevron
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('csvImport.title')}
          description={t('settings.import.description')}
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
        <ClearAllSetting />

        <SectionHeading>{t('settings.sections.app')}</SectionHeading>
        <ListRow
          icon="shield-check-outline"
          title={t('settings.permissions.title')}
          description={t('settings.permissions.summary', { count: missingPermissionCount })}
          hasChevron
          onPress={() => navigation.navigate('Permissions')}
        />
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          description={t('settings.about.description')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ScreenScrollView>
    </Screen>
  )
}

import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { repairPermission, selectPermissions } from '../../../store'
import { Banner } from '../../../ui'
import { useSetting } from '../../hooks'
import { SettingSwitch } from './SettingSwitch'

// iOS gives an app no control over whether a notification vibrates.
const HAS_VIBRATION_CONTROL = Platform.OS !== 'ios'

export function AlertSettings() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isNotificationOn = useSetting('alertNotification')
  const { notifications } = useSelector(selectPermissions)

  return (
    <>
      <SettingSwitch name="alertNotification" icon="bell-outline" />
      {isNotificationOn && notifications !== 'granted' && (
        <Banner
          icon="bell-off-outline"
          title={t('settings.notificationsOff.title')}
          body={t('settings.notificationsOff.body')}
          actions={[
            {
              label: t(`settings.permissions.actions.${notifications}`),
              onPress: () => dispatch(repairPermission('notifications'))
            }
          ]}
        />
      )}
      <SettingSwitch name="alertSound" icon="bell-ring-outline" isDisabled={!isNotificationOn} />
      {HAS_VIBRATION_CONTROL && (
        <SettingSwitch name="alertVibrate" icon="vibrate" isDisabled={!isNotificationOn} />
      )}
      <SettingSwitch name="speakCrossings" icon="account-voice" />
    </>
  )
}

import { useTranslation } from 'react-i18next'

import { ListRow } from '../../../ui'
import { Screen, ScreenScrollView, StackHeader } from '../../components'
import { useServices } from '../../hooks'
import { PERMISSION_ICONS } from '../../permissionIcons'
import { PermissionRow } from '../components/PermissionRow'

export function PermissionsScreen() {
  const { t } = useTranslation()
  const { permissions } = useServices()
  return (
    <Screen header={<StackHeader title={t('settings.permissions.title')} />}>
      <ScreenScrollView>
        {Object.entries(PERMISSION_ICONS).map(([name, icon]) => (
          <PermissionRow key={name} name={name} icon={icon} />
        ))}
        <ListRow
          icon="open-in-new"
          title={t('settings.permissions.systemSettings')}
          onPress={() => permissions.openAppSettings()}
        />
      </ScreenScrollView>
    </Screen>
  )
}

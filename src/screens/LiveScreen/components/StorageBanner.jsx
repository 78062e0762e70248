import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectStorageHealth } from '../../../store'
import { Banner } from '../../../ui'

export function StorageBanner() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isNewerSchema, hasUnsavedChanges, damagedEntries } = useSelector(selectStorageHealth)
  // Damaged entries stay until Clear all, so their banner can be closed until the next launch.
  const [isDamageDismissed, setIsDamageDismissed] = useState(false)

  function renderBanner(name, actions) {
    return (
      <Banner
        icon="database-alert-outline"
        tone="error"
        title={t(`live.banners.${name}.title`)}
        body={t(`live.banners.${name}.body`)}
        actions={actions}
      />
    )
  }

  if (isNewerSchema) return renderBanner('newerSchema', [])
  if (hasUnsavedChanges) {
    return renderBanner('unsaved', [
      { label: t('common.export'), onPress: () => navigation.navigate('Export') }
    ])
  }
  if (damagedEntries.length > 0 && !isDamageDismissed) {
    return renderBanner('damaged', [
      { label: t('common.details'), onPress: () => navigation.navigate('Settings') },
      { label: t('common.close'), onPress: () => setIsDamageDismissed(true) }
    ])
  }
  return null
}

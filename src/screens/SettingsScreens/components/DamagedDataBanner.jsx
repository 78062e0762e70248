import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectStorageHealth, shareDamagedData, showToast } from '../../../store'
import { Banner } from '../../../ui'

export function DamagedDataBanner() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { damagedEntries } = useSelector(selectStorageHealth)
  if (damagedEntries.length === 0) return null

  async function shareText() {
    try {
      await dispatch(shareDamagedData())
    } catch {
      dispatch(showToast({ message: t('settings.damaged.shareFailed') }))
    }
  }

  const hasText = damagedEntries.some(({ text }) => text !== null)
  const name = hasText ? 'damaged' : 'unreadable'
  return (
    <Banner
      icon="database-alert-outline"
      tone="error"
      title={t(`settings.${name}.title`)}
      body={t(`settings.${name}.body`)}
      actions={hasText ? [{ label: t('settings.damaged.share'), onPress: shareText }] : []}
    />
  )
}

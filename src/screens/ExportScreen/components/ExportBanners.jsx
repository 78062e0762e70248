import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectStorageHealth } from '../../../store'
import { Banner } from '../../../ui'

export function ExportBanners({ hasFailed }) {
  const { t } = useTranslation()
  const { damagedEntries, isNewerSchema } = useSelector(selectStorageHealth)
  return (
    <>
      {hasFailed && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('csvExport.failed.title')}
          body={t('csvExport.failed.body')}
        />
      )}
      {(damagedEntries.length > 0 || isNewerSchema) && (
        <Banner
          icon="database-alert-outline"
          title={t('csvExport.incomplete.title')}
          body={t('csvExport.incomplete.body')}
        />
      )}
    </>
  )
}

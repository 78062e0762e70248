import { useTranslation } from 'react-i18next'

import { formatCount } from '../../../tools'
import { ListRow } from '../../../ui'

/** Names the picked `file`, with its row count once it has a `preview`. */
export function FileRow({ file, preview }) {
  const { t } = useTranslation()
  const count = preview && preview.visits.length + preview.duplicateCount + preview.errors.length
  return (
    <ListRow
      icon="file-table-outline"
      title={file.name || t('csvImport.file.unnamed')}
      description={preview && t('csvImport.file.rows', { count, total: formatCount(count) })}
    />
  )
}

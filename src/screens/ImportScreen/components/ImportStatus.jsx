import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import { formatCount } from '../../../tools'
import { EmptyState, ProgressBar } from '../../../ui'
import { ScreenScrollView } from '../../components'
import { FileRow } from './FileRow'

const APPEARANCE_BY_STAGE = {
  reading: { icon: 'file-search-outline' },
  readFailed: { icon: 'file-alert-outline', tone: 'error' },
  saving: { icon: 'database-import-outline' },
  saveFailed: { icon: 'database-alert-outline', tone: 'error' },
  done: { icon: 'check-circle-outline', tone: 'valid' }
}
// An empty bar looks stalled.
const MIN_BAR_FRACTION = 0.04

/** The stages that show progress or an outcome. */
export function ImportStatus({ stage, file, preview, progress, message }) {
  const { t } = useTranslation()
  const count = preview?.visits.length ?? 0
  const title = t(`csvImport.${stage}.title`, { count, total: formatCount(count) })
  const body =
    stage === 'done' ? formatOutcome(t, preview) : (message ?? t(`csvImport.${stage}.body`))
  const isRunning = stage === 'reading' || stage === 'saving'

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`)
  }, [title, body])

  return (
    <ScreenScrollView>
      <FileRow file={file} preview={preview} />
      <EmptyState {...APPEARANCE_BY_STAGE[stage]} title={title} body={body}>
        {isRunning && <ProgressBar label={title} fraction={Math.max(progress, MIN_BAR_FRACTION)} />}
      </EmptyState>
    </ScreenScrollView>
  )
}

function formatOutcome(t, { errors }) {
  const count = errors.length
  if (count === 0) return t('csvImport.done.body')
  return t('csvImport.done.bodyWithRejected', { count, total: formatCount(count) })
}

import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'

import { getVisitRegion } from '../../../logbook'
import { formatUtcDateTime, joinDetails } from '../../../tools'
import { Icon, ListRow, SectionHeading, SquareRow } from '../../../ui'
import { ScreenList } from '../../components'
import { PreviewSummary } from './PreviewSummary'

const SAMPLE_VISIT_COUNT = 5

export function ImportPreview({ file, preview }) {
  return (
    <ScreenList
      // No row takes focus, so a keyboard can scroll the list only if the list itself does.
      tabIndex={0}
      data={preview.errors}
      keyExtractor={({ line }) => String(line)}
      renderItem={({ item }) => <RejectedRow line={item.line} message={item.message} />}
      ListHeaderComponent={<PreviewSummary file={file} preview={preview} />}
      ListFooterComponent={<VisitSample visits={preview.visits} />}
    />
  )
}

function RejectedRow({ line, message }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <ListRow
      accessible
      leading={<Icon name="alert-circle-outline" color={colors.error} />}
      title={t('csvImport.preview.line', { line })}
      description={message}
    />
  )
}

/** The first few new visits as they were read, for the user to compare with the file. */
function VisitSample({ visits }) {
  const { t } = useTranslation()
  if (visits.length === 0) return null

  return (
    <>
      <SectionHeading>
        {visits.length > SAMPLE_VISIT_COUNT
          ? t('csvImport.preview.firstVisitsHeading', { total: SAMPLE_VISIT_COUNT })
          : t('csvImport.preview.allVisitsHeading', { count: visits.length })}
      </SectionHeading>
      {visits.slice(0, SAMPLE_VISIT_COUNT).map(visit => (
        <SquareRow
          key={visit.id}
          accessible
          role="group"
          squareRef={visit.ref}
          title={getVisitRegion(visit)}
          description={joinDetails(
            t(`common.visitType.${visit.type}`),
            formatUtcDateTime(visit.at)
          )}
        />
      ))}
    </>
  )
}

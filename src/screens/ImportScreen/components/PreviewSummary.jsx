import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE, useStyles } from '../../../styles'
import { formatCount, formatUtcDate } from '../../../tools'
import { Banner, ListRow, SecondaryText, SectionHeading, Totals } from '../../../ui'
import { FileRow } from './FileRow'

const ICON_BY_ASSUMPTION = {
  future: 'clock-alert-outline',
  dayFirst: 'calendar-today-outline',
  twoDigitYear: 'calendar-question-outline',
  utc: 'clock-outline',
  midnight: 'clock-time-twelve-outline',
  largestCountry: 'flag-outline'
}

export function PreviewSummary({ file, preview }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { visits, duplicateCount, errors } = preview
  const createTotal = (key, count) => ({ count, label: t(key, { count }) })

  return (
    <>
      <FileRow file={file} preview={preview} />
      <View style={styles.totals}>
        <Totals
          totals={[
            createTotal('csvImport.preview.newVisits', visits.length),
            createTotal('csvImport.preview.duplicates', duplicateCount),
            createTotal('csvImport.preview.rejected', errors.length)
          ]}
        />
      </View>
      {visits.length > 0 ? (
        <NewVisitsRow preview={preview} />
      ) : (
        <Banner
          icon="information-outline"
          title={t('csvImport.preview.nothingNew.title')}
          body={t(`csvImport.preview.nothingNew.${getNothingNewCause(preview)}`)}
        />
      )}
      {duplicateCount > 0 && (
        <ListRow
          icon="content-duplicate"
          title={t('csvImport.preview.skipped', {
            count: duplicateCount,
            total: formatCount(duplicateCount)
          })}
          description={t('csvImport.preview.duplicateRule')}
        />
      )}
      <Assumptions preview={preview} />
      {errors.length > 0 && (
        <>
          <SectionHeading>{t('csvImport.preview.rejectedHeading')}</SectionHeading>
          <SecondaryText style={styles.advice}>
            {t('csvImport.preview.rejectedAdvice')}
          </SecondaryText>
        </>
      )}
    </>
  )
}

function getNothingNewCause({ errors, duplicateCount }) {
  if (errors.length > 0) return 'rejected'
  return duplicateCount > 0 ? 'duplicates' : 'noRows'
}

function NewVisitsRow({ preview: { timeRange, squareCount } }) {
  const { t } = useTranslation()
  const from = formatUtcDate(timeRange.firstAt)
  const to = formatUtcDate(timeRange.lastAt)
  return (
    <ListRow
      icon="calendar-range-outline"
      title={from === to ? from : t('csvImport.preview.dateRange', { from, to })}
      description={t('csvImport.preview.squares', {
        count: squareCount,
        total: formatCount(squareCount)
      })}
    />
  )
}

function Assumptions({ preview: { assumptions, ignoredColumnNames } }) {
  const { t } = useTranslation()
  if (assumptions.length === 0 && ignoredColumnNames.length === 0) return null

  return (
    <>
      <SectionHeading>{t('csvImport.preview.assumptionsHeading')}</SectionHeading>
      {assumptions.map(assumption => (
        <ListRow
          key={assumption}
          icon={ICON_BY_ASSUMPTION[assumption]}
          title={t(`csvImport.assumptions.${assumption}.title`)}
          description={t(`csvImport.assumptions.${assumption}.description`)}
        />
      ))}
      {ignoredColumnNames.length > 0 && (
        <ListRow
          icon="table-column-remove"
          title={t('csvImport.preview.ignoredColumns', { count: ignoredColumnNames.length })}
          description={ignoredColumnNames.join(', ')}
        />
      )}
    </>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    totals: {
      paddingVertical: SPACE / 2,
      borderBottomWidth: 1,
      borderColor: colors.outlineVariant
    },
    advice: { paddingHorizontal: SPACE * 2, paddingBottom: SPACE / 2 }
  })
}

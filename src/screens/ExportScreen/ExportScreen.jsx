import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { listMatchingSquares } from '../../logbook'
import { getExportFilename, selectVisitsByRef } from '../../store'
import { formatCount, MINUTE_MS } from '../../tools'
import { ActionBar, ActionButton, EmptyState, ListRow, SectionHeading } from '../../ui'
import { Screen, ScreenScrollView, StackHeader } from '../components'
import { useCurrentTimeMs } from '../hooks'
import { BackupStatus } from './components/BackupStatus'
import { ExportBanners } from './components/ExportBanners'
import { FileCard } from './components/FileCard'
import { ScopeOptions } from './components/ScopeOptions'
import { useExport } from './useExport'

/** The route's optional `query` and `region` are the Logbook's current search. */
export function ExportScreen({ navigation, route }) {
  const { t } = useTranslation()
  const nowMs = useCurrentTimeMs(MINUTE_MS)
  const search = { query: route.params?.query?.trim() ?? '', region: route.params?.region ?? null }
  const logCounts = useMatchCounts({})
  const searchCounts = useMatchCounts(search)

  const [isSearchSelected, setIsSearchSelected] = useState(false)
  const filter = isSearchSelected ? search : undefined
  const { visitCount } = isSearchSelected ? searchCounts : logCounts
  const { isExporting, hasFailed, startExport } = useExport(filter, visitCount)

  const footer = (
    <ActionBar>
      <ActionButton
        icon="export-variant"
        label={getButtonLabel(t, visitCount, isExporting)}
        isDisabled={visitCount === 0}
        isBusy={isExporting}
        onPress={startExport}
      />
    </ActionBar>
  )

  return (
    <Screen header={<StackHeader title={t('csvExport.title')} />} footer={footer}>
      {/* A new key returns to the top, where the failure is shown. */}
      <ScreenScrollView key={hasFailed}>
        <ExportBanners hasFailed={hasFailed} />
        {logCounts.visitCount === 0 ? (
          <EmptyState
            icon="export-variant"
            title={t('csvExport.empty.title')}
            body={t('csvExport.empty.body')}
          />
        ) : (
          <>
            <BackupStatus />
            <SectionHeading>{t('csvExport.scope.heading')}</SectionHeading>
            <ScopeOptions
              search={search}
              logCounts={logCounts}
              searchCounts={searchCounts}
              isSearchSelected={isSearchSelected}
              onChange={setIsSearchSelected}
            />
            <FileCard filename={getExportFilename(filter, nowMs)} />
          </>
        )}
        <SectionHeading>{t('csvExport.restore.heading')}</SectionHeading>
        <ListRow
          icon="tray-arrow-down"
          title={t('csvImport.title')}
          description={t('csvExport.restore.description')}
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
      </ScreenScrollView>
    </Screen>
  )
}

function useMatchCounts({ query, region }) {
  const visitsByRef = useSelector(selectVisitsByRef)
  return useMemo(() => {
    const squares = listMatchingSquares(visitsByRef, { query, region })
    const visitCount = squares.reduce((count, { visits }) => count + visits.length, 0)
    return { visitCount, squareCount: squares.length }
  }, [visitsByRef, query, region])
}

function getButtonLabel(t, visitCount, isExporting) {
  if (isExporting) return t('csvExport.preparing')
  if (visitCount === 0) return t('csvExport.title')
  return t('csvExport.export', { count: visitCount, total: formatCount(visitCount) })
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatCount, joinDetails } from '../../../tools'
import { RadioRow } from '../../../ui'

/** Each of the counts is `{ visitCount, squareCount }`. `onChange` receives `isSearchSelected`. */
export function ScopeOptions({ search, logCounts, searchCounts, isSearchSelected, onChange }) {
  const { t } = useTranslation()
  const { query, region } = search
  const searchLabel = joinDetails(query && t('csvExport.scope.query', { query }), region)

  function formatCounts({ visitCount, squareCount }) {
    if (visitCount === 0) return t('csvExport.scope.noMatches')
    return t('csvExport.scope.counts', {
      count: visitCount,
      total: formatCount(visitCount),
      squares: t('csvExport.scope.squares', { count: squareCount, total: formatCount(squareCount) })
    })
  }

  return (
    <View role="radiogroup" aria-label={t('csvExport.scope.heading')}>
      <RadioRow
        title={t('csvExport.scope.all')}
        description={formatCounts(logCounts)}
        isSelected={!isSearchSelected}
        onPress={() => onChange(false)}
      />
      <RadioRow
        title={t('csvExport.scope.search')}
        description={
          searchLabel
            ? joinDetails(searchLabel, formatCounts(searchCounts))
            : t('csvExport.scope.noSearch')
        }
        isSelected={isSearchSelected}
        isDisabled={searchLabel === '' || searchCounts.visitCount === 0}
        onPress={() => onChange(true)}
      />
    </View>
  )
}

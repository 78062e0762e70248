import { useTranslation } from 'react-i18next'

import { parseReference } from '../../../geo'
import { formatPhonetic } from '../../../tools'
import { Button, EmptyState } from '../../../ui'

export function NoResults({ filter, onOpenSquare, onClearFilter }) {
  const { t } = useTranslation()
  const query = filter.query.trim()
  const { region } = filter
  const square = parseReference(query)
  return (
    <EmptyState
      icon="magnify"
      title={t('logbook.noResults.title')}
      body={t(getMessageKey(query, region), { query, region })}
    >
      {square && (
        <Button
          label={t('logbook.noResults.openSquare', { ref: square.ref })}
          accessibilityLabel={t('logbook.noResults.openSquare', {
            ref: formatPhonetic(square.ref)
          })}
          onPress={() => onOpenSquare(square.ref)}
        />
      )}
      <Button variant="tonal" label={t('logbook.noResults.showAll')} onPress={onClearFilter} />
    </EmptyState>
  )
}

function getMessageKey(query, region) {
  if (region === null) return 'logbook.noResults.query'
  return query === '' ? 'logbook.noResults.region' : 'logbook.noResults.queryInRegion'
}

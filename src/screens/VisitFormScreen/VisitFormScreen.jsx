import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { createVisit } from '../../logbook'
import { selectSquareVisits } from '../../store'
import { EmptyState } from '../../ui'
import { Screen, ScreenScrollView, StackHeader } from '../components'
import { useServices } from '../hooks'
import { VisitForm } from './components/VisitForm'

/** Route params: `{ ref, visitId }` to edit a visit, or `{ ref, country? }` to add one. */
export function VisitFormScreen({ route }) {
  const { t } = useTranslation()
  const store = useStore()
  const { clock } = useServices()
  const { ref, visitId, country } = route.params
  const isNew = visitId === undefined

  // Read once: a new visit keeps one id, and a deleted one stays visible while the screen closes.
  const [visit] = useState(() =>
    isNew
      ? createVisit({ ref, country, at: clock.getTimeMs() })
      : selectSquareVisits(store.getState(), ref).find(({ id }) => id === visitId)
  )

  if (visit) return <VisitForm visit={visit} isNew={isNew} />
  return (
    <Screen header={<StackHeader isModal title={t('visitForm.editTitle')} />}>
      <ScreenScrollView>
        <EmptyState
          icon="trash-can-outline"
          title={t('visitForm.missing.title')}
          body={t('visitForm.missing.body')}
        />
      </ScreenScrollView>
    </Screen>
  )
}

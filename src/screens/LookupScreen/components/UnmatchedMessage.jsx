import { useTranslation } from 'react-i18next'

import { classifyUnmatchedQuery } from '../../../geo'
import { FieldMessage } from './FieldMessage'

const POSITION_STATUSES = ['roi', 'outside']

/** Explains a query that has no match. Half-typed text is an error only once it is submitted. */
export function UnmatchedMessage({ query, isSubmitted }) {
  const { t } = useTranslation()
  const category = classifyUnmatchedQuery(query)
  const isError = category === 'unknown' || (isSubmitted && !POSITION_STATUSES.includes(category))
  return (
    <FieldMessage error={isError ? t('lookup.notReference') : null}>
      {t(`lookup.unmatched.${category}`)}
    </FieldMessage>
  )
}

import { useTranslation } from 'react-i18next'

import { resolvePosition } from '../../../geo'
import { FieldMessage } from './FieldMessage'

function getMessageKey({ kind, status, position }) {
  if (kind === 'locator') return 'lookup.isPartlyInSquare'

  const resolvedPosition = resolvePosition(position)
  if (status === 'valid' && resolvedPosition.status === 'roi') return 'lookup.isInRepublic'
  return resolvedPosition.isOffshore ? 'lookup.isOffshore' : 'lookup.isInSquare'
}

/** Says how the query was read, and warns when that position would not count for its square. */
export function MatchMessage({ match }) {
  const { t } = useTranslation()
  return (
    <FieldMessage icon="map-marker-outline">
      {t(getMessageKey(match), { name: match.name, ref: match.ref })}
    </FieldMessage>
  )
}

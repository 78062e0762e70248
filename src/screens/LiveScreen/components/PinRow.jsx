import { useTranslation } from 'react-i18next'

import { measureToSquare, parseReference } from '../../../geo'
import { selectPinnedRef } from '../../../store'
import { formatDistanceAndBearing } from '../../../tools'
import { Button, ListRow } from '../../../ui'
import { useFocusedSelector, usePin, useSetting } from '../../hooks'

export function PinRow({ reading: { fix, isStale } }) {
  const { t } = useTranslation()
  const pinnedRef = useFocusedSelector(selectPinnedRef)
  const distanceUnit = useSetting('distanceUnit')
  const { togglePin } = usePin(pinnedRef)
  if (!pinnedRef) return null

  function describeDistance() {
    if (!fix) return t('live.pin.noFix')
    const measurement = measureToSquare(fix, pinnedRef)
    if (measurement.isInside) return t(isStale ? 'live.pin.wasInside' : 'live.pin.inside')
    const distance = formatDistanceAndBearing(measurement, distanceUnit)
    return isStale ? t('live.pin.fromLastFix', { distance }) : distance
  }

  return (
    <ListRow
      icon="pin"
      title={`${pinnedRef} ${parseReference(pinnedRef).region}`}
      description={describeDistance()}
      trailing={<Button variant="text" label={t('common.unpin')} onPress={togglePin} />}
    />
  )
}

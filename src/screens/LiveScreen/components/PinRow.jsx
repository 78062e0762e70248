import { useTranslation } from 'react-i18next'

import { measureToSquare, parseReference } from '../../../geo'
import { selectPinnedRef } from '../../../store'
import { formatDistanceAndBearing, spellReferences } from '../../../tools'
import { Button, ListRow } from '../../../ui'
import { useFocusedSelector, usePin, useSetting } from '../../hooks'
import { isPositionCurrent } from '../isPositionCurrent'

export function PinRow({ reading }) {
  const { t } = useTranslation()
  const pinnedRef = useFocusedSelector(selectPinnedRef)
  const distanceUnit = useSetting('distanceUnit')
  const { togglePin } = usePin(pinnedRef)
  if (!pinnedRef) return null

  function describeDistance() {
    if (!reading.fix) return t('live.pin.noFix')
    const isCurrent = isPositionCurrent(reading)
    const measurement = measureToSquare(reading.fix, pinnedRef)
    if (measurement.isInside) return t(isCurrent ? 'live.pin.inside' : 'live.pin.wasInside')
    const distance = formatDistanceAndBearing(measurement, distanceUnit)
    return isCurrent ? distance : t('live.pin.fromLastFix', { distance })
  }

  const title = `${pinnedRef} ${parseReference(pinnedRef).region}`
  return (
    <ListRow
      icon="pin"
      title={title}
      spokenTitle={spellReferences(title)}
      description={describeDistance()}
      trailing={<Button variant="text" label={t('common.unpin')} onPress={togglePin} />}
    />
  )
}

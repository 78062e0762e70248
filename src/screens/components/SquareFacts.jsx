import { useTranslation } from 'react-i18next'

import { measureToSquare } from '../../geo'
import { selectLastAccurateFix } from '../../store'
import { formatDistanceAndBearing, formatSquareLabel } from '../../tools'
import { ListRow } from '../../ui'
import { useFocusedSelector, useSetting } from '../hooks'

/** Rows that say where a Square is. A row that does not apply to it is left out. */
export function SquareFacts({ square, hasSettlement = true }) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const squareLabel = hasSettlement && formatSquareLabel(square.ref, distanceUnit)
  const [title, description] = [squareLabel, square.areas.join(', ')].filter(Boolean)
  const [first, second] = square.countries
  return (
    <>
      {title && <ListRow icon="map-outline" title={title} description={description} />}
      {second && (
        <ListRow
          icon="flag-outline"
          title={t('lookup.facts.twoCountries', { first, second })}
          description={t('lookup.facts.twoCountriesHelp')}
        />
      )}
      <ListRow icon="grid" title={t(`common.gridSystem.${square.system}`)} />
      <DistanceRow squareRef={square.ref} />
    </>
  )
}

function DistanceRow({ squareRef }) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const fix = useFocusedSelector(selectLastAccurateFix)
  if (!fix) return null

  const measurement = measureToSquare(fix, squareRef)
  if (measurement.isInside) {
    return <ListRow icon="crosshairs-gps" title={t('lookup.facts.lastFixInside')} />
  }
  return (
    <ListRow
      icon="navigation-variant-outline"
      title={formatDistanceAndBearing(measurement, distanceUnit)}
      description={t('lookup.facts.fromLastFix')}
    />
  )
}

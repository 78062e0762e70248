import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { filterVisitsByCountry, getLogState } from '../../../logbook'
import { SPACE } from '../../../styles'
import { formatPhonetic, formatSquareLabel, joinDetails } from '../../../tools'
import { Badge, SquareHeading, VISIT_TYPE_ICONS } from '../../../ui'
import { formatSquareTitle } from '../../components'
import { useSetting } from '../../hooks'

const BADGE_APPEARANCES = {
  activated: { icon: VISIT_TYPE_ICONS.activated, tone: 'notice' },
  visited: { icon: VISIT_TYPE_ICONS.visited, tone: 'neutral' },
  needed: { icon: 'map-marker-outline', tone: 'neutral' }
}

/** The square's heading, and a badge with the log's state for each of its countries. */
export function SquareSummary({ square, visits }) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const { ref, countries } = square

  function renderBadge(country) {
    const logState = getLogState(filterVisitsByCountry(visits, square, country))
    const label =
      countries.length > 1
        ? t(`squareDetail.countryState.${logState}`, { country })
        : t(`common.visitType.${logState}`)
    return <Badge key={country} {...BADGE_APPEARANCES[logState]} label={label} />
  }

  return (
    <>
      <SquareHeading
        square={square}
        title={formatSquareTitle(square)}
        caption={joinDetails(formatPhonetic(ref), formatSquareLabel(ref, distanceUnit))}
      />
      {visits.length > 0 && <View style={styles.badges}>{countries.map(renderBadge)}</View>}
    </>
  )
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE,
    paddingHorizontal: SPACE * 2
  }
})

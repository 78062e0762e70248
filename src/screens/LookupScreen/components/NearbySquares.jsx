import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SQUARE_SIZE_M, formatSquareRef, getSquareOrigin, parseReference } from '../../../geo'
import { selectLive } from '../../../store'
import { SPACE } from '../../../styles'
import { SECOND_MS } from '../../../tools'
import { getLiveReading } from '../../../tracking'
import { EmptyState, SectionHeading } from '../../../ui'
import { useCurrentTimeMs, useFocusedSelector } from '../../hooks'
import { NearbyTile } from './NearbyTile'

const STALENESS_CHECK_INTERVAL_MS = 10 * SECOND_MS
const OFFSETS_M = [-SQUARE_SIZE_M, 0, SQUARE_SIZE_M]

/** The square of the last fix among its eight neighbours, or an introduction if it has none. */
export function NearbySquares({ onOpenSquare }) {
  const { t } = useTranslation()
  const live = useFocusedSelector(selectLive)
  const { square, isStale } = getLiveReading(live, useCurrentTimeMs(STALENESS_CHECK_INTERVAL_MS))
  if (!square?.ref) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('lookup.intro.title')}
        body={t('lookup.intro.body')}
      />
    )
  }

  return (
    <>
      <SectionHeading>
        {t(isStale ? 'lookup.nearby.staleHeading' : 'lookup.nearby.heading')}
      </SectionHeading>
      <TileGrid centreRef={square.ref} onOpenSquare={onOpenSquare} />
    </>
  )
}

const TileGrid = memo(function TileGrid({ centreRef, onOpenSquare }) {
  const { system, easting, northing } = getSquareOrigin(centreRef)

  function renderTile(eastM, southM) {
    const gridPoint = { easting: easting + eastM, northing: northing - southM }
    const square = parseReference(formatSquareRef(system, gridPoint))
    return (
      <View key={eastM} style={styles.cell}>
        {square && (
          <NearbyTile
            square={square}
            isCentre={square.ref === centreRef}
            onPress={() => onOpenSquare(square.ref)}
          />
        )}
      </View>
    )
  }

  return (
    <View style={styles.grid}>
      {OFFSETS_M.map(southM => (
        <View key={southM} style={styles.row}>
          {OFFSETS_M.map(eastM => renderTile(eastM, southM))}
        </View>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  grid: { gap: SPACE / 2, paddingHorizontal: SPACE * 2, paddingTop: SPACE / 2 },
  row: { flexDirection: 'row', gap: SPACE / 2 },
  cell: { flex: 1 }
})

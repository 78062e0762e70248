import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getOffsetRef, parseReference } from '../../../geo'
import { SPACE } from '../../../styles'
import { EmptyState, SectionHeading } from '../../../ui'
import { useLiveReading } from '../../hooks'
import { NearbyTile } from './NearbyTile'

const OFFSETS = [-1, 0, 1]

/** The square of the last fix among its eight neighbours, or an introduction if it has none. */
export function NearbySquares({ onOpenSquare }) {
  const { t } = useTranslation()
  const { square, isStale } = useLiveReading()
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
  function renderTile(east, south) {
    const square = parseReference(getOffsetRef(centreRef, { east, north: -south }))
    return (
      <View key={east} style={styles.cell}>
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
      {OFFSETS.map(south => (
        <View key={south} style={styles.row}>
          {OFFSETS.map(east => renderTile(east, south))}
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

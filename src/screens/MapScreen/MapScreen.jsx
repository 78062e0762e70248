import { useCallback, useMemo, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { getProgress } from '../../logbook'
import { selectVisitsByRef } from '../../store'
import { SPACE } from '../../styles'
import { useIsLandscape } from '../../ui'
import { Screen } from '../components'
import { useAndroidBack, useFocusedSelector } from '../hooks'
import { CollectionMap } from './components/CollectionMap'
import { MapSummary } from './components/MapSummary'
import { SquareCard } from './components/SquareCard'

export function MapScreen() {
  const isLandscape = useIsLandscape()
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const progress = useMemo(() => getProgress(visitsByRef), [visitsByRef])
  const [selectedRef, setSelectedRef] = useState(null)
  const closeCard = useCallback(() => setSelectedRef(null), [])
  useAndroidBack(selectedRef !== null, closeCard)

  const card = selectedRef && (
    <SquareCard squareRef={selectedRef} visits={visitsByRef[selectedRef]} onClose={closeCard} />
  )
  const summary = <MapSummary progress={progress} />

  return (
    <Screen
      footer={!isLandscape && <BottomPanel isRaised={Boolean(card)}>{card ?? summary}</BottomPanel>}
    >
      <View style={styles.row}>
        <CollectionMap
          visitsByRef={visitsByRef}
          selectedRef={selectedRef}
          onSelectSquare={setSelectedRef}
        />
        {isLandscape && (
          <ScrollView style={styles.sidePanel}>
            {card}
            {summary}
          </ScrollView>
        )}
      </View>
    </Screen>
  )
}

function BottomPanel({ isRaised, children }) {
  const { colors } = useTheme()
  const backgroundColor = isRaised ? colors.surfaceVariant : colors.background
  return (
    <SafeAreaView
      edges={['left', 'right', 'bottom']}
      style={[styles.bottomPanel, { backgroundColor }]}
    >
      <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  sidePanel: { flexGrow: 0, width: SPACE * 42, maxWidth: '50%' },
  bottomPanel: { maxHeight: '55%' }
})

import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { getProgress } from '../../logbook'
import { selectVisitsByRef } from '../../store'
import { SPACE } from '../../styles'
import { useIsLandscape } from '../../ui'
import { Screen } from '../components'
import { useFocusedSelector } from '../hooks'
import { CollectionMap } from './components/CollectionMap'
import { ProgressSummary } from './components/ProgressSummary'
import { SquareCard } from './components/SquareCard'

export function MapScreen() {
  const isLandscape = useIsLandscape()
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const progress = useMemo(() => getProgress(visitsByRef), [visitsByRef])
  const [selectedRef, setSelectedRef] = useSelectedRef()

  const card = selectedRef && (
    <SquareCard
      squareRef={selectedRef}
      visits={visitsByRef[selectedRef]}
      onClose={() => setSelectedRef(null)}
    />
  )
  const summary = <ProgressSummary progress={progress} />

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

/** State for the tapped square, which Android's back button clears. */
function useSelectedRef() {
  const [selectedRef, setSelectedRef] = useState(null)
  useFocusEffect(
    useCallback(() => {
      if (!selectedRef || Platform.OS !== 'android') return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedRef(null)
        return true
      })
      return () => subscription.remove()
    }, [selectedRef])
  )
  return [selectedRef, setSelectedRef]
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  sidePanel: { flexGrow: 0, width: SPACE * 42, maxWidth: '50%' },
  bottomPanel: { maxHeight: '55%' }
})

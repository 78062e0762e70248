import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView, useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACE } from '../../../styles'
import { ActionBar } from '../../../ui'
import { Screen } from '../../components'
import { CurrentSquare } from './CurrentSquare'

const MIN_REFERENCE_FONT_SIZE = 64
const MAX_REFERENCE_FONT_SIZE = 220

const SQUARE_COLUMN_FRACTION = 0.535

// In a narrower column the buttons wrap to a second row, which leaves no height for the reference.
const MIN_SQUARE_COLUMN_WIDTH = SPACE * 41

/** For a dashboard mount. The map and readouts fill the right column; the switch is below them. */
export function LandscapeLayout({ reading, banners, details, watchRow, buttons }) {
  const { width } = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const [columnHeight, setColumnHeight] = useState(0)
  const hasMap = Boolean(reading.square?.system)
  // Not `flex` with `minWidth`: Yoga adds the flexed share to the minimum, which CSS does not.
  const squareColumnWidth = Math.max(
    width * SQUARE_COLUMN_FRACTION,
    MIN_SQUARE_COLUMN_WIDTH + insets.left
  )
  return (
    <View style={styles.columns}>
      <View style={{ width: squareColumnWidth }}>
        <SafeAreaView edges={['left']} style={styles.fill}>
          <ScrollView contentContainerStyle={styles.scrollContent}>
            <CurrentSquare
              reading={reading}
              minFontSize={MIN_REFERENCE_FONT_SIZE}
              maxFontSize={MAX_REFERENCE_FONT_SIZE}
              style={styles.currentSquare}
            />
          </ScrollView>
        </SafeAreaView>
        <ActionBar edges={['left', 'bottom']}>{buttons}</ActionBar>
      </View>
      <Screen edges={['right', 'bottom']}>
        <ScrollView onLayout={event => setColumnHeight(event.nativeEvent.layout.height)}>
          <View style={hasMap && { minHeight: columnHeight }}>
            {banners}
            {details}
          </View>
          {watchRow}
        </ScrollView>
      </Screen>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  scrollContent: { flexGrow: 1 },
  currentSquare: { flexGrow: 1, paddingVertical: SPACE }
})

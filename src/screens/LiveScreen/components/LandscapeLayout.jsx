import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context'

import { ActionBar } from '../../../ui'
import { Screen } from '../../components'
import { CurrentSquare } from './CurrentSquare'

/** For a dashboard mount. The map and readouts fill the right column; the switch is below them. */
export function LandscapeLayout({ reading, banners, details, watchRow, buttons }) {
  const { width, height } = useSafeAreaFrame()
  const [columnHeight, setColumnHeight] = useState(0)
  const hasMap = Boolean(reading.square?.system)
  return (
    <View style={styles.columns}>
      <View style={styles.squareColumn}>
        <SafeAreaView edges={['left']} style={styles.fill}>
          <ScrollView contentContainerStyle={styles.centredContent}>
            <CurrentSquare reading={reading} fontSize={Math.min(width * 0.18, height * 0.36)} />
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
  squareColumn: { flex: 1.15 },
  centredContent: { flexGrow: 1, justifyContent: 'center' }
})

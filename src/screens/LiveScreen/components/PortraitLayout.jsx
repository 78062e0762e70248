import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { ActionBar } from '../../../ui'
import { Screen } from '../../components'
import { CurrentSquare } from './CurrentSquare'

export function PortraitLayout({ reading, banners, details, watchRow, buttons }) {
  const { width, height } = useSafeAreaFrame()
  const fontSize = Math.min(width * 0.28, height * 0.14)
  return (
    <Screen footer={<ActionBar>{buttons}</ActionBar>}>
      <ScrollView contentContainerStyle={styles.content}>
        {banners}
        <CurrentSquare reading={reading} minFontSize={fontSize} maxFontSize={fontSize} />
        {details}
        {watchRow}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })

import { useIsFocused } from '@react-navigation/native'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { CONTENT_COLUMN } from '../../styles'
import { Toast } from './Toast'

/** The frame of every screen. It keeps `children` in the safe area and the toast above `footer`. */
export function Screen({ header, footer, edges, children }) {
  const isFocused = useIsFocused()
  const defaultEdges = footer ? ['left', 'right'] : ['left', 'right', 'bottom']
  return (
    <View style={styles.fill}>
      {header}
      <SafeAreaView edges={edges ?? defaultEdges} style={styles.fill}>
        <View style={styles.fill}>
          {children}
          {isFocused && <Toast />}
        </View>
      </SafeAreaView>
      {footer}
    </View>
  )
}

/** Scrolling content, centred at a readable width. It takes ScrollView's props. */
export function ScreenScrollView(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...CONTENT_COLUMN, flexGrow: 1 }
})

import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { CONTENT_COLUMN } from '../../styles'

// FlashList otherwise scrolls to keep a row in place when a control replaces the data.
const NO_SCROLL_ANCHORING = { disabled: true }

/** A long list, centred at a readable width. It takes FlashList's props. */
export function ScreenList(props) {
  return (
    <View style={styles.fill}>
      <View style={styles.column}>
        <FlashList
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          {...props}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...CONTENT_COLUMN, flex: 1 }
})

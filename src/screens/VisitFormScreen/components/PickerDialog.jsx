import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { enGB, registerTranslation } from 'react-native-paper-dates'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_BAR_FONT_SCALE, SPACE } from '../../../styles'
import { DIALOG_MARGIN, DialogFrame, useIsLandscape } from '../../../ui'

export const PICKER_LOCALE = 'en-GB'
registerTranslation(PICKER_LOCALE, enGB)

const PADDING = SPACE
const TITLE_HEIGHT = SPACE * 6
const ACTIONS_HEIGHT = SPACE * 6
const SIDEBAR_WIDTH = SPACE * 23

/**
 * A dialog around a picker of a fixed `size`, which is scaled down where the screen is smaller.
 * The library's own modals clip the calendar in landscape, and overflow a 320 dp screen.
 */
export function PickerDialog({ title, size, actions, onDismiss, children }) {
  const isLandscape = useIsLandscape()
  const scale = usePickerScale(size, isLandscape)
  const scaledSize = { width: size.width * scale, height: size.height * scale }

  const heading = (
    <Text
      role="heading"
      variant="headlineSmall"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  )
  const actionRow = <View style={styles.actions}>{actions}</View>
  return (
    <DialogFrame
      title={title}
      onDismiss={onDismiss}
      style={[styles.root, isLandscape && styles.row]}
    >
      <View style={isLandscape && styles.sidebar}>
        {heading}
        {isLandscape && actionRow}
      </View>
      <View style={[styles.picker, scaledSize]}>
        <View style={[size, { transform: [{ scale }] }]}>{children}</View>
      </View>
      {!isLandscape && actionRow}
    </DialogFrame>
  )
}

function usePickerScale(size, isLandscape) {
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const spacing = 2 * (DIALOG_MARGIN + PADDING)
  const usedWidth = insets.left + insets.right + spacing + (isLandscape ? SIDEBAR_WIDTH : 0)
  const usedHeight =
    insets.top + insets.bottom + spacing + (isLandscape ? 0 : TITLE_HEIGHT + ACTIONS_HEIGHT)
  return Math.min(
    1,
    (frame.width - usedWidth) / size.width,
    (frame.height - usedHeight) / size.height
  )
}

const styles = StyleSheet.create({
  root: { padding: PADDING },
  row: { flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, justifyContent: 'space-between' },
  title: { minHeight: TITLE_HEIGHT, paddingHorizontal: SPACE * 2, paddingTop: SPACE * 1.5 },
  picker: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  actions: {
    minHeight: ACTIONS_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE
  }
})

import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { SPACE } from '../styles'
import { DialogFrame } from './DialogFrame'
import { SecondaryText } from './SecondaryText'

const MAX_WIDTH = SPACE * 55
const SCREEN_WIDTH_FRACTION = 0.88

/**
 * Shown while mounted. `body` is a paragraph, `children` span the full width, `actions` are Buttons.
 *
 * Give a TextField in `children` a `defaultValue`, not a `value`. Paper's Portal passes new props
 * on one render late, so a controlled input would undo each keystroke and move the cursor.
 */
export function Dialog({ title, body, actions, onDismiss, children }) {
  const width = Math.min(MAX_WIDTH, useSafeAreaFrame().width * SCREEN_WIDTH_FRACTION)
  return (
    <DialogFrame title={title} width={width} onDismiss={onDismiss} style={styles.root}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <Text role="heading" variant="headlineSmall" style={styles.text}>
          {title}
        </Text>
        {body ? (
          <SecondaryText variant="bodyLarge" style={styles.text}>
            {body}
          </SecondaryText>
        ) : null}
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </DialogFrame>
  )
}

const styles = StyleSheet.create({
  root: { paddingTop: SPACE * 3 },
  text: { paddingHorizontal: SPACE * 3, paddingBottom: SPACE * 1.5 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE,
    paddingHorizontal: SPACE * 2,
    paddingVertical: SPACE * 1.5
  }
})

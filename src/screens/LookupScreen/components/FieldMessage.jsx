import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../../styles'
import { FieldError, Icon, SecondaryText } from '../../../ui'

const MESSAGE_ICON_SIZE = 20

/** A line of help under the search field, below `error` if there is one. */
export function FieldMessage({ icon = 'information-outline', error, children }) {
  return (
    <View style={styles.root}>
      {error && <FieldError message={error} />}
      <View aria-live="polite" style={styles.help}>
        <Icon name={icon} size={MESSAGE_ICON_SIZE} />
        <SecondaryText style={styles.text}>{children}</SecondaryText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // The icons line up with that of the search field.
  root: { paddingLeft: SPACE * 4.25, paddingRight: SPACE * 2 },
  help: { flexDirection: 'row', gap: SPACE, paddingTop: SPACE },
  text: { flex: 1 }
})

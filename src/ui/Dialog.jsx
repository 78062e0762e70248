import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog as PaperDialog, Portal, Text } from 'react-native-paper'

import { SPACE } from '../styles'
import { SecondaryText } from './SecondaryText'

/** Shown while mounted. `body` is a paragraph, `children` span the full width, `actions` are Buttons. */
export function Dialog({ title, body, actions, onDismiss, children }) {
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={styles.root}>
        <View role="dialog" aria-label={title} style={styles.content}>
          <ScrollView keyboardShouldPersistTaps="handled">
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
        </View>
      </PaperDialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  root: {
    width: '88%',
    maxWidth: SPACE * 55,
    maxHeight: '92%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0
  },
  content: { flexShrink: 1 },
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

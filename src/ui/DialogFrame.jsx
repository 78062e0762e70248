import { createContext, useContext, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { SPACE, useStyles } from '../styles'
import { DoubleTapGuard } from './DoubleTapGuard'

export const DIALOG_MARGIN = SPACE

const SetDialogCountContext = createContext(null)

/** Hides `children` from screen readers while a dialog is open, which Paper leaves to the app. */
export function DialogHost({ children }) {
  const styles = useStyles(createStyles)
  const [dialogCount, setDialogCount] = useState(0)
  return (
    <SetDialogCountContext value={setDialogCount}>
      <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.host}>
        <DoubleTapGuard contentKey={dialogCount}>{children}</DoubleTapGuard>
      </View>
    </SetDialogCountContext>
  )
}

/**
 * The backdrop and card of a dialog, shown while mounted. `style` is that of the card's content.
 *
 * `width` must be a number, or absent to fit the content. On iOS, Paper draws the card as two
 * nested views and gives maxWidth and maxHeight to the inner one, so they cannot limit the card.
 */
export function DialogFrame({ title, width, style, onDismiss, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const setDialogCount = useContext(SetDialogCountContext)

  useEffect(() => {
    setDialogCount(count => count + 1)
    return () => setDialogCount(count => count - 1)
  }, [setDialogCount])

  return (
    <Portal>
      <DoubleTapGuard>
        <Modal
          visible
          overlayAccessibilityLabel={t('common.close')}
          onDismiss={onDismiss}
          style={styles.wrapper}
          contentContainerStyle={[styles.card, { width }]}
        >
          <View role="dialog" aria-modal aria-label={title} style={[styles.content, style]}>
            {children}
          </View>
        </Modal>
      </DoubleTapGuard>
    </Portal>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    host: { flex: 1 },
    wrapper: { padding: DIALOG_MARGIN },
    card: {
      maxHeight: '100%',
      alignSelf: 'center',
      borderRadius: SPACE * 3.5,
      backgroundColor: colors.card
    },
    content: { flexShrink: 1 }
  })
}

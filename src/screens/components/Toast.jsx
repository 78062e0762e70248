import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native'
import { Snackbar, Text, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast, saveVisit, selectToast, showToast } from '../../store'
import { CONTENT_COLUMN, MIN_TOUCH_SIZE } from '../../styles'
import { spellReferences } from '../../tools'

const MESSAGE_DURATION_MS = 5000
const ACTION_DURATION_MS = 10000

export function Toast() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { colors } = useTheme()
  const toast = useSelector(selectToast)

  useEffect(() => {
    // Snackbar is a live region, which only Android's screen reader supports.
    if (toast && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(spellReferences(toast.message))
    }
  }, [toast])

  if (!toast) return null

  function restoreVisit(visit) {
    dispatch(saveVisit(visit))
    dispatch(showToast({ message: t('common.visitRestored', { ref: visit.ref }) }))
  }

  function editVisit(visit) {
    navigation.navigate('VisitForm', { ref: visit.ref, visitId: visit.id })
  }

  function createAction({ kind, visit }) {
    const { label, handleVisit } = {
      undoDelete: { label: t('common.undo'), handleVisit: restoreVisit },
      editVisit: { label: t('common.edit'), handleVisit: editVisit }
    }[kind]
    return { label, onPress: () => handleVisit(visit), contentStyle: styles.action }
  }

  return (
    <Snackbar
      key={toast.id}
      visible
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={toast.action ? createAction(toast.action) : undefined}
      onDismiss={() => dispatch(dismissToast(toast.id))}
      wrapperStyle={styles.wrapper}
    >
      <Text
        variant="bodyMedium"
        aria-label={spellReferences(toast.message)}
        style={{ color: colors.inverseOnSurface }}
      >
        {toast.message}
      </Text>
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  // Screen has already applied the safe area insets that Snackbar adds as padding.
  wrapper: { ...CONTENT_COLUMN, paddingBottom: 0, paddingHorizontal: 0 },
  action: { minHeight: MIN_TOUCH_SIZE }
})

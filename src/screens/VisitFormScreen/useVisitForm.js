import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useDispatch, useStore } from 'react-redux'

import {
  applyVisitDraft,
  createVisitDraft,
  findInvalidDraftField,
  hasDraftChanges
} from '../../logbook'
import { deleteVisit, dismissToast, saveVisit, selectToast, showToast } from '../../store'
import { SECOND_MS } from '../../tools'
import { useCurrentTimeMs } from '../hooks'

// A future time becomes valid as the clock advances.
const VALIDATION_INTERVAL_MS = 5 * SECOND_MS

/** Holds the draft of `visit`, and the three ways of closing the form: save, delete and discard. */
export function useVisitForm(visit, isNew) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const store = useStore()
  const navigation = useNavigation()
  const nowMs = useCurrentTimeMs(VALIDATION_INTERVAL_MS)
  const [draft, setDraft] = useState(() => createVisitDraft(visit))
  const [isClosing, setIsClosing] = useState(false)
  const [blockedAction, setBlockedAction] = useState(null)
  const updateDraft = useCallback(fields => setDraft(previous => ({ ...previous, ...fields })), [])

  useEffect(() => {
    // The previous screen's toast would cover the notes, and its action refers to another visit.
    const toast = selectToast(store.getState())
    if (toast) dispatch(dismissToast(toast.id))
  }, [dispatch, store])

  usePreventRemove(!isClosing && hasDraftChanges(visit, draft), ({ data }) => {
    Keyboard.dismiss()
    setBlockedAction(data.action)
  })

  useEffect(() => {
    // In an effect, because usePreventRemove has to see isClosing first.
    if (isClosing) navigation.goBack()
  }, [isClosing, navigation])

  function commitAndClose(action, toast) {
    if (isClosing) return
    dispatch(action)
    dispatch(showToast(toast))
    setIsClosing(true)
  }

  function saveDraft() {
    commitAndClose(saveVisit(applyVisitDraft(visit, draft)), {
      message: t(isNew ? 'visitForm.added' : 'visitForm.updated', { ref: visit.ref })
    })
  }

  function removeVisit() {
    commitAndClose(deleteVisit(visit), {
      message: t('visitForm.deleted', { ref: visit.ref }),
      action: { kind: 'undoDelete', visit }
    })
  }

  function confirmDiscard() {
    setBlockedAction(null)
    navigation.dispatch(blockedAction)
  }

  return {
    draft,
    nowMs,
    invalidField: findInvalidDraftField(visit, draft, nowMs),
    isConfirmingDiscard: blockedAction !== null,
    updateDraft,
    saveDraft,
    removeVisit,
    confirmDiscard,
    cancelDiscard: () => setBlockedAction(null)
  }
}

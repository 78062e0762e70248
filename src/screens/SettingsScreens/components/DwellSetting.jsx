import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { isValidSetting, MAX_DWELL_SEC, updateSettings } from '../../../store'
import { SPACE } from '../../../styles'
import { Button, Dialog, ListRow, TextField } from '../../../ui'
import { useSetting } from '../../hooks'

export function DwellSetting() {
  const { t } = useTranslation()
  const dwellSec = useSetting('dwellSec')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="timer-sand"
        title={t('settings.dwellSec.title')}
        description={t('settings.dwellSec.value', { count: dwellSec })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DwellDialog initialDwellSec={dwellSec} onClose={() => setIsOpen(false)} />}
    </>
  )
}

function DwellDialog({ initialDwellSec, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [text, setText] = useState(String(initialDwellSec))
  const isValid = /^\d+$/.test(text.trim()) && isValidSetting('dwellSec', Number(text))
  const hasError = !isValid && text !== ''

  function saveDwell() {
    if (!isValid) return
    dispatch(updateSettings({ dwellSec: Number(text) }))
    onClose()
  }

  const actions = (
    <>
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      <Button variant="text" label={t('common.save')} isDisabled={!isValid} onPress={saveDwell} />
    </>
  )
  return (
    <Dialog
      title={t('settings.dwellSec.title')}
      body={t('settings.dwellSec.explanation')}
      actions={actions}
      onDismiss={onClose}
    >
      <View style={styles.field}>
        <TextField
          label={t('settings.dwellSec.field')}
          inputMode="numeric"
          isInDialog
          selectTextOnFocus
          defaultValue={String(initialDwellSec)}
          errorMessage={hasError ? t('settings.dwellSec.error', { max: MAX_DWELL_SEC }) : null}
          onChangeText={setText}
          onSubmitEditing={saveDwell}
        />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACE * 3 } })

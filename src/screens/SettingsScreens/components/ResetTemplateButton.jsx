import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { SPACE } from '../../../styles'
import { DEFAULT_SUMMARY_TEMPLATE } from '../../../tools'
import { Button, Dialog } from '../../../ui'

export function ResetTemplateButton({ isDisabled, onReset }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const closeDialog = () => setIsConfirming(false)

  function confirmReset() {
    closeDialog()
    onReset()
  }

  const actions = (
    <>
      <Button variant="text" label={t('common.cancel')} onPress={closeDialog} />
      <Button variant="text" label={t('settings.summary.resetConfirm')} onPress={confirmReset} />
    </>
  )
  return (
    <>
      <Button
        variant="text"
        icon="restore"
        label={t('settings.summary.reset')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <Dialog
          title={t('settings.summary.resetQuestion')}
          body={t('settings.summary.resetBody', { template: DEFAULT_SUMMARY_TEMPLATE })}
          actions={actions}
          onDismiss={closeDialog}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginHorizontal: SPACE / 2, marginBottom: SPACE * 2 }
})

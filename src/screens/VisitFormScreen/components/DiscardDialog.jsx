import { useTranslation } from 'react-i18next'

import { Button, Dialog } from '../../../ui'

export function DiscardDialog({ onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const actions = (
    <>
      <Button variant="text" label={t('visitForm.discard.keep')} onPress={onDismiss} />
      <Button variant="danger" label={t('visitForm.discard.confirm')} onPress={onConfirm} />
    </>
  )
  return (
    <Dialog
      title={t('visitForm.discard.title')}
      body={t('visitForm.discard.body')}
      actions={actions}
      onDismiss={onDismiss}
    />
  )
}

import { useTranslation } from 'react-i18next'

import { formatCount } from '../../../tools'
import { ActionBar, ActionButton } from '../../../ui'

export function ImportActions({
  stage,
  visitCount,
  isPickerOpen,
  onChoose,
  onSave,
  onCancel,
  onOpenLogbook
}) {
  const { t } = useTranslation()
  const choose = {
    icon: 'folder-open-outline',
    label: t(stage === 'choose' ? 'csvImport.actions.choose' : 'csvImport.actions.chooseAnother'),
    isBusy: isPickerOpen,
    onPress: onChoose
  }
  const cancel = { variant: 'tonal', label: t('common.cancel'), onPress: onCancel }
  const save = {
    icon: 'check',
    label: t('csvImport.actions.save', { count: visitCount, total: formatCount(visitCount) }),
    weight: 2,
    onPress: onSave
  }

  const buttonsByStage = {
    choose: [choose],
    reading: [cancel],
    readFailed: [choose],
    preview: visitCount > 0 ? [cancel, save] : [choose],
    saving: [{ label: t('csvImport.actions.saving'), isBusy: true }],
    saveFailed: [cancel, { ...save, icon: 'refresh', label: t('common.tryAgain') }],
    done: [
      {
        icon: 'notebook-outline',
        label: t('csvImport.actions.openLogbook'),
        onPress: onOpenLogbook
      }
    ]
  }

  return (
    <ActionBar>
      {buttonsByStage[stage].map(button => (
        <ActionButton key={button.label} {...button} />
      ))}
    </ActionBar>
  )
}

import { useTranslation } from 'react-i18next'

import { ActionBar, ActionButton, AppBarButton, useIsLandscape } from '../../../ui'
import { Screen, StackHeader } from '../../components'

/** In landscape the keyboard leaves no room for an action bar, so its buttons join the app bar. */
export function FormLayout({ isNew, canSave, onSave, onDelete, children }) {
  const { t } = useTranslation()
  const isLandscape = useIsLandscape()

  const deleteProps = { icon: 'trash-can-outline', label: t('visitForm.delete'), onPress: onDelete }
  const saveProps = {
    icon: 'check',
    label: t('common.save'),
    isDisabled: !canSave,
    onPress: onSave
  }
  const appBarButtons = (
    <>
      {!isNew && <AppBarButton {...deleteProps} />}
      <AppBarButton {...saveProps} />
    </>
  )
  const actionBar = (
    <ActionBar>
      {!isNew && <ActionButton variant="danger" {...deleteProps} />}
      <ActionButton weight={4} {...saveProps} />
    </ActionBar>
  )
  const header = (
    <StackHeader
      isModal
      title={t(isNew ? 'common.logVisit' : 'visitForm.editTitle')}
      trailing={isLandscape && appBarButtons}
    />
  )
  return (
    <Screen header={header} footer={!isLandscape && actionBar}>
      {children}
    </Screen>
  )
}

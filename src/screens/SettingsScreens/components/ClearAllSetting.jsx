import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { clearAllData, selectStorageHealth, selectVisitCount, showToast } from '../../../store'
import { formatCount } from '../../../tools'
import { Button, Dialog, ListRow } from '../../../ui'

export function ClearAllSetting() {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t('settings.clear.title')}
        isDanger
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ClearAllDialog onClose={() => setIsOpen(false)} />}
    </>
  )
}

function ClearAllDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const visitCount = useSelector(selectVisitCount)
  const { damagedEntries } = useSelector(selectStorageHealth)

  function openExport() {
    onClose()
    navigation.navigate('Export')
  }

  async function clearData() {
    onClose()
    const isCleared = await dispatch(clearAllData())
    if (isCleared) dispatch(showToast({ message: t('settings.clear.done') }))
  }

  const sentences = [
    t('settings.clear.body', { count: visitCount, total: formatCount(visitCount) })
  ]
  if (damagedEntries.length > 0) sentences.push(t('settings.clear.damagedToo'))

  const actions = (
    <>
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      {visitCount > 0 && (
        <Button variant="text" label={t('settings.clear.exportFirst')} onPress={openExport} />
      )}
      <Button variant="danger" label={t('settings.clear.confirm')} onPress={clearData} />
    </>
  )
  return (
    <Dialog
      title={t('settings.clear.question')}
      body={sentences.join(' ')}
      actions={actions}
      onDismiss={onClose}
    />
  )
}

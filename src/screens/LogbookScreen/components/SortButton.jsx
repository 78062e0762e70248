import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { SORT_ORDERS } from '../../../logbook'
import { ChoiceDialog, IconButton } from '../../../ui'

export function SortButton({ sortOrder, onChange }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  // The tab stays mounted when a notification opens Live, so its dialog would cover Live.
  useEffect(() => navigation.addListener('blur', () => setIsDialogOpen(false)), [navigation])

  function openDialog() {
    Keyboard.dismiss()
    setIsDialogOpen(true)
  }

  return (
    <>
      <IconButton
        icon="sort"
        label={t('logbook.sortButton', { sortOrder: t(`logbook.sortOrder.${sortOrder}`) })}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={t('logbook.sort')}
          options={SORT_ORDERS.map(value => ({
            value,
            title: t(`logbook.sortOrder.${value}`),
            description: t(`logbook.sortOrderHint.${value}`)
          }))}
          selectedValue={sortOrder}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}

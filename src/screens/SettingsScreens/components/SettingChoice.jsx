import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../../store'
import { ChoiceDialog, ListRow } from '../../../ui'
import { useSetting } from '../../hooks'

/** The row and dialog of the setting `name`, whose value is one of `options`. */
export function SettingChoice({ name, icon, options }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const value = useSetting(name)
  const [isOpen, setIsOpen] = useState(false)
  const title = t(`settings.${name}.title`)
  const formatOption = option => t(`settings.${name}.options.${option}`)

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={formatOption(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title={title}
          body={t(`settings.${name}.explanation`, { defaultValue: '' })}
          options={options.map(option => ({ value: option, title: formatOption(option) }))}
          selectedValue={value}
          onSelect={option => dispatch(updateSettings({ [name]: option }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

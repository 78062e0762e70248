import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../../store'
import { SwitchRow } from '../../../ui'
import { useSetting } from '../../hooks'

/** The row of the boolean setting `name`. */
export function SettingSwitch({ name, icon, isDisabled }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOn = useSetting(name)
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      description={t(`settings.${name}.description`, { defaultValue: '' })}
      isOn={isOn}
      isDisabled={isDisabled}
      onChange={value => dispatch(updateSettings({ [name]: value }))}
    />
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppBar, AppBarButton } from '../../ui'

/** The app bar of a screen that was pushed on the stack: a back or close button, and `trailing`. */
export function StackHeader({ title, isModal = false, trailing }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const backButton = (
    <AppBarButton
      icon={isModal ? 'close' : 'arrow-left'}
      label={t(isModal ? 'common.close' : 'common.back')}
      onPress={() => navigation.goBack()}
    />
  )
  return <AppBar title={title} leading={backButton} trailing={trailing} />
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getRegion } from '../../../geo'
import { SPACE } from '../../../styles'
import { ActionBar, ActionButton } from '../../../ui'
import { OnAirButtons } from '../../components'
import { usePin } from '../../hooks'

// The width of the longer label, so that pinning does not rearrange the buttons under the thumb.
const PIN_BUTTON_MIN_WIDTH = SPACE * 15

export function LookupActions({ match }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { ref, status, country, position } = match
  const { isPinned, togglePin } = usePin(ref)
  return (
    <ActionBar>
      <OnAirButtons
        square={{ ref, status, country, region: getRegion(ref, country) }}
        position={position}
      />
      <ActionButton
        variant="tonal"
        icon={isPinned ? 'pin-off' : 'pin'}
        label={t(isPinned ? 'common.unpin' : 'common.pin')}
        minWidth={PIN_BUTTON_MIN_WIDTH}
        onPress={togglePin}
      />
      <ActionButton
        icon="plus"
        label={t('common.logVisit')}
        weight={2}
        onPress={() => navigation.navigate('VisitForm', { ref, country })}
      />
    </ActionBar>
  )
}

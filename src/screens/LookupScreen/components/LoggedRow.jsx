import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getLogState } from '../../../logbook'
import { selectSquareVisits } from '../../../store'
import { formatUtcDate } from '../../../tools'
import { ListRow, VISIT_TYPE_ICONS } from '../../../ui'
import { formatLogState } from '../../components'
import { useFocusedSelector } from '../../hooks'

export function LoggedRow({ squareRef }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const visits = useFocusedSelector(state => selectSquareVisits(state, squareRef))
  const logState = getLogState(visits)
  if (logState === 'needed') {
    return <ListRow icon="star-four-points-outline" title={formatLogState(visits)} />
  }

  return (
    <ListRow
      icon={VISIT_TYPE_ICONS[logState]}
      title={formatLogState(visits)}
      description={t('lookup.firstVisit', { date: formatUtcDate(visits[0].at) })}
      hasChevron
      onPress={() => navigation.navigate('SquareDetail', { ref: squareRef })}
    />
  )
}

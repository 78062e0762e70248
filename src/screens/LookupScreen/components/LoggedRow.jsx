import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getLogState } from '../../../logbook'
import { selectSquareVisits } from '../../../store'
import { formatCount, formatUtcDate, joinDetails } from '../../../tools'
import { ListRow, VISIT_TYPE_ICONS } from '../../../ui'
import { useFocusedSelector } from '../../hooks'

export function LoggedRow({ squareRef }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const visits = useFocusedSelector(state => selectSquareVisits(state, squareRef))
  const logState = getLogState(visits)
  if (logState === 'needed') {
    return <ListRow icon="star-four-points-outline" title={t('lookup.notLogged')} />
  }

  const count = visits.length
  return (
    <ListRow
      icon={VISIT_TYPE_ICONS[logState]}
      title={joinDetails(
        t(`common.visitType.${logState}`),
        t('lookup.visitCount', { count, formattedCount: formatCount(count) })
      )}
      description={t('lookup.firstVisit', { date: formatUtcDate(visits[0].at) })}
      hasChevron
      onPress={() => navigation.navigate('SquareDetail', { ref: squareRef })}
    />
  )
}

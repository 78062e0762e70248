import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { selectSquareVisits } from '../../../store'
import { SPACE } from '../../../styles'
import { selectIsNewSquare } from '../../../tracking'
import { Badge, StatusBadge } from '../../../ui'
import { useFocusedSelector } from '../../hooks'

export function LiveBadges({ reading: { status, square, isLowAccuracy, isStale, canLog } }) {
  const { t } = useTranslation()
  return (
    <View style={styles.root}>
      {!(isStale && isLowAccuracy) && <StatusBadge status={status} />}
      {isLowAccuracy && <Badge icon="alert" tone="notice" label={t('live.lowAccuracy')} />}
      {canLog && square.isOffshore && <Badge icon="ferry" tone="sea" label={t('live.offshore')} />}
      {canLog && !square.isOffshore && !isLowAccuracy && <VisitBadge squareRef={square.ref} />}
    </View>
  )
}

function VisitBadge({ squareRef }) {
  const { t } = useTranslation()
  const isNewSquare = useFocusedSelector(selectIsNewSquare)
  const visitCount = useFocusedSelector(state => selectSquareVisits(state, squareRef).length)

  if (isNewSquare)
    return <Badge icon="star-four-points" tone="notice" label={t('live.newSquare')} />
  return <Badge icon="history" label={t('live.visitCount', { count: visitCount })} />
}

const styles = StyleSheet.create({
  root: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE
  }
})

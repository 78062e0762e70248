import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'

import { CONTENT_COLUMN } from '../../../styles'
import { formatCount } from '../../../tools'
import { ListRow, Totals } from '../../../ui'

/** `progress` is a result of getProgress. */
export function MapSummary({ progress: { overall, loggedLargeSquareCount } }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const totals = [
    {
      count: overall.loggedCount,
      label: t('map.totals.logged', { total: formatCount(overall.totalCount) })
    },
    { count: overall.activatedCount, label: t('map.totals.activated') },
    {
      count: loggedLargeSquareCount,
      label: t('map.totals.largeSquares', { count: loggedLargeSquareCount })
    }
  ]
  return (
    <View style={CONTENT_COLUMN}>
      <Totals totals={totals} />
      <Divider />
      <ListRow
        icon="chart-box-outline"
        title={t('progress.title')}
        description={t('map.progressHelp')}
        hasChevron
        onPress={() => navigation.navigate('Progress')}
      />
    </View>
  )
}

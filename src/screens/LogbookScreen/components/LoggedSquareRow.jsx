import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { MAX_BAR_FONT_SCALE, SPACE, useStyles } from '../../../styles'
import {
  formatCount,
  formatPhonetic,
  formatRelativeDate,
  formatSquareLabel,
  joinDetails
} from '../../../tools'
import { Icon, SquareRow, VISIT_TYPE_ICONS } from '../../../ui'
import { formatVisitCount } from '../../components'
import { useSetting } from '../../hooks'

const NO_BREAK_SPACE = '\u00A0'
const ACTIVATED_ICON_SIZE = 20

/** `currentDay` is the UTC day, for example '2027-01-06'. `onPress` receives the reference. */
export const LoggedSquareRow = memo(function LoggedSquareRow({
  loggedSquare,
  currentDay,
  onPress
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')

  const { ref, region, firstVisitAt, isActivated, visits } = loggedSquare
  const squareLabel = formatSquareLabel(ref, distanceUnit)
  const date = formatRelativeDate(firstVisitAt, Date.parse(currentDay))
  const spokenDetails = [
    formatPhonetic(ref),
    region,
    squareLabel,
    t('logbook.firstVisit', { date }),
    formatVisitCount(visits.length),
    isActivated && t('logbook.activated')
  ]

  const indicators = (
    <View style={styles.indicators}>
      {isActivated && (
        <Icon
          name={VISIT_TYPE_ICONS.activated}
          size={ACTIVATED_ICON_SIZE}
          color={colors.onNotice}
        />
      )}
      <View style={styles.countPill}>
        <Text variant="labelMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.count}>
          {formatCount(visits.length)}
        </Text>
      </View>
    </View>
  )
  return (
    <SquareRow
      aria-label={spokenDetails.filter(Boolean).join(', ')}
      squareRef={ref}
      title={region}
      description={joinDetails(squareLabel, date.replace(/ /g, NO_BREAK_SPACE))}
      trailing={indicators}
      onPress={() => onPress(ref)}
    />
  )
})

function createStyles({ colors }) {
  return StyleSheet.create({
    indicators: { flexDirection: 'row', alignItems: 'center', gap: SPACE },
    countPill: {
      minWidth: SPACE * 3.75,
      alignItems: 'center',
      paddingHorizontal: SPACE,
      paddingVertical: SPACE * 0.375,
      borderRadius: SPACE * 2,
      backgroundColor: colors.neutral
    },
    count: { color: colors.onNeutral }
  })
}

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { formatGridReference, formatLocator } from '../../../geo'
import { SPACE, useStyles } from '../../../styles'
import { formatAge, formatMetres } from '../../../tools'
import { SecondaryText } from '../../../ui'
import { isPositionCurrent } from '../isPositionCurrent'

export function Readouts({ reading }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { status, square, fix, accuracyM, fixAgeMs, isLowAccuracy } = reading
  if (status === 'nofix' && !isLowAccuracy) return null

  const hasCurrentPosition = isPositionCurrent(reading)
  const valuesByName = {
    accuracy: `±${formatMetres(accuracyM)}`,
    fix: formatAge(fixAgeMs),
    gridReference: hasCurrentPosition ? formatGridReference(square) : null,
    locator: hasCurrentPosition ? formatLocator(fix) : null
  }
  return (
    <View style={styles.root}>
      {Object.entries(valuesByName).map(([name, value]) => (
        <View key={name} accessible style={styles.readout}>
          <SecondaryText variant="labelSmall" style={styles.label}>
            {t(`live.readouts.${name}`)}
          </SecondaryText>
          <Text variant="monoMedium">{value ?? '—'}</Text>
        </View>
      ))}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: SPACE,
      paddingHorizontal: SPACE * 2,
      paddingVertical: SPACE * 1.25,
      borderBottomWidth: 1,
      borderColor: colors.outlineVariant
    },
    readout: { minWidth: SPACE * 7 },
    label: { letterSpacing: 0.6, textTransform: 'uppercase' }
  })
}

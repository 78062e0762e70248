import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { selectIsLocationDisabled, selectPermissions } from '../../../store'
import { SPACE, useStyles } from '../../../styles'
import { SecondaryText } from '../../../ui'
import { describeReading } from '../describeReading'
import { LargeReference } from './LargeReference'
import { LiveBadges } from './LiveBadges'

function selectIsLocationAvailable(state) {
  return selectPermissions(state).location === 'granted' && !selectIsLocationDisabled(state)
}

export function CurrentSquare({ reading, minFontSize, maxFontSize, style }) {
  const styles = useStyles(createStyles)
  const isLocationAvailable = useSelector(selectIsLocationAvailable)
  const { square, isStale } = reading
  const { title, caption } = describeReading(reading, { isLocationAvailable })

  return (
    <View style={[styles.root, !square?.system && styles.withoutMap, style]}>
      <LiveBadges reading={reading} />
      <LargeReference
        square={square}
        isStale={isStale}
        minFontSize={minFontSize}
        maxFontSize={maxFontSize}
      />
      <Text variant="titleLarge" style={[styles.centred, isStale && styles.stale]}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.centred}>
        {caption}
      </SecondaryText>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { alignItems: 'center', justifyContent: 'center', padding: SPACE * 2 },
    withoutMap: { flexGrow: 1 },
    centred: { textAlign: 'center' },
    stale: { color: colors.stale }
  })
}

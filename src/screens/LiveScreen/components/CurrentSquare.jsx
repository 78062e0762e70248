import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { selectIsLocationDisabled, selectPermissions } from '../../../store'
import { FONT_FAMILIES, SPACE, useStyles } from '../../../styles'
import { formatPhonetic } from '../../../tools'
import { Icon, SecondaryText } from '../../../ui'
import { describeReading } from '../describeReading'
import { LiveBadges } from './LiveBadges'

const PLACEHOLDER_ICONS = { roi: 'flag-outline', outside: 'earth', nofix: 'satellite-variant' }

function selectIsLocationAvailable(state) {
  return selectPermissions(state).location === 'granted' && !selectIsLocationDisabled(state)
}

export function CurrentSquare({ reading, fontSize }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const isLocationAvailable = useSelector(selectIsLocationAvailable)
  const { square, isStale } = reading
  const { title, caption } = describeReading(reading, { isLocationAvailable })
  const referenceSize = { fontSize, lineHeight: fontSize * 1.08, letterSpacing: fontSize * -0.03 }

  return (
    <View style={[styles.root, !square?.system && styles.withoutMap]}>
      <LiveBadges reading={reading} />
      {square?.ref ? (
        <Text
          role="heading"
          aria-label={formatPhonetic(square.ref)}
          allowFontScaling={false}
          style={[styles.reference, referenceSize, isStale && styles.stale]}
        >
          {square.ref}
        </Text>
      ) : (
        <View style={styles.placeholder}>
          <Icon
            name={PLACEHOLDER_ICONS[square?.status ?? 'nofix']}
            size={fontSize * 0.7}
            color={colors.stale}
          />
        </View>
      )}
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
    reference: { fontFamily: FONT_FAMILIES.mono },
    placeholder: { padding: SPACE * 2 },
    centred: { textAlign: 'center' },
    stale: { color: colors.stale }
  })
}

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { findNearestEdge, findNextSquare, isMoving, isNearBoundary } from '../../../geo'
import { MAX_BAR_FONT_SCALE, SPACE, useStyles } from '../../../styles'
import { formatDuration, SECOND_MS } from '../../../tools'
import { Icon, useIsLandscape } from '../../../ui'
import { useSetting } from '../../hooks'
import { describeBoundary } from '../describeBoundary'

function findBoundary(fix) {
  if (isMoving(fix)) return findNextSquare(fix)
  // BoundaryBanner already names a boundary that is too close to call.
  return isNearBoundary(fix) ? null : findNearestEdge(fix)
}

/** The square ahead when moving, and the square beyond the nearest edge when stationary. */
export function NextSquarePill({ fix, visitsByRef }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const isLandscape = useIsLandscape()
  const boundary = useMemo(() => findBoundary(fix), [fix])
  if (!boundary) return null

  const values = describeBoundary(boundary, { distanceUnit, isNew: !visitsByRef[boundary.ref] })
  const text = isMoving(fix)
    ? t('live.next.ahead', {
        ...values,
        duration: formatDuration((boundary.distanceM / fix.speedMps) * SECOND_MS)
      })
    : t('live.next.edge', values)

  return (
    <View style={styles.root}>
      <View style={{ transform: [{ rotate: `${boundary.bearingDeg}deg` }] }}>
        <Icon name="arrow-up" size={18} color={colors.onSurface} />
      </View>
      <Text
        variant={isLandscape ? 'titleMedium' : 'titleSmall'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      position: 'absolute',
      bottom: SPACE,
      maxWidth: '94%',
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE * 0.75,
      paddingHorizontal: SPACE * 1.5,
      paddingVertical: SPACE * 0.75,
      borderRadius: SPACE * 3,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.background
    },
    text: { flexShrink: 1 }
  })
}

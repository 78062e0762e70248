import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { findNearestEdge, findNextSquare, isMoving } from '../../../geo'
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE, SPACE, useStyles } from '../../../styles'
import { formatDistance, formatDuration, SECOND_MS, spellReferences } from '../../../tools'
import { Icon, useIsLandscape } from '../../../ui'
import { useSetting } from '../../hooks'
import { formatDirection, formatFarSide } from '../formatBoundary'

/** The height of a one-line pill and the margin below it. */
export const PILL_AREA_HEIGHT = SPACE * 5.5

/** The square ahead when moving, and the square beyond the nearest edge when stationary. */
export function NextSquarePill({ fix, visitsByRef }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const isLandscape = useIsLandscape()
  const hasCourse = isMoving(fix) && Number.isFinite(fix.headingDeg)
  const boundary = useMemo(
    () => (hasCourse ? findNextSquare(fix) : findNearestEdge(fix)),
    [fix, hasCourse]
  )
  if (!boundary) return null

  const { ref, distanceM } = boundary
  const name = formatFarSide(boundary, { isNew: !visitsByRef[ref] })
  const distance = formatDistance(distanceM, distanceUnit)
  const text = hasCourse
    ? t(ref ? 'live.next.squareAhead' : 'live.next.limitAhead', {
        name,
        distance,
        duration: formatDuration((distanceM / fix.speedMps) * SECOND_MS)
      })
    : t('live.next.edge', { name, distance, direction: formatDirection(boundary) })
  const [textBeforeRef, textAfterRef] = ref ? text.split(ref) : [text]

  return (
    <View accessible role="group" aria-label={spellReferences(text)} style={styles.root}>
      <View style={{ transform: [{ rotate: `${boundary.bearingDeg}deg` }] }}>
        <Icon name="arrow-up" size={18} color={colors.onSurface} />
      </View>
      <Text
        variant={isLandscape ? 'titleMedium' : 'titleSmall'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {textBeforeRef}
        <Text style={styles.reference}>{ref}</Text>
        {textAfterRef}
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
    text: { flexShrink: 1 },
    reference: { fontFamily: FONT_FAMILIES.mono }
  })
}

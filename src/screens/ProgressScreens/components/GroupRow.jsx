import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'

import { parseReference } from '../../../geo'
import { MAX_BAR_FONT_SCALE, MAX_REGION_FONT_SCALE, SPACE, useStyles } from '../../../styles'
import { formatCount, formatPhonetic, joinDetails } from '../../../tools'
import { Icon, SecondaryText } from '../../../ui'
import { createGroupLayout } from '../groupLayout'
import { CountsBar } from './CountsBar'
import { GroupDiagram } from './GroupDiagram'

const THUMBNAIL_SIZE = SPACE * 6
const MAX_THUMBNAIL_CELL_SIZE = SPACE * 1.5
const COMPLETE_ICON_SIZE = 18

function findMainRegion(cells) {
  const countByRegion = new Map()
  for (const { ref } of cells) {
    const { region } = parseReference(ref)
    countByRegion.set(region, (countByRegion.get(region) ?? 0) + 1)
  }
  return Array.from(countByRegion).sort((first, second) => second[1] - first[1])[0][0]
}

export function GroupRow({ group, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const layout = useMemo(() => createGroupLayout(group), [group])
  const cellSize = THUMBNAIL_SIZE / Math.max(layout.columnCount, layout.rowCount)

  // Letters alone say little about where a large square is.
  const isLargeSquare = group.kind === 'largeSquare'
  const mainRegion = isLargeSquare && findMainRegion(layout.cells)
  const logged = formatCount(group.loggedCount)
  const activated = formatCount(group.activatedCount)
  const total = formatCount(group.totalCount)
  const spokenDetails = [
    isLargeSquare ? formatPhonetic(group.name) : group.name,
    mainRegion,
    t('progress.counts', { logged, total, activated })
  ]
  return (
    <TouchableRipple
      role="button"
      aria-label={spokenDetails.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.root}
    >
      <View aria-hidden style={styles.content}>
        <View style={[styles.thumbnail, isLargeSquare && styles.largeSquare]}>
          <GroupDiagram layout={layout} cellSize={Math.min(cellSize, MAX_THUMBNAIL_CELL_SIZE)} />
        </View>
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Text
              variant={isLargeSquare ? 'monoLarge' : 'titleMedium'}
              maxFontSizeMultiplier={MAX_REGION_FONT_SCALE}
              style={styles.name}
            >
              {group.name}
            </Text>
            {group.loggedCount === group.totalCount && (
              <Icon name="check-circle" size={COMPLETE_ICON_SIZE} color={colors.onValid} />
            )}
            <SecondaryText variant="monoMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              <Text variant="monoMedium" style={styles.loggedCount}>
                {logged}
              </Text>
              /{total}
            </SecondaryText>
          </View>
          <CountsBar counts={group} />
          <SecondaryText variant="bodySmall">
            {joinDetails(mainRegion, t('progress.activatedCount', { activated }))}
          </SecondaryText>
        </View>
        <Icon name="chevron-right" />
      </View>
    </TouchableRipple>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { borderBottomWidth: 1, borderColor: colors.outlineVariant },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE,
      paddingLeft: SPACE * 2,
      paddingRight: SPACE,
      paddingVertical: SPACE * 1.25
    },
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      marginRight: SPACE
    },
    largeSquare: { backgroundColor: colors.surfaceVariant },
    details: { flex: 1, gap: SPACE / 2 },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE },
    name: { flexGrow: 1, flexShrink: 1 },
    loggedCount: { color: colors.primary }
  })
}

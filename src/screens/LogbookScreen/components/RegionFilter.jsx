import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Pressable, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { MIN_TOUCH_SIZE, SPACE, useStyles } from '../../../styles'
import { Icon } from '../../../ui'

const CHIP_ICON_SIZE = 18

/** A chip for each of `regionCounts`. Pressing the selected chip selects null. */
export function RegionFilter({ regionCounts, selectedRegion, onSelectRegion }) {
  const styles = useStyles(createStyles)
  const listRef = useRef(null)

  // The selected chip comes first, so that a search cannot move it out of view.
  const orderedCounts = [
    ...regionCounts.filter(({ region }) => region === selectedRegion),
    ...regionCounts.filter(({ region }) => region !== selectedRegion)
  ]

  function toggleRegion(region) {
    onSelectRegion(region === selectedRegion ? null : region)
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={orderedCounts}
      keyExtractor={({ region }) => region}
      renderItem={({ item }) => (
        <RegionChip {...item} isSelected={item.region === selectedRegion} onPress={toggleRegion} />
      )}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  )
}

function RegionChip({ region, squareCount, isSelected, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('logbook.regionFilter', { region, count: squareCount })}
      onPress={() => onPress(region)}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="bodyMedium">{region}</Text>
        <Text variant="titleSmall" style={styles.count}>
          {squareCount}
        </Text>
        {isSelected && <Icon name="close" size={CHIP_ICON_SIZE} color={colors.onSurface} />}
      </View>
    </Pressable>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    list: { paddingHorizontal: SPACE * 1.5 },
    touchTarget: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      padding: SPACE / 2
    },
    pressed: { opacity: 0.6 },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE * 0.75,
      paddingHorizontal: SPACE * 1.5,
      paddingVertical: SPACE * 0.75,
      borderRadius: SPACE,
      borderWidth: 1,
      borderColor: colors.outline
    },
    selectedChip: {
      paddingRight: SPACE,
      borderColor: colors.primaryContainer,
      backgroundColor: colors.primaryContainer
    },
    count: { color: colors.primary }
  })
}

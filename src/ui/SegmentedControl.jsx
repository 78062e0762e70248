import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'

import { MIN_TOUCH_SIZE, SPACE, useStyles } from '../styles'
import { Icon } from './Icon'

const CHECK_SIZE = 18
const CHECK_GAP = SPACE / 2

/**
 * Unlike Paper's SegmentedButtons, this wraps enlarged labels onto rows instead of truncating them.
 *
 * @param {{ value: string, label: string }[]} props.options
 */
export function SegmentedControl({ label, options, selectedValue, onChange }) {
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={styles.root}>
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

function Segment({ label, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <TouchableRipple
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.segment, isSelected && styles.selectedSegment]}
    >
      <View style={styles.content}>
        {isSelected && <Icon name="check" size={CHECK_SIZE} color={colors.onPrimaryContainer} />}
        <Text variant="titleSmall" style={isSelected ? styles.selectedLabel : styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    // The background shows through the gaps as dividers, between rows as well as columns.
    root: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 1,
      marginHorizontal: SPACE * 2,
      marginTop: SPACE / 2,
      overflow: 'hidden',
      borderRadius: MIN_TOUCH_SIZE / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.outline
    },
    segment: { flexGrow: 1, maxWidth: '100%', backgroundColor: colors.background },
    selectedSegment: { backgroundColor: colors.primaryContainer },
    content: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: CHECK_GAP,
      padding: SPACE / 2
    },
    // The margins equal the check's width, so that selecting a segment does not resize it.
    label: { marginHorizontal: (CHECK_SIZE + CHECK_GAP) / 2 },
    selectedLabel: { color: colors.onPrimaryContainer }
  })
}

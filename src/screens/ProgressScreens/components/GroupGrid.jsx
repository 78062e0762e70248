import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, Text, View } from 'react-native'

import { FONT_FAMILIES, SPACE } from '../../../styles'
import { formatPhonetic } from '../../../tools'
import { useStateColors } from '../useStateColors'

const CELL_GAP = 2
const DIGIT_COUNT = 2

// Font sizes, as fractions of the cell's size.
const LETTERS_SCALE = 0.28
const DIGITS_SCALE = 0.38

/** Draws a layout from createGroupLayout as a labelled button for each square. */
export function GroupGrid({ layout, cellSize, hasLetters, onOpenSquare }) {
  const { t } = useTranslation()
  const stateColors = useStateColors()

  function renderText(text, scale, color) {
    const fontSize = Math.round(cellSize * scale)
    return (
      <Text
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize + 2, color }]}
      >
        {text}
      </Text>
    )
  }

  function renderCell({ ref, state, column, row }) {
    const { background, foreground } = stateColors[state]
    const cellStyle = {
      left: column * cellSize + CELL_GAP / 2,
      top: row * cellSize + CELL_GAP / 2,
      width: cellSize - CELL_GAP,
      height: cellSize - CELL_GAP,
      backgroundColor: background
    }
    return (
      <Pressable
        key={ref}
        role="button"
        aria-label={`${formatPhonetic(ref)}, ${t(`progress.state.${state}`)}`}
        onPress={() => onOpenSquare(ref)}
        style={({ pressed }) => [styles.cell, cellStyle, pressed && styles.pressedCell]}
      >
        {hasLetters && renderText(ref.slice(0, -DIGIT_COUNT), LETTERS_SCALE, foreground)}
        {renderText(ref.slice(-DIGIT_COUNT), DIGITS_SCALE, foreground)}
      </Pressable>
    )
  }

  // Screen readers follow the order of the children.
  const cells = layout.cells
    .slice()
    .sort((first, second) => first.row - second.row || first.column - second.column)
  return (
    <View style={{ width: layout.columnCount * cellSize, height: layout.rowCount * cellSize }}>
      {cells.map(renderCell)}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE / 2
  },
  pressedCell: { opacity: 0.5 },
  text: { fontFamily: FONT_FAMILIES.mono }
})

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH, SPACE, useStyles } from '../../../styles'
import { useIsLandscape } from '../../../ui'
import { createGroupLayout } from '../groupLayout'
import { GroupDiagram } from './GroupDiagram'
import { GroupGrid } from './GroupGrid'

const MARGIN = SPACE * 2
const APP_BAR_HEIGHT = SPACE * 7
const MAX_PORTRAIT_HEIGHT_FRACTION = 0.55
const MAX_CELL_SIZE = SPACE * 8

// Below this size, a cell cannot hold both its letters and its digits.
const MIN_LETTERED_CELL_SIZE = 29

// The size comes from the window, and not from onLayout, so that the list below does not jump.
function useMaxPictureSize() {
  const { width, height } = useSafeAreaFrame()
  const { top, bottom } = useSafeAreaInsets()
  if (useIsLandscape()) {
    return {
      width: width / 2 - 2 * MARGIN,
      height: height - top - bottom - APP_BAR_HEIGHT - MARGIN
    }
  }
  return {
    width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * MARGIN,
    height: height * MAX_PORTRAIT_HEIGHT_FRACTION
  }
}

/** A group's squares as they lie on the grid. They are buttons when there is room to label them. */
export function GroupPicture({ group, onOpenSquare }) {
  const styles = useStyles(createStyles)
  const { width, height } = useMaxPictureSize()
  const layout = useMemo(() => createGroupLayout(group), [group])
  const cellSize = Math.min(width / layout.columnCount, height / layout.rowCount, MAX_CELL_SIZE)
  const isLargeSquare = group.kind === 'largeSquare'
  return (
    <View style={styles.root}>
      <View style={isLargeSquare && styles.largeSquare}>
        {isLargeSquare || cellSize >= MIN_LETTERED_CELL_SIZE ? (
          <GroupGrid
            layout={layout}
            cellSize={cellSize}
            hasLetters={!isLargeSquare}
            onOpenSquare={onOpenSquare}
          />
        ) : (
          <GroupDiagram layout={layout} cellSize={cellSize} />
        )}
      </View>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: MARGIN },
    largeSquare: { borderRadius: SPACE / 2, backgroundColor: colors.surfaceVariant }
  })
}

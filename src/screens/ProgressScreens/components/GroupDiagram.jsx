import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'

import { useStateColors } from '../useStateColors'

// Below this size in dp, gaps between the cells would wash out their colour.
const MIN_CELL_SIZE_FOR_GAPS = 4
const GAP_FRACTION = 0.125

/** Draws a layout from createGroupLayout as one path for each state. */
export const GroupDiagram = memo(function GroupDiagram({ layout, cellSize }) {
  const stateColors = useStateColors()
  const { columnCount, rowCount, cells } = layout
  const side = cellSize < MIN_CELL_SIZE_FOR_GAPS ? 1 : 1 - GAP_FRACTION

  const pathByState = {}
  for (const { state, column, row } of cells) {
    pathByState[state] = `${pathByState[state] ?? ''}M${column} ${row}h${side}v${side}h-${side}z`
  }
  return (
    <Svg
      aria-hidden
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      viewBox={`0 0 ${columnCount} ${rowCount}`}
    >
      {Object.entries(pathByState).map(([state, path]) => (
        <Path key={state} d={path} fill={stateColors[state].background} />
      ))}
    </Svg>
  )
})

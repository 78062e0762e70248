import { Path } from 'react-native-svg'

import { locateSquare } from '../../geo/map'

const MIN_SIZE_DP = 11

export function SquareOutline({ view, squareRef, palette }) {
  const { x, y, rotationDeg } = locateSquare(view, squareRef)
  const size = Math.max(view.squareSizeDp, MIN_SIZE_DP)
  return (
    <Path
      testID="square-outline"
      d={`M${-size / 2} ${-size / 2}h${size}v${size}h${-size}z`}
      transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${rotationDeg.toFixed(2)})`}
      fill="none"
      stroke={palette.highlight}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  )
}

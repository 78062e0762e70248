import { StyleSheet } from 'react-native'
import Svg from 'react-native-svg'

import { locateSquare } from '../../../geo/map'
import { SquareOutline } from '../../../ui'

// Room for the stroke, and for the corners of a rotated Irish Grid square at the highest zoom.
const MARGIN_DP = 24

/** The tapped square's outline, in a small Svg of its own so that a tap does not redraw the map. */
export function SelectionOutline({ view, squareRef, palette }) {
  const { x, y } = locateSquare(view, squareRef)
  const size = Math.round(view.squareSizeDp) + 2 * MARGIN_DP
  const left = Math.round(x - size / 2)
  const top = Math.round(y - size / 2)
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${left} ${top} ${size} ${size}`}
      aria-hidden
      style={[styles.root, { left, top }]}
    >
      <SquareOutline view={view} squareRef={squareRef} palette={palette} />
    </Svg>
  )
}

const styles = StyleSheet.create({ root: { position: 'absolute' } })

import { StyleSheet, View } from 'react-native'

import { locateSquare } from '../../geo/map'

const BORDER_WIDTH = 3
const MIN_SIZE = 14

export function SquareOutline({ view, squareRef, color }) {
  const { x, y, rotationDeg } = locateSquare(view, squareRef)
  const size = Math.max(view.squareSizeDp + BORDER_WIDTH, MIN_SIZE)
  const frame = {
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    transform: [{ rotate: `${rotationDeg.toFixed(2)}deg` }]
  }
  return <View testID="square-outline" style={[styles.root, frame, { borderColor: color }]} />
}

const styles = StyleSheet.create({
  root: { position: 'absolute', borderWidth: BORDER_WIDTH, borderRadius: BORDER_WIDTH }
})

// WorldLayer maps world coordinates to the screen, on the UI thread. Each WorldFrame inside it maps
// a canvas to world coordinates, in the same React commit that draws the canvas. Neither depends on
// the other, so a redraw cannot make the map jump.
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

// World coordinates are kilometres east and south of the OSGB origin.
const WORLD_UNIT_M = 1000

export function WorldLayer({ liveCamera, children }) {
  const cameraTransform = useAnimatedStyle(() => {
    const { west, north, metresPerDp } = liveCamera.get()
    return {
      transform: [
        { translateX: -west / metresPerDp },
        { translateY: north / metresPerDp },
        { scale: WORLD_UNIT_M / metresPerDp }
      ]
    }
  })
  return <Animated.View style={[styles.layer, cameraTransform]}>{children}</Animated.View>
}

/** Positions `children`, which are drawn in the coordinates of `view`, in a WorldLayer. */
export function WorldFrame({ view, children }) {
  const { centre, metresPerDp, width, height } = view
  const scale = metresPerDp / WORLD_UNIT_M
  const transform = [
    { translateX: centre.easting / WORLD_UNIT_M - (width / 2) * scale },
    { translateY: -centre.northing / WORLD_UNIT_M - (height / 2) * scale },
    { scale }
  ]
  return <View style={[styles.frame, { width, height, transform }]}>{children}</View>
}

/** Keeps its top left corner on an OSGB grid point, without scaling `children`. */
export function MarkerLayer({ liveCamera, easting, northing, children }) {
  const translation = useAnimatedStyle(() => {
    const { west, north, metresPerDp } = liveCamera.get()
    return {
      transform: [
        { translateX: (easting - west) / metresPerDp },
        { translateY: (north - northing) / metresPerDp }
      ]
    }
  })
  return <Animated.View style={[styles.layer, translation]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' }
})

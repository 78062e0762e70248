import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { isMoving } from '../../geo'
import { getViewHeadingDeg } from '../../geo/map'

const RADIUS = 34

// Sectors of 56 degrees that point up. They overlap, so that the beam fades with distance.
const BEAM_PATHS = [18, 26, RADIUS].map(radius => {
  const [x, y] = [0.47 * radius, -0.883 * radius]
  return `M0 0L${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}z`
})

function getCentredFrame(radius) {
  return { left: -radius, top: -radius, width: 2 * radius, height: 2 * radius }
}

/** The position, accuracy and heading of `fix`, centred on the top left corner of its parent. */
export function PositionMarker({ view, fix, hasHeading, palette }) {
  const isBeamShown = hasHeading && isMoving(fix) && Number.isFinite(fix.headingDeg)
  const headingDeg = isBeamShown ? getViewHeadingDeg(view, fix) : 0
  const accuracyRadius = Math.min(fix.accuracyM / view.metresPerDp, view.width)
  const accuracyStyle = { borderRadius: accuracyRadius, backgroundColor: palette.highlight }
  const rotation = { transform: [{ rotate: `${Math.round(headingDeg)}deg` }] }

  return (
    <>
      <View
        testID="position-accuracy"
        style={[styles.accuracy, getCentredFrame(accuracyRadius), accuracyStyle]}
      />
      <View testID="position-marker" style={[styles.marker, rotation]}>
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
          aria-hidden
        >
          {isBeamShown &&
            BEAM_PATHS.map(path => (
              <Path key={path} d={path} fill={palette.highlight} fillOpacity={0.18} />
            ))}
          <Circle r={10.5} fill={palette.highlight} fillOpacity={0.2} />
          <Circle r={7.25} fill={palette.highlight} stroke={palette.markerRing} strokeWidth={2.5} />
        </Svg>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  accuracy: { position: 'absolute', opacity: 0.16 },
  marker: { position: 'absolute', ...getCentredFrame(RADIUS) }
})

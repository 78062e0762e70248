import { StyleSheet, View } from 'react-native'

import { getDestination, getSquareCentre } from '../../../geo'
import { SPACE } from '../../../styles'
import { AppIcon, GridMap } from '../../../ui'

// Each step shows the next square of a drive through west Cornwall, with the earlier ones shaded.
const JOURNEY = [
  { ref: 'SW95', type: 'visited' },
  { ref: 'SW85', type: 'activated' },
  { ref: 'SW84', type: 'visited' },
  { ref: 'SW74', type: 'visited' },
  { ref: 'SW73', type: 'visited', stepName: 'location' },
  { ref: 'SW63', type: 'activated', stepName: 'backgroundLocation' },
  { ref: 'SW53', type: 'visited', stepName: 'notifications', markerBearingDeg: 115 },
  { ref: 'SW43', type: 'visited', stepName: 'watch' }
]
// From the centre of a square, to keep the marker clear of the town names.
const MARKER_DISTANCE_M = 2300
const DEFAULT_MARKER_BEARING_DEG = 50
const DRIVING_WEST = { accuracyM: 5, headingDeg: 265, speedMps: 20 }

export function StepIllustration({ stepName, hasAppIcon }) {
  const currentIndex = JOURNEY.findIndex(entry => entry.stepName === stepName)
  const { ref, markerBearingDeg = DEFAULT_MARKER_BEARING_DEG } = JOURNEY[currentIndex]
  const markerOffset = { distanceM: MARKER_DISTANCE_M, bearingDeg: markerBearingDeg }
  const visitsByRef = Object.fromEntries(
    JOURNEY.slice(0, currentIndex).map(entry => [entry.ref, [entry]])
  )
  return (
    <View aria-hidden style={styles.root}>
      <GridMap
        centreRef={ref}
        highlightedRef={ref}
        fix={{ ...getDestination(getSquareCentre(ref), markerOffset), ...DRIVING_WEST }}
        visitsByRef={visitsByRef}
        style={styles.map}
      />
      {hasAppIcon && (
        <View style={styles.appIcon}>
          <AppIcon />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: SPACE * 14 },
  appIcon: { alignSelf: 'center', marginTop: -SPACE * 4.5 }
})

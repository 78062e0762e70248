import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'

import { SQUARE_SIZE_M, getSquareOrigin } from '../../geo'
import { findRefAt, getPointAt, isPointInView, listSquaresInView } from '../../geo/map'
import { formatPhonetic } from '../../tools'
import { createGridMapView } from './gridMapView'
import { MapCanvas } from './MapCanvas'
import { PositionMarker } from './PositionMarker'
import { buildShading } from './shading'
import { useLayoutSize } from './useLayoutSize'
import { useMapPalette } from './useMapPalette'

export const MAX_TAP_DISTANCE = 10

const NO_VISITS = {}

/**
 * A fixed map that fills the size that `style` gives it, with `children` on top. It is centred on
 * the square `centreRef`, or else on the square that holds `centre`, which is
 * `{ system, easting, northing }`. That square stays clear of the bottom `overlayHeight` dp.
 */
export function GridMap({
  centreRef,
  centre,
  isMuted = false,
  overlayHeight,
  style,
  children,
  ...contentProps
}) {
  const { t } = useTranslation()
  const palette = useMapPalette(isMuted)
  const [size, handleLayout] = useLayoutSize()
  const { system, easting, northing } = getCentreGridPoint(
    centreRef ? getSquareOrigin(centreRef) : centre
  )
  const view = useMemo(
    () => size && createGridMapView({ system, easting, northing }, size, overlayHeight),
    [system, easting, northing, size, overlayHeight]
  )
  const label = centreRef
    ? t('map.aroundSquare', { ref: formatPhonetic(centreRef) })
    : t('map.aroundPosition')

  return (
    <View style={[styles.root, { backgroundColor: palette.sea }, style]}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {view && <MapContent view={view} palette={palette} isMuted={isMuted} {...contentProps} />}
      </View>
      {children}
    </View>
  )
}

function MapContent({
  view,
  palette,
  isMuted,
  highlightedRef,
  fix,
  pinnedRef,
  visitsByRef = NO_VISITS,
  onPressSquare
}) {
  const shading = useMemo(() => {
    const refs = listSquaresInView(view).map(square => square.ref)
    return buildShading(refs, visitsByRef)
  }, [view, visitsByRef])
  const fixPoint = fix && getPointAt(view, fix)

  return (
    <>
      <View style={styles.untouchable}>
        <MapCanvas
          view={view}
          shading={shading}
          highlightedRef={highlightedRef}
          pinnedRef={pinnedRef}
          palette={palette}
        />
      </View>
      {fixPoint && isPointInView(view, fixPoint) && (
        <View
          testID="position"
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ translateX: fixPoint.x }, { translateY: fixPoint.y }] }
          ]}
        >
          <PositionMarker view={view} fix={fix} hasHeading={!isMuted} palette={palette} />
        </View>
      )}
      {onPressSquare && <TapTarget view={view} onPressSquare={onPressSquare} />}
    </>
  )
}

function TapTarget({ view, onPressSquare }) {
  const tap = useTapGesture({
    testID: 'grid-map-tap',
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: point => {
      const ref = findRefAt(view, point)
      if (ref) onPressSquare(ref)
    }
  })
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  )
}

// Snapping `centre` to the middle of its square keeps the map still while a position moves in it.
function getCentreGridPoint({ system, easting, northing }) {
  const snapToCentre = valueM => (Math.floor(valueM / SQUARE_SIZE_M) + 0.5) * SQUARE_SIZE_M
  return { system, easting: snapToCentre(easting), northing: snapToCentre(northing) }
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
  // react-native-svg would otherwise hit-test the whole coastline at each touch.
  untouchable: { pointerEvents: 'none' }
})

import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { findRefAt } from '../../../geo/map'
import { selectPinnedRef } from '../../../store'
import { MapCanvas, buildShading, useLayoutSize, useMapPalette } from '../../../ui'
import { useFocusedSelector } from '../../hooks'
import { OVERSCAN_DP, createCameraView } from '../camera'
import { useCamera } from '../useCamera'
import { useMapGestures } from '../useMapGestures'
import { Backdrop } from './Backdrop'
import { WorldFrame, WorldLayer } from './CameraLayers'
import { MapControls, MapLegend } from './MapControls'
import { OwnPosition } from './OwnPosition'
import { SelectionOutline } from './SelectionOutline'

/** The map of every square. `onSelectSquare` receives null for a tap outside WAB. */
export function CollectionMap(props) {
  const palette = useMapPalette()
  const [size, handleLayout] = useLayoutSize()
  return (
    <View
      testID="collection-map"
      onLayout={handleLayout}
      style={[styles.root, { backgroundColor: palette.sea }]}
    >
      {size && <MapContent size={size} palette={palette} {...props} />}
      <MapLegend />
    </View>
  )
}

function MapContent({ size, palette, visitsByRef, selectedRef, onSelectSquare }) {
  const { t } = useTranslation()
  const pinnedRef = useFocusedSelector(selectPinnedRef)
  const cameraControl = useCamera(size, selectedRef)
  const { liveCamera, settledCamera } = cameraControl
  const canvasSize = useCanvasSize(size)
  const view = useMemo(
    () => createCameraView(settledCamera, canvasSize, OVERSCAN_DP),
    [settledCamera, canvasSize]
  )
  const shading = useMemo(() => buildShading(Object.keys(visitsByRef), visitsByRef), [visitsByRef])
  const selectSquareAt = useCallback(
    (camera, point) => onSelectSquare(findRefAt(createCameraView(camera, size), point)),
    [onSelectSquare, size]
  )
  const gesture = useMapGestures(cameraControl, size, selectSquareAt)

  return (
    <>
      <WorldLayer liveCamera={liveCamera}>
        <Backdrop shading={shading} palette={palette} />
        <WorldFrame view={view}>
          <MapCanvas view={view} shading={shading} pinnedRef={pinnedRef} palette={palette} />
          {selectedRef && (
            <SelectionOutline view={view} squareRef={selectedRef} palette={palette} />
          )}
        </WorldFrame>
      </WorldLayer>
      <OwnPosition liveCamera={liveCamera} view={view} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('map.allSquares')}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <MapControls cameraControl={cameraControl} size={size} selectedRef={selectedRef} />
    </>
  )
}

/** Follows `size` except for a loss of height, so that opening the card does not redraw the map. */
function useCanvasSize(size) {
  const [canvasSize, setCanvasSize] = useState(size)
  if (size.width !== canvasSize.width || size.height > canvasSize.height) setCanvasSize(size)
  return canvasSize
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } })

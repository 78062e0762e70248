import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture
} from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { MAX_TAP_DISTANCE } from '../../ui'
import { ZOOM_STEP, panCamera, zoomCamera } from './camera'

const MIN_FLING_DP_PER_SEC = 250

// A third of the camera's animation, at which its cubic easing starts at the finger's speed.
const FLING_SEC = 0.11

const MAX_DOUBLE_TAP_DELAY_MS = 250
const MAX_DOUBLE_TAP_DISTANCE = 24

/**
 * Returns the map's gesture: pan, pinch, double tap to zoom, and tap. The first argument is a
 * result of useCamera. Only `onTap(camera, point)` runs on the JavaScript thread.
 */
export function useMapGestures(
  { liveCamera, setCamera, animateCamera, settleCamera },
  size,
  onTap
) {
  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet'
      setCamera(panCamera(liveCamera.get(), { x: changeX, y: changeY }, size))
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet'
      if (Math.hypot(velocityX, velocityY) < MIN_FLING_DP_PER_SEC) {
        settleCamera()
        return
      }
      const offset = { x: velocityX * FLING_SEC, y: velocityY * FLING_SEC }
      animateCamera(panCamera(liveCamera.get(), offset, size))
    }
  })

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet'
      setCamera(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, size))
    },
    onDeactivate: settleCamera
  })

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet'
      scheduleOnRN(onTap, liveCamera.get(), { x, y })
    }
  })

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet'
      animateCamera(zoomCamera(liveCamera.get(), ZOOM_STEP, { x, y }, size))
    }
  })

  // The taps are simultaneous, so a single one never waits to see whether a second follows.
  const movements = useSimultaneousGestures(pan, pinch)
  const taps = useSimultaneousGestures(tap, doubleTap)
  return useCompetingGestures(movements, taps)
}

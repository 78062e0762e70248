import { useCallback, useEffect, useRef, useState } from 'react'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { createOverviewCamera, resizeCamera, uncoverSquare } from './camera'

const ANIMATION_DURATION_MS = 320

/**
 * `liveCamera` is a shared value that changes on every frame of a gesture or an animation, and
 * `targetCamera` is where that movement will end. `settledCamera` is React state that follows them
 * once it has ended, so the map is redrawn once for each movement.
 */
export function useCamera(size, selectedRef) {
  const [settledCamera, setSettledCamera] = useState(() => createOverviewCamera(size))
  const liveCamera = useSharedValue(settledCamera)
  const targetCamera = useSharedValue(settledCamera)

  const setCamera = useCallback(
    camera => {
      'worklet'
      targetCamera.set(camera)
      liveCamera.set(camera)
    },
    [liveCamera, targetCamera]
  )

  const animateCamera = useCallback(
    camera => {
      'worklet'
      const timing = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }
      targetCamera.set(camera)
      liveCamera.set(
        withTiming(camera, timing, isFinished => {
          if (isFinished) scheduleOnRN(setSettledCamera, camera)
        })
      )
    },
    [liveCamera, targetCamera]
  )

  const settleCamera = useCallback(() => {
    'worklet'
    scheduleOnRN(setSettledCamera, targetCamera.get())
  }, [targetCamera])

  const previousSizeRef = useRef(size)
  useEffect(() => {
    const previousSize = previousSizeRef.current
    previousSizeRef.current = size
    if (size.width !== previousSize.width) {
      const camera = resizeCamera(targetCamera.get(), previousSize, size)
      setCamera(camera)
      setSettledCamera(camera)
    } else if (selectedRef && size.height < previousSize.height) {
      // The card takes some height, and moves the map only when it would cover its own square.
      const camera = uncoverSquare(targetCamera.get(), previousSize, size, selectedRef)
      if (camera) animateCamera(camera)
    }
  }, [size, selectedRef, setCamera, animateCamera, targetCamera])

  return { liveCamera, targetCamera, settledCamera, setCamera, animateCamera, settleCamera }
}

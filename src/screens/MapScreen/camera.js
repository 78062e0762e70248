// A camera is `{ west, north, metresPerDp }`: the OSGB coordinates of the map's top left corner,
// and its scale. `size` is the map's `{ width, height }` in dp. The worklets also run on the UI
// thread, and are not hoisted, so each comes after those that it calls.
import { createView, isPointInView, locateSquare } from '../../geo/map'

// Below 22, Android treats WorldFrame's matrix as singular (its scale cubed is under 0.00001) and
// draws nothing.
export const MIN_METRES_PER_DP = 32
export const ZOOM_STEP = 2.5

// Shetland to Jersey, and St Kilda to Lowestoft.
const OVERVIEW = { easting: 335000, northing: 560000, widthM: 720000, heightM: 1360000 }

// The WAB extent, from Rockall to the middle of the North Sea.
const PAN_BOUNDS = { west: -310000, south: -110000, east: 800000, north: 1300000 }

// Lets the outermost squares be moved out from under the controls.
const PAN_MARGIN_DP = 120

const UNCOVERED_SQUARE_MARGIN_DP = 24

// The canvas is this much larger on each side, so that a short pan reveals a finished map.
export const OVERSCAN_DP = 96

export function getMaxMetresPerDp(size) {
  'worklet'
  return Math.max(OVERVIEW.widthM / size.width, OVERVIEW.heightM / size.height)
}

export function createCamera({ easting, northing }, metresPerDp, size) {
  'worklet'
  return {
    west: easting - (size.width / 2) * metresPerDp,
    north: northing + (size.height / 2) * metresPerDp,
    metresPerDp
  }
}

function getCameraCentre({ west, north, metresPerDp }, size) {
  'worklet'
  return {
    easting: west + (size.width / 2) * metresPerDp,
    northing: north - (size.height / 2) * metresPerDp
  }
}

function clamp(value, min, max) {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

/** Returns the nearest camera that is within the zoom limits and has squares in view. */
function clampCamera(camera, size) {
  'worklet'
  const metresPerDp = clamp(camera.metresPerDp, MIN_METRES_PER_DP, getMaxMetresPerDp(size))
  const { easting, northing } = getCameraCentre(camera, size)
  const horizontalInsetM = (size.width / 2 - PAN_MARGIN_DP) * metresPerDp
  const verticalInsetM = (size.height / 2 - PAN_MARGIN_DP) * metresPerDp
  const centre = {
    easting: clamp(
      easting,
      Math.min(PAN_BOUNDS.west + horizontalInsetM, OVERVIEW.easting),
      Math.max(PAN_BOUNDS.east - horizontalInsetM, OVERVIEW.easting)
    ),
    northing: clamp(
      northing,
      Math.min(PAN_BOUNDS.south + verticalInsetM, OVERVIEW.northing),
      Math.max(PAN_BOUNDS.north - verticalInsetM, OVERVIEW.northing)
    )
  }
  return createCamera(centre, metresPerDp, size)
}

/** Moves the map's content by `offset`, in dp. */
export function panCamera({ west, north, metresPerDp }, offset, size) {
  'worklet'
  return clampCamera(
    { west: west - offset.x * metresPerDp, north: north + offset.y * metresPerDp, metresPerDp },
    size
  )
}

/** Enlarges the map by `factor` around the point `focus`. */
export function zoomCamera(camera, factor, focus, size) {
  'worklet'
  const metresPerDp = clamp(camera.metresPerDp / factor, MIN_METRES_PER_DP, getMaxMetresPerDp(size))
  const changeM = camera.metresPerDp - metresPerDp
  return clampCamera(
    { west: camera.west + focus.x * changeM, north: camera.north - focus.y * changeM, metresPerDp },
    size
  )
}

export function createOverviewCamera(size) {
  return createCamera(OVERVIEW, getMaxMetresPerDp(size), size)
}

/** Returns the camera that has the same centre at the new `size`. */
export function resizeCamera(camera, previousSize, size) {
  const centre = getCameraCentre(camera, previousSize)
  return clampCamera(createCamera(centre, camera.metresPerDp, size), size)
}

/** Creates the view of `camera`, extended by `marginDp` on each side. */
export function createCameraView(camera, size, marginDp = 0) {
  return createView({
    centre: { system: 'OSGB', ...getCameraCentre(camera, size) },
    metresPerDp: camera.metresPerDp,
    width: size.width + 2 * marginDp,
    height: size.height + 2 * marginDp
  })
}

/** Returns the camera that brings back a square which a loss of height hid, or else null. */
export function uncoverSquare(camera, previousSize, size, ref) {
  const point = locateSquare(createCameraView(camera, size), ref)
  if (!isPointInView(previousSize, point) || isPointInView(size, point)) return null
  return panCamera(camera, { x: 0, y: size.height - UNCOVERED_SQUARE_MARGIN_DP - point.y }, size)
}

/** Returns the point that the zoom buttons keep still: the selected square, if it is in view. */
export function getZoomFocus(camera, size, selectedRef) {
  const point = selectedRef && locateSquare(createCameraView(camera, size), selectedRef)
  return point && isPointInView(size, point) ? point : { x: size.width / 2, y: size.height / 2 }
}

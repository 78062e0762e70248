import { findRefAt, isPointInView, locateSquare } from '../../geo/map'
import {
  createCameraView,
  createOverviewCamera,
  getZoomFocus,
  panCamera,
  resizeCamera,
  zoomCamera
} from './camera'

const SIZE = { width: 400, height: 500 }
const CAMERA = { west: 400000, north: 300000, metresPerDp: 100 }

function isSquareInView(camera, size, ref) {
  return isPointInView(size, locateSquare(createCameraView(camera, size), ref))
}

it.each([SIZE, { width: 320, height: 300 }, { width: 510, height: 340 }])(
  'starts with Shetland to Jersey, and Fermanagh to Lowestoft, in %j',
  size => {
    const camera = createOverviewCamera(size)

    const hiddenRefs = ['HP61', 'WV62', 'G95', 'TM59'].filter(
      ref => !isSquareInView(camera, size, ref)
    )

    expect(hiddenRefs).toEqual([])
  }
)

describe('panCamera', () => {
  it('moves the map with the finger', () => {
    expect(panCamera(CAMERA, { x: 10, y: 20 }, SIZE)).toEqual({
      west: 399000,
      north: 302000,
      metresPerDp: 100
    })
  })

  it('stops 120 dp beyond the westernmost squares', () => {
    expect(panCamera(CAMERA, { x: 100000, y: 0 }, SIZE).west).toBe(-322000)
  })

  it('reaches Rockall', () => {
    const camera = panCamera(CAMERA, { x: 7150, y: 6400 }, SIZE)

    expect(findRefAt(createCameraView(camera, SIZE), { x: 200, y: 250 })).toBe('MC01')
  })
})

describe('zoomCamera', () => {
  it('keeps the focus still', () => {
    expect(zoomCamera(CAMERA, 2, { x: 100, y: 200 }, SIZE)).toEqual({
      west: 405000,
      north: 290000,
      metresPerDp: 50
    })
  })

  it.each([
    [1000, 32],
    [0.001, 2720]
  ])('limits a factor of %d to %d m per dp', (factor, expectedMetresPerDp) => {
    expect(zoomCamera(CAMERA, factor, { x: 0, y: 0 }, SIZE).metresPerDp).toBe(expectedMetresPerDp)
  })
})

describe('resizeCamera', () => {
  it('keeps the centre through a rotation', () => {
    expect(resizeCamera(CAMERA, SIZE, { width: 500, height: 300 })).toEqual({
      west: 395000,
      north: 290000,
      metresPerDp: 100
    })
  })
})

describe('getZoomFocus', () => {
  it('is the selected square', () => {
    expect(getZoomFocus(CAMERA, SIZE, 'SP09')).toMatchObject({ x: 50, y: 50 })
  })

  it.each([null, 'NT27'])('is the centre when the selection is %p', selectedRef => {
    expect(getZoomFocus(CAMERA, SIZE, selectedRef)).toEqual({ x: 200, y: 250 })
  })
})

// Boxes are indexed by horizontal band, so that each is compared with only a few others.
const BAND_HEIGHT_DP = 32

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  )
}

/** Tracks the space that labels have taken in a view. A box is `{ x, y, width, height }` in dp. */
export function createCollisionIndex(view) {
  const bands = Array.from({ length: Math.floor(view.height / BAND_HEIGHT_DP) + 1 }, () => [])

  function listBands({ y, height }) {
    return bands.slice(
      Math.floor(y / BAND_HEIGHT_DP),
      Math.floor((y + height) / BAND_HEIGHT_DP) + 1
    )
  }

  /** Tests whether `box` is inside the view and clear of every reserved box. */
  function isBoxFree(box) {
    const { x, y, width, height } = box
    if (x < 0 || y < 0 || x + width > view.width || y + height > view.height) return false
    return !listBands(box).some(band => band.some(other => isOverlapping(box, other)))
  }

  /** Reserves `box` if it is free, and returns whether it was. */
  function reserveBox(box) {
    if (!isBoxFree(box)) return false
    listBands(box).forEach(band => band.push(box))
    return true
  }

  return { isBoxFree, reserveBox }
}

// The map tables of src/data, each loaded on first use. A table is `{ unitM, layers }`, and a layer
// is a list of chunks `[westKm, southKm, eastKm, northKm, path]`. `path` is SVG path data on the
// OSGB grid in units of `unitM`, so a view joins the chunks that it overlaps and visits no vertex.
import { formatSvgTransform, getViewBounds } from './view'

const MAX_LOCAL_METRES_PER_DP = 220
const MAX_REGIONAL_METRES_PER_DP = 900

// Takes in the strokes of chunks that end just outside the view.
const MARGIN_DP = 4

function loadLandTable(metresPerDp) {
  if (metresPerDp <= MAX_LOCAL_METRES_PER_DP) return require('../../data/mapLocal.json')
  if (metresPerDp <= MAX_REGIONAL_METRES_PER_DP) return require('../../data/mapRegional.json')
  return require('../../data/mapOverview.json')
}

function selectPaths({ unitM, layers }, view) {
  const bounds = getViewBounds(view, 'OSGB')
  const marginM = MARGIN_DP * view.metresPerDp

  function isChunkInView([westKm, southKm, eastKm, northKm]) {
    return (
      westKm * 1000 <= bounds.east + marginM &&
      eastKm * 1000 >= bounds.west - marginM &&
      southKm * 1000 <= bounds.north + marginM &&
      northKm * 1000 >= bounds.south - marginM
    )
  }

  const paths = Object.entries(layers).map(([name, chunks]) => [
    name,
    chunks
      .filter(isChunkInView)
      .map(chunk => chunk[chunk.length - 1])
      .join('')
  ])
  return {
    paths: Object.fromEntries(paths),
    transform: formatSvgTransform(view, 'OSGB', unitM),
    unitsPerDp: view.metresPerDp / unitM
  }
}

/** Returns `{ paths: { land, outsideLand, borders }, transform, unitsPerDp }`. */
export function selectLandPaths(view) {
  return selectPaths(loadLandTable(view.metresPerDp), view)
}

/** Returns `{ paths: { squareLines, blockLines, limits }, transform, unitsPerDp }`. */
export function selectGridPaths(view) {
  return selectPaths(require('../../data/mapGridLines.json'), view)
}

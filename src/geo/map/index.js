export { layOutLabels } from './labels'
export { selectGridPaths, selectLandPaths } from './layers'
export { buildSquarePaths, findRefAt, listSquaresInView, locateSquare } from './squares'
export { TOWN_FONT_SIZE } from './townLabels'
export {
  applyTransform,
  createView,
  formatSvgTransform,
  getPointAt,
  getViewHeadingDeg,
  isPointInView
} from './view'

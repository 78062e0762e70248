export { getDestination, measureBetween } from './distance'
export { projectToGrid, unprojectFromGrid } from './grids'
export {
  SQUARE_SIZE_M,
  formatSquareRef,
  getSquareCentre,
  getSquareOrigin,
  listNeighbourRefs
} from './squareRef'
export { findSquareSettlement, getMainSettlement } from './search/settlements'
export { classifyUnmatchedQuery, searchSquares } from './search/searchSquares'
export {
  findCloseBoundary,
  findNearestEdge,
  findNextSquare,
  isMoving,
  isNearBoundary
} from './edges'
export { measureToSquare } from './measureToSquare'
export { isReferencePrefix, listValidSquares, parseReference } from './parseReference'
export { formatGridReference, formatLocator } from './readouts'
export { resolvePosition } from './resolvePosition'
export { COUNTRIES, getCountryOfRegion, getRegion } from './squareTable'

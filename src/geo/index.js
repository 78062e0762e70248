export { isOnEarth } from './angles'
export { getDestination, measureBetween } from './distance'
export {
  findCloseBoundary,
  findNearestEdge,
  findNextSquare,
  isMoving,
  isNearBoundary
} from './edges'
export { projectToGrid, unprojectFromGrid } from './grids'
export { measureToSquare } from './measureToSquare'
export {
  isReferencePrefix,
  listValidSquares,
  normaliseRefText,
  parseReference
} from './parseReference'
export { formatGridReference, formatLocator } from './readouts'
export { resolvePosition } from './resolvePosition'
export { classifyUnmatchedQuery, searchSquares } from './search/searchSquares'
export { findSquareSettlement } from './search/settlements'
export {
  SQUARE_SIZE_M,
  formatSquareRef,
  getSquareCentre,
  getSquareOrigin,
  getOffsetRef
} from './squareRef'
export { COUNTRIES, getCountryOfRegion, getRegion } from './squareTable'
export { prepareSettlementSearch } from './search/settlementSearch'

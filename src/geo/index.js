export { getDestination, measureBetween } from './distance'
export { projectToGrid, unprojectFromGrid } from './grids'
export {
  SQUARE_SIZE_M,
  formatSquareRef,
  getSquareCentre,
  getSquareOrigin,
  listNeighbourRefs
} from './squareRef'

export { getLiveReading, selectIsNewSquare } from './liveReading'
export { logCurrentSquare } from './loggingActions'
export { createTracker } from './tracker'
export { tryServiceCall } from './tryServiceCall'

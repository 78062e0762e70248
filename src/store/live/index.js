export * from './liveSlice'

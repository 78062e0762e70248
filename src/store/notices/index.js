export * from './noticesSlice'

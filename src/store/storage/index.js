export * from './storageSlice'
export * from './storageThunks'

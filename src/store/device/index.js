export * from './deviceSlice'
export * from './permissionActions'

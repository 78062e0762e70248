export * from './importVisits'
export * from './visitsSlice'

export * from './settingRules'
export * from './settingsSlice'

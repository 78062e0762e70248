export { FONT_FAMILIES } from './fonts'
export * from './metrics'
export { THEMES } from './themes'
export { useStyles } from './useStyles'

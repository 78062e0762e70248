export const VISIT_TYPE_ICONS = {
  visited: 'map-marker-check',
  activated: 'radio-tower',
  worked_from: 'radio-handheld'
}

export const PERMISSION_ICONS = {
  location: 'map-marker',
  backgroundLocation: 'cellphone-lock',
  notifications: 'bell-ring'
}

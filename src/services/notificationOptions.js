export const ANDROID_NOTIFICATION_OPTIONS = {
  smallIcon: 'ic_notification',
  color: '#075E6B',
  // The id 'default' makes a tap open the app.
  pressAction: { id: 'default' }
}

import { NativeModules } from 'react-native'

/**
 * iOS only. While Location Services is off, Core Location reports every app as denied, and neither
 * location library exposes the switch itself.
 */
export function checkLocationServicesEnabled() {
  return NativeModules.LocationServices.checkEnabled()
}

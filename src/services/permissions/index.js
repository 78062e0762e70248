import { Platform } from 'react-native'

import { createAndroidPermissionsService } from './androidPermissions'
import { createIosPermissionsService } from './iosPermissions'

/** A 'denied' permission can still be requested. A 'blocked' one needs system settings. */
export function createPermissionsService() {
  return Platform.OS === 'ios' ? createIosPermissionsService() : createAndroidPermissionsService()
}

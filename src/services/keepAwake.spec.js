import { NativeModules } from 'react-native'

import '../../test/native/nativeModules'
import { createKeepAwakeService } from './keepAwake'

it.each([
  [true, 'activate'],
  [false, 'deactivate']
])('maps isEnabled %s to the native method %s', (isEnabled, methodName) => {
  createKeepAwakeService().setEnabled(isEnabled)

  expect(NativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1)
})

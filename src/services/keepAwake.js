import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

export function createKeepAwakeService() {
  return {
    setEnabled(isEnabled) {
      if (isEnabled) activateKeepAwake()
      else deactivateKeepAwake()
    }
  }
}

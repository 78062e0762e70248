import { NativeModules } from 'react-native'

export function createWidgetService() {
  return {
    /** Android redraws on every call. `shouldReload` spends one of WidgetKit's daily reloads. */
    saveSnapshot(snapshot, { shouldReload }) {
      // A build without the module loses only the widget.
      NativeModules.WidgetBridge?.saveSnapshot(JSON.stringify(snapshot), shouldReload)
    }
  }
}

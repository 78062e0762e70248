import { createAppStateService } from './appState'
import { createBackgroundTaskService } from './backgroundTask'
import { createClipboardService } from './clipboard'
import { createClockService } from './clock'
import { createFilesService } from './files'
import { createKeepAwakeService } from './keepAwake'
import { createLinksService } from './links'
import { createLocationService } from './location'
import { createNotificationEvents } from './notificationEvents'
import { createNotifierService } from './notifier'
import { createPermissionsService } from './permissions'
import { createSpeechService } from './speech'
import { createStorageService } from './storage'
import { createWatchNotificationService } from './watchNotification'
import { createWidgetService } from './widget'

/**
 * Call once, at module scope of the entry point: this also registers the foreground service, the
 * background notification handler and the headless task, which Android can start with no UI.
 */
export function createDeviceServices() {
  const notificationEvents = createNotificationEvents()

  return {
    appState: createAppStateService(),
    backgroundTask: createBackgroundTaskService(),
    clipboard: createClipboardService(),
    clock: createClockService(),
    files: createFilesService(),
    keepAwake: createKeepAwakeService(),
    links: createLinksService(notificationEvents),
    location: createLocationService(),
    notifier: createNotifierService(),
    permissions: createPermissionsService(),
    speech: createSpeechService(),
    storage: createStorageService(),
    watchNotification: createWatchNotificationService(notificationEvents),
    widget: createWidgetService()
  }
}

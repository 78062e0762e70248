import { createFakeAppState } from './appState'
import { createFakeBackgroundTask } from './backgroundTask'
import { createFakeClipboard } from './clipboard'
import { createFakeFiles } from './files'
import { createFakeKeepAwake } from './keepAwake'
import { createFakeLinks } from './links'
import { createFakeLocation } from './location'
import { createFakePermissions } from './permissions'
import { createFakeSpeech } from './speech'
import { createFakeWatchNotification } from './watchNotification'
import { createFakeWidget } from './widget'

/** Every service but `storage` and `notifier`, whose fakes are in test/fakes. */
export function createDevServices(clock) {
  return {
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    clipboard: createFakeClipboard(),
    clock,
    files: createFakeFiles(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    location: createFakeLocation(clock),
    permissions: createFakePermissions(),
    speech: createFakeSpeech(),
    watchNotification: createFakeWatchNotification(),
    widget: createFakeWidget()
  }
}

import { createDevServices } from '../../dev/services'
import { createManualClock } from './manualClock'
import { createMemoryStorage } from './memoryStorage'
import { createFakeNotifier } from './notifier'

export function createFakeServices({ clock = createManualClock(), ...overrides } = {}) {
  return {
    ...createDevServices(clock),
    notifier: createFakeNotifier(),
    storage: createMemoryStorage(),
    ...overrides
  }
}

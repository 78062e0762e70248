import { NativeModules } from 'react-native'

import { selectVisits } from '../../src/store'
import { createMemoryStorage } from '../fakes/memoryStorage'
import { MERIDEN } from '../positions'
import { startRuntime } from '../startRuntime'
import { bootEntryPoint, emitNativePosition } from './bootEntryPoint'
import { deviceState, setAppState } from './nativeModules'

const { NotifeeApiModule, WidgetBridge } = NativeModules
const INTERVAL_MS = 15 * 1000

async function loadStoredVisits() {
  const storage = createMemoryStorage(Object.fromEntries(deviceState.storedValues))
  const { store } = await startRuntime({ services: { storage } })
  return selectVisits(store.getState())
}

describe('native location events in the background', () => {
  // index.js loads once in a file, and the mocks are reset before each test.
  const outcome = {}

  beforeAll(async () => {
    jest.setSystemTime(Date.UTC(2027, 0, 6, 14, 5))
    await bootEntryPoint()
    await setAppState('background')

    await emitNativePosition(MERIDEN)
    await jest.advanceTimersByTimeAsync(INTERVAL_MS)
    await emitNativePosition(MERIDEN)
    await jest.advanceTimersByTimeAsync(INTERVAL_MS)
    await emitNativePosition(MERIDEN)

    outcome.storedVisits = await loadStoredVisits()
    outcome.titles = NotifeeApiModule.displayNotification.mock.calls.map(([{ title }]) => title)
    outcome.snapshot = JSON.parse(WidgetBridge.saveSnapshot.mock.lastCall[0])
  })

  it('store a visit', () => {
    expect(outcome.storedVisits).toMatchObject([{ ref: 'SP28', source: 'auto' }])
  })

  it('post a notification', () => {
    expect(outcome.titles).toContain('New square: SP28')
  })

  it('update the widget', () => {
    expect(outcome.snapshot).toEqual({
      ref: 'SP28',
      status: 'valid',
      statusLabel: 'Valid',
      fixTimeMs: Date.UTC(2027, 0, 6, 14, 5, 30),
      isStale: false
    })
  })
})

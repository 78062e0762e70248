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

it('follows native location events to a stored visit, a notification and the widget', async () => {
  jest.setSystemTime(Date.UTC(2027, 0, 6, 14, 5))
  await bootEntryPoint()
  await setAppState('background')

  await emitNativePosition(MERIDEN)
  await jest.advanceTimersByTimeAsync(INTERVAL_MS)
  await emitNativePosition(MERIDEN)
  await jest.advanceTimersByTimeAsync(INTERVAL_MS)
  await emitNativePosition(MERIDEN)

  expect(await loadStoredVisits()).toMatchObject([{ ref: 'SP28', source: 'auto' }])
  expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'New square: SP28' })
  )
  expect(JSON.parse(WidgetBridge.saveSnapshot.mock.lastCall[0])).toEqual({
    ref: 'SP28',
    status: 'valid',
    statusLabel: 'Valid',
    fixTimeMs: Date.UTC(2027, 0, 6, 14, 5, 30),
    isStale: false
  })
})

import { startRuntime } from '../startRuntime'
import { deviceState, emitNativeEvent, flushPromises } from './nativeModules'

/** Loads index.js, once per test file, on the storage of an earlier session that was watching. */
export async function bootEntryPoint() {
  const { runtime, storage } = await startRuntime({
    settings: { onboarded: true },
    isWatching: true
  })
  runtime.stop()
  deviceState.storedValues = new Map(Object.entries(storage.entries))

  require('../../index')
  await flushPromises()
}

export function emitNativePosition({ lat, lon }) {
  return emitNativeEvent('geolocationDidChange', {
    coords: { latitude: lat, longitude: lon, accuracy: 8, heading: -1, speed: -1 },
    timestamp: Date.now()
  })
}

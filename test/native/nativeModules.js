// Mocks of the native modules, written from each library's native source. The libraries' own
// JavaScript runs on top of them. Import this file first: libraries look up their module on load.

import { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native'

const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} }

/** What the mocks read and write. It is reset before each test. */
export const deviceState = {}

function createDeviceState() {
  return { permissionResults: {}, storedValues: new Map() }
}

// permissionResults is keyed by the last part of the name, such as ACCESS_FINE_LOCATION.
async function getPermissionResult(permission) {
  return deviceState.permissionResults[permission.split('.').pop()] ?? 'granted'
}

async function getPermissionResults(permissions) {
  const results = await Promise.all(permissions.map(getPermissionResult))
  return Object.fromEntries(permissions.map((permission, index) => [permission, results[index]]))
}

async function resolveVoid() {}

const IMPLEMENTATIONS = {
  LocationServices: { checkEnabled: async () => true },
  NotifeeApiModule: {
    ...EVENT_EMITTER_METHODS,
    cancelAllNotificationsWithIds: resolveVoid,
    createChannel: resolveVoid,
    displayNotification: resolveVoid,
    getDisplayedNotifications: async () => [],
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    requestPermission: async () => ({ authorizationStatus: 1 }),
    stopForegroundService: resolveVoid
  },
  ReactNativeBlobUtil: {
    ...EVENT_EMITTER_METHODS,
    exists: (path, callback) => callback(true, true),
    // The library warns on load unless these two exist.
    fetchBlob() {},
    fetchBlobForm() {},
    getConstants: () => ({ CacheDir: '/cache' }),
    readFile: async () => '',
    unlink: (path, callback) => callback(null),
    writeFile: resolveVoid
  },
  ReactNativeKCKeepAwake: { activate() {}, deactivate() {} },
  RNAsyncStorage: {
    getKeys: async () => [...deviceState.storedValues.keys()],
    getValues: async (databaseName, keys) =>
      keys.map(key => ({ key, value: deviceState.storedValues.get(key) ?? null })),
    removeValues: async (databaseName, keys) =>
      keys.forEach(key => deviceState.storedValues.delete(key)),
    setValues: async (databaseName, entries) =>
      entries.forEach(({ key, value }) => deviceState.storedValues.set(key, value))
  },
  RNBackgroundFetch: {
    ...EVENT_EMITTER_METHODS,
    configure: resolveVoid,
    stop: resolveVoid,
    finish() {}
  },
  RNCClipboard: { ...EVENT_EMITTER_METHODS, setString() {} },
  RNCGeolocation: {
    ...EVENT_EMITTER_METHODS,
    setConfiguration() {},
    startObserving() {},
    stopObserving() {}
  },
  RNDocumentPicker: { keepLocalCopy: async () => [], pick: async () => [] },
  RNPermissions: {
    check: getPermissionResult,
    checkLocationAccuracy: async () => 'full',
    checkMultiple: getPermissionResults,
    openSettings: resolveVoid,
    request: getPermissionResult,
    requestLocationAccuracy: async () => 'full',
    requestMultiple: getPermissionResults
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async () => ({ success: true })
  },
  TextToSpeech: {
    ...EVENT_EMITTER_METHODS,
    getDefaultVoiceIdentifier: async language => `default-${language}`,
    getInitStatus: resolveVoid,
    setDefaultVoice: resolveVoid,
    setDucking: resolveVoid,
    setIgnoreSilentSwitch: resolveVoid,
    speak: resolveVoid,
    stop: resolveVoid,
    voices: async () => [{ id: 'local-en-GB', language: 'en-GB' }]
  },
  WidgetBridge: { saveSnapshot() {} }
}

function resetNativeModules() {
  Object.assign(deviceState, createDeviceState())
  for (const [moduleName, methods] of Object.entries(IMPLEMENTATIONS)) {
    NativeModules[moduleName] ??= {}
    for (const [methodName, implementation] of Object.entries(methods)) {
      NativeModules[moduleName][methodName] = jest.fn(implementation)
    }
  }
  AppState.currentState = 'active'
}

// React Native's Jest preset replaces these two emitters with mocks that never emit.
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`appState.${type}`, listener)
)
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener)
)

const headlessTaskProviders = new Map()
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((taskName, provider) => headlessTaskProviders.set(taskName, provider))

resetNativeModules()
beforeEach(resetNativeModules)

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0)
}

export async function emitNativeEvent(eventName, payload) {
  DeviceEventEmitter.emit(eventName, payload)
  await flushPromises()
}

export async function setAppState(state) {
  AppState.currentState = state
  await emitNativeEvent('appState.change', state)
}

/** Runs a task as Android does when there may be no UI. Resolves when the task ends. */
export function runHeadlessTask(taskName, data) {
  return headlessTaskProviders.get(taskName)()(data)
}

import { configureStore } from '@reduxjs/toolkit'

import { deviceReducer } from './device'
import { liveReducer } from './live'
import { noticesReducer } from './notices'
import { settingsReducer } from './settings'
import { storageReducer } from './storage'
import { visitsReducer } from './visits'

/** Thunks receive `services`, plus `persistence` once createPersistence has registered it. */
export function createAppStore(services) {
  return configureStore({
    reducer: {
      device: deviceReducer,
      live: liveReducer,
      notices: noticesReducer,
      settings: settingsReducer,
      storage: storageReducer,
      visits: visitsReducer
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services } },
        // Both checks traverse every visit on every action.
        immutableCheck: false,
        serializableCheck: false
      })
  })
}

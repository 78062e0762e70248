import { configureStore } from '@reduxjs/toolkit'

import { deviceReducer } from './device'
import { liveReducer } from './live'
import { noticesReducer } from './notices'
import { settingsReducer } from './settings'
import { storageReducer } from './storage'
import { visitsReducer } from './visits'

/** Thunks receive `dependencies`: the services and `persistence`. */
export function createAppStore(dependencies) {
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
        thunk: { extraArgument: dependencies },
        // Both checks traverse every visit on every action.
        immutableCheck: false,
        serializableCheck: false
      })
  })
}

import { createSlice } from '@reduxjs/toolkit'

import { DEFAULT_SUMMARY_TEMPLATE } from '../../tools'
import { loadStoredData } from '../actions'
import { assertValidSetting } from './settingRules'

export const DEFAULT_SETTINGS = {
  autoLog: true,
  dwellSec: 20,
  intervalSec: 15,
  alertNotification: true,
  alertSound: true,
  alertVibrate: true,
  speakCrossings: false,
  keepScreenOn: false,
  distanceUnit: 'km',
  theme: 'system',
  summaryTemplate: DEFAULT_SUMMARY_TEMPLATE,
  onboarded: false,
  lastExportAt: null
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: {
      prepare(changes) {
        Object.entries(changes).forEach(([name, value]) => assertValidSetting(name, value))
        return { payload: changes }
      },
      reducer(state, action) {
        Object.assign(state, action.payload)
      }
    }
  },
  extraReducers: builder => {
    builder.addCase(loadStoredData, (state, action) => {
      Object.assign(state, action.payload.settings)
    })
  }
})

export const settingsReducer = settingsSlice.reducer
export const { updateSettings } = settingsSlice.actions

export function selectSettings(state) {
  return state.settings
}

import { createSlice } from '@reduxjs/toolkit'

const deviceSlice = createSlice({
  name: 'device',

  initialState: {
    permissions: { location: 'denied', backgroundLocation: 'denied', notifications: 'denied' },
    isLocationDisabled: false,
    isForeground: false
  },

  reducers: {
    setPermissions(state, { payload: permissions }) {
      Object.assign(state.permissions, permissions)
    },
    setLocationDisabled(state, { payload: isLocationDisabled }) {
      state.isLocationDisabled = isLocationDisabled
    },
    setForeground(state, { payload: isForeground }) {
      state.isForeground = isForeground
    }
  }
})

export const deviceReducer = deviceSlice.reducer

export const { setForeground, setLocationDisabled, setPermissions } = deviceSlice.actions

export function selectPermissions(state) {
  return state.device.permissions
}

export function selectIsLocationDisabled(state) {
  return state.device.isLocationDisabled
}

export function selectIsForeground(state) {
  return state.device.isForeground
}

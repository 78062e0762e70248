import { createSlice } from '@reduxjs/toolkit'

import { resetUserData } from '../actions'

const noticesSlice = createSlice({
  name: 'notices',
  initialState: { toast: null, lastToastId: 0, newSquareAlert: null },
  reducers: {
    /** Payload: { message, action?: { kind: 'undoDelete' | 'editVisit', visit } }. */
    showToast(state, action) {
      state.lastToastId += 1
      state.toast = { ...action.payload, id: state.lastToastId }
    },
    /** The payload is the toast's id, so that a late dismissal does not remove a newer toast. */
    dismissToast(state, action) {
      if (state.toast?.id === action.payload) state.toast = null
    },
    /** Payload: { ref, region, country, isLogged }. */
    showNewSquareAlert(state, action) {
      state.newSquareAlert = action.payload
    },
    dismissNewSquareAlert(state) {
      state.newSquareAlert = null
    }
  },
  extraReducers: builder => {
    // Either notice can refer to a visit that no longer exists.
    builder.addCase(resetUserData, state => {
      state.toast = null
      state.newSquareAlert = null
    })
  }
})

export const noticesReducer = noticesSlice.reducer
export const { showToast, dismissToast, showNewSquareAlert, dismissNewSquareAlert } =
  noticesSlice.actions

export function selectToast(state) {
  return state.notices.toast
}

export function selectNewSquareAlert(state) {
  return state.notices.newSquareAlert
}

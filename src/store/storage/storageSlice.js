import { createSlice } from '@reduxjs/toolkit'

import { loadStoredData, resetUserData } from '../actions'

/** The `key` of the damaged entry that stands for a failed listing of the keys. */
export const KEY_LISTING = '*'

const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLoaded: false,
    // Persistence observes state, not actions, so it detects resetUserData by this counter.
    resetCount: 0,
    health: { hasUnsavedChanges: false, damagedEntries: [], isNewerSchema: false }
  },
  reducers: {
    updateStorageHealth(state, action) {
      Object.assign(state.health, action.payload)
    }
  },
  extraReducers: builder => {
    builder
      .addCase(loadStoredData, (state, action) => {
        const { damagedEntries, isNewerSchema } = action.payload
        state.isLoaded = true
        Object.assign(state.health, { damagedEntries, isNewerSchema })
      })
      .addCase(resetUserData, state => {
        state.resetCount += 1
      })
  }
})

export const storageReducer = storageSlice.reducer
export const { updateStorageHealth } = storageSlice.actions

export function selectIsLoaded(state) {
  return state.storage.isLoaded
}

export function selectResetCount(state) {
  return state.storage.resetCount
}

/** In `damagedEntries`, a corrupt key has its `text`, and an unreadable key has `text: null`. */
export function selectStorageHealth(state) {
  return state.storage.health
}

export function selectIsKeyListingUnreadable(state) {
  return state.storage.health.damagedEntries.some(({ key }) => key === KEY_LISTING)
}

import { createSlice } from '@reduxjs/toolkit'

import { loadStoredData, resetUserData } from '../actions'

const INITIAL_CROSSING_STATE = {
  confirmedRef: null,
  confirmedCountry: null,
  // The dwell in progress: { ref, sinceMs }, where a null ref is anywhere that cannot be logged.
  candidate: null
}

const INITIAL_USER_DATA = {
  pinnedRef: null,
  alertedRefs: {},
  lastFix: null,
  lastAccurateFix: null,
  // Set by a timer and at launch, so that no change of the clock can make an old fix current.
  isAccurateFixExpired: true,
  // When the unbroken run of accurate fixes in the current square began.
  staySinceMs: null
}

const liveSlice = createSlice({
  name: 'live',

  initialState: {
    watching: false,
    hasReportedWatchStop: false,
    ...INITIAL_CROSSING_STATE,
    ...INITIAL_USER_DATA
  },

  reducers: {
    setWatching(state, { payload: isWatching }) {
      if (state.watching === isWatching) return
      state.watching = isWatching
      state.hasReportedWatchStop = false
      Object.assign(state, INITIAL_CROSSING_STATE)
    },
    pinSquare(state, { payload: ref }) {
      state.pinnedRef = ref
    },
    unpinSquare(state) {
      state.pinnedRef = null
    },
    /** The payload is the `changes` that the crossing state machine returned for a fix. */
    recordFix(state, { payload: changes }) {
      Object.assign(state, changes)
    },
    expireAccurateFix(state) {
      state.isAccurateFixExpired = true
      state.candidate = null
    },
    markSquareAlerted(state, { payload: ref }) {
      state.alertedRefs[ref] = true
    },
    setWatchStopReported(state, { payload: hasReportedWatchStop }) {
      state.hasReportedWatchStop = hasReportedWatchStop
    }
  },

  extraReducers(builder) {
    builder.addCase(loadStoredData, (state, { payload }) => {
      Object.assign(state, payload.live)
    })
    // confirmedRef is kept, or a running watch would log the current square into the cleared log.
    builder.addCase(resetUserData, state => {
      Object.assign(state, INITIAL_USER_DATA, { candidate: null })
    })
  }
})

export const liveReducer = liveSlice.reducer

export const {
  expireAccurateFix,
  markSquareAlerted,
  pinSquare,
  recordFix,
  setWatching,
  setWatchStopReported,
  unpinSquare
} = liveSlice.actions

export function selectLive(state) {
  return state.live
}

export function selectIsWatching(state) {
  return state.live.watching
}

export function selectPinnedRef(state) {
  return state.live.pinnedRef
}

export function selectLastAccurateFix(state) {
  return state.live.lastAccurateFix
}

import { createAction, createSelector } from '@reduxjs/toolkit'

import { assertValidVisit, compareVisitTimes } from '../../logbook/visit'
import { loadStoredData, resetUserData } from '../actions'
import { insertVisits, removeVisit, upsertVisit } from './visitsByRef'

const NO_VISITS = []

/** Adds a visit, or replaces the one with the same `ref` and `id`. */
export const saveVisit = createAction('visits/saveVisit', visit => {
  assertValidVisit(visit)
  return { payload: visit }
})
export const deleteVisit = createAction('visits/deleteVisit')
export const addImportedVisits = createAction('visits/addImportedVisits')

// A plain reducer: under createSlice, Immer would traverse and freeze every loaded visit.
export function visitsReducer(visitsByRef = {}, action) {
  switch (action.type) {
    case saveVisit.type:
      return upsertVisit(visitsByRef, action.payload)
    case deleteVisit.type:
      return removeVisit(visitsByRef, action.payload)
    case addImportedVisits.type:
      return insertVisits(visitsByRef, action.payload)
    case loadStoredData.type:
      return action.payload.visitsByRef
    case resetUserData.type:
      return {}
    default:
      return visitsByRef
  }
}

export function selectVisitsByRef(state) {
  return state.visits
}

export function selectSquareVisits(state, ref) {
  return state.visits[ref] ?? NO_VISITS
}

/** Every visit, oldest first. */
export const selectVisits = createSelector([selectVisitsByRef], visitsByRef =>
  Object.values(visitsByRef).flat().sort(compareVisitTimes)
)

export const selectVisitCount = createSelector([selectVisitsByRef], visitsByRef =>
  Object.values(visitsByRef).reduce((count, squareVisits) => count + squareVisits.length, 0)
)

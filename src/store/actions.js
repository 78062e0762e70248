import { createAction } from '@reduxjs/toolkit'

/**
 * Payload: { settings, live, visitsByRef, damagedEntries, isNewerSchema }.
 * `settings` and `live` hold only the fields that were stored and are valid.
 */
export const loadStoredData = createAction('app/loadStoredData')

/** Empties everything except the settings. */
export const resetUserData = createAction('app/resetUserData')

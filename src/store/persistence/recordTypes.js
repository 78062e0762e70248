import { isIsoTime, isSquareRef } from '../../logbook/visit'
import { selectLastAccurateFix, selectLive } from '../live'
import { isValidSetting, selectSettings } from '../settings'
import { isJsonObject } from './json'

function overrideFields(olderFields, newerFields) {
  return { ...olderFields, ...newerFields }
}

function selectLiveFields(state) {
  const { watching, pinnedRef, confirmedRef, confirmedCountry, alertedRefs, hasReportedWatchStop } =
    selectLive(state)
  return { watching, pinnedRef, confirmedRef, confirmedCountry, alertedRefs, hasReportedWatchStop }
}

function isValidLiveField(name, value) {
  switch (name) {
    case 'watching':
    case 'hasReportedWatchStop':
      return typeof value === 'boolean'
    case 'pinnedRef':
    case 'confirmedRef':
      return value === null || isSquareRef(value)
    case 'confirmedCountry':
      return value === null || typeof value === 'string'
    case 'alertedRefs':
      return isJsonObject(value)
    default:
      return false
  }
}

// The alert history is the union of all layers, so that no square alerts again.
function mergeLiveFields(olderFields, newerFields) {
  const alertedRefs = { ...olderFields.alertedRefs, ...newerFields.alertedRefs }
  return { ...olderFields, ...newerFields, alertedRefs }
}

function isValidStoredFix(fix) {
  return (
    isJsonObject(fix) &&
    [fix.lat, fix.lon, fix.accuracyM, fix.receivedAtMs].every(Number.isFinite) &&
    isIsoTime(fix.timestamp)
  )
}

export const SETTINGS_RECORD = {
  kind: 'settings',
  selectFields: selectSettings,
  isValidField: isValidSetting,
  mergeFields: overrideFields
}

export const LIVE_RECORD = {
  kind: 'live',
  selectFields: selectLiveFields,
  isValidField: isValidLiveField,
  mergeFields: mergeLiveFields
}

export const FIX_RECORD = {
  kind: 'fix',
  selectFields: state => ({ lastAccurateFix: selectLastAccurateFix(state) }),
  isValidField: (name, value) =>
    name === 'lastAccurateFix' && (value === null || isValidStoredFix(value)),
  mergeFields: overrideFields
}

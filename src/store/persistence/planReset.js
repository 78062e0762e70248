import { KEY_LISTING } from '../storage'
import { filterKeys, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from './keys'
import { EMPTY_PAGE_TEXT, PAGE_KIND } from './pages'
import { EMPTY_RECORD_TEXT } from './records'
import { FIX_RECORD, LIVE_RECORD, SETTINGS_RECORD } from './recordTypes'

/**
 * Plans Clear all. Only setMany is a transaction, so `entries` first empties all of `obsoleteKeys`
 * at once, and removing them afterwards can be interrupted safely.
 */
export function planReset(keys, damagedEntries) {
  const corruptKeys = damagedEntries.filter(({ text }) => text !== null).map(({ key }) => key)
  const pageKeys = filterKeys(keys, PAGE_KIND)
  const recordKeys = [
    ...filterKeys(keys, LIVE_RECORD.kind),
    ...filterKeys(keys, FIX_RECORD.kind),
    // An unreadable settings key stays, because it may be readable at the next launch.
    ...filterKeys(corruptKeys, SETTINGS_RECORD.kind)
  ]

  const entries = Object.fromEntries([
    ...pageKeys.map(key => [key, EMPTY_PAGE_TEXT]),
    ...recordKeys.map(key => [key, EMPTY_RECORD_TEXT])
  ])
  if (corruptKeys.includes(SCHEMA_VERSION_KEY)) entries[SCHEMA_VERSION_KEY] = String(SCHEMA_VERSION)

  return {
    entries,
    obsoleteKeys: [...pageKeys, ...recordKeys],
    damagedEntries: damagedEntries.filter(({ key }) => key !== KEY_LISTING && !(key in entries))
  }
}

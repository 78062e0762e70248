import { KEY_LISTING } from '../storage'
import { insertVisits } from '../visits/visitsByRef'
import { filterKeys, isNewerSchemaKey, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from './keys'
import { PAGE_KIND, parsePages } from './pages'
import { parseRecord } from './records'
import { FIX_RECORD, LIVE_RECORD, SETTINGS_RECORD } from './recordTypes'

const VERSION_PATTERN = /^[1-9]\d*$/

export async function readKeyListing(storage) {
  try {
    return { keys: await storage.getAllKeys(), damagedEntries: [] }
  } catch {
    return { keys: [], damagedEntries: [{ key: KEY_LISTING, text: null }] }
  }
}

/** Resolves to null when `key` is missing, and to an entry with `text: null` when it is unreadable. */
async function readEntry(storage, key) {
  try {
    const text = await storage.getItem(key)
    return text === null ? null : { key, text }
  } catch {
    return { key, text: null }
  }
}

// One read per key, so that an unreadable key does not fail the others.
async function readEntries(storage, keys) {
  const entries = await Promise.all(keys.map(key => readEntry(storage, key)))
  return entries.filter(entry => entry !== null)
}

async function readSchemaVersion(storage) {
  const entry = await readEntry(storage, SCHEMA_VERSION_KEY)
  if (entry === null) return { isMissing: true, isNewer: false, damagedEntries: [] }

  const isIntact = entry.text !== null && VERSION_PATTERN.test(entry.text)
  return {
    isMissing: false,
    isNewer: isIntact && Number(entry.text) > SCHEMA_VERSION,
    damagedEntries: isIntact ? [] : [entry]
  }
}

/** Reads and validates every key. Never rejects, and writes nothing. */
export async function readStoredData(storage) {
  const [listing, version] = await Promise.all([
    readKeyListing(storage),
    readSchemaVersion(storage)
  ])
  const isNewerSchema = version.isNewer || listing.keys.some(isNewerSchemaKey)
  const keys = isNewerSchema ? [] : listing.keys

  async function readRecord(recordType) {
    return parseRecord(recordType, await readEntries(storage, filterKeys(keys, recordType.kind)))
  }

  const [settings, live, fix, log] = await Promise.all([
    readRecord(SETTINGS_RECORD),
    readRecord(LIVE_RECORD),
    readRecord(FIX_RECORD),
    readEntries(storage, filterKeys(keys, PAGE_KIND)).then(parsePages)
  ])
  const isFirstLaunch = version.isMissing && listing.keys.length === 0
  const hasAllSettings =
    !isNewerSchema && [listing, settings].every(part => part.damagedEntries.length === 0)

  return {
    keys,
    settings,
    live,
    fix,
    pages: log.pages,
    visitsByRef: insertVisits({}, log.visits),
    damagedEntries: [listing, version, settings, live, fix, log].flatMap(
      part => part.damagedEntries
    ),
    isNewerSchema,
    isVersionMissing: version.isMissing,
    shouldSkipFirstRun: !isFirstLaunch && !hasAllSettings
  }
}

import { nanoid } from 'nanoid/non-secure'

export const SCHEMA_VERSION = 1
export const SCHEMA_VERSION_KEY = 'schemaVersion'

// Every other key is `v<schemaVersion>:<kind>:<sequence>:<random suffix>`.
const KEY_PATTERN = /^v(\d+):(\w+):(\d+):/
const SUFFIX_LENGTH = 8

function parseKey(key) {
  const match = KEY_PATTERN.exec(key)
  return match && { version: Number(match[1]), kind: match[2], sequence: Number(match[3]) }
}

export function isNewerSchemaKey(key) {
  return parseKey(key)?.version > SCHEMA_VERSION
}

/** Returns the keys of `kind` in this schema version, oldest first. */
export function filterKeys(keys, kind) {
  return keys
    .filter(key => KEY_PATTERN.test(key) && key.startsWith(`v${SCHEMA_VERSION}:${kind}:`))
    .sort((first, second) => parseKey(first).sequence - parseKey(second).sequence)
}

/**
 * Returns `createKey(kind)`, whose keys sort after all of `existingKeys`. When the key listing is
 * unreadable, the clock orders a new key and the random suffix keeps it unique.
 */
export function createKeyFactory(existingKeys, clock) {
  let sequence = Math.max(0, ...existingKeys.map(key => parseKey(key)?.sequence ?? 0))

  return function createKey(kind) {
    sequence = Math.max(sequence + 1, Math.floor(clock.getTimeMs()))
    return `v${SCHEMA_VERSION}:${kind}:${sequence}:${nanoid(SUFFIX_LENGTH)}`
  }
}

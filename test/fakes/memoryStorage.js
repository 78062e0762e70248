/**
 * An in-memory storage service. Tests inspect `entries`, `transactions` and `writeCount`, and
 * inject faults by assigning to the `shouldFail` switches or adding to `unreadableKeys`.
 */
export function createMemoryStorage(initialEntries = {}) {
  const storage = {
    entries: { ...initialEntries },
    /** The keys of each successful setMany. */
    transactions: [],
    /** The number of successful setMany and removeMany calls. */
    writeCount: 0,
    unreadableKeys: new Set(),
    shouldFailReads: false,
    shouldFailListing: false,
    shouldFailWrites: false,
    shouldFailRemovals: false,

    async getAllKeys() {
      if (storage.shouldFailReads || storage.shouldFailListing) throw new Error('getAllKeys failed')
      return Object.keys(storage.entries)
    },

    async getItem(key) {
      if (storage.shouldFailReads || storage.unreadableKeys.has(key)) {
        throw new Error(`getItem failed for key ${key}`)
      }
      return storage.entries[key] ?? null
    },

    async setMany(entries) {
      if (storage.shouldFailWrites) throw new Error('setMany failed')
      Object.assign(storage.entries, entries)
      storage.transactions.push(Object.keys(entries))
      storage.writeCount += 1
    },

    async removeMany(keys) {
      if (storage.shouldFailWrites || storage.shouldFailRemovals) {
        throw new Error('removeMany failed')
      }
      keys.forEach(key => delete storage.entries[key])
      storage.writeCount += 1
    }
  }
  return storage
}

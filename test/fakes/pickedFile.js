/** Returns what files.pickFile resolves to for a file that contains `text`. */
export function createPickedFile(text, overrides) {
  return {
    name: 'log.csv',
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text,
    ...overrides
  }
}

export function createFakeFiles() {
  const files = {
    /** { filename, text, mimeType } of each file that reached the share sheet. */
    sharedFiles: [],
    /** 'shared', 'cancelled', or 'failed' for a write that fails. */
    shareOutcome: 'shared',
    cachedFilenames: [],
    /** { name, sizeBytes, readText() }, or null for a cancelled picker. */
    nextPickedFile: null,

    async shareTextFile(file) {
      if (files.shareOutcome === 'failed') throw new Error(`Failed to write ${file.filename}`)
      files.cachedFilenames.push(file.filename)
      files.sharedFiles.push(file)
      return files.shareOutcome
    },
    async pickFile() {
      return files.nextPickedFile
    },
    async deleteCachedFiles() {
      files.cachedFilenames = []
    }
  }

  return files
}

import { getUtcDay } from '../../tools'
import { resetUserData } from '../actions'
import { selectStorageHealth } from './storageSlice'

/**
 * Removes everything except the settings. Resolves to false when the stored data could not be
 * removed yet, in which case the write is retried.
 */
export function clearAllData() {
  return async (dispatch, getState, { files, persistence }) => {
    dispatch(resetUserData())
    // A failure to delete cached exports is not reported: the system also evicts them.
    await Promise.allSettled([persistence.flush(), files.deleteCachedFiles()])
    return !selectStorageHealth(getState()).hasUnsavedChanges
  }
}

/** Shares the text of every corrupt key as one file. Settles as files.shareTextFile does. */
export function shareDamagedData() {
  return (dispatch, getState, { clock, files }) => {
    const sections = selectStorageHealth(getState())
      .damagedEntries.filter(({ text }) => text !== null)
      .map(({ key, text }) => `# ${key}\n${text}\n`)

    return files.shareTextFile({
      filename: `squarewave-damaged-data-${getUtcDay(clock.getTimeMs())}.txt`,
      text: sections.join('\n'),
      mimeType: 'text/plain'
    })
  }
}

import { i18n } from '../../i18n'
import { getUtcDay } from '../../tools'
import { resetUserData } from '../actions'
import { showToast } from '../notices'
import { selectIsKeyListingUnreadable, selectStorageHealth } from './storageSlice'

/**
 * Removes everything except the settings. Resolves to false, after telling the user, when some of
 * the data is still in storage.
 */
export function clearAllData() {
  return async (dispatch, getState, { files, persistence }) => {
    dispatch(resetUserData())
    // A failure to delete cached exports is not reported: the system also evicts them.
    await Promise.allSettled([persistence.flush(), files.deleteCachedFiles()])

    const isIncomplete =
      selectStorageHealth(getState()).hasUnsavedChanges || selectIsKeyListingUnreadable(getState())
    if (isIncomplete) dispatch(showToast({ message: i18n.t('storage.clearFailed') }))
    return !isIncomplete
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

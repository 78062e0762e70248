import { formatLogCsvInSteps, listMatchingSquares, runStepsInChunks } from '../../logbook'
import { getUtcDay } from '../../tools'
import { updateSettings } from '../settings'
import { selectVisitsByRef } from '../visits'

/** A filtered export has its own name, so that saving it cannot replace that day's backup. */
export function getExportFilename(filter, nowMs) {
  return `squarewave-${filter ? 'search' : 'log'}-${getUtcDay(nowMs)}.csv`
}

/**
 * Shares the whole log as a CSV file, or the part that matches the Logbook's `filter`. Resolves to
 * 'shared' or 'cancelled', and rejects when the file cannot be written.
 */
export function exportLog({ filter, isCancelled } = {}) {
  return async (dispatch, getState, { clock, files }) => {
    const nowMs = clock.getTimeMs()
    const steps = formatLogCsvInSteps(listMatchingSquares(selectVisitsByRef(getState()), filter))
    const csv = await runStepsInChunks(steps, { clock, isCancelled })
    if (csv === null) return 'cancelled'

    const outcome = await files.shareTextFile({
      filename: getExportFilename(filter, nowMs),
      // Without a byte order mark, Excel decodes the file as Windows-1252 and corrupts the notes.
      text: `\uFEFF${csv}`,
      mimeType: 'text/csv'
    })
    if (outcome === 'shared' && !filter) {
      dispatch(updateSettings({ lastExportAt: new Date(nowMs).toISOString() }))
    }
    return outcome
  }
}

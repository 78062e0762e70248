import { assertImportSize, parseVisitsCsvInSteps, runStepsInChunks } from '../../logbook'
import { selectVisitsByRef } from '../visits'

/**
 * Resolves to parseVisitsCsv's result for a picked `file`, or to null once `isCancelled()`. Rejects
 * when the read fails, or with a CsvError when the file is too large to read. Changes nothing.
 */
export function previewImport(file, { onProgress, isCancelled } = {}) {
  return async (dispatch, getState, { clock }) => {
    if (file.sizeBytes !== null) assertImportSize(file.sizeBytes)

    const steps = parseVisitsCsvInSteps(await file.readText(), {
      visitsByRef: selectVisitsByRef(getState()),
      nowMs: clock.getTimeMs()
    })
    return runStepsInChunks(steps, { clock, onProgress, isCancelled })
  }
}

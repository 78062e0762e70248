import { assertValidVisit } from '../../logbook/visit'
import { yieldToEventLoop } from '../../tools'
import { formatPage, MAX_PAGE_SIZE } from './pages'

/**
 * Validates and serialises `visits`, one page in each turn of the event loop.
 * Resolves to [{ visitsById, text }].
 */
export async function prepareImport(visits, { clock, onProgress }) {
  const ids = new Set()
  const chunks = []

  for (let startIndex = 0; startIndex < visits.length; startIndex += MAX_PAGE_SIZE) {
    onProgress(startIndex / visits.length)
    if (startIndex > 0) await yieldToEventLoop(clock)

    const visitsById = new Map()
    for (const visit of visits.slice(startIndex, startIndex + MAX_PAGE_SIZE)) {
      assertValidVisit(visit)
      if (ids.has(visit.id)) throw new RangeError(`visit.id must be unique, received ${visit.id}`)
      ids.add(visit.id)
      visitsById.set(visit.id, visit)
    }
    chunks.push({ visitsById, text: formatPage({ visitsById }) })
  }
  return chunks
}

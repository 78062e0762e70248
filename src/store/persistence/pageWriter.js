import { selectVisitsByRef } from '../visits'
import { formatPage, isUncheckedPage, MAX_PAGE_SIZE, PAGE_KIND } from './pages'

function listChangedRefs(previousVisitsByRef, visitsByRef) {
  if (visitsByRef === previousVisitsByRef) return []
  return [
    ...Object.keys(previousVisitsByRef).filter(ref => !visitsByRef[ref]),
    ...Object.keys(visitsByRef).filter(ref => visitsByRef[ref] !== previousVisitsByRef[ref])
  ]
}

function canTakeNewVisit(page) {
  // Loading drops copies from an unchecked page, so it must hold only imported visits.
  return page.visitsById.size < MAX_PAGE_SIZE && !isUncheckedPage(page)
}

/** Assigns visits to pages. `pages` and `visitsByRef` are what is already stored. */
export function createPageWriter({ pages: storedPages = [], visitsByRef = {}, createKey }) {
  const pages = []
  const pagesByVisitId = new Map()
  // A duplicate left in storage would return after the other copy was deleted.
  const dirtyPages = new Set(storedPages.filter(page => page.hasDuplicates))
  let previousVisitsByRef = visitsByRef

  function addStoredPage(page) {
    pages.push(page)
    page.visitsById.forEach(visit => pagesByVisitId.set(visit.id, page))
  }

  function allocatePage() {
    const lastPage = pages[pages.length - 1]
    if (lastPage && canTakeNewVisit(lastPage)) return lastPage

    const page = { key: createKey(PAGE_KIND), visitsById: new Map() }
    pages.push(page)
    return page
  }

  function putVisit(visit) {
    const page = pagesByVisitId.get(visit.id) ?? allocatePage()
    if (page.visitsById.get(visit.id) === visit) return
    page.visitsById.set(visit.id, visit)
    pagesByVisitId.set(visit.id, page)
    dirtyPages.add(page)
  }

  function removeVisit(visit) {
    const page = pagesByVisitId.get(visit.id)
    page.visitsById.delete(visit.id)
    pagesByVisitId.delete(visit.id)
    dirtyPages.add(page)
  }

  function applyChanges(nextVisitsByRef) {
    const changedRefs = listChangedRefs(previousVisitsByRef, nextVisitsByRef)
    const previousVisits = changedRefs.flatMap(ref => previousVisitsByRef[ref] ?? [])
    const nextVisits = changedRefs.flatMap(ref => nextVisitsByRef[ref] ?? [])
    const nextIds = new Set(nextVisits.map(visit => visit.id))

    previousVisits.filter(visit => !nextIds.has(visit.id)).forEach(removeVisit)
    nextVisits.forEach(putVisit)
    previousVisitsByRef = nextVisitsByRef
  }

  /** Returns { [key]: text } for the pages changed in `state` since the previous call. */
  function collectChanges(state) {
    applyChanges(selectVisitsByRef(state))
    const entries = Array.from(dirtyPages, page => [page.key, formatPage(page)])
    dirtyPages.clear()
    return Object.fromEntries(entries)
  }

  /** `importedPages` are already stored, and are all that `state` has gained since collectChanges. */
  function addImportedPages(importedPages, state) {
    importedPages.forEach(({ key, visitsById }) => addStoredPage({ key, visitsById }))
    previousVisitsByRef = selectVisitsByRef(state)
  }

  storedPages.forEach(addStoredPage)
  return { addImportedPages, collectChanges, hasVisitId: id => pagesByVisitId.has(id) }
}

import { buildSquarePaths } from '../../geo/map'
import { isActivated } from '../../logbook'

/** Returns the merged paths `{ visited, activated }` of those `refs` that have visits. */
export function buildShading(refs, visitsByRef) {
  const visitedRefs = []
  const activatedRefs = []
  for (const ref of refs) {
    if (!visitsByRef[ref]) continue
    if (isActivated(visitsByRef[ref])) activatedRefs.push(ref)
    else visitedRefs.push(ref)
  }
  return { visited: buildSquarePaths(visitedRefs), activated: buildSquarePaths(activatedRefs) }
}

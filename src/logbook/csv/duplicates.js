const ISO_MINUTE_LENGTH = '2027-01-06T14:05'.length

/** Returns a function that tests whether `visitsByRef` has a visit's square, UTC minute and type. */
export function createDuplicateTest(visitsByRef) {
  const keysByRef = new Map()

  return function isDuplicate(visit) {
    if (!keysByRef.has(visit.ref)) {
      keysByRef.set(visit.ref, new Set(visitsByRef[visit.ref]?.map(getDuplicateKey)))
    }
    return keysByRef.get(visit.ref).has(getDuplicateKey(visit))
  }
}

function getDuplicateKey({ at, type }) {
  return at.slice(0, ISO_MINUTE_LENGTH) + type
}

import {
  createAppStore,
  deleteVisit,
  saveVisit,
  selectSquareVisits,
  selectVisitCount,
  selectVisits,
  selectVisitsByRef
} from '..'
import { createIndexedVisit } from '../../../test/visits'

const FIRST_VISIT = createIndexedVisit(0, { ref: 'SP28' })
const SECOND_VISIT = createIndexedVisit(1, { ref: 'J37' })
const THIRD_VISIT = createIndexedVisit(2, { ref: 'SP28' })

function createStoreWith(...visits) {
  const store = createAppStore({})
  visits.forEach(visit => store.dispatch(saveVisit(visit)))
  return store
}

describe('visits', () => {
  it('keeps the visits of a square oldest first', () => {
    const store = createStoreWith(THIRD_VISIT, FIRST_VISIT)

    expect(selectSquareVisits(store.getState(), 'SP28')).toEqual([FIRST_VISIT, THIRD_VISIT])
  })

  it('lists the visits of all squares oldest first', () => {
    const store = createStoreWith(THIRD_VISIT, SECOND_VISIT, FIRST_VISIT)

    expect(selectVisits(store.getState())).toEqual([FIRST_VISIT, SECOND_VISIT, THIRD_VISIT])
  })

  it('counts the visits of all squares', () => {
    const store = createStoreWith(FIRST_VISIT, SECOND_VISIT, THIRD_VISIT)

    expect(selectVisitCount(store.getState())).toBe(3)
  })

  it('replaces the visit that has the same id', () => {
    const store = createStoreWith(FIRST_VISIT, { ...FIRST_VISIT, notes: '40 m' })

    expect(selectVisits(store.getState())).toEqual([{ ...FIRST_VISIT, notes: '40 m' }])
  })

  it('removes a square with its last visit', () => {
    const store = createStoreWith(FIRST_VISIT, SECOND_VISIT)

    store.dispatch(deleteVisit(FIRST_VISIT))

    expect(selectVisitsByRef(store.getState())).toStrictEqual({ J37: [SECOND_VISIT] })
  })

  it('ignores the deletion of a visit that is not in the log', () => {
    const store = createStoreWith(SECOND_VISIT)

    store.dispatch(deleteVisit(FIRST_VISIT))

    expect(selectVisitsByRef(store.getState())).toStrictEqual({ J37: [SECOND_VISIT] })
  })

  it('keeps the identity of the array of an unchanged square', () => {
    const store = createStoreWith(SECOND_VISIT)
    const squareVisits = selectSquareVisits(store.getState(), 'J37')

    store.dispatch(saveVisit(FIRST_VISIT))

    expect(selectSquareVisits(store.getState(), 'J37')).toBe(squareVisits)
  })

  it('refuses to save an invalid visit', () => {
    expect(() => saveVisit({ ...FIRST_VISIT, type: 'chased' })).toThrow('visit.type')
  })
})

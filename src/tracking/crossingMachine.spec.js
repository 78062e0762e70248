import fc from 'fast-check'

import {
  BELCOO,
  BLACKLION,
  CHEPSTOW,
  COVENTRY,
  CROMER,
  MERIDEN,
  NORTH_SEA,
  OFFSHORE_CROMER,
  SEDBURY
} from '../../test/positions'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { liveReducer, setWatching } from '../store'
import { applyFix } from './crossingMachine'

/** Each step is [timeSec, position, accuracyM]. */
function listCrossings(steps, dwellSec = 20) {
  let live = liveReducer(undefined, setWatching(true))
  return steps.flatMap(([timeSec, position, accuracyM = 8]) => {
    const fix = { ...position, accuracyM, receivedAtMs: timeSec * 1000 }
    const { changes, crossing } = applyFix(live, fix, dwellSec)
    live = { ...live, ...changes }
    return crossing ? [{ ...crossing, timeSec }] : []
  })
}

function listEntries(steps, dwellSec) {
  return listCrossings(steps, dwellSec)
    .filter(crossing => crossing.isSquareEntry)
    .map(({ timeSec, square }) => [timeSec, square.ref])
}

function createSteps(position, timesSec, accuracyM) {
  return timesSec.map(timeSec => [timeSec, position, accuracyM])
}

describe('a dwell', () => {
  it('completes on the first fix after dwellSec, and only once', () => {
    expect(listEntries(createSteps(MERIDEN, [0, 19, 20, 21, 60]))).toEqual([[20, 'SP28']])
  })

  it('needs a second fix when dwellSec is 0', () => {
    const steps = [[0, COVENTRY], ...createSteps(MERIDEN, [1, 2])]

    expect(listEntries(steps, 0)).toEqual([[2, 'SP28']])
  })

  it('completes with the longest dwellSec at the longest interval', () => {
    expect(listEntries(createSteps(MERIDEN, [0, 60, 120]), 120)).toEqual([[120, 'SP28']])
  })

  it('never completes while fixes flap across a grid line', () => {
    const steps = [0, 20, 40, 60].flatMap(timeSec => [
      ...createSteps(MERIDEN, [timeSec, timeSec + 9]),
      ...createSteps(COVENTRY, [timeSec + 10, timeSec + 19])
    ])

    expect(listEntries(steps)).toEqual([])
  })

  it('does not start again after a brief exit from the confirmed square', () => {
    const steps = [
      ...createSteps(MERIDEN, [0, 20]),
      [25, COVENTRY],
      ...createSteps(MERIDEN, [30, 60])
    ]

    expect(listEntries(steps)).toEqual([[20, 'SP28']])
  })

  it('is not completed by an inaccurate fix', () => {
    expect(listEntries([[0, MERIDEN], ...createSteps(MERIDEN, [20, 40], 101)])).toEqual([])
  })

  it('is not interrupted by an inaccurate fix in another square', () => {
    const steps = [[0, MERIDEN], ...createSteps(COVENTRY, [10], 900), [20, MERIDEN]]

    expect(listEntries(steps)).toEqual([[20, 'SP28']])
  })

  it('restarts after a gap of 2 minutes', () => {
    expect(listEntries(createSteps(MERIDEN, [0, 120, 139, 140]))).toEqual([[140, 'SP28']])
  })

  it('restarts when the clock goes backwards', () => {
    expect(listEntries(createSteps(MERIDEN, [100, 115, 110, 120, 130]))).toEqual([[130, 'SP28']])
  })

  it.each([
    ['the Republic of Ireland', BELCOO, BLACKLION, 'H03'],
    ['offshore water', CROMER, OFFSHORE_CROMER, 'TG24']
  ])('restarts after a fix in %s inside the same square', (_, land, excluded, ref) => {
    const steps = [[0, land], [10, excluded], ...createSteps(land, [15, 20, 35])]

    expect(listEntries(steps)).toEqual([[35, ref]])
  })

  it('continues across a border inside the square', () => {
    const steps = [[0, CHEPSTOW], ...createSteps(SEDBURY, [10, 20])]

    expect(listEntries(steps)).toEqual([[20, 'ST59']])
  })
})

describe('a crossing', () => {
  it('enters the same square again after a stay in the Republic of Ireland', () => {
    const steps = [
      ...createSteps(BELCOO, [0, 20]),
      ...createSteps(BLACKLION, [30, 50]),
      ...createSteps(BELCOO, [60, 80])
    ]

    expect(listEntries(steps).at(-1)).toEqual([80, 'H03'])
  })

  it('reports a change of country inside a square without an entry', () => {
    const steps = [...createSteps(CHEPSTOW, [0, 20]), ...createSteps(SEDBURY, [30, 50])]

    expect(listCrossings(steps)[1]).toMatchObject({
      timeSec: 50,
      isSquareEntry: false,
      square: { ref: 'ST59', country: 'England' }
    })
  })
})

describe('for any sequence of fixes', () => {
  const LOGGABLE_REFS = new Map([
    [CHEPSTOW, 'ST59'],
    [SEDBURY, 'ST59'],
    [BELCOO, 'H03'],
    [CROMER, 'TG24'],
    [BLACKLION, null],
    [OFFSHORE_CROMER, null],
    [NORTH_SEA, null]
  ])
  const legArbitrary = fc.record({
    position: fc.constantFrom(...LOGGABLE_REFS.keys()),
    accuracyM: fc.constantFrom(8, 100, 101),
    gapsSec: fc.array(fc.constantFrom(1, 15, 60, 120), { minLength: 1, maxLength: 5 })
  })
  const stepsArbitrary = fc.array(legArbitrary, { minLength: 1 }).map(legs => {
    let timeSec = 0
    return legs.flatMap(({ position, accuracyM, gapsSec }) =>
      gapsSec.map(gapSec => [(timeSec += gapSec), position, accuracyM])
    )
  })

  function assertProperty(checkSteps) {
    const dwellSecArbitrary = fc.integer({ min: 0, max: 120 })
    fc.assert(fc.property(stepsArbitrary, dwellSecArbitrary, checkSteps), PROPERTY_OPTIONS)
  }

  it('every accurate fix in the dwellSec before an entry is on that square’s land', () => {
    assertProperty((steps, dwellSec) => {
      const conflictingSteps = listEntries(steps, dwellSec).flatMap(([entrySec, ref]) =>
        steps
          .filter(([timeSec]) => timeSec >= entrySec - dwellSec && timeSec <= entrySec)
          .filter(
            ([, position, accuracyM]) => accuracyM <= 100 && LOGGABLE_REFS.get(position) !== ref
          )
      )

      expect(conflictingSteps).toEqual([])
    })
  })

  it('inaccurate fixes make no difference', () => {
    assertProperty((steps, dwellSec) => {
      const accurateSteps = steps.filter(([, , accuracyM]) => accuracyM <= 100)

      expect(listCrossings(steps, dwellSec)).toEqual(listCrossings(accurateSteps, dwellSec))
    })
  })

  it('a following stay of 2 minutes in another square is an entry', () => {
    assertProperty((steps, dwellSec) => {
      const [endSec] = steps.at(-1)
      const staySteps = createSteps(MERIDEN, [endSec + 1, endSec + 61, endSec + 121])

      expect(listEntries([...steps, ...staySteps], dwellSec).at(-1)[1]).toBe('SP28')
    })
  })
})

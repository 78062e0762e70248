import { COVENTRY, MERIDEN, NORTH_SEA } from '../../test/positions'
import { startRuntime } from '../../test/startRuntime'
import { selectVisitCount, selectVisits } from '../store'
import { logCurrentSquare } from './loggingActions'

describe('logCurrentSquare', () => {
  it('saves a manual visit now, with the last accurate fix', async () => {
    const { location, store } = await startRuntime()
    location.emitFix(MERIDEN)
    await location.emitFixes(COVENTRY, { durationSec: 10, accuracyM: 500 })

    store.dispatch(logCurrentSquare())

    expect(selectVisits(store.getState())).toMatchObject([
      { ref: 'SP28', source: 'manual', at: '2027-01-06T14:05:10.000Z', accuracyM: 8, ...MERIDEN }
    ])
  })

  it.each([
    [300, 1],
    [3000, 2]
  ])('called twice in %d ms saves %d', async (delayMs, expectedCount) => {
    const { clock, location, store } = await startRuntime()
    location.emitFix(MERIDEN)

    store.dispatch(logCurrentSquare())
    await clock.advanceTime(delayMs)
    store.dispatch(logCurrentSquare())

    expect(selectVisitCount(store.getState())).toBe(expectedCount)
  })

  it('does not take an auto visit for a first tap', async () => {
    const { location, store } = await startRuntime({ isWatching: true })
    await location.emitFixes(MERIDEN, { durationSec: 20 })

    expect(store.dispatch(logCurrentSquare())).toMatchObject({ ref: 'SP28', source: 'manual' })
  })

  it('refuses a sea square', async () => {
    const { location, store } = await startRuntime()
    location.emitFix(NORTH_SEA)

    expect(store.dispatch(logCurrentSquare())).toBeNull()
  })

  it('refuses a stale square', async () => {
    const { clock, location, store } = await startRuntime()
    location.emitFix(MERIDEN)
    await clock.advanceTime(120_000)

    expect(store.dispatch(logCurrentSquare())).toBeNull()
  })
})

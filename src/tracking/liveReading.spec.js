import { COVENTRY, DUBLIN, MERIDEN, NORTH_SEA, OFFSHORE_CROMER, PARIS } from '../../test/positions'
import { restartRuntime, startRuntime } from '../../test/startRuntime'
import { createVisit } from '../logbook'
import { selectLive } from '../store'
import { HOUR_MS } from '../tools'
import { getLiveReading, selectIsNewSquare } from './liveReading'

const CACHED_FIX_FIELDS = { timestamp: '2027-01-06T13:00:00.000Z' }

function getReading({ clock, store }) {
  return getLiveReading(selectLive(store.getState()), clock.getTimeMs())
}

async function startWithFix(position, fixFields) {
  const app = await startRuntime()
  await app.location.emitFixes(position, { durationSec: 0, ...fixFields })
  return app
}

describe('getLiveReading', () => {
  it('has no square before the first fix', async () => {
    expect(getReading(await startRuntime())).toEqual({
      status: 'nofix',
      square: null,
      fix: null,
      accuracyM: null,
      fixAgeMs: null,
      squareAgeMs: null,
      isLowAccuracy: false,
      isStale: false,
      canLog: false
    })
  })

  it.each([
    [MERIDEN, 'valid', true],
    [OFFSHORE_CROMER, 'valid', true],
    [NORTH_SEA, 'sea', false],
    [DUBLIN, 'roi', false],
    [PARIS, 'outside', false]
  ])('at %j has status %s and canLog %s', async (position, status, canLog) => {
    expect(getReading(await startWithFix(position))).toMatchObject({ status, canLog })
  })

  it('has no square after a cached first fix', async () => {
    const app = await startWithFix(MERIDEN, CACHED_FIX_FIELDS)

    expect(getReading(app).square).toBeNull()
  })

  it.each([
    ['an invalid fix', { accuracyM: -1 }],
    ['the same cached fix', CACHED_FIX_FIELDS]
  ])('has no square after a cached fix that follows %s', async (_, firstFixFields) => {
    const app = await startWithFix(MERIDEN, firstFixFields)

    app.location.emitFix(MERIDEN, CACHED_FIX_FIELDS)

    expect(getReading(app).square).toBeNull()
  })

  it('has no square after only an inaccurate fix', async () => {
    const app = await startWithFix(MERIDEN, { accuracyM: 500 })

    expect(getReading(app)).toMatchObject({ status: 'nofix', square: null, isLowAccuracy: true })
  })

  it.each([
    ['an inaccurate', { accuracyM: 500 }],
    ['an invalid', { accuracyM: -1 }],
    ['an out-of-order', { timestamp: '2027-01-06T14:04:50.000Z' }]
  ])('keeps the square after %s fix elsewhere', async (_, fixFields) => {
    const app = await startWithFix(MERIDEN)

    app.location.emitFix(COVENTRY, fixFields)

    expect(getReading(app)).toMatchObject({ square: { ref: 'SP28' }, isStale: false })
  })

  it('is stale after 2 minutes of inaccurate fixes', async () => {
    const app = await startWithFix(MERIDEN)

    await app.location.emitFixes(MERIDEN, { durationSec: 120, accuracyM: 500 })

    expect(getReading(app)).toMatchObject({ isLowAccuracy: true, isStale: true, canLog: false })
  })

  it.each([
    [119_999, 'valid'],
    [120_000, 'nofix']
  ])('after %d ms of silence has status %s', async (fixAgeMs, status) => {
    const app = await startWithFix(MERIDEN)

    await app.clock.advanceTime(fixAgeMs)

    expect(getReading(app)).toMatchObject({ status, fixAgeMs, square: { ref: 'SP28' } })
  })

  it('is stale by age alone when timers were suspended', async () => {
    const app = await startWithFix(MERIDEN)

    app.clock.setTimeMs(app.clock.getTimeMs() + HOUR_MS)

    expect(getReading(app)).toMatchObject({ status: 'nofix', isStale: true })
  })

  it('is stale, with no age, when the clock goes back to before the fix', async () => {
    const app = await startWithFix(MERIDEN)

    app.clock.setTimeMs(app.clock.getTimeMs() - HOUR_MS)

    expect(getReading(app)).toMatchObject({ status: 'nofix', isStale: true, squareAgeMs: null })
  })

  it('stays stale when the clock goes back to the time of an old fix', async () => {
    const app = await startWithFix(MERIDEN)
    await app.clock.advanceTime(HOUR_MS)

    app.clock.setTimeMs(app.clock.getTimeMs() - HOUR_MS)

    expect(getReading(app)).toMatchObject({ status: 'nofix', isStale: true })
  })

  it('follows the first fix after the clock goes back', async () => {
    const app = await startWithFix(MERIDEN)

    app.clock.setTimeMs(app.clock.getTimeMs() - HOUR_MS)
    app.location.emitFix(COVENTRY)

    expect(getReading(app)).toMatchObject({ status: 'valid', square: { ref: 'SP37' } })
  })

  it('shows a stored fix as stale, whatever the clock says', async () => {
    const app = await restartRuntime(await startWithFix(MERIDEN))

    expect(getReading(app)).toMatchObject({ square: { ref: 'SP28' }, isStale: true })
  })

  it('accepts a nowMs that is one tick older than the fix', async () => {
    const { clock, store } = await startWithFix(MERIDEN)

    const reading = getLiveReading(selectLive(store.getState()), clock.getTimeMs() - 1000)

    expect(reading).toMatchObject({ status: 'valid', fixAgeMs: 0 })
  })
})

describe('selectIsNewSquare', () => {
  it('stays true after the visit of this stay is logged', async () => {
    const { location, store } = await startRuntime({ isWatching: true })

    await location.emitFixes(MERIDEN, { durationSec: 25 })

    expect(selectIsNewSquare(store.getState())).toBe(true)
  })

  it('is false on returning to a logged square', async () => {
    const { location, store } = await startRuntime({ isWatching: true })
    await location.emitFixes(MERIDEN, { durationSec: 25 })
    await location.emitFixes(COVENTRY, { durationSec: 25 })

    location.emitFix(MERIDEN)

    expect(selectIsNewSquare(store.getState())).toBe(false)
  })

  it.each(['2026-05-01T10:00:00Z', '2028-05-01T10:00:00Z'])(
    'is false with a visit dated %s',
    async at => {
      const { location, store } = await startRuntime({ visits: [createVisit({ ref: 'SP28', at })] })

      location.emitFix(MERIDEN)

      expect(selectIsNewSquare(store.getState())).toBe(false)
    }
  )

  it('is false at sea', async () => {
    const { store } = await startWithFix(NORTH_SEA)

    expect(selectIsNewSquare(store.getState())).toBe(false)
  })
})

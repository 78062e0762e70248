import { COVENTRY, DUBLIN, MERIDEN, NORTH_SEA, OFFSHORE_CROMER } from '../../test/positions'
import { restartRuntime, startRuntime, startWatchAt } from '../../test/startRuntime'
import { clearAllData } from '../store'

/** Resolves with the screen locked and the widget's records emptied. */
async function parkInMeriden() {
  const app = await startWatchAt(MERIDEN, { durationSec: 30 })
  app.appState.setForeground(false)
  Object.assign(app.widget, { snapshots: [], reloadCount: 0 })
  return app
}

describe('the widget snapshot', () => {
  it('is null before the first fix', async () => {
    const { widget } = await startRuntime()

    expect(widget.snapshots).toEqual([null])
  })

  it.each([
    ['Valid', MERIDEN, 'SP28', 'valid'],
    ['Offshore', OFFSHORE_CROMER, 'TG24', 'valid'],
    ['Sea', NORTH_SEA, 'OM00', 'sea'],
    ['Republic of Ireland', DUBLIN, null, 'roi']
  ])('says %s, with no coordinates', async (statusLabel, position, ref, status) => {
    const { location, widget } = await startRuntime()

    location.emitFix(position)

    const fixTimeMs = Date.parse('2027-01-06T14:05:00Z')
    expect(widget.snapshots.at(-1)).toEqual({ ref, status, statusLabel, fixTimeMs, isStale: false })
  })

  it('is not saved for each foreground fix', async () => {
    const { location, widget } = await startRuntime()

    await location.emitFixes(MERIDEN, { durationSec: 60 })

    expect(widget.snapshots).toMatchObject([null, { ref: 'SP28' }])
  })

  it('gets the latest fix time on leaving the foreground', async () => {
    const { appState, location, widget } = await startRuntime()
    await location.emitFixes(MERIDEN, { durationSec: 60 })

    appState.setForeground(false)

    expect(widget.snapshots.at(-1).fixTimeMs).toBe(Date.parse('2027-01-06T14:06:00Z'))
  })

  it('is saved after each background fix', async () => {
    const { location, widget } = await parkInMeriden()

    await location.emitFixes(MERIDEN, { durationSec: 45 })

    expect(widget.snapshots).toHaveLength(4)
  })

  it('is stale after 2 minutes with no fix', async () => {
    const { clock, widget } = await parkInMeriden()

    await clock.advanceTime(120_000)

    expect(widget.snapshots).toMatchObject([{ ref: 'SP28', isStale: true }])
  })

  it('is stale after a headless start', async () => {
    const { widget } = await restartRuntime(await parkInMeriden(), { isForeground: false })

    expect(widget.snapshots).toMatchObject([{ ref: 'SP28', isStale: true }])
  })

  it('is removed by Clear all', async () => {
    const { store, widget } = await parkInMeriden()

    await store.dispatch(clearAllData())

    expect(widget.snapshots).toEqual([null])
  })
})

describe('a widget reload', () => {
  it('follows a change of square', async () => {
    const { location, widget } = await parkInMeriden()

    await location.emitFixes(COVENTRY, { durationSec: 60 })

    expect(widget.reloadCount).toBe(1)
  })

  it.each([
    [29, 0],
    [31, 1]
  ])('after %d minutes parked has happened %d times', async (durationMin, expectedCount) => {
    const { location, widget } = await parkInMeriden()

    await location.emitFixes(MERIDEN, { durationSec: durationMin * 60 })

    expect(widget.reloadCount).toBe(expectedCount)
  })

  it('follows only the first loss and recovery of intermittent reception', async () => {
    const { clock, location, widget } = await parkInMeriden()

    for (let gapIndex = 0; gapIndex < 8; gapIndex++) {
      await clock.advanceTime(180_000)
      location.emitFix(MERIDEN)
    }

    expect(widget.reloadCount).toBe(2)
  })
})

import {
  markSquareAlerted,
  pinSquare,
  selectLive,
  selectPinnedRef,
  selectSettings,
  selectStorageHealth,
  updateSettings
} from '..'
import {
  listKeys,
  startPersistence,
  startPersistenceWith,
  startWithEntries
} from '../../../test/startPersistence'

const SETTINGS_KEY = 'v1:settings:1:test'
const LIVE_KEY = 'v1:live:1:test'
const FIX_KEY = 'v1:fix:1:test'

function startWithEntry(key, text) {
  return startWithEntries({ schemaVersion: '1', [key]: text })
}

describe('missing records', () => {
  it('are not reported', async () => {
    expect((await startPersistence()).selectState(selectStorageHealth).damagedEntries).toEqual([])
  })

  it('lead to the first run', async () => {
    expect((await startPersistence()).selectState(selectSettings).onboarded).toBe(false)
  })
})

describe('a corrupt record', () => {
  it.each([
    [SETTINGS_KEY, '{"theme":'],
    [SETTINGS_KEY, '[]'],
    [SETTINGS_KEY, 'null'],
    [SETTINGS_KEY, '{"dwellSec":300}'],
    [LIVE_KEY, '"SK12"'],
    [LIVE_KEY, '{"pinnedRef":12}'],
    [LIVE_KEY, '{"alertedRefs":null}'],
    [FIX_KEY, '{"lastAccurateFix":{"lat":"52"}}']
  ])('is reported when %s holds %s', async (key, text) => {
    const session = await startWithEntry(key, text)

    expect(session.selectState(selectStorageHealth).damagedEntries).toEqual([{ key, text }])
  })

  it('loses only its invalid fields', async () => {
    const session = await startWithEntry(SETTINGS_KEY, '{"dwellSec":300,"theme":"dark"}')

    expect(session.selectState(selectSettings)).toMatchObject({ dwellSec: 20, theme: 'dark' })
  })

  it('does not repeat the first run', async () => {
    const session = await startWithEntry(SETTINGS_KEY, '{"theme":')

    expect(session.selectState(selectSettings).onboarded).toBe(true)
  })

  it('is not overwritten', async () => {
    const session = await startWithEntry(SETTINGS_KEY, '{"theme":')

    await session.dispatchActions(updateSettings({ dwellSec: 45 }))

    expect(session.storage.entries[SETTINGS_KEY]).toBe('{"theme":')
  })

  it('does not stop a later change from being stored', async () => {
    const session = await startWithEntry(LIVE_KEY, '{"pinnedRef":')

    await session.dispatchActions(pinSquare('SK12'))

    expect((await session.restartApp()).selectState(selectPinnedRef)).toBe('SK12')
  })

  it('gains one layer however many launches follow', async () => {
    const session = await startWithEntry(LIVE_KEY, '{"pinnedRef":')
    await session.dispatchActions(pinSquare('SK12'))
    const restarted = await session.restartApp()

    await restarted.dispatchActions(pinSquare('J37'))

    expect(listKeys(restarted.storage, 'live')).toHaveLength(2)
  })
})

describe.each([
  ['its key', storage => ({ unreadableKeys: Object.keys(storage.entries) })],
  ['the key listing', () => ({ shouldFailListing: true })]
])('a record changed while %s was unreadable', (_, getReadFaults) => {
  async function changeDuringFault(firstAction, secondAction) {
    const session = await startPersistenceWith(firstAction)
    await session.clock.advanceTime(1000)
    const faultySession = await session.restartApp(getReadFaults(session.storage))
    await faultySession.dispatchActions(secondAction)
    return faultySession.restartApp()
  }

  it('applies the changed fields over the earlier ones', async () => {
    const session = await changeDuringFault(
      updateSettings({ dwellSec: 45, theme: 'dark' }),
      updateSettings({ dwellSec: 60 })
    )

    expect(session.selectState(selectSettings)).toMatchObject({ dwellSec: 60, theme: 'dark' })
  })

  it('keeps the whole alert history', async () => {
    const session = await changeDuringFault(markSquareAlerted('SP28'), markSquareAlerted('J37'))

    expect(session.selectState(selectLive).alertedRefs).toEqual({ SP28: true, J37: true })
  })
})

describe('a new layer', () => {
  it('overrides a layer that has a later clock time', async () => {
    const session = await startWithEntry('v1:live:9999999999999:test', '{"pinnedRef":"J37","x":1}')

    await session.dispatchActions(pinSquare('SK12'))

    expect((await session.restartApp()).selectState(selectPinnedRef)).toBe('SK12')
  })
})

import { createAppStore, DEFAULT_SETTINGS, selectSettings, updateSettings } from '..'

describe('updateSettings', () => {
  it('changes only the given settings', () => {
    const store = createAppStore({})

    store.dispatch(updateSettings({ dwellSec: 0 }))

    expect(selectSettings(store.getState())).toEqual({ ...DEFAULT_SETTINGS, dwellSec: 0 })
  })

  it('accepts every default', () => {
    expect(updateSettings(DEFAULT_SETTINGS).payload).toEqual(DEFAULT_SETTINGS)
  })

  it.each([
    ['dwellSec must be an integer from 0 to 120, received 300', { dwellSec: 300 }],
    ['dwellSec must be an integer from 0 to 120, received 1.5', { dwellSec: 1.5 }],
    ['intervalSec must be one of 15, 30, 60, received 20', { intervalSec: 20 }],
    ['autoLog must be one of true, false, received yes', { autoLog: 'yes' }],
    ['summaryTemplate must be a string of at most 200', { summaryTemplate: 'x'.repeat(201) }],
    ['lastExportAt must be an ISO time or null, received today', { lastExportAt: 'today' }],
    ['constructor is not a setting', { constructor: true }]
  ])('throws "%s"', (expectedMessage, changes) => {
    expect(() => updateSettings(changes)).toThrow(expectedMessage)
  })
})

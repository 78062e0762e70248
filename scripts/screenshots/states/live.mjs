import { pressButton } from '../pageActions.mjs'

const SCENARIO_NAMES = [
  'belfast',
  'jersey',
  'offshore',
  'sea',
  'roi',
  'outside',
  'no-fix',
  'stale',
  'low-accuracy',
  'approximate',
  'foreground-only',
  'location-off',
  'damaged-storage'
]

export const STATES = [
  { name: 'live-driving', scenario: 'driving', hasAllLayouts: true },
  { name: 'live-near-edge', scenario: 'near-edge', hasAllLayouts: true },
  { name: 'live-permission-denied', scenario: 'permission-denied', hasAllLayouts: true },
  ...SCENARIO_NAMES.map(scenario => ({ name: `live-${scenario}`, scenario })),
  {
    name: 'live-new-square',
    scenario: 'new-square',
    hasAllLayouts: true,
    prepare: page => page.getByText('New square SY78').waitFor()
  },
  {
    name: 'live-signal-lost',
    scenario: 'driving',
    async prepare(page) {
      await page.evaluate(() => window.preview.receiver.holdFix(null))
      await page.getByText(/^Last fix/).waitFor()
    }
  },
  { name: 'live-logged', scenario: 'empty', prepare: page => pressButton(page, 'Log now') },
  {
    name: 'live-no-voice',
    scenario: 'empty',
    async prepare(page) {
      await page.evaluate(() => Object.assign(window.preview.services.speech, { hasVoice: false }))
      await pressButton(page, 'Speak')
    }
  },
  {
    name: 'live-write-failed',
    scenario: 'empty',
    async prepare(page) {
      await page.evaluate(() =>
        Object.assign(window.preview.services.storage, { shouldFailWrites: true })
      )
      await pressButton(page, 'Log now')
    }
  }
]

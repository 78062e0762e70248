import { openLogbook } from '../logbookActions.mjs'
import { openTab, pressButton } from '../pageActions.mjs'

export const STATES = [
  { name: 'logbook-list', prepare: openLogbook, hasAllLayouts: true },
  { name: 'logbook-large', scenario: 'large-log', prepare: page => openLogbook(page, 'N') },
  {
    name: 'logbook-empty',
    scenario: 'empty',
    prepare: page => openTab(page, 'Logbook'),
    hasAllLayouts: true
  },
  { name: 'logbook-no-results', prepare: page => openLogbook(page, 'Wessex') },
  { name: 'logbook-unlogged-square', prepare: page => openLogbook(page, 'hp61') },
  {
    name: 'logbook-region',
    async prepare(page) {
      await openLogbook(page)
      await page.getByRole('checkbox').nth(1).click()
    }
  },
  {
    name: 'logbook-sort',
    async prepare(page) {
      await openLogbook(page)
      await pressButton(page, 'Sort: Newest')
    }
  }
].map(state => ({ scenario: 'sample-log', ...state }))

import { openTab } from '../pageActions.mjs'

async function openProgress(page, kindLabel) {
  await openTab(page, 'Map')
  await page.getByRole('button', { name: /^Progress/ }).click()
  await page.getByRole('radio', { name: kindLabel }).click()
}

// The list renders only the rows near the viewport, so `namePattern` must be one of the first.
async function openGroup(page, kindLabel, namePattern) {
  await openProgress(page, kindLabel)
  await page.getByRole('button', { name: namePattern }).click()
}

export const STATES = [
  { name: 'progress-empty', scenario: 'empty', prepare: page => openProgress(page, 'Country') },
  {
    name: 'progress-countries',
    scenario: 'sample-log',
    hasAllLayouts: true,
    prepare: page => openProgress(page, 'Country')
  },
  {
    name: 'progress-large-squares',
    scenario: 'large-log',
    prepare: page => openProgress(page, 'Large square')
  },
  {
    name: 'progress-regions',
    scenario: 'large-log',
    prepare: page => openProgress(page, 'Region')
  },
  {
    name: 'progress-group-country',
    scenario: 'large-log',
    prepare: page => openGroup(page, 'Country', /^Wales/)
  },
  {
    name: 'progress-group-large-square',
    scenario: 'large-log',
    hasAllLayouts: true,
    prepare: page => openGroup(page, 'Large square', /^Hotel,/)
  },
  {
    name: 'progress-group-region',
    scenario: 'large-log',
    prepare: page => openGroup(page, 'Region', /^Cambridgeshire/)
  },
  {
    name: 'progress-group-complete',
    scenario: 'large-log',
    prepare: page => openGroup(page, 'Region', /^Berkshire/)
  }
]

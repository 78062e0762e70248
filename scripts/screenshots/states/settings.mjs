import { openKeyboard, pressButton } from '../pageActions.mjs'

function createState(name, scenario, rowName, prepareFurther) {
  async function prepare(page) {
    await pressButton(page, 'Settings')
    if (rowName) await pressButton(page, rowName)
    await prepareFurther?.(page)
  }
  return { name, scenario, prepare }
}

function scrollToEnd(page) {
  return page.getByRole('button', { name: /^About/ }).scrollIntoViewIfNeeded()
}

export const STATES = [
  { ...createState('settings-top', 'sample-log'), hasAllLayouts: true },
  createState('settings-end', 'sample-log', null, scrollToEnd),
  createState('settings-notifications-off', 'permission-denied'),
  createState('settings-damaged', 'damaged-storage'),
  createState('settings-interval', 'empty', /^Location updates/),
  createState('settings-dwell-error', 'empty', /^Time in a square/, page =>
    page.getByRole('textbox', { name: 'Seconds' }).fill('300')
  ),
  { ...createState('settings-clear', 'sample-log', 'Clear all data'), hasAllLayouts: true },
  { ...createState('settings-summary', 'empty', /^Summary/), hasAllLayouts: true },
  createState('settings-summary-unknown', 'empty', /^Summary/, page =>
    page.getByRole('textbox', { name: 'Template' }).fill('{call}/P in {ref} {country}, {locator}')
  ),
  {
    ...createState('settings-summary-keyboard', 'empty', /^Summary/, page =>
      openKeyboard(page, 'Template')
    ),
    hasAllLayouts: true
  },
  createState('settings-permissions', 'approximate', /^Permissions/),
  { ...createState('settings-about', 'empty', /^About/), hasAllLayouts: true }
]

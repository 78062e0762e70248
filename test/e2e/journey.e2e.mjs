import { readFile } from 'node:fs/promises'

import { openScenario, openTab, pressButton } from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

// The default dwell of 20 s passes in real time.
const ALERT_TIMEOUT_MS = 45000

test('a new user goes from first run to an exported file', async ({ page }) => {
  await openScenario(page, 'first-run')
  await pressButton(page, 'Allow while using')
  await pressButton(page, 'Allow always')
  await pressButton(page, 'Allow notifications')
  await pressButton(page, 'Start watching')
  await page.getByRole('button', { name: 'Dismiss alert' }).click({ timeout: ALERT_TIMEOUT_MS })

  await openTab(page, 'Lookup')
  await page.getByRole('searchbox').fill('sh 65')
  await pressButton(page, 'Log visit')
  await page.getByRole('radio', { name: 'Activated' }).click()
  await page.getByRole('textbox', { name: 'Notes' }).fill('Summit, 2 m FM')
  await pressButton(page, 'Save')

  await openTab(page, 'Logbook')
  await pressButton(page, 'Export')
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export 2 visits')
  ])

  const text = await readFile(await download.path(), 'utf8')
  expect(text.trim().split('\r\n')).toEqual([
    'ref,region,date_utc,type,source,lat,lon,accuracy_m,notes',
    expect.stringMatching(/^SY78,Dorset,\S+Z,visited,auto,50\.6695,-2\.3185,6,$/),
    expect.stringMatching(/^SH65,Gwynedd,\S+Z,activated,manual,,,,"Summit, 2 m FM"$/)
  ])
})

test('the square logged by the default drive survives a reload', async ({ page }) => {
  await openScenario(page, '')
  await page.getByText('New square SY78').waitFor({ timeout: ALERT_TIMEOUT_MS })
  await page.evaluate(() => window.preview.runtime.flush())

  await openScenario(page, '')

  await expect(page.getByText('Visited once')).toBeVisible()
})

import { readFile } from 'node:fs/promises'

import { openExport, previewFile } from '../../scripts/screenshots/csvActions.mjs'
import { openScenario, pressButton } from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

async function downloadExport(page) {
  await openExport(page)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export 5,000 visits')
  ])
  return readFile(await download.path(), 'utf8')
}

test('an export imported on an empty phone exports the same file again', async ({ page }) => {
  await openScenario(page, 'large-log')
  const exportedText = await downloadExport(page)
  await openScenario(page, 'empty')

  await previewFile(page, exportedText)
  await pressButton(page, 'Import 5,000 visits')
  await pressButton(page, 'Open Logbook')

  expect(await downloadExport(page)).toBe(exportedText)
})

test('a row saved as Latin-1 is rejected with advice to save as CSV UTF-8', async ({ page }) => {
  await openScenario(page, 'empty')

  await previewFile(page, Buffer.from('Square,Date,Notes\nSK12,6 Jan 2020,Café', 'latin1'))

  await expect(page.getByText('Save the file as CSV UTF-8')).toBeVisible()
})

test('the preview scrolls to the last of 2,000 rejected rows', async ({ page }) => {
  await openScenario(page, 'empty')
  await previewFile(page, `Square,Date\n${'TA99,6 Jan 2020\n'.repeat(2000)}`)
  await page.getByText('Line 2', { exact: true }).hover()

  // The list grows as it measures its rows, so one scroll may stop short.
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000)
    await expect(page.getByText('Line 2001')).toBeInViewport({ timeout: 1000 })
  }).toPass()
})

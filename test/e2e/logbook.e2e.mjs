import { openSquareDetail } from '../../scripts/screenshots/logbookActions.mjs'
import {
  openScenario,
  pressButton,
  waitForAnimations
} from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

// The local date is 1 April in Auckland and London, and 31 March in Los Angeles.
const START_TIME = '2026-03-31T23:30:00Z'

async function openNewVisitForm(page) {
  await page.clock.install({ time: START_TIME })
  await openScenario(page, 'empty')
  await openSquareDetail(page, 'SH65')
  await pressButton(page, 'Add visit')
}

// The clock face handles the pointer itself, and its numbers ignore it.
async function pressClockNumber(page, text) {
  // A dialog ignores a tap that follows the one that opened it too closely.
  await waitForAnimations(page)
  const { x, y, width, height } = await page
    .getByRole('dialog')
    .getByText(text, { exact: true })
    .boundingBox()
  await page.mouse.click(x + width / 2, y + height / 2)
}

for (const timezoneId of ['Pacific/Auckland', 'Europe/London', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId })

    test('saves a picked UTC time that British clocks skip', async ({ page }) => {
      await openNewVisitForm(page)

      await pressButton(page, 'Date (UTC), 31 Mar 2026')
      await page.getByTestId('react-native-paper-dates-day-2026-2-29').click()
      await page.getByRole('button', { name: 'Time (UTC)' }).click()
      await pressClockNumber(page, '1')
      await pressClockNumber(page, '45')
      await pressButton(page, 'OK')
      await pressButton(page, 'Save')

      await expect(page.getByRole('button', { name: '01:45z 29 Mar 2026' })).toBeVisible()
    })
  })
}

test('picks a day in an earlier month', async ({ page }) => {
  await openNewVisitForm(page)
  await page.getByRole('button', { name: 'Date (UTC)' }).click()

  await pressButton(page, 'Previous')
  await page.getByTestId('react-native-paper-dates-day-2026-1-28').click()

  await expect(page.getByRole('button', { name: 'Date (UTC), 28 Feb 2026' })).toBeVisible()
})

test('keeps the notes and Save in view above the keyboard of a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openNewVisitForm(page)
  const notesField = page.getByRole('textbox', { name: 'Notes' })

  await notesField.focus()
  await page.setViewportSize({ width: 320, height: 320 })

  await expect(notesField).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 })
})

test('opens the neighbouring square that is tapped on the map', async ({ page }) => {
  await openScenario(page, 'empty')
  await openSquareDetail(page, 'ST59')

  await page
    .getByRole('img', { name: 'Sierra Tango Five Nine' })
    .click({ position: { x: 300, y: 100 } })

  await expect(page.getByRole('heading', { name: 'Sierra Tango Six Nine' })).toBeVisible()
})

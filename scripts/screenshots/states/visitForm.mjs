import { openSquareDetail } from '../logbookActions.mjs'
import { openKeyboard, pressButton } from '../pageActions.mjs'

function openDatePicker(page) {
  return page.getByRole('button', { name: 'Date (UTC)' }).click()
}

async function openYearPicker(page) {
  await openDatePicker(page)
  await pressButton(
    page,
    new Date().toLocaleDateString('en-GB', { month: 'long', year: 'numeric' })
  )
}

function openTimePicker(page) {
  return page.getByRole('button', { name: 'Time (UTC)' }).click()
}

async function enterTime(page, text, lastButtonName = 'OK') {
  await openTimePicker(page)
  await pressButton(page, 'Type the time')
  await page.getByRole('textbox', { name: '24-hour time' }).fill(text)
  await pressButton(page, lastButtonName)
}

// Before noon the hand crosses a number of the inner ring, and axe takes it for its background.
function showAfternoonClock(page) {
  return enterTime(page, '1405', 'Show the clock')
}

async function closeWithChanges(page) {
  await page.getByRole('radio', { name: 'Worked from' }).click()
  await pressButton(page, 'Close')
}

export const STATES = [
  { name: 'edit', hasAllLayouts: true },
  { name: 'new', ref: 'TA04', buttonName: 'Add visit' },
  { name: 'long-note', ref: 'NX48', buttonName: /^Worked from/ },
  { name: 'keyboard', finish: page => openKeyboard(page, 'Notes'), hasAllLayouts: true },
  { name: 'date-picker', finish: openDatePicker, hasAllLayouts: true },
  { name: 'year-picker', finish: openYearPicker },
  { name: 'time-picker', finish: showAfternoonClock, hasAllLayouts: true },
  { name: 'time-typed', finish: page => enterTime(page, '2460') },
  { name: 'future-time', buttonName: 'Add visit', finish: page => enterTime(page, '2359') },
  { name: 'discard', finish: closeWithChanges }
].map(({ name, ref = 'ST59', buttonName = /^Activated/, finish, hasAllLayouts }) => ({
  name: `visit-form-${name}`,
  scenario: 'empty',
  hasAllLayouts,
  async prepare(page) {
    await openSquareDetail(page, ref)
    await page.getByRole('button', { name: buttonName }).click()
    await finish?.(page)
  }
}))

import { openSquareDetail } from '../logbookActions.mjs'
import { pressButton } from '../pageActions.mjs'

async function deleteOnlyVisit(page) {
  await page.getByRole('button', { name: /^Visited/ }).click()
  await pressButton(page, 'Delete')
}

export const STATES = [
  { name: 'two-countries', ref: 'ST59', hasAllLayouts: true },
  { name: 'long-note', ref: 'NX48' },
  { name: 'unlogged', ref: 'NS56' },
  { name: 'pinned', ref: 'TA04', finish: page => pressButton(page, 'Pin to Live') },
  { name: 'undo', ref: 'J37', finish: deleteOnlyVisit },
  { name: 'disputed', ref: 'WV66' },
  { name: 'sea', ref: 'TA99' },
  { name: 'roi', ref: 'O13' },
  { name: 'irish-grid', ref: 'NW42' }
].map(({ name, ref, finish, hasAllLayouts }) => ({
  name: `square-detail-${name}`,
  scenario: 'empty',
  hasAllLayouts,
  async prepare(page) {
    await openSquareDetail(page, ref)
    await finish?.(page)
  }
}))

import { openScenario, openTab } from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

async function typeQuery(page, query) {
  await openScenario(page, 'empty')
  await openTab(page, 'Lookup')
  await page.getByRole('searchbox').pressSequentially(query)
}

test('the field keeps the focus while a grid reference passes through other results', async ({
  page
}) => {
  await typeQuery(page, 'sp 890 089')

  await expect(page.getByText('SP 890 089 is in SP80.')).toBeVisible()
})

test('the actions do not cover the square above the keyboard of a small phone', async ({
  page
}) => {
  await typeQuery(page, 'sh65')

  // Narrower than the phone, because a window that is wider than it is tall counts as landscape.
  await page.setViewportSize({ width: 300, height: 310 })

  await expect(page.getByRole('heading', { name: 'Sierra Hotel Six Five' })).toBeInViewport({
    ratio: 1
  })
})

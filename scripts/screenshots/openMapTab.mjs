import { expect } from '@playwright/test'

import { openTab } from './pageActions.mjs'

/** Waits for the tab to finish sliding in: a click before then makes Playwright scroll the page. */
export async function openMapTab(page) {
  await openTab(page, 'Map')
  await expect(page.getByTestId('collection-map')).toBeInViewport({ ratio: 1, timeout: 20000 })
}

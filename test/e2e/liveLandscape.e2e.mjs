import { openScenario } from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

const PHONES = [
  { width: 568, height: 320, insets: {} },
  { width: 640, height: 360, insets: { top: 24, left: 48 } },
  { width: 800, height: 360, insets: { top: 24, left: 30, bottom: 20 } },
  { width: 852, height: 393, insets: { left: 59, right: 59, bottom: 21 } }
]

for (const { width, height, insets } of PHONES) {
  test(`Live shows the square and its country in full at ${width} x ${height}`, async ({
    page
  }) => {
    const session = await page.context().newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
    await page.setViewportSize({ width, height })

    await openScenario(page, 'driving')

    await expect(page.getByRole('heading', { name: /^Sierra Yankee/ })).toBeInViewport({ ratio: 1 })
    await expect(page.getByText('Dorset · England')).toBeInViewport({ ratio: 1 })
  })
}

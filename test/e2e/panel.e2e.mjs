import { expect, test } from './fixtures.mjs'

test.use({ viewport: { width: 1024, height: 900 } })

async function openPanel(page, scenarioName) {
  await page.goto(`/?scenario=${scenarioName}`)
  return page.frameLocator('iframe')
}

test('the panel moves the position', async ({ page }) => {
  const appFrame = await openPanel(page, 'empty')

  await page.getByLabel('Position').selectOption('Belfast')

  await expect(appFrame.getByRole('heading', { name: 'Juliett Three Seven' })).toBeVisible()
})

test('the panel switches location off', async ({ page }) => {
  const appFrame = await openPanel(page, 'empty')

  await page.getByLabel('Location switched on').uncheck()

  await expect(appFrame.getByText('Location is switched off on this phone')).toBeVisible()
})

test('the panel stays in a 1024 px window beside a landscape frame', async ({ page }) => {
  await openPanel(page, 'empty')

  await page.getByLabel('Landscape').check()

  await expect(page.getByLabel('Landscape')).toBeInViewport()
})

const ANIMATION_DURATION_MS = 450

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_DURATION_MS)
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click()
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

/** Opens a scenario of dev/scenarios.js, and resolves when its data and first fix are in the app. */
export async function openScenario(page, scenarioName) {
  await page.goto(`/?scenario=${scenarioName}`)
  await page.waitForFunction(() => window.preview)
  await page.evaluate(() => document.fonts.ready)
}

const ANIMATION_DURATION_MS = 450

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_DURATION_MS)
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click()
}

function isUnderIndicator(tabElement) {
  const indicatorElement = tabElement.parentElement.lastElementChild
  return (
    Math.abs(indicatorElement.getBoundingClientRect().x - tabElement.getBoundingClientRect().x) <
    0.1
  )
}

/** Waits for the tab to finish sliding in: a click before then makes Playwright scroll the page. */
export async function openTab(page, name) {
  const tab = page.getByRole('tab', { name })
  await tab.click()
  await page.waitForFunction(isUnderIndicator, await tab.elementHandle())
}

/** Opens a scenario of dev/scenarios.js, and resolves when its data and first fix are in the app. */
export async function openScenario(page, scenarioName) {
  await page.goto(`/?scenario=${scenarioName}`)
  await page.waitForFunction(() => window.preview)
  await page.evaluate(() => document.fonts.ready)
}

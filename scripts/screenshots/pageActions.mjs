const ANIMATION_DURATION_MS = 450
const KEYBOARD_HEIGHT_FRACTION = 0.5

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_DURATION_MS)
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click()
}

/** A browser has no on-screen keyboard, so the app is given the height that one would leave. */
export async function openKeyboard(page, fieldName) {
  await page.getByRole('textbox', { name: fieldName }).focus()
  const { height } = page.viewportSize()
  await page.addStyleTag({ content: `#root { height: ${height * KEYBOARD_HEIGHT_FRACTION}px }` })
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

import AxeBuilder from '@axe-core/playwright'

import { loadStates } from '../../scripts/screenshots/loadStates.mjs'
import { openScenario, waitForAnimations } from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

// On a busy machine, axe can measure the contrast of a toast or dialog in the middle of its fade.
test.describe.configure({ retries: 1 })

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

for (const { name, scenario, prepare } of await loadStates()) {
  test(`${name} has no serious accessibility violation`, async ({ page }) => {
    await openScenario(page, scenario)
    await prepare?.(page)
    await waitForAnimations(page)

    expect(await listSeriousViolations(page)).toEqual([])
  })
}

import AxeBuilder from '@axe-core/playwright'

import { loadStates } from '../../scripts/screenshots/loadStates.mjs'
import { openScenario, waitForAnimations } from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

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

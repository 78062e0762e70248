import { pressButton } from '../pageActions.mjs'

function createState(name, scenario, buttonNames) {
  async function prepare(page) {
    for (const buttonName of buttonNames) await pressButton(page, buttonName)
  }
  return { name: `first-run-${name}`, scenario, prepare }
}

async function refuseBackgroundLocation(page) {
  await page.evaluate(() =>
    window.preview.services.permissions.setAnswers({ backgroundLocation: 'blocked' })
  )
  await pressButton(page, 'Allow while using')
  await pressButton(page, 'Allow always')
}

export const STATES = [
  { ...createState('1', 'first-run', []), hasAllLayouts: true },
  createState('2', 'first-run', ['Allow while using']),
  createState('3', 'first-run', ['Allow while using', 'Allow always']),
  createState('watch', 'first-run', ['Allow while using', 'Allow always', 'Allow notifications']),
  createState('1-refused', 'first-run-refusing', ['Allow while using']),
  { name: 'first-run-2-refused', scenario: 'first-run', prepare: refuseBackgroundLocation },
  createState('3-refused', 'first-run-refusing', ['Not now', 'Not now', 'Allow notifications']),
  createState('skipped', 'first-run', ['Not now', 'Not now', 'Not now'])
]

// Usage: npm run capture:screenshots -- [state_name_prefix ...]
import { join } from 'node:path'

import { withPreviewBuild } from '../withPreviewBuild.mjs'
import { loadStates } from './loadStates.mjs'
import { openScenario, waitForAnimations } from './pageActions.mjs'
import { scaleText } from './scaleText.mjs'

const OUTPUT_DIRECTORY = 'out/screenshots'

const PHONE_LAYOUTS = [
  { name: '390', viewport: { width: 390, height: 844 } },
  { name: '320', viewport: { width: 320, height: 568 } }
]
const ALL_LAYOUTS = [
  ...PHONE_LAYOUTS,
  { name: 'landscape', viewport: { width: 844, height: 390 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 } },
  { name: 'large-text', viewport: { width: 390, height: 844 }, fontScale: 2 }
]

async function captureLayout({ browser, baseURL, state, layout }) {
  const page = await browser.newPage({ baseURL, viewport: layout.viewport })
  page.on('pageerror', error => {
    console.error(`${state.name}: ${error.stack}`)
    process.exitCode = 1
  })
  await openScenario(page, state.scenario)
  await state.prepare?.(page)
  await page.mouse.move(-1, -1)
  if (layout.fontScale) {
    await waitForAnimations(page)
    await page.evaluate(scaleText, layout.fontScale)
  }
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    await waitForAnimations(page)
    await page.screenshot({
      animations: 'disabled',
      path: join(OUTPUT_DIRECTORY, `${state.name}.${layout.name}.${colorScheme}.png`)
    })
  }
  await page.close()
}

const prefixes = process.argv.length > 2 ? process.argv.slice(2) : ['']
const states = (await loadStates()).filter(({ name }) =>
  prefixes.some(prefix => name.startsWith(prefix))
)

await withPreviewBuild(async ({ browser, baseURL }) => {
  for (const state of states) {
    console.log(state.name)
    const layouts = state.hasAllLayouts ? ALL_LAYOUTS : PHONE_LAYOUTS
    await Promise.all(layouts.map(layout => captureLayout({ browser, baseURL, state, layout })))
  }
})

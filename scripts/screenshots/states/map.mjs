import { openTab, pressButton } from '../pageActions.mjs'

const CAMERA_ANIMATION_MS = 600

async function openMap(page, ...buttonNames) {
  await openTab(page, 'Map')
  for (const buttonName of buttonNames) await pressButton(page, buttonName)
  await page.waitForTimeout(CAMERA_ANIMATION_MS)
}

async function selectOwnSquare(page) {
  await openMap(page, 'Centre on me')
  await page.getByRole('img', { name: /^Map of all/ }).click()
}

export const STATES = [
  { name: 'map', scenario: 'driving', prepare: openMap, hasAllLayouts: true },
  { name: 'map-empty', scenario: 'empty', prepare: page => openMap(page, 'Zoom in') },
  { name: 'map-large-log', scenario: 'large-log', prepare: openMap },
  { name: 'map-square', scenario: 'driving', prepare: selectOwnSquare, hasAllLayouts: true },
  { name: 'map-sea-square', scenario: 'sea', prepare: selectOwnSquare },
  { name: 'map-irish-border', scenario: 'roi', prepare: selectOwnSquare },
  {
    name: 'map-channel-islands',
    scenario: 'jersey',
    prepare: page => openMap(page, 'Centre on me', 'Zoom out')
  },
  { name: 'map-no-fix', scenario: 'no-fix', prepare: page => openMap(page, 'Centre on me') }
]

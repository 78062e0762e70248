// Renders the iOS icon and launch logo. Android draws the logo from vector drawables.

import { fileURLToPath } from 'node:url'

import { chromium } from '@playwright/test'

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium.mjs'

const CATALOG_URL = new URL('../ios/Squarewave/Images.xcassets/', import.meta.url)

// `margin` is in the units of the logo's 32 x 32 box.
const IMAGES = [
  // The App Store rejects an icon with an alpha channel, and an opaque screenshot has none.
  { path: 'AppIcon.appiconset/AppIcon.png', sizePx: 1024, margin: 8, background: '#075E6B' },
  { path: 'LaunchLogo.imageset/LaunchLogo@2x.png', sizePx: 256, margin: 1, background: null },
  { path: 'LaunchLogo.imageset/LaunchLogo@3x.png', sizePx: 384, margin: 1, background: null }
]

function createLogoHtml({ margin, background }) {
  const boxSize = 32 + 2 * margin
  return `
    <body style="margin: 0; background: ${background ?? 'transparent'}">
      <svg style="display: block" viewBox="${-margin} ${-margin} ${boxSize} ${boxSize}">
        <path d="M1.5 24H8V8H24V24H30.5" fill="none" stroke="#FFFFFF" stroke-width="3"
          stroke-linecap="round" stroke-linejoin="round" />
        <circle cx="16" cy="17" r="3.6" fill="#F2A900" />
      </svg>
    </body>`
}

const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS)
try {
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.sizePx, height: image.sizePx } })
    await page.setContent(createLogoHtml(image))
    await page.screenshot({
      path: fileURLToPath(new URL(image.path, CATALOG_URL)),
      omitBackground: image.background === null
    })
    console.log(`Wrote ${image.path}`)
  }
} finally {
  await browser.close()
}

import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { chromium } from '@playwright/test'
import { build, preview } from 'vite'

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium.mjs'

/** Serves a production build of the preview while `callback({ browser, baseURL })` runs. */
export async function withPreviewBuild(callback) {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'squarewave-preview-'))
  const viteConfig = {
    root: 'dev',
    logLevel: 'error',
    build: { outDir: buildDirectory, minify: false }
  }
  await build(viteConfig)
  const server = await preview(viteConfig)
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS)
  try {
    await callback({ browser, baseURL: server.resolvedUrls.local[0] })
  } finally {
    await browser.close()
    await server.close()
    await rm(buildDirectory, { recursive: true })
  }
}

import { defineConfig } from '@playwright/test'

import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium.mjs'

const port = Number(process.env.E2E_PORT ?? 5199)

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.e2e.mjs',
  outputDir: `out/e2e-${port}`,
  reporter: 'list',
  workers: 1,
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    // Far from UTC, so that any use of local time shows.
    timezoneId: 'Pacific/Auckland',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS
  },
  webServer: { command: `npm run dev -- --port ${port} --strictPort`, port }
})

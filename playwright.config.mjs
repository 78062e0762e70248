import { defineConfig } from '@playwright/test'

import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium.mjs'

const DEV_SERVER_URL = 'http://127.0.0.1:5173'

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.e2e.mjs',
  outputDir: 'out/e2e',
  reporter: 'list',
  workers: 1,
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: DEV_SERVER_URL,
    viewport: { width: 390, height: 844 },
    // Far from UTC, so that any use of local time shows.
    timezoneId: 'Pacific/Auckland',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS
  },
  // Vite allows one dev server for a project, so one that is already running is used.
  webServer: {
    command: 'npm run dev -- --strictPort',
    url: DEV_SERVER_URL,
    reuseExistingServer: !process.env.CI
  }
})

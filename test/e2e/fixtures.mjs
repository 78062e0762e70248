import { test as baseTest, expect } from '@playwright/test'

export { expect }

/** Playwright's `test`, failing on any console error and any request that leaves the dev server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = []
    page.on('pageerror', error => problems.push(error.message))
    page.on('console', message => {
      if (message.type() === 'error') problems.push(message.text())
    })
    await page.route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`Request left the dev server: ${route.request().url()}`)
        return route.abort()
      }
    )

    await runTest(page)

    expect(problems).toEqual([])
  }
})

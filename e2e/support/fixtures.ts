import { test as baseTest, expect } from '@playwright/test'
import { AppDriver } from './app-driver'

// Chromium itself logs these for an HTTP error status, a GL readback and a released GL context.
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|GL Driver Message|CONTEXT_LOST_WEBGL/

/** Every test gets a new install, and fails on an uncaught error or a console warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const problems: string[] = []
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message))
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type())
      if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) problems.push(message.text())
    })

    const { E2E_APP_URL: appUrl = '', E2E_API_URL: apiUrl = '' } = process.env
    await provideFixture(new AppDriver(page, { appUrl, apiUrl }))
    expect(problems).toEqual([])
  },
})

export { expect }

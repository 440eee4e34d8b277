import { expect } from '@playwright/test'
import { AppDriver } from './app-driver'
import { test as baseTest } from './reused-page'

// Chromium itself logs these for an HTTP error status, a GL readback and a released GL context.
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|GL Driver Message|CONTEXT_LOST_WEBGL/
// A development bundle of Reanimated reports that it honors the setting.
const REDUCED_MOTION_PATTERN = /^\[Reanimated\] Reduced motion setting is enabled/

/** Every test gets a new install, and fails on an uncaught error or a console warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const errorMessages: string[] = []
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message))
    page.on('console', (message) => {
      const isErrorOrWarning = ['error', 'warning'].includes(message.type())
      const text = message.text()
      const isExpected = BROWSER_MESSAGE_PATTERN.test(text) || REDUCED_MOTION_PATTERN.test(text)
      if (isErrorOrWarning && !isExpected) errorMessages.push(text)
    })

    const { E2E_APP_URL: appUrl = '', E2E_API_URL: apiUrl = '' } = process.env
    const app = new AppDriver(page, { appUrl, apiUrl })
    await provideFixture(app)
    // The page is still running, and would report a call to a disposed binding as an error.
    page.removeAllListeners('pageerror')
    for (const disposable of app.disposables) await disposable.dispose()
    expect(errorMessages).toEqual([])
  },
})

export { expect }

import { defineConfig } from '@playwright/test'
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './support/browser-options'

export default defineConfig({
  testDir: '.',
  outputDir: 'test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  // Tests wait for the app's timers, so two workers leave two cores partly idle.
  workers: 3,
  retries: 0,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
})

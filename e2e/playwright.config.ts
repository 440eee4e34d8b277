import { defineConfig } from '@playwright/test'
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './support/browser-options'

export default defineConfig({
  testDir: '.',
  outputDir: 'test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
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

import { test as baseTest, type BrowserContext, type Page } from '@playwright/test'
import { PHONE_CONTEXT_OPTIONS } from './browser-options'

/** Everything that a page can store for its origin. The browser's own caches stay. */
const STORAGE_TYPES = 'cache_storage,cookies,file_systems,indexeddb,local_storage,service_workers'
const CHROMIUM_ARGUMENTS = [
  // An app window has no toolbar or tab strip, which headless Chromium would still paint.
  '--app=data:text/html,',
  // Optimizing SQLite's WebAssembly takes longer than a test's queries.
  '--js-flags=--liftoff-only',
]

/**
 * Runs a worker's tests in one tab, and resets its storage, history, routes and listeners between
 * them. A new context doubles the CPU time of a launch, because Chromium opens a window and compiles
 * the bundle again. Playwright's `reuseContext` clears the code cache and keeps the SQLite file.
 */
export const test = baseTest.extend<object, { workerContext: BrowserContext }>({
  workerContext: [
    async ({ playwright, launchOptions, headless }, provideFixture) => {
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        ...PHONE_CONTEXT_OPTIONS,
        headless,
        args: [...(launchOptions.args ?? []), ...CHROMIUM_ARGUMENTS],
      })
      await provideFixture(context)
      await context.close()
    },
    { scope: 'worker' },
  ],

  context: ({ workerContext }, provideFixture) => provideFixture(workerContext),

  page: async ({ context, viewport, colorScheme, reducedMotion }, provideFixture) => {
    const [page] = context.pages()
    if (viewport) await page.setViewportSize(viewport)
    await page.emulateMedia({ colorScheme, reducedMotion })
    await provideFixture(page)
    await resetPage(page)
  },
})

async function resetPage(page: Page): Promise<void> {
  const { origin } = new URL(page.url())
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await page.removeAllListeners(undefined, { behavior: 'ignoreErrors' })
  // `about:blank` has an opaque origin, and no storage.
  const hasStorage = origin !== 'null'
  if (hasStorage) await page.evaluate(() => sessionStorage.clear())
  await page.goto('about:blank')
  await page.mouse.move(-1, -1)

  const session = await page.context().newCDPSession(page)
  await session.send('Page.resetNavigationHistory')
  if (hasStorage) {
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: STORAGE_TYPES })
  }
  await session.detach()
}

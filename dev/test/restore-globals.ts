import { afterAll, vi } from 'vitest'

// Without isolation, the worker's next file would inherit this file's fake clock, spies and stubs.
afterAll(() => {
  vi.restoreAllMocks()
  vi.useRealTimers()
  vi.unstubAllGlobals()
  vi.unstubAllEnvs()
})

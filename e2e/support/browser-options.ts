import type { LaunchOptions } from '@playwright/test'
import which from 'which'

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
}

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true })
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  }
  return {
    executablePath,
    args: [
      '--disable-quic',
      // Software GL gives the same pixels on every machine.
      '--use-angle=swiftshader',
      // Otherwise the whole page is drawn on that emulated GPU too, at several times the CPU cost.
      '--disable-gpu-compositing',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  }
}

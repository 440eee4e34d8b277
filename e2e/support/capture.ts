import { expect, type Locator, type Page } from '@playwright/test'
import type { AppDriver } from './app-driver'
import { listPhotoFiles } from './photos'

export function getShutter(app: AppDriver): Locator {
  return app.getButton('Shutter')
}

/** Its text is the remaining seconds. */
export function getCountdown(page: Page): Locator {
  return page.getByRole('timer')
}

/** Taps Shutter and waits until the save has ended. */
export async function takePhoto(app: AppDriver): Promise<void> {
  const photoCount = await countSavedPhotos(app)
  await getShutter(app).tap()
  await waitForSavedPhotos(app, photoCount + 1)
}

export async function waitForSavedPhotos(app: AppDriver, photoCount: number): Promise<void> {
  await expect
    .poll(() => countSavedPhotos(app), { intervals: [50], timeout: 30_000 })
    .toBe(photoCount)
  await expect
    .poll(async () => (await listPhotoFiles(app)).join(), { intervals: [50] })
    .not.toContain('/pending/')
}

async function countSavedPhotos(app: AppDriver): Promise<number> {
  return (await listPhotoFiles(app)).filter((path) => /originals\/.*\.jpg$/.test(path)).length
}

import type { Locator, Page } from '@playwright/test'
import type { AppDriver } from './app-driver'
import { getGalleryPhotos } from './photos'

export function getMessageField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' })
}

export async function attachNewestPhoto(app: AppDriver): Promise<void> {
  await app.getButton('Add a photo').tap()
  await getGalleryPhotos(app.page).first().tap()
  await app.getButton('Remove photo').waitFor()
}

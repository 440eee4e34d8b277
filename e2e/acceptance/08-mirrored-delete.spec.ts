import { subscribeToPlan } from '../support/billing'
import { takePhoto } from '../support/capture'
import { expect, test } from '../support/fixtures'
import {
  countLibraryAssets,
  deleteViewedPhoto,
  listPhotoFiles,
  openNewestPhoto,
} from '../support/photos'

test('acceptance 8: mirrored delete', async ({ app, page }) => {
  await app.openApp({ storedState: { settings: { syncMode: 'mirrorDeletes' } } })
  await subscribeToPlan(app, 'smidge.premium.monthly')
  await takePhoto(app)
  await expect.poll(() => countLibraryAssets(app)).toBe(1)

  await openNewestPhoto(app)
  await deleteViewedPhoto(app)

  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible()
  expect(await listPhotoFiles(app)).toEqual([])
  expect(await countLibraryAssets(app)).toBe(0)
})

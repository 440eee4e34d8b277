import { expect, test } from '../support/fixtures'
import { countGalleryColumns, openGallery } from '../support/photos'
import { pinchFingers } from '../support/touch-gestures'

test('acceptance 7: grid columns', async ({ app, page }) => {
  await app.openApp({ path: '/gallery', devState: { photoFiles: { samplePhotoCount: 10 } } })
  await expect(page.getByText('10 photos')).toBeVisible()
  await expect.poll(() => countGalleryColumns(page)).toBe(3)

  await pinchFingers(page.getByRole('main'), 3)
  await expect.poll(() => countGalleryColumns(page)).toBe(1)

  await app.restartApp()
  await openGallery(app)
  await expect(page.getByRole('radio', { name: '1 column' })).toBeChecked()
  await expect.poll(() => countGalleryColumns(page)).toBe(1)
})

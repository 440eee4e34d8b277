import sharp from 'sharp'
import { subscribeToPlan } from './support/billing'
import { waitForPreview } from './support/camera'
import { getShutter, takePhoto, waitForSavedPhotos } from './support/capture'
import { expect, test } from './support/fixtures'
import { measureColorfulness } from './support/gradient-scene'
import {
  countLibraryAssets,
  listPhotoFiles,
  openNewestPhoto,
  readSavedJpegs,
} from './support/photos'

test('a restart finishes pending saves with their crop, filter, EXIF and one library copy', async ({
  app,
}) => {
  const settings = { aspect: '1:1', captureMode: 'balanced' }
  await app.openApp({ storedState: { settings, filter: { filterId: 'graphite' } } })
  await subscribeToPlan(app, 'smidge.premium.monthly')
  await waitForPreview(app.page)
  // Until the restart, no still is processed.
  await app.setDevState('imageProcessor', { isDecoderStalled: true })
  for (let index = 0; index < 3; index++) await getShutter(app).tap()
  const listStills = async () =>
    (await listPhotoFiles(app)).filter((path) => /pending\/.*\.jpg$/.test(path))
  await expect.poll(listStills).toHaveLength(3)
  await expect(app.getButton('Gallery')).toHaveAttribute('aria-busy', 'true')

  await app.restartApp()
  await waitForSavedPhotos(app, 3)
  await expect.poll(() => countLibraryAssets(app)).toBe(3)
  for (const jpeg of await readSavedJpegs(app)) {
    const { width, height, exif } = await sharp(jpeg).metadata()
    expect([width, height]).toEqual([768, 768])
    expect(exif.toString('latin1')).toMatch(/Smidge.*\d{4}:\d\d:\d\d .*\+00:00/s)
    expect(await measureColorfulness(jpeg)).toBeLessThan(3)
  }
})

test('a purchase offers to copy earlier photos, and Delete notices a copy that is gone', async ({
  app,
  page,
}) => {
  await app.openApp({ storedState: { settings: { captureMode: 'balanced' } } })
  await waitForPreview(page)
  await takePhoto(app)
  await subscribeToPlan(app, 'smidge.premium.monthly')
  await app.getButton('Save it now').tap()
  await expect.poll(() => countLibraryAssets(app)).toBe(1)

  await openNewestPhoto(app)
  await expect(app.getButton('Saved to Photos')).toBeVisible()
  await app.setDevState('photoLibrary', { assets: [] })
  await app.getButton('Delete').tap()
  const dialog = page.getByRole('dialog')
  await expect(dialog).toContainText('this is the last copy')
  await expect(dialog.getByRole('button', { name: 'Save to Photos' })).toBeVisible()
  await app.getButton('Cancel').tap()
  await expect(dialog).toBeHidden()

  await app.getButton('Save to Photos').dblclick({ delay: 100 })
  await expect(app.getButton('Saved to Photos')).toBeVisible()
  expect(await countLibraryAssets(app)).toBe(1)
  expect(await app.getDevState('share')).toEqual({ sharedItems: [] })
})

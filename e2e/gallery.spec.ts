import { capturePreview, getMeanLuma, waitForPreview } from './support/camera'
import { getShutter } from './support/capture'
import { expect, test } from './support/fixtures'
import {
  deleteViewedPhoto,
  getDrawer,
  getDrawerPhotos,
  getGalleryPhotos,
  getViewerImage,
  openNewestPhoto,
} from './support/photos'
import { dragFinger, getPagePoint } from './support/touch-gestures'

function countDecodedImages(locator) {
  return locator
    .locator('img')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length)
}

test('the drawer opens Viewer and Gallery, closes by itself, and frames resume', async ({
  app,
  page,
}) => {
  const measurePreviewLuma = async () => getMeanLuma(await capturePreview(page))
  await app.openApp({ devState: { camera: { lightErrorEv: -2 } } })
  await waitForPreview(page)

  await getShutter(app).tap()
  await getDrawerPhotos(page).first().tap()
  await expect(page.getByRole('heading', { name: 'Original' })).toBeVisible()
  await app.getButton('Back').click()
  await waitForPreview(page)
  await app.setDevState('camera', { lightErrorEv: 1 })
  await expect.poll(measurePreviewLuma).toBeGreaterThan(120)

  await getShutter(app).tap()
  await expect(getDrawer(page)).toBeInViewport({ ratio: 0.95 })
  await dragFinger(getDrawer(page), { x: 0, y: -120 })
  await expect(page.getByText('2 photos')).toBeVisible()
  await app.getButton('Back').click()
  await waitForPreview(page)
  await app.setDevState('camera', { lightErrorEv: -3 })
  await expect.poll(measurePreviewLuma).toBeLessThan(70)

  await getShutter(app).click()
  await expect(getDrawerPhotos(page)).toHaveCount(3)
  await expect(getShutter(app)).toBeFocused()
  // Unlike a locator's click, this one does not wait for the shutter to be uncovered.
  const shutterTop = await getPagePoint(getShutter(app), { x: 0.5, y: 0.1 })
  await page.mouse.click(shutterTop.x, shutterTop.y)
  await expect(getDrawerPhotos(page)).toHaveCount(4)
  await expect(getDrawer(page)).toBeHidden()
})

test('a full disk is reported, and a photo in the drawer survives a kill', async ({
  app,
  page,
}) => {
  await app.openApp()
  await waitForPreview(page)
  await app.setDevState('photoFiles', { isDiskFull: true })
  await getShutter(app).tap()
  await expect(page.getByRole('alert')).toContainText('storage is full')
  await expect(getDrawer(page)).toBeHidden()

  await app.setDevState('photoFiles', { isDiskFull: false })
  await getShutter(app).tap()
  await getDrawerPhotos(page).waitFor()
  await app.restartApp()

  await openNewestPhoto(app)
  await expect(page.getByText('1 of 1')).toBeVisible()
  await expect.poll(() => countDecodedImages(getViewerImage(page))).toBe(2)
})

test('Viewer browses across pages, shares, and deletes after a confirmation', async ({
  app,
  page,
}) => {
  const devState = { photoFiles: { samplePhotoCount: 200 } }
  await app.openApp({ path: '/viewer/sample-198', devState })
  await expect(page.getByText('199 of 200')).toBeVisible()
  await expect(page.getByText('12 Jun 2026, 12:30')).toBeVisible()

  await dragFinger(getViewerImage(page), { x: 150, y: 0 })
  await expect(page.getByText('198 of 200')).toBeVisible()
  await app.getButton('Next photo').click()
  await app.getButton('Share').click()
  await expect.poll(() => app.getDevState('share')).toMatchObject({ sharedItems: [{}] })
  await dragFinger(page.getByRole('main'), { x: -150, y: 0 })
  await expect(page.getByText('200 of 200')).toBeVisible()
  await expect(app.getButton('Next photo')).toBeDisabled()

  await app.getButton('Delete').click()
  await app.getButton('Cancel').click()
  await expect(page.getByText('200 of 200')).toBeVisible()
  await deleteViewedPhoto(app)
  await expect(page.getByText('199 of 199')).toBeVisible()
  await expect(getViewerImage(page)).toBeInViewport({ ratio: 1 })

  await app.setDevState('lockState', { isLocked: true })
  await expect(page.getByText('This photo isn’t available')).toBeVisible()
  await expect(page.locator('img')).toHaveCount(0)
  await app.setDevState('lockState', { isLocked: false })
  await expect(page.getByText('199 of 199')).toBeVisible()
})

test('Gallery scrolls to its oldest photo and keeps its position across Viewer and a column change', async ({
  app,
  page,
}) => {
  await app.openApp({ path: '/gallery', devState: { photoFiles: { samplePhotoCount: 200 } } })
  const oldestPhoto = app.getButton('Photo, 12 Jun 2026, 11:30')
  await getGalleryPhotos(page).first().hover()

  await expect(async () => {
    await page.mouse.wheel(0, 10_000)
    await expect(oldestPhoto).toBeInViewport({ timeout: 300 })
  }).toPass()

  await oldestPhoto.click()
  await expect(page.getByText('200 of 200')).toBeVisible()
  await app.getButton('Back').click()
  await expect(oldestPhoto).toBeInViewport()
  expect(await getGalleryPhotos(page).count()).toBeLessThan(80)

  await page.getByRole('radio', { name: '5 columns' }).click()
  await expect(oldestPhoto).toBeInViewport()
})

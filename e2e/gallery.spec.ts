import { auditScreen } from './support/accessibility'
import { subscribeToPlan } from './support/billing'
import { capturePreview, getMeanLuma, waitForPreview } from './support/camera'
import { getShutter } from './support/capture'
import { expect, test } from './support/fixtures'
import {
  countGalleryColumns,
  countLibraryAssets,
  deleteViewedPhoto,
  getDrawer,
  getDrawerPhotos,
  getGalleryPhotos,
  getViewerImage,
  openNewestPhoto,
} from './support/photos'
import { dragFinger, getPagePoint, pinchFingers } from './support/touch-gestures'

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

test('Gallery keeps its position across a pinch, and returns from Viewer to the last photo', async ({
  app,
  page,
}) => {
  await app.openApp({ path: '/gallery', devState: { photoFiles: { samplePhotoCount: 300 } } })
  const main = page.getByRole('main')
  // A button's parent includes the gap around it, in which the point may lie.
  const getCenterLabel = async () => {
    const labelHandle = await page.waitForFunction(
      () =>
        document.elementFromPoint(195, 422).closest(':has(> [aria-label^="Photo,"])')
          ?.firstElementChild.ariaLabel
    )
    return labelHandle.jsonValue()
  }
  await getGalleryPhotos(page).first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 20_000)
    await expect(app.getButton('Photo, 8 Jun 2026, 07:30')).toBeInViewport({ timeout: 300 })
  }).toPass()
  await page.mouse.wheel(0, -4_000)
  await expect.poll(getCenterLabel).toContain('12 Jun')

  for (const [scale, columnCount] of [
    [0.4, 5],
    [3, 3],
    [3, 1],
  ]) {
    const pinchedPhoto = app.getButton(await getCenterLabel())
    await pinchFingers(main, scale)
    await expect.poll(() => countGalleryColumns(page)).toBe(columnCount)
    await expect(pinchedPhoto).toBeInViewport({ ratio: 0.9 })
    // Waits until the grid's scale has stopped changing.
    await pinchedPhoto.hover()
  }

  await app.getButton(await getCenterLabel()).click()
  for (let index = 0; index < 4; index++) await app.getButton('Next photo').click()
  const lastLabel = await getViewerImage(page).getAttribute('aria-label')
  await app.getButton('Back').click()
  await expect(app.getButton(lastLabel)).toBeInViewport({ ratio: 0.9 })
  await expect(app.getButton(lastLabel)).toBeFocused()
  await page.getByRole('radio', { name: '5 columns' }).click()
  await expect(app.getButton(lastLabel)).toBeInViewport()
})

test('Gallery saves and deletes a selection', async ({ app, page }) => {
  await app.openApp({ path: '/gallery', devState: { photoFiles: { samplePhotoCount: 5 } } })
  await subscribeToPlan(app, 'smidge.premium.monthly')
  await getGalleryPhotos(page).nth(0).click({ delay: 700 })
  await getGalleryPhotos(page).nth(2).click()
  await expect(page.getByRole('button', { pressed: true })).toHaveCount(2)
  await app.getButton('Save to Photos').click()
  await expect(page.getByText('3 photos aren’t in Photos yet')).toBeVisible()
  expect(await countLibraryAssets(app)).toBe(2)

  await page.getByRole('alert').getByRole('button', { name: 'Dismiss' }).click()
  await app.getButton('Select').click()
  await app.getButton('Select all').click()
  await auditScreen(page, 'Gallery selection')
  await app.getButton('Delete').click()
  await expect(page.getByRole('dialog')).toContainText('3 of them are only in Smidge')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await expect(page.getByText('No photos yet')).toBeVisible()
})

test('Viewer zooms by pinch, double tap and button, and a drag then pans', async ({
  app,
  page,
}) => {
  await app.openApp({ path: '/viewer/sample-0', devState: { photoFiles: { samplePhotoCount: 2 } } })
  const main = page.getByRole('main')
  const getBox = () => getViewerImage(page).boundingBox()
  const getScale = async () => (await getBox()).width / 390

  await page.mouse.dblclick((await getBox()).x + 100, 400)
  await expect.poll(getBox).toMatchObject({ x: expect.closeTo(-200), width: expect.closeTo(1170) })
  await app.getButton('Look right').click()
  await expect.poll(getBox).toMatchObject({ x: expect.closeTo(-356) })
  await dragFinger(main, { x: -150, y: 0 })
  await expect.poll(async () => (await getBox()).x).toBeLessThan(-450)
  await app.getButton('Zoom out').click()
  await expect(page.getByText('1 of 2')).toBeVisible()
  await expect.poll(getScale).toBe(1)

  const center = await getPagePoint(getViewerImage(page))
  await pinchFingers(getViewerImage(page), 6)
  await expect.poll(getScale).toBeGreaterThan(2)
  expect((await getPagePoint(getViewerImage(page))).y).toBeCloseTo(center.y, -1)
  await auditScreen(page, 'zoomed Viewer')
  await app.getButton('Next photo').click()
  await expect(app.getButton('Zoom in')).toBeVisible()
  await expect(getViewerImage(page)).toBeInViewport({ ratio: 1 })
})

import type { Locator, Page } from '@playwright/test'
import sharp from 'sharp'
import { buySelectedPlan, subscribeToPlan } from './support/billing'
import { getPreview, waitForPreview } from './support/camera'
import { takePhoto } from './support/capture'
import { createSceneState, getSceneChip, openScene } from './support/coaching'
import {
  getFamilyTab,
  getSelectedSwatch,
  getSwatch,
  getSwatches,
  scrollStripToIndex,
  selectFilter,
} from './support/filters'
import { expect, test } from './support/fixtures'
import { readSavedJpegs } from './support/photos'
import { getPagePoint } from './support/touch-gestures'

const MAX_LUT_TEXTURE_COUNT = 16
/** The frame reader's two and the strip's snapshot. Timers allocate them, possibly in mid-test. */
const RENDER_TARGET_COUNT = 3

test('filters the preview and the swatches, and restores the selection', async ({ app, page }) => {
  await openScene(app, 'food-citrus')
  await expect.poll(() => measureWarmth(getSwatch(page, 'Original'))).toBeGreaterThan(50)
  await app.setDevState('camera', createSceneState('night-city'))
  await expect.poll(() => measureWarmth(getSwatch(page, 'Linen'))).toBeLessThan(-20)
  await getFamilyTab(page, 'Mono').tap()
  await expect.poll(() => measureWarmth(getSwatch(page, 'Graphite'))).toBeCloseTo(0, 0)

  await getSwatch(page, 'Ledger').tap()
  await expect.poll(() => measureWarmth(getPreview(page))).toBeCloseTo(0, 0)

  await app.restartApp()
  await waitForPreview(page)
  await expect(getSelectedSwatch(page)).toHaveText('Ledger')
  await expect(getSelectedSwatch(page)).toBeInViewport({ ratio: 0.99 })
  await expect.poll(() => measureWarmth(getPreview(page))).toBeCloseTo(0, 0)

  await scrollStripToIndex(page, 12)
  await app.getButton('Original').tap()
  await expect(getSelectedSwatch(page)).toHaveText('Original')
})

test('shows the saved photo’s vignette in a cropped preview', async ({ app, page }) => {
  await openScene(app, 'person-portrait')
  await app.getButton('Aspect ratio').tap()
  await expect(app.getButton('Aspect ratio')).toHaveText('1:1')
  await selectFilter(page, 'Sepia')
  await takePhoto(app)

  const [jpegBytes] = await readSavedJpegs(app)
  const { x, y, width, height } = (await getPreview(page).boundingBox())!
  const clip = { x, y: y + (height - width) / 2, width, height: width }
  // A bright patch in the top left corner, inside the preview's rounded edge.
  const [previewLevel, photoLevel] = await Promise.all(
    [await page.screenshot({ clip }), jpegBytes].map(async (bytes) => {
      const patch = sharp(bytes).resize(20, 20).extract({ left: 1, top: 1, width: 1, height: 1 })
      return (await patch.raw().toBuffer())[0]
    })
  )
  expect(Math.abs(previewLevel - photoLevel)).toBeLessThan(4)
})

test('selects a locked filter after a purchase that starts from it', async ({ app, page }) => {
  await openScene(app, 'pet-dog')
  await selectFilter(page, 'Canyon')
  await buySelectedPlan(app)
  await expect(getSelectedSwatch(page)).toHaveText('Canyon')
  await expect(getSelectedSwatch(page)).toBeInViewport()
})

test('keeps the selection when Plans closes before the purchase', async ({ app, page }) => {
  await openScene(app, 'pet-dog')
  await selectFilter(page, 'Meadow')
  await getSwatch(page, 'Canyon, locked').tap()
  await expect(page).toHaveURL(/\/plans$/)
  await page.goBack()
  await expect(getSelectedSwatch(page)).toBeInViewport()
  await subscribeToPlan(app, 'smidge.premium.monthly')
  await expect(getSwatch(page, 'Canyon')).toHaveAccessibleName('Canyon')
  await expect(getSelectedSwatch(page)).toHaveText('Meadow')
})

test('keeps the order during a touch, and is two sliders for a screen reader', async ({
  app,
  page,
}) => {
  await openScene(app, 'pet-dog')
  const session = await page.context().newCDPSession(page)
  const touchPoints = [await getPagePoint(getSwatch(page, 'Linen'))]
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints })
  await app.getButton('Coach').press('Enter')
  await expect(getSceneChip(page)).toHaveText('Pet')
  await expect(getSwatches(page).first()).toHaveText('Original')
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] })
  await expect(getSwatches(page).first()).toHaveAccessibleName(/, suggested$/)

  await app.setDevState('screenReader', { isEnabled: true })
  const slider = page.getByRole('slider', { name: 'Filters' })
  await slider.press('ArrowLeft')
  await expect(slider).toHaveAttribute('aria-valuetext', /, suggested, 1 of 21$/)
  await page.getByRole('slider', { name: 'Filter family' }).press('ArrowLeft')
  await expect(slider).toHaveAttribute('aria-valuetext', 'Graphite, 3 of 21')
  await expect(getSwatches(page)).toHaveCount(0)
})

test('steps through filters by keyboard with bounded textures and views', async ({ app, page }) => {
  await openScene(app, 'pet-dog')
  await subscribeToPlan(app, 'smidge.premium.monthly')
  const getTextureGrowth = await trackTextureGrowth(page)

  for (const familyName of ['Classic', 'Slide', 'Cinema']) {
    await page.getByRole('tab', { selected: true }).press('ArrowRight')
    await expect(getFamilyTab(page, familyName)).toBeFocused()
    await getSwatch(page, 'Original').focus()
    for (let index = 0; index < MAX_LUT_TEXTURE_COUNT; index++)
      await page.keyboard.press('ArrowRight')
    await expect(getSelectedSwatch(page)).toHaveAttribute(
      'aria-posinset',
      `${MAX_LUT_TEXTURE_COUNT + 1}`
    )
  }

  await expect(getSelectedSwatch(page)).toBeFocused()
  await expect(getSelectedSwatch(page).locator('img').first()).toBeVisible()
  await expect.poll(() => getSwatches(page).count()).toBeLessThan(30)
  await expect
    .poll(getTextureGrowth)
    .toBeLessThanOrEqual(MAX_LUT_TEXTURE_COUNT + RENDER_TARGET_COUNT)
})

/** Mean red minus mean blue, in a patch that no badge, chip or grid line covers. */
async function measureWarmth(locator: Locator): Promise<number> {
  const clip = { ...(await getPagePoint(locator, { x: 0.4, y: 0.2 })), width: 16, height: 16 }
  const { channels } = await sharp(await locator.page().screenshot({ clip })).stats()
  return channels[0].mean - channels[2].mean
}

/** Returns a function that gives the textures created minus those deleted since this call. */
async function trackTextureGrowth(page: Page): Promise<() => Promise<number>> {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { textureCount: 0 }
    const { prototype } = WebGL2RenderingContext
    const { createTexture, deleteTexture } = prototype
    prototype.createTexture = function () {
      counter.textureCount++
      return createTexture.call(this)
    }
    prototype.deleteTexture = function (texture) {
      counter.textureCount--
      deleteTexture.call(this, texture)
    }
    return counter
  })
  return () => counterHandle.evaluate((counter) => counter.textureCount)
}

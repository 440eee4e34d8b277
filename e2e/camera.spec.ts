import type { Page } from '@playwright/test'
import {
  capturePreview,
  getBrightnessControl,
  getControlValue,
  getEdgeStrength,
  getMeanDifference,
  getMeanLuma,
  getPreview,
  getZoomControl,
  waitForPreview,
  type LumaImage,
} from './support/camera'
import { expect, test } from './support/fixtures'
import { dragFinger, pinchFingers, tapPosition } from './support/touch-gestures'

test('a drag brightens, a tap sharpens and a pinch magnifies the picture', async ({
  app,
  page,
}) => {
  await app.openApp()
  const preview = getPreview(page)
  const darkImage = await captureStablePreview(page)

  await dragFinger(preview, { x: 0, y: -130 })
  await pollPreview(page, getMeanLuma).toBeGreaterThan(getMeanLuma(darkImage) * 1.25)
  const softImage = await captureStablePreview(page)
  const exposureBiasEv = await getControlValue(getBrightnessControl(page))

  await tapPosition(preview, { x: 0.6, y: 0.73 })
  await pollPreview(page, getEdgeStrength).toBeGreaterThan(getEdgeStrength(softImage) * 1.1)
  const wideImage = await captureStablePreview(page)

  await pinchFingers(preview, 3)
  await pollPreview(page, (image) => getMeanDifference(image, wideImage)).toBeGreaterThan(15)
  expect(await getControlValue(getZoomControl(page))).toBeGreaterThan(1.5)
  expect(await getControlValue(getBrightnessControl(page))).toBe(exposureBiasEv)
})

test('draws a grid line at each third of the preview', async ({ app, page }) => {
  await app.openApp({ devState: { camera: { isLensCovered: true } } })
  await waitForPreview(page)
  const hasLine = async (region) =>
    (await capturePreview(page, region)).data.some((luma) => luma > 65)
  const listLines = async (position) => [
    await hasLine({ x: position - 0.01, y: 0.45, width: 0.02, height: 0.02 }),
    await hasLine({ x: 0.1, y: position - 0.01, width: 0.02, height: 0.02 }),
  ]
  await expect.poll(() => listLines(1 / 3)).toEqual([true, true])
  expect(await listLines(2 / 3)).toEqual([true, true])
  expect(await listLines(0.6)).toEqual([false, false])
})

test('a tap meters the subject where it is displayed under zoom and mirroring', async ({
  app,
  page,
}) => {
  await app.openApp({ devState: { camera: { distanceFactor: 2.5, offsetRight: 0.25 } } })
  await app.getButton('Flip camera').click()
  await waitForPreview(page)
  await getZoomControl(page).press('ArrowUp')
  const getOpticsState = () => app.getDevState('camera')
  await expect.poll(getOpticsState).toMatchObject({ lens: 'front', zoomFactor: 2 })

  // The dark dog is on the left of the mirrored picture, with a pale wall opposite it.
  const subjectPoint = { x: 0.3, y: 0.4 }
  const getLumaAt = async (x: number) =>
    getMeanLuma(await capturePreview(page, { x: x - 0.02, y: 0.38, width: 0.04, height: 0.04 }))
  await expect.poll(async () => (await getLumaAt(0.7)) - (await getLumaAt(0.3))).toBeGreaterThan(40)

  await tapPosition(getPreview(page), subjectPoint)
  await expect.poll(getOpticsState).toMatchObject({ subjectLock: { targetWeight: 1 } })
  await tapPosition(getPreview(page), { ...subjectPoint, x: 1 - subjectPoint.x })
  await expect.poll(getOpticsState).toMatchObject({ subjectLock: { targetWeight: 0 } })
})

test('the readouts adjust the camera by stepper and arrow key', async ({ app, page }) => {
  await app.openApp()
  await waitForPreview(page)

  await getZoomControl(page).click()
  await expect(app.getButton('Zoom out')).toBeDisabled()
  await app.getButton('Zoom in').click()
  await getBrightnessControl(page).click()
  await app.getButton('Brightness down').click()
  await getBrightnessControl(page).press('ArrowLeft')

  await expect(getBrightnessControl(page)).toHaveText('−0.6')
  expect(await app.getDevState('camera')).toMatchObject({ zoomFactor: 1.2, exposureBiasEv: -0.6 })

  await getPreview(page).hover()
  await page.mouse.wheel(0, -500)
  await expect(getZoomControl(page)).toHaveText('2.4×')
})

test('frames and controls resume after the background and a lost GL context', async ({
  app,
  page,
}) => {
  await app.openApp()
  await getZoomControl(page).press('ArrowUp')
  const darkLuma = getMeanLuma(await captureStablePreview(page))

  await app.setDevState('foreground', { isForeground: false })
  await expect(getPreview(page)).toHaveAttribute('aria-busy', 'true')
  await app.setDevState('camera', { lightErrorEv: 0 })
  await app.setDevState('foreground', { isForeground: true })
  await pollPreview(page, getMeanLuma).toBeGreaterThan(darkLuma * 1.25)
  expect(await app.getDevState('camera')).toMatchObject({ zoomFactor: 1.2 })

  // Both changes reach React in one batch, as they do when a phone has suspended JavaScript.
  await page.evaluate(() => {
    for (const isForeground of [false, true]) {
      globalThis.smidgeDevStores!.foreground.setState({ isForeground })
    }
  })
  await waitForPreview(page)

  await page
    .locator('canvas')
    .first()
    .evaluate(async (canvas: HTMLCanvasElement) => {
      const extension = canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!
      canvas.addEventListener('webglcontextlost', () =>
        setTimeout(() => extension.restoreContext())
      )
      extension.loseContext()
      await new Promise((resolve) => canvas.addEventListener('webglcontextrestored', resolve))
    })
  await app.setDevState('camera', { lightErrorEv: -1.3 })
  await pollPreview(page, (image) => Math.abs(getMeanLuma(image) - darkLuma)).toBeLessThan(10)
})

test('a denied camera offers Open Settings and starts once it is allowed', async ({
  app,
  page,
}) => {
  await app.openApp({ devState: { permissions: { camera: 'denied' } } })
  await app.getButton('Open Settings').click()
  expect(await app.getDevState('permissionPrompt')).toMatchObject({ settingsOpenCount: 1 })
  await expect(app.getButton('Coach')).toBeHidden()

  await app.setDevState('foreground', { isForeground: false })
  await app.setDevState('permissions', { camera: 'granted' })
  await app.setDevState('foreground', { isForeground: true })
  await waitForPreview(page)
})

test('an undetermined camera permission is requested at first use', async ({ app, page }) => {
  await app.openApp({ devState: { permissions: { camera: 'undetermined' } } })
  await waitForPreview(page)
  expect(await app.getDevState('permissions')).toMatchObject({ camera: 'granted' })
})

function pollPreview(page: Page, measureImage: (image: LumaImage) => number) {
  return expect.poll(async () => measureImage(await capturePreview(page)))
}

/** Waits out the fade-in and any pending frame. */
async function captureStablePreview(page: Page): Promise<LumaImage> {
  await waitForPreview(page)
  const images: LumaImage[] = []
  await pollPreview(page, (image) => {
    images.unshift(image)
    return images.length > 2 ? getMeanDifference(image, images[2]) : Infinity
  }).toBe(0)
  return images[0]
}

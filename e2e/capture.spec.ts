import sharp from 'sharp'
import { waitForPreview } from './support/camera'
import { getCountdown, getShutter, takePhoto, waitForSavedPhotos } from './support/capture'
import { getSceneChip, getSessionChip, openScene, startCoaching } from './support/coaching'
import { getSwatch } from './support/filters'
import { expect, test } from './support/fixtures'
import { createGradientScene, measureColorfulness } from './support/gradient-scene'
import { getGalleryPhotos, openGallery, readSavedJpegs } from './support/photos'

test('keeps the top bar’s choices across a restart and captures with them', async ({
  app,
  page,
}) => {
  await openScene(app, 'pet-dog')
  for (const name of ['Timer', 'Timer', 'Timer', 'Aspect ratio', 'Live Photo']) {
    await app.getButton(name).tap()
  }
  await app.restartApp()
  await waitForPreview(page)
  await expect(app.getButton('Timer')).toHaveText('10 s')
  await app.getButton('Capture mode, Quality').tap()
  await expect(app.getButton('Live Photo')).toHaveText('Unavailable')
  await expect(app.getButton('Live Photo')).toBeDisabled()

  await getShutter(app).tap()
  await expect(getCountdown(page)).toBeVisible()
  await getShutter(app).tap()
  await expect(getCountdown(page)).toBeHidden()

  await app.getButton('Timer').tap()
  await takePhoto(app)
  const sizes = (await readSavedJpegs(app)).map((jpeg) => sharp(jpeg).metadata())
  expect(await Promise.all(sizes)).toMatchObject([{ width: 768, height: 768 }])
  await app.getButton('Capture mode').tap()
  await expect(app.getButton('Live Photo, on')).toBeEnabled()
})

test('ends the session and saves the photo despite changes right after the press', async ({
  app,
  page,
}) => {
  await openScene(app, 'pet-dog', {}, { storedState: { filter: { filterId: 'graphite' } } })
  await startCoaching(app)
  await expect(getSceneChip(page)).toHaveText('Pet')

  const controls = [
    getShutter(app),
    getSwatch(page, 'Original'),
    ...['Aspect ratio', 'Flip camera', 'Gallery'].map((name) => app.getButton(name)),
  ]
  // One task, so every change precedes the end of the exposure.
  await page.evaluate(
    (elements) => elements.forEach((element) => (element as HTMLElement).click()),
    await Promise.all(controls.map((control) => control.elementHandle()))
  )

  await expect(getGalleryPhotos(page)).toHaveAccessibleName(/^Photo, pet/)
  await waitForSavedPhotos(app, 1)
  const [jpeg] = await readSavedJpegs(app)
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1536, height: 2048 })
  expect(await measureColorfulness(jpeg)).toBeLessThan(3)
  await app.getButton('Back').tap()
  await waitForPreview(page)
  await expect(getSessionChip(page)).toHaveText('2 left')
})

test('saves twenty fast presses in order', async ({ app, page }) => {
  const pressCount = 20
  await app.openApp({ devState: { camera: await createGradientScene() } })
  await waitForPreview(page)

  await getShutter(app).evaluate(async (shutter: HTMLElement, count) => {
    for (let index = 0; index < count; index++) {
      globalThis.smidgeDevStores!.camera.setState({ lightErrorEv: (index - count) / 10 })
      shutter.click()
      await new Promise(requestAnimationFrame)
    }
  }, pressCount)
  await waitForSavedPhotos(app, pressCount)
  await openGallery(app)

  await expect(page.getByText('20 photos')).toBeVisible()
  const statistics = (await readSavedJpegs(app)).map((jpeg) => sharp(jpeg).stats())
  const levels = (await Promise.all(statistics)).map(({ channels }) => channels[1].mean)
  expect(levels).toEqual([...new Set(levels)].sort((first, second) => first - second))
})

import { waitForPreview } from './support/camera'
import { getShutter, waitForSavedPhotos } from './support/capture'
import { expect, test } from './support/fixtures'
import {
  deleteViewedPhoto,
  getDrawer,
  getDrawerPhotos,
  getGalleryPhotos,
  getViewerImage,
  openGallery,
} from './support/photos'
import { dragFinger } from './support/touch-gestures'

const photoFiles = { samplePhotoCount: 3 }

test('no capture, swipe, deletion or deep link reveals an earlier photo before the unlock', async ({
  app,
  page,
}) => {
  const shownPaths = await recordShownSamples(app)
  await app.openApp({ devState: { photoFiles } })
  await openGallery(app)
  await expect.poll(() => shownPaths.unlocked.size).toBe(3)
  await app.setDevState('lockScreen', { secureLaunchCount: 1 })
  await waitForPreview(page)

  await getShutter(app).tap()
  await expect(getDrawerPhotos(page)).toHaveCount(1)
  await getDrawerPhotos(page).tap()
  await waitForSavedPhotos(app, 4)
  await dragFinger(getViewerImage(page), { x: -150, y: 0 })
  await expect(page.getByText('1 of 1')).toBeVisible()
  await deleteViewedPhoto(app)
  await waitForPreview(page)

  await openDeepLink(page, '/viewer/sample-0')
  await expect(page.getByText('This photo isn’t available')).toBeVisible()
  await app.getButton('Open Camera').click()
  await waitForPreview(page)

  await getShutter(app).tap()
  await dragFinger(getDrawer(page), { x: 0, y: -120 }, { x: 0.5, y: 0.1 })
  await app.setDevState('lockState', { isUnlockAccepted: false })
  await app.getButton('Unlock').click()
  await expect(getHeading(page, 'Unlock to see your photos')).toBeVisible()

  await app.setDevState('lockState', { isUnlockAccepted: true })
  await app.getButton('Unlock').click()
  await expect(getGalleryPhotos(page)).toHaveCount(4)
  expect([...shownPaths.locked]).toEqual([])
})

test('a locked launch opens Camera before onboarding and guards the other screens', async ({
  app,
  page,
}) => {
  const shownPaths = await recordShownSamples(app)
  await app.openApp({
    devState: { photoFiles, lockState: { isLocked: true } },
    storedState: { onboarding: { isComplete: false } },
  })
  await app.getButton('Settings').click()
  await expect(getHeading(page, 'Unlock to open Settings')).toBeVisible()

  for (const [path, expectedHeading] of [
    ['/plans', 'Unlock to see plans'],
    ['/sign-in', 'Unlock to continue'],
    ['/_sitemap', 'Nothing at this link'],
  ]) {
    await openDeepLink(page, path)
    await expect(getHeading(page, expectedHeading)).toBeVisible()
  }
  await app.getButton('Open Camera').click()
  await waitForPreview(page)
  expect([...shownPaths.locked]).toEqual([])
})

test('a locked camera session joins Gallery, and the camera shortcut leaves it', async ({
  app,
  page,
}) => {
  const capturedAtMs = Date.parse('2026-05-01T09:00:00Z')
  const fileNamesBySessionUri = {
    'file:///session/': [`${capturedAtMs}_back_4032x3024_1_${crypto.randomUUID()}.jpg`],
  }
  await app.openApp({ path: '/gallery', devState: { lockScreen: { fileNamesBySessionUri } } })
  await expect(page.getByRole('alert')).toContainText('Added 1 photo from your Lock Screen.')
  await expect(getGalleryPhotos(page)).toHaveAccessibleName('Photo, 1 May 2026, 09:00')
  expect((await app.getDevState('lockScreen')).fileNamesBySessionUri).toEqual({})

  await app.setDevState('lockScreen', { cameraRequestCount: 1 })
  await waitForPreview(page)
})

function getHeading(page, name) {
  return page.getByRole('heading', { name })
}

function openDeepLink(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url)
    dispatchEvent(new PopStateEvent('popstate'))
  }, path)
}

/** Collects each sample file that enters the document, however briefly. Its size identifies it. */
async function recordShownSamples({ page, disposables }) {
  const shownPaths = { locked: new Set(), unlocked: new Set() }
  const binding = await page.exposeFunction('reportShownPath', (path, { isLocked }) => {
    shownPaths[isLocked ? 'locked' : 'unlocked'].add(path)
  })
  const initScript = await page.addInitScript(() => {
    const sizeByUrl = new Map()
    const { createObjectURL } = URL
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob)
      sizeByUrl.set(url, blob.size)
      return url
    }
    new MutationObserver(() => {
      const stores = globalThis.smidgeDevStores
      const sizes = [...document.images].map((image) => sizeByUrl.get(image.src))
      for (const [path, { blob }] of stores?.photoFiles.getState().fileByPath ?? []) {
        if (path.includes('sample-') && sizes.includes(blob.size)) {
          globalThis.reportShownPath(path, stores.lockState.getState())
        }
      }
    }).observe(document, { subtree: true, childList: true, attributeFilter: ['src'] })
  })
  disposables.push(binding, initScript)
  return shownPaths
}

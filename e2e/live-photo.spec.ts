import sharp from 'sharp'
import { subscribeToPlan } from './support/billing'
import { getMeanDifference, waitForPreview } from './support/camera'
import { getShutter, waitForSavedPhotos } from './support/capture'
import { openScene } from './support/coaching'
import { expect, test } from './support/fixtures'
import { measureColorfulness } from './support/gradient-scene'
import {
  deleteViewedPhoto,
  getGalleryPhotos,
  getViewerImage,
  listPhotoFiles,
  openGallery,
  readSavedJpegs,
} from './support/photos'

test('captures, stores, plays, shares and deletes a Live Photo', async ({ app, page }) => {
  const storedState = {
    settings: { aspect: '1:1', syncMode: 'mirrorDeletes' },
    filter: { filterId: 'graphite' },
  }
  const devState = { photoLibrary: { deleteAnswer: 'accept' } }
  await openScene(app, 'pet-dog', { rotationDegrees: 90 }, { storedState, devState })
  await subscribeToPlan(app, 'smidge.premium.monthly')
  await app.getButton('Flip camera').tap()
  await waitForPreview(page)
  await app.getButton('Live Photo, off').tap()

  await getShutter(app).tap()
  await openGallery(app)
  await waitForSavedPhotos(app, 1)
  await expect(getGalleryPhotos(page)).toHaveAccessibleName(/^Photo, Live/)
  await expect
    .poll(() => app.getDevState('photoLibrary'))
    .toMatchObject({ assets: [{ isLive: true }] })

  await getGalleryPhotos(page).tap()
  await getViewerImage(page).hover()
  const playback = page.evaluate(recordPlayedFrames)
  await page.mouse.down()
  const frames = (await playback).map((base64) => Buffer.from(base64, 'base64'))
  await page.mouse.up()
  await expect(page.locator('video')).toHaveCount(0)

  expect(await sharp(frames[0]).metadata()).toMatchObject({ width: 480, height: 480 })
  expect(await measureColorfulness(frames[0])).toBeLessThan(3)
  const [still, ...movie] = await Promise.all(
    [...(await readSavedJpegs(app)), ...frames].map(decodeLuma)
  )
  // The movie passes through the still's picture and then moves away from it.
  const differences = movie.map((frame) => getMeanDifference(frame, still))
  expect(Math.min(...differences)).toBeLessThan(6)
  expect(Math.max(...differences)).toBeGreaterThan(Math.min(...differences) + 1)

  await app.getButton('Share').tap()
  const sharedItems = [{ imageUri: expect.any(String), movieUri: expect.any(String) }]
  await expect.poll(() => app.getDevState('share')).toMatchObject({ sharedItems })

  await deleteViewedPhoto(app)
  await expect.poll(() => listPhotoFiles(app)).toEqual([])
  expect(await app.getDevState('photoLibrary')).toMatchObject({ assets: [] })
})

/** Runs in the page. Resolves to base64 JPEGs of the next video that plays to its end. */
function recordPlayedFrames() {
  const frames: string[] = []
  function recordFrame(video: HTMLVideoElement) {
    const size = { width: video.videoWidth, height: video.videoHeight }
    const canvas = Object.assign(document.createElement('canvas'), size)
    canvas.getContext('2d', { willReadFrequently: true })!.drawImage(video, 0, 0)
    frames.push(canvas.toDataURL('image/jpeg').split(',')[1])
    video.requestVideoFrameCallback(() => recordFrame(video))
  }
  const options = { capture: true, once: true }
  addEventListener('playing', (event) => recordFrame(event.target as HTMLVideoElement), options)
  return new Promise<string[]>((resolve) =>
    addEventListener('ended', () => resolve(frames), options)
  )
}

async function decodeLuma(image: Buffer) {
  const size = { width: 32, height: 32 }
  return { ...size, data: await sharp(image).resize(size).greyscale().raw().toBuffer() }
}

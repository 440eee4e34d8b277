import type { Locator } from '@playwright/test'
import { ASPECT_RATIOS } from '@smidge/core/camera/camera-state'
import { rotateAspect } from '@smidge/core/camera/coordinate-spaces'
import sharp from 'sharp'
import { subscribeToPlan } from './support/billing'
import { getPreview } from './support/camera'
import { takePhoto } from './support/capture'
import { getSessionChip } from './support/coaching'
import { expect, test } from './support/fixtures'
import {
  createGradientScene,
  MAX_FRAMING_ERROR,
  measureFramingError,
  type Framing,
} from './support/gradient-scene'
import { getGalleryPhotos, getViewerImage, openGallery, readSavedJpegs } from './support/photos'

const ROTATIONS_BY_LENS = { back: [0, 90, 180, 270], front: [90, 180, 270, 0] } as const
/** Each lens meets every rotation and ratio, and each ratio is taken in portrait and landscape. */
const FRAMINGS = (['back', 'front'] as const).flatMap((lens) =>
  ASPECT_RATIOS.map((aspect, index) => ({
    lens,
    aspect: rotateAspect(aspect, ROTATIONS_BY_LENS[lens][index]),
    rotationDegrees: ROTATIONS_BY_LENS[lens][index],
  }))
)

test('frames the preview, coaching frame, file, thumbnail and Viewer alike', async ({
  app,
  page,
}) => {
  test.slow()
  await app.openApp({ devState: { camera: await createGradientScene() } })
  await subscribeToPlan(app, 'smidge.premium.monthly')

  for (const [index, framing] of FRAMINGS.entries()) {
    const { aspect, rotationDegrees } = framing
    if (index > 0) await app.getButton('Aspect ratio').tap()
    if (index === ASPECT_RATIOS.length) await app.getButton('Flip camera').tap()
    await app.setDevState('camera', { rotationDegrees })
    await expectFraming('preview', () => getPreview(page).screenshot(), framing, rotationDegrees)

    const frameRequest = page.waitForRequest(/\/frame/)
    await app.getButton('Coach').tap()
    await expectFraming(
      'coaching frame',
      async () => (await frameRequest).postDataBuffer()!,
      framing
    )

    await takePhoto(app)
    await expect(getSessionChip(page)).toHaveText(/^\d+ left$/)
    const jpeg = (await readSavedJpegs(app))[index]
    const { width, height, orientation } = await sharp(jpeg).metadata()
    const [ratioWidth, ratioHeight] = aspect.split(':').map(Number)
    expect([width * ratioHeight, orientation]).toEqual([height * ratioWidth, 1])
    await expectFraming('saved file', async () => jpeg, framing)
    await expectFraming('thumbnail', () => readImage(app.getButton('Gallery')), framing)
  }

  await openGallery(app)
  await getGalleryPhotos(page).first().tap()
  for (const [index, framing] of FRAMINGS.toReversed().entries()) {
    if (index > 0) await app.getButton('Next photo').tap()
    await expectFraming('Viewer', () => getViewerImage(page).screenshot(), framing)
  }
})

function expectFraming(
  name: string,
  getImage: () => Promise<Buffer>,
  framing: Framing,
  imageRotationDegrees = 0
) {
  return expect(async () => {
    const error = await measureFramingError(await getImage(), framing, imageRotationDegrees)
    expect(error, `${name} for ${JSON.stringify(framing)}`).toBeLessThan(MAX_FRAMING_ERROR)
  }).toPass({ intervals: [50], timeout: 15_000 })
}

async function readImage(container: Locator) {
  const bytes = await container
    .locator('img')
    .last()
    .evaluate(async (image: HTMLImageElement) => {
      return new Uint8Array(await (await fetch(image.src)).arrayBuffer())
    })
  return Buffer.from(bytes)
}

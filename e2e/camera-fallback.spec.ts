import sharp from 'sharp'
import { getPreview, waitForPreview } from './support/camera'
import { takePhoto } from './support/capture'
import { getSessionChip } from './support/coaching'
import { expect, test } from './support/fixtures'
import {
  createGradientScene,
  MAX_FRAMING_ERROR,
  measureColorfulness,
  measureFramingError,
} from './support/gradient-scene'
import { readSavedJpegs } from './support/photos'

const FRAMING = { lens: 'front', aspect: '16:9', rotationDegrees: 0 } as const

test('takes a cropped and filtered photo without the GL texture, then retries', async ({
  app,
  page,
}) => {
  await app.openApp({
    devState: { camera: await createGradientScene(), cameraFaults: { hasGlTexture: false } },
    storedState: { settings: { aspect: FRAMING.aspect }, filter: { filterId: 'graphite' } },
  })
  await expect(page.getByRole('alert')).toContainText('Coaching and live filters are unavailable')
  await expect(app.getButton('Coach')).toBeDisabled()
  await app.getButton('Flip camera').tap()
  await expect
    .poll(async () => measureFramingError(await getPreview(page).screenshot(), FRAMING))
    .toBeLessThan(MAX_FRAMING_ERROR)

  await takePhoto(app)
  const [jpeg] = await readSavedJpegs(app)
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 576, height: 324 })
  expect(await measureColorfulness(jpeg)).toBeLessThan(3)

  await app.setDevState('cameraFaults', { hasGlTexture: true })
  for (const name of ['Dismiss', 'No coaching', 'Try again']) await app.getButton(name).tap()
  await waitForPreview(page)
  await expect(app.getButton('Coach')).toBeEnabled()
  await expect(getSessionChip(page)).toHaveText('3 left')
})

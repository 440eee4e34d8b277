import type { Locator } from '@playwright/test'
import sharp from 'sharp'
import { getBrightnessControl, getControlValue, getPreview, getZoomControl } from './support/camera'
import { takePhoto } from './support/capture'
import {
  getBanner,
  getSessionChip,
  openScene,
  startCoaching,
  tapTargetRing,
} from './support/coaching'
import { expect, test } from './support/fixtures'
import { readSavedJpegs } from './support/photos'
import { dragFinger, pinchFingers } from './support/touch-gestures'

// At this width the dev entry point shows its phone frame, which turns with the simulated phone.
test.use({ viewport: { width: 900, height: 430 } })

for (const rotationDegrees of [90, 270]) {
  test(`is coached upright and saves a full wide photo at ${rotationDegrees}°`, async ({
    app,
    page,
  }) => {
    await openScene(app, 'pet-dog', { rotationDegrees, defocusSigmaPx: 3, offsetRight: 0.15 })
    await expect(app.getButton('Aspect ratio')).toHaveText('4:3')
    const preview = getPreview(page)
    await expect.poll(() => preview.boundingBox()).toMatchObject({ width: 520, height: 390 })

    await startCoaching(app)
    await tapTargetRing(page)
    await expect
      .poll(() => app.getDevState('camera'))
      .toMatchObject({ subjectLock: { targetWeight: 1 } })
    const controls = [getSessionChip(page), getZoomControl(page), app.getButton('Coach')]
    for (const locator of [getBanner(page), ...controls]) {
      expect(await getPageRotationDegrees(locator)).toBeCloseTo(0)
    }

    await dragFinger(preview, { x: 0, y: -60 })
    await pinchFingers(preview, 2)
    await expect.poll(() => getControlValue(getBrightnessControl(page))).toBeGreaterThan(0.2)
    await expect.poll(() => getControlValue(getZoomControl(page))).toBeGreaterThan(1.2)

    await takePhoto(app)
    const [jpeg] = await readSavedJpegs(app)
    expect((await sharp(jpeg).metadata()).autoOrient).toEqual({ width: 2048, height: 1536 })
  })
}

function getPageRotationDegrees(locator: Locator): Promise<number> {
  return locator
    .locator('svg')
    .first()
    .evaluate((icon: SVGSVGElement) => {
      const { a, b } = icon.getScreenCTM()!
      return (Math.atan2(b, a) * 180) / Math.PI
    })
}

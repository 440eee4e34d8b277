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
  type LumaImage,
} from './support/camera'
import {
  createSceneState,
  DOG_TARGET_EV,
  getBanner,
  getMarker,
  getSceneChip,
  getSpokenTexts,
  openScene,
  startCoaching,
  tapTargetRing,
  waitForCaptureReady,
} from './support/coaching'
import { expect, test } from './support/fixtures'
import { dragFinger, pinchFingers } from './support/touch-gestures'

const CUE_CASES = [
  {
    cueName: 'brightness',
    faults: { lightErrorEv: DOG_TARGET_EV - 1.7 },
    expectedTip: /Slide up/,
    markerName: 'brightness-track',
    performGesture: (page: Page) => dragFinger(getPreview(page), { x: 0, y: -190 }),
    hasImproved: (before: LumaImage, after: LumaImage) =>
      getMeanLuma(after) > 1.3 * getMeanLuma(before),
  },
  {
    cueName: 'focus',
    faults: { lightErrorEv: DOG_TARGET_EV, defocusSigmaPx: 1.8 },
    expectedTip: /Tap your (dog|pet)/,
    markerName: 'target-ring',
    performGesture: tapTargetRing,
    hasImproved: (before: LumaImage, after: LumaImage) =>
      getEdgeStrength(after) > 1.3 * getEdgeStrength(before),
  },
  {
    cueName: 'zoom',
    faults: { distanceFactor: 2 },
    expectedTip: /Spread two fingers/,
    markerName: 'pinch-guide',
    performGesture: (page: Page) => pinchFingers(getPreview(page), 3),
    hasImproved: (before: LumaImage, after: LumaImage) => getMeanDifference(before, after) > 20,
  },
] as const

for (const { cueName, faults, expectedTip, markerName, ...cueCase } of CUE_CASES) {
  for (const inputMethod of ['its gesture', 'Fix it']) {
    test(`the ${cueName} cue leads to capture_ready by ${inputMethod}`, async ({ app, page }) => {
      await openScene(app, 'pet-dog', faults)
      const imageBefore = await capturePreview(page)
      await startCoaching(app)
      await expect(getBanner(page)).toContainText(expectedTip)
      await expect(getMarker(page, markerName)).toBeVisible()

      if (inputMethod === 'Fix it') await app.getButton('Fix it').tap()
      else await cueCase.performGesture(page)

      await waitForCaptureReady(page)
      await expect(getMarker(page, markerName)).toBeHidden()
      expect(cueCase.hasImproved(imageBefore, await capturePreview(page))).toBe(true)
      expect((await getControlValue(getZoomControl(page))) > 1).toBe(cueName === 'zoom')
      expect(await app.getDevState('haptics')).toEqual({ patterns: ['selection', 'success'] })
    })
  }
}

test('reports progress and overshoot during a brightness correction', async ({ app, page }) => {
  await openScene(app, 'pet-dog-with-people')
  // The right bias is 0, so the slider's range allows an error of 2 EV in each direction.
  await dragFinger(getPreview(page), { x: 0, y: 210 })
  // Chromium dispatches no click for a tap that directly follows a fast drag.
  await app.getButton('Coach').click()
  await expect(getBanner(page)).toContainText('Slide up')

  await dragFinger(getPreview(page), { x: 0, y: -70 })
  await expect(getBanner(page)).toContainText(/A smidge more|Keep going/)

  await dragFinger(getPreview(page), { x: 0, y: -320 }, { x: 0.5, y: 0.65 })
  await expect(getBanner(page)).toContainText('Too far')

  await dragFinger(getPreview(page), { x: 0, y: 180 })
  await waitForCaptureReady(page)
  expect(await getControlValue(getBrightnessControl(page))).toBeCloseTo(0, 0)
})

test('gives each photo its own scene and advice', async ({ app, page }) => {
  await openScene(app, 'landscape-lake')
  await startCoaching(app)
  await expect(getSceneChip(page)).toHaveText('Landscape')
  await waitForCaptureReady(page)
  expect((await getSpokenTexts(app)).join()).not.toMatch(/slide|tap|fingers/i)

  await app.setDevState('camera', createSceneState('food-citrus', { lightErrorEv: 1.4 }))
  await expect(getSceneChip(page)).toHaveText('Food')
  await expect(getBanner(page)).toContainText('down')

  await app.setDevState('camera', createSceneState('person-full-body', { defocusSigmaPx: 1.8 }))
  await expect(getSceneChip(page)).toHaveText('Person')
  await expect(getBanner(page)).toContainText('Tap their face')
})

test('moves the banner off a target ring that is low in the frame', async ({ app, page }) => {
  // The models do not reliably detect a blurred subject at the frame's edge.
  const box = { x: 0.45, y: 0.65, width: 0.35, height: 0.3 }
  await page.route(/\/frame\?/, async (route) => {
    const response = await route.fetch()
    const json = await response.json()
    json.sceneAnalysis.subject = { label: 'dog', box, focusBox: box, confidence: 1 }
    await route.fulfill({ response, json })
  })
  await openScene(app, 'pet-dog', { defocusSigmaPx: 1.8 })
  await startCoaching(app)
  await expect(getBanner(page)).toContainText('Tap your dog')

  await expect(async () => {
    const bannerBox = (await getBanner(page).boundingBox())!
    const ringBox = (await getMarker(page, 'target-ring').boundingBox())!
    expect(bannerBox.y + bannerBox.height).toBeLessThan(ringBox.y)
  }).toPass({ timeout: 5_000 })
  await page.unrouteAll({ behavior: 'ignoreErrors' })
})

test('confirms the tap on a backlit dog, and notes its bright background', async ({
  app,
  page,
}) => {
  await openScene(app, 'pet-dog', { backlightEv: 2.5 })
  await startCoaching(app)
  await expect(app.getButton('Coach')).toHaveText('End')
  await tapTargetRing(page)

  await expect(getBanner(page)).toHaveText(/^Ready.*Go ahead.*The background is bright/)
  await expect(app.getButton('Fix it')).toBeHidden()
  expect(await app.getDevState('haptics')).toEqual({ patterns: ['selection', 'success'] })
})

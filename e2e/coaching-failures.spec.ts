import { getPreview } from './support/camera'
import {
  createSceneState,
  getBanner,
  getMarker,
  getSceneChip,
  getSessionChip,
  getSpokenTexts,
  openScene,
  startCoaching,
  waitForCaptureReady,
} from './support/coaching'
import { expect, test } from './support/fixtures'
import { dragFinger } from './support/touch-gestures'

test('checks exposure silently outside a session and offline', async ({ app, page }) => {
  const devState = { network: { isOnline: false } }
  await openScene(app, 'pet-dog', { lightErrorEv: 1.5 }, { devState })
  await expect(getBanner(page)).toContainText('Slide down')

  await Promise.all([
    expect(getMarker(page, 'brightness-track')).toBeVisible(),
    dragFinger(getPreview(page), { x: 0, y: 220 }, { x: 0.5, y: 0.2 }),
  ])
  await expect(getBanner(page)).toBeEmpty()

  await app.setDevState('camera', createSceneState('pet-dog', { lightErrorEv: -4 }))
  await expect(getBanner(page)).toContainText('Slide up')
  await app.getButton('Dismiss').tap()
  await expect(getBanner(page)).toBeEmpty()
  expect(await getSpokenTexts(app)).toEqual([])
})

test('keeps coaching on the device when the network is lost after a tip', async ({ app, page }) => {
  await openScene(app, 'pet-dog', { lightErrorEv: -1.5 })
  await startCoaching(app)
  await expect(getSceneChip(page)).toHaveText('Pet')

  await app.setDevState('network', { isOnline: false })
  await expect(getBanner(page)).toContainText('Weak connection')
  await app.getButton('Fix it').tap()

  await waitForCaptureReady(page)
  await expect(getSessionChip(page)).toContainText('2 left')
})

test('refunds a session whose frames all fail', async ({ app, page }) => {
  await page.route(/\/frame\?/, (route) => route.abort())
  await openScene(app, 'pet-dog')
  await startCoaching(app)

  await expect(getBanner(page)).toContainText('That session won’t count')
  await expect(getSessionChip(page)).toHaveText('3 left')
})

test('counts a double tap once, and ends the session in the background', async ({ app, page }) => {
  await openScene(app, 'pet-dog')
  await app.getButton('Coach').dblclick()
  await expect(getSceneChip(page)).toHaveText('Pet')

  await app.setDevState('foreground', { isForeground: false })
  await app.setDevState('foreground', { isForeground: true })

  await expect(getBanner(page)).toContainText('Coaching ended')
  await expect(getSessionChip(page)).toHaveText('2 left')
})

import {
  createSceneState,
  getBanner,
  getMarker,
  getSceneChip,
  getSpokenTexts,
  openScene,
  startCoaching,
  waitForCaptureReady,
} from './support/coaching'
import { expect, test } from './support/fixtures'

test('levels a landscape and gives an idea, then frames and directs a portrait', async ({
  app,
  page,
}) => {
  await openScene(app, 'landscape-lake', { rollDegrees: 9 })
  await startCoaching(app)
  await expect(getBanner(page)).toContainText('Lift the phone’s right side')
  await expect(getMarker(page, 'level-line')).toBeVisible()
  await app.setDevState('camera', { rollDegrees: 4 })
  await expect(getBanner(page)).toContainText('A smidge higher on the right')
  await app.setDevState('camera', { rollDegrees: 0 })
  const styleTip = 'Try turning the phone for a wide picture of the view.'
  await expect(getBanner(page)).toHaveText(`Idea${styleTip}`)
  await waitForCaptureReady(page)
  expect(await getSpokenTexts(app)).toEqual(
    expect.arrayContaining(['That’s it. Nice and level.', styleTip])
  )

  await app.setDevState('camera', createSceneState('person-portrait', { offsetRight: 0.24 }))
  await expect(getBanner(page)).toHaveText(/^FramingMove the phone.* left/)
  await expect(getMarker(page, 'aim-guide')).toBeVisible()
  // Sensor noise can take the yaw of 22° below the limit of 20°. With tremor, each frame has new noise.
  await app.setDevState('camera', { offsetRight: 0, shakeRadPerS: 0.01 })
  await expect(getBanner(page)).toContainText('Turn your face a little to your right')
  await expect(getMarker(page, 'aim-guide')).toBeHidden()

  await app.getButton('Coach').tap()
  await expect(getBanner(page)).toBeEmpty()
  await expect(getSceneChip(page)).toHaveText('Person')
  await app.setDevState('camera', createSceneState('pet-dog'))
  await expect(getSceneChip(page)).toBeHidden()
})

test('asks to tilt or move back for a person without a head', async ({ app, page }) => {
  await openScene(app, 'person-full-body', { distanceFactor: 0.55, offsetUp: -0.17 })
  await startCoaching(app)
  await expect(getBanner(page)).toHaveText(/^Framing(Tilt the phone up|Move back).* to fit/)
})

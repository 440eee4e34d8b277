import { expect, it } from '@jest/globals'
import { takePhoto } from './harness/saved-photos'
import { findByRole, findByText, openCamera, pressButton, waitForPreview } from './harness/user'
import { camera } from './native/camera'
import { advanceClock, waitUntil } from './native/clock'
import { setAppState } from './native/device'
import { IS_IOS } from './native/native-module'
import { network, setConnected } from './native/network'
import { speech } from './native/speech'

it('shows and speaks tips for a dark scene, and sends their corrections to the camera', async () => {
  camera.lightErrorEv = -3
  await openCamera()
  await pressButton('Coach')
  await waitUntil(() => expect(speech.spokenTexts).not.toEqual([]))
  await findByText(speech.spokenTexts[0])

  // The focus and zoom tips come before the brightness tip.
  while (camera.exposureBiasEv === 0) {
    await pressButton('Fix it')
    await advanceClock(500)
  }
  expect(camera.exposureBiasEv).toBeGreaterThan(1)

  await takePhoto()
  await findByRole('img', '2 coaching sessions left')
})

it('counts no session while offline or without a reply, and ends one in the background', async () => {
  await openCamera()
  await findByRole('img', '3 coaching sessions left')
  setConnected(false)
  await pressButton('Coach')
  await findByText(/^Coaching needs a connection/)
  await pressButton('Dismiss')

  setConnected(true)
  network.isStalled = true
  await pressButton('Coach')
  await pressButton('Dismiss')
  await findByRole('img', '3 coaching sessions left')

  network.isStalled = false
  await pressButton('Coach')
  await findByRole('img', 'Scene: Pet')
  if (IS_IOS) {
    // The GL mock fails the test on a call that would block in this state.
    setAppState('inactive')
    await advanceClock(500)
  }
  setAppState('background')
  await waitUntil(() => expect(camera.mountedViews.size).toBe(0))

  setAppState('active')
  await waitForPreview()
  await findByRole('img', '2 coaching sessions left')
})

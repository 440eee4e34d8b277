import { expect, it } from '@jest/globals'
import { allowConsoleError } from './harness/app-process'
import { takePhoto, waitForSavedPhotos } from './harness/saved-photos'
import {
  findByRole,
  findByText,
  listByText,
  openApp,
  openCamera,
  pressButton,
  pressControl,
  waitForPreview,
} from './harness/user'
import { measureColorfulness } from './native/bitmap'
import { camera, pressCaptureButton } from './native/camera'
import { advanceClock, waitUntil } from './native/clock'
import { graphics } from './native/gl'
import { IS_IOS } from './native/native-module'

const FALLBACK_NOTICE = /^Coaching and live filters are unavailable/

it('saves a filtered photo from the fallback camera, and retries the texture', async () => {
  graphics.textureFault = 'pending'
  await openApp({ filter: { filterId: 'graphite' }, settings: { aspect: '1:1' } })
  await waitForPreview({ isFallback: true })
  await findByText(FALLBACK_NOTICE)
  const photo = await takePhoto()
  expect([photo.width, photo.height]).toEqual([600, 600])
  expect(await measureColorfulness(photo)).toBeLessThan(1)

  for (const textureFault of ['rejected', 'no_frames', null]) {
    graphics.textureFault = textureFault
    await pressButton('Try again')
    await waitForPreview({ isFallback: textureFault !== null })
    expect(listByText(FALLBACK_NOTICE).length).toBe(textureFault ? 1 : 0)
  }
  await findByRole('img', '3 coaching sessions left')
})

it('reports a busy or failed camera, and starts without onCameraReady', async () => {
  camera.isInterrupted = true
  await openApp()
  await findByRole('heading', 'Camera stopped')

  Object.assign(camera, { isInterrupted: false, bindFault: 'mount_error' })
  await pressButton('Try again')
  await advanceClock(1_000)
  expect(listByText('Camera stopped').length).toBe(1)

  camera.bindFault = 'no_event'
  await pressButton('Try again')
  await waitForPreview()
  expect((await takePhoto()).height).toBe(800)
})

it('restores zoom after an interruption, and captures after a still that never settles', async () => {
  allowConsoleError(/timed out/)
  await openCamera()
  await pressControl('slider', 'Zoom')
  await pressButton('Zoom in')
  await waitUntil(() => expect(camera.zoomFactor).toBeGreaterThan(1))
  const { zoomFactor } = camera

  Object.assign(camera, { isInterrupted: true, zoomFactor: 1 })
  await findByText('Starting camera')
  camera.isInterrupted = false
  await waitForPreview()
  expect(camera.zoomFactor).toBe(zoomFactor)

  camera.captureFault = 'pending'
  await pressButton('Shutter')
  await findByText(/^That photo was only saved at a small size/)

  camera.captureFault = null
  if (IS_IOS) pressCaptureButton()
  else await pressButton('Shutter')
  expect((await waitForSavedPhotos(1))[0].height).toBe(800)
})

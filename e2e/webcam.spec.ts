import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { getChromiumLaunchOptions } from './support/browser-options'
import { waitForPreview } from './support/camera'
import { getBanner, getSceneChip, startCoaching } from './support/coaching'
import { expect, test } from './support/fixtures'

const PHOTO_URL = new URL('../dev/sample-photos/person-portrait.jpg', import.meta.url)
const VIDEO_PATH = path.join(tmpdir(), `smidge-webcam-${process.pid}.mjpeg`)

test.use({
  launchOptions: [
    async ({ browserName: _browserName }, provideFixture) => {
      // One JPEG is a valid MJPEG stream, which Chromium plays in a loop as its camera.
      await sharp(fileURLToPath(PHOTO_URL)).resize(720, 540).linear(0.3).jpeg().toFile(VIDEO_PATH)
      const { args = [], ...launchOptions } = getChromiumLaunchOptions()
      const videoArgument = `--use-file-for-fake-video-capture=${VIDEO_PATH}`
      await provideFixture({ ...launchOptions, args: [...args, videoArgument] })
      await rm(VIDEO_PATH)
    },
    { scope: 'worker' },
  ],
})

test('recognizes a person on a dark webcam and names no control that it lacks', async ({
  app,
  page,
}) => {
  await app.openApp({ devState: { camera: { source: { kind: 'webcam' } } } })
  await waitForPreview(page)
  await startCoaching(app)

  await expect(getSceneChip(page)).toHaveText('Person')
  await expect(getBanner(page)).toContainText(/light/)
  await expect(getBanner(page)).not.toContainText(/slide|Fix it/i)
})

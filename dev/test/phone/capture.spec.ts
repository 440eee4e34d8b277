import { expect, it } from '@jest/globals'
import { allowConsoleError, launchApp } from './harness/app-process'
import { listPhotoUris, takePhoto, waitForSavedPhotos } from './harness/saved-photos'
import {
  findByText,
  openCamera,
  pressButton,
  waitForPhotoCount,
  waitForPreview,
} from './harness/user'
import { decodeBitmap, editBitmap, measureColorfulness, measureDifference } from './native/bitmap'
import { camera, sceneBitmap } from './native/camera'
import { advanceClock } from './native/clock'
import { CACHE_URI, disk, DOCUMENT_URI, listFileUris, readFile } from './native/file-system'
import { graphics } from './native/gl'
import { imageCodec } from './native/images'
import { motion } from './native/motion'
import { corruptDatabases } from './native/sqlite'

const MAX_DIFFERENCE = 3
const MONOCHROME_STATE = { filter: { filterId: 'graphite' }, settings: { aspect: '1:1' } }

it('saves upright photos in portrait and landscape, and mirrors the front lens', async () => {
  await openCamera()
  await expectScene(await takePhoto(), (scene) => scene)

  motion.gravity = { x: -1, y: 0, z: 0 }
  await advanceClock(500)
  await expectScene(await takePhoto(), (scene) => scene.rotate(-90))

  motion.gravity = { x: 0, y: -1, z: 0 }
  await pressButton(/^Flip camera/)
  await advanceClock(500)
  await waitForPreview()
  expect(camera.zoomFactor).toBe(1.5)
  await expectScene(await takePhoto(), (scene) => scene.flop())

  await waitForPhotoCount(3)
  expect(listFileUris(CACHE_URI)).toEqual([])
})

it('saves the crop without its filter when createContextAsync never settles', async () => {
  allowConsoleError(/did not settle/)
  graphics.hasHeadlessContext = false
  await openCamera(MONOCHROME_STATE)
  await expectScene(await takePhoto(), (scene) => scene.resize(600, 600))
  await findByText(/^That photo was saved without the filter/)
})

it('keeps the preview frame of a rejected capture unless the disk is full', async () => {
  allowConsoleError(/Failed to capture image|No space left/)
  await openCamera()
  camera.captureFault = 'rejected'
  disk.isFull = true
  await pressButton('Shutter')
  await findByText(/^That photo wasn’t saved. Your phone’s storage is full/)
  await waitForPhotoCount(0)

  disk.isFull = false
  await pressButton('Shutter')
  await findByText(/^That photo was only saved at a small size/)
  // This copy comes from the preview texture, which expo-gl mirrors and reads bottom row first.
  const [draftUri] = listFileUris(`${DOCUMENT_URI}photos/drafts`)
  const draft = await decodeBitmap(readFile(draftUri))
  expect(await measureDifference(draft, sceneBitmap)).toBeLessThan(MAX_DIFFERENCE)

  camera.captureFault = null
  await expectScene(await takePhoto(), (scene) => scene)
})

it('crops and filters photos, also after a kill that leaves the index corrupt', async () => {
  allowConsoleError(/^The photo index is corrupt/)
  await openCamera(MONOCHROME_STATE)
  await takePhoto()
  imageCodec.isStalled = true
  await pressButton('Shutter')
  await advanceClock(500)
  expect(listPhotoUris()).toHaveLength(1)

  imageCodec.isStalled = false
  corruptDatabases()
  await launchApp()
  for (const photo of await waitForSavedPhotos(2)) {
    expect([photo.width, photo.height]).toEqual([600, 600])
    expect(await measureColorfulness(photo)).toBeLessThan(1)
  }
  await pressButton('Gallery')
  await waitForPhotoCount(2)
})

async function expectScene(photo, addSteps) {
  const expectedPhoto = await editBitmap(sceneBitmap, addSteps)
  expect([photo.width, photo.height]).toEqual([expectedPhoto.width, expectedPhoto.height])
  expect(await measureDifference(photo, expectedPhoto)).toBeLessThan(MAX_DIFFERENCE)
}

import { beforeEach, expect, it, onTestFinished, vi } from 'vitest'
import { captureDeviceStill } from '@/adapters/camera/device-still'
import { ANDROID_CAMERA, IOS_CAMERA } from './camera-fixtures'

const deleteFile = vi.hoisted(() => vi.fn())
vi.mock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri: string) {}
    exists = true
    delete = () => deleteFile(this.uri)
  },
}))

beforeEach(() => void vi.clearAllMocks())

const getCameraInfo = async () => IOS_CAMERA

/** Rejects an overlapping call, as expo-camera does on iOS. */
function createFakeCameraView(exifOrientation = 6) {
  let isCapturing = false
  let pictureCount = 0
  return {
    takePictureAsync: vi.fn(async () => {
      if (isCapturing) throw new Error('CameraNotReadyException')
      isCapturing = true
      await new Promise((resolve) => setImmediate(resolve))
      isCapturing = false
      const exif = { Orientation: exifOrientation }
      return { uri: `${pictureCount++}.jpg`, exif } as never
    }),
  }
}

it('takes twenty overlapping stills in order', async () => {
  const cameraView = createFakeCameraView()
  const stills = await Promise.all(
    Array.from({ length: 20 }, () => captureDeviceStill(cameraView, getCameraInfo, 'quality'))
  )
  for (const still of stills) still.release()
  expect(deleteFile.mock.calls.flat()).toEqual(stills.map((_, index) => `${index}.jpg`))
})

it('continues with the queue after a failed capture', async () => {
  const cameraView = createFakeCameraView()
  cameraView.takePictureAsync.mockRejectedValueOnce(new Error('ImageCaptureFailed'))
  const results = await Promise.allSettled([
    captureDeviceStill(cameraView, getCameraInfo, 'quality'),
    captureDeviceStill(cameraView, getCameraInfo, 'quality'),
  ])
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled'])
})

it('continues with the queue after an Android capture that never settles', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
  const cameraView = createFakeCameraView()
  cameraView.takePictureAsync.mockReturnValueOnce(new Promise(() => {}))
  const pendingResults = Promise.allSettled([
    captureDeviceStill(cameraView, async () => ANDROID_CAMERA, 'quality'),
    captureDeviceStill(cameraView, async () => ANDROID_CAMERA, 'quality'),
  ])
  await vi.advanceTimersByTimeAsync(15_000)
  expect((await pendingResults).map((result) => result.status)).toEqual(['rejected', 'fulfilled'])
})

it.each([
  [6, 0],
  [1, 90],
  [3, 270],
])('maps EXIF orientation %d to rotationDegrees %d', async (exifOrientation, rotationDegrees) => {
  const cameraView = createFakeCameraView(exifOrientation)
  const still = await captureDeviceStill(cameraView, getCameraInfo, 'quality')
  expect(still).toMatchObject({ uri: '0.jpg', rotationDegrees })
})

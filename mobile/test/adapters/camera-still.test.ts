import { beforeEach, expect, it, onTestFinished, vi } from 'vitest'
import { captureDeviceStill } from '@/adapters/camera/device-still'
import { ANDROID_CAMERA, IOS_CAMERA } from './camera-fixtures'
import { setAppState } from './fake-react-native'

const { deleteFile, context } = vi.hoisted(() => ({
  deleteFile: vi.fn(),
  context: {
    rotate: vi.fn(),
    resize: vi.fn(),
    release: vi.fn(),
    renderAsync: async () => ({
      saveAsync: async () => ({ uri: 'sensor.jpg', width: 3, height: 4 }),
      release: vi.fn(),
    }),
  },
}))
vi.mock('react-native', () => import('./fake-react-native'))
vi.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: () => context } }))
vi.mock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri: string) {}
    delete = () => deleteFile(this.uri)
  },
}))

beforeEach(() => void vi.clearAllMocks())

const getCameraInfo = async () => IOS_CAMERA

/** Rejects an overlapping call, as expo-camera does on iOS. */
function createFakeCameraView(exifOrientation = 6, width = 4032) {
  let isCapturing = false
  let pictureCount = 0
  return {
    takePictureAsync: vi.fn(async () => {
      if (isCapturing) throw new Error('CameraNotReadyException')
      isCapturing = true
      await new Promise((resolve) => setImmediate(resolve))
      isCapturing = false
      const exif = { Orientation: exifOrientation }
      return { uri: `${pictureCount++}.jpg`, width, height: 0.75 * width, exif } as never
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

it('withholds a still while an iOS app is in the background', async () => {
  setAppState('background')
  const cameraView = createFakeCameraView()
  const onCapture = vi.fn()
  const pendingCapture = captureDeviceStill(cameraView, getCameraInfo, 'quality').then(onCapture)
  await vi.waitFor(() => expect(cameraView.takePictureAsync).toHaveResolved())
  expect(onCapture).not.toHaveBeenCalled()
  setAppState('active')
  await pendingCapture
  expect(onCapture).toHaveBeenCalledOnce()
})

it.each([
  ['quality', 4656, 8192, 6, [], []],
  ['quality', 9248, 16384, 6, [], [{ height: 5120 }]],
  ['quality', 4656, 4096, 1, [90], [{ height: 4096 }]],
  ['balanced', 4656, 8192, 3, [270], [{ height: 2048 }]],
] as const)(
  'opens a %s still of %d px with MAX_TEXTURE_SIZE %d and EXIF orientation %d',
  async (captureMode, width, maxTextureSize, exifOrientation, expectedRotations, expectedSizes) => {
    const gl = {
      getParameter: () => maxTextureSize,
      createTexture: vi.fn(),
      bindTexture: vi.fn(),
      texParameteri: vi.fn(),
      texImage2D: vi.fn(),
    }
    const still = await captureDeviceStill(
      createFakeCameraView(exifOrientation, width),
      getCameraInfo,
      captureMode
    )
    await still.openTexture(gl as never)
    expect(context.rotate.mock.calls.flat()).toEqual(expectedRotations)
    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes)
    expect(gl.texImage2D.mock.calls[0].at(-1)).toEqual({ localUri: 'sensor.jpg' })
    expect(deleteFile).toHaveBeenCalledExactlyOnceWith('sensor.jpg')
    expect(context.release).toHaveBeenCalledOnce()
  }
)

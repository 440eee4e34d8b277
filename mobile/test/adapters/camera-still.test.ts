import { beforeEach, expect, it, vi } from 'vitest'
import { captureDeviceStill } from '@/adapters/camera/device-still'
import { IOS_CAMERA } from './camera-fixtures'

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
      return { uri: `${pictureCount++}.jpg`, width: 5712, height: 4284, exif } as never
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

it.each([
  ['quality', 8192, 6, [], []],
  ['quality', 4096, 1, [90], [{ height: 4096 }]],
  ['balanced', 8192, 3, [270], [{ height: 2048 }]],
] as const)(
  'opens a %s still with MAX_TEXTURE_SIZE %d and EXIF orientation %d',
  async (captureMode, maxTextureSize, exifOrientation, expectedRotations, expectedSizes) => {
    const gl = {
      getParameter: () => maxTextureSize,
      createTexture: vi.fn(),
      bindTexture: vi.fn(),
      texParameteri: vi.fn(),
      texImage2D: vi.fn(),
    }
    const still = await captureDeviceStill(
      createFakeCameraView(exifOrientation),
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

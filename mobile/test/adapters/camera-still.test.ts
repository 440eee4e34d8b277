import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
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

function createSource(info) {
  let stillCount = 0
  const takeStill = vi.fn(async () => {
    const uri = `${stillCount++}.jpg`
    const iosFields = { photoUri: uri, movieUri: 'unused.mov', exifOrientation: 3 }
    return { uri, width: 4032, height: 3024, exif: { Orientation: 3 }, ...iosFields }
  })
  const isIos = info.platform === 'ios'
  const source = {
    viewTag: 7,
    cameraView: isIos ? {} : { takePictureAsync: takeStill },
    nativeControls: { getCameraInfo: async () => info },
    livePhotoModule: isIos ? { captureStill: takeStill } : null,
  }
  return { takeStill, captureStill: () => captureDeviceStill(source as never, 'quality') }
}

describe.each([IOS_CAMERA, ANDROID_CAMERA])('on $platform', (info) => {
  it('takes twenty overlapping stills in order, with their rotation', async () => {
    const stills = await Promise.all(Array.from({ length: 20 }, createSource(info).captureStill))
    expect(stills).toMatchObject(
      stills.map((_, index) => ({ uri: `${index}.jpg`, rotationDegrees: 270 }))
    )
    stills[4].release()
    expect(deleteFile).toHaveBeenCalledWith('4.jpg')
  })

  it.each([
    ['fails', () => Promise.reject(new Error('ImageCaptureFailed'))],
    ['never settles', () => new Promise<never>(() => {})],
  ])('continues with the queue after a capture that %s', async (_name, implementation) => {
    vi.useFakeTimers()
    onTestFinished(() => void vi.useRealTimers())
    const { takeStill, captureStill } = createSource(info)
    takeStill.mockImplementationOnce(implementation)
    const pendingResults = Promise.allSettled([captureStill(), captureStill()])
    await vi.advanceTimersByTimeAsync(15_000)
    expect((await pendingResults).map((result) => result.status)).toEqual(['rejected', 'fulfilled'])
  })
})

it('requests no movie for a plain iOS still', async () => {
  const { takeStill, captureStill } = createSource(IOS_CAMERA)
  await captureStill()
  expect(takeStill).toHaveBeenCalledExactlyOnceWith(7, 0.95, false)
})

it('rejects without a native capture while the Android camera is not streaming', async () => {
  const { takeStill, captureStill } = createSource({ ...ANDROID_CAMERA, isStreaming: false })
  await expect(captureStill()).rejects.toThrow('no streaming camera')
  expect(takeStill).not.toHaveBeenCalled()
})

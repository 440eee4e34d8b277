import { beforeEach, describe, expect, it, vi } from 'vitest'
import { nativeImageProcessor } from '@/adapters/native-image-processor'
import { snapshotJpegEncoder } from '@/adapters/snapshot-jpeg-encoder'
import { systemPhotoLibrary } from '@/adapters/system-photo-library'

const native = vi.hoisted(() => ({
  getFilename: vi.fn(),
  deleteAssets: vi.fn(),
  queryAssets: vi.fn(),
  editOperations: [],
  /** Native objects and cache files that have not been released or deleted. */
  resourceCount: 0,
}))

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }))
vi.mock('@/modules/live-photo', () => ({ livePhotoModule: null }))
vi.mock('@/modules/image-pixels', () => ({}))
vi.mock('expo-media-library', () => ({
  AssetField: {},
  Asset: class {
    static delete = native.deleteAssets
    getFilename = native.getFilename
  },
  Query: class {
    gte = () => this
    lte = () => this
    exeForMetadata = native.queryAssets
  },
}))
vi.mock('expo-gl', () => ({
  GLView: {
    createContextAsync: async () => ({ flushEXP: vi.fn(), endFrameEXP: vi.fn() }),
    takeSnapshotAsync: async () => ({ localUri: `${native.resourceCount++}.jpg` }),
  },
}))
vi.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => Uint8Array.of(1)
    delete = () => native.resourceCount--
  },
}))
vi.mock('expo-image-manipulator', () => {
  function createSharedObject(members) {
    native.resourceCount++
    return { ...members, release: () => native.resourceCount-- }
  }
  const saveAsync = async () => ({ uri: `${native.resourceCount++}.jpg` })
  const operations = ['crop', 'resize', 'rotate', 'flip'].map((name) => [
    name,
    (value) => native.editOperations.push({ [name]: value }),
  ])
  const renderAsync = async () => createSharedObject({ saveAsync })
  const createContext = () => createSharedObject({ ...Object.fromEntries(operations), renderAsync })
  return { ImageManipulator: { manipulate: createContext } }
})

beforeEach(() => void (native.editOperations.length = 0))

describe('systemPhotoLibrary', () => {
  it.each(['Asset not found: ph://3072', 'Filename not found. The asset may have been deleted.'])(
    'maps "%s" to a missing asset',
    async (message) => {
      native.getFilename.mockRejectedValueOnce(new Error(message))
      expect(await systemPhotoLibrary.hasAsset('ph://3072')).toBe(false)
    }
  )

  it.each([
    'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)',
    "User didn't grant write permission to requested files.",
  ])('maps "%s" to a refusal', async (message) => {
    native.deleteAssets.mockRejectedValueOnce(new Error(message))
    expect(await systemPhotoLibrary.deleteAssets(['ph://1'])).toBe('refused')
  })

  it('rethrows any other error', async () => {
    native.getFilename.mockRejectedValueOnce(new Error('I/O error'))
    native.deleteAssets.mockRejectedValueOnce(new Error('I/O error'))
    await expect(systemPhotoLibrary.hasAsset('ph://1')).rejects.toThrow('I/O error')
    await expect(systemPhotoLibrary.deleteAssets(['ph://1'])).rejects.toThrow('I/O error')
  })

  it.each([
    [{ filename: 'a.jpg', creationTime: 5_000 }, 'ph://1'],
    [{ filename: 'IMG_1.JPG', creationTime: 5_250 }, 'ph://1'],
    [{ filename: 'IMG_1.JPG', creationTime: 5_400 }, null],
    [{ filename: 'IMG_1.JPG', creationTime: 5_250, width: 4 }, null],
  ])('finds the asset %j as %s', async (asset, expectedId) => {
    const size = { width: 3, height: 4 }
    native.queryAssets.mockResolvedValueOnce([{ id: 'ph://1', ...size, ...asset }])
    const query = { fileName: 'a.jpg', createdAt: new Date(5_250), ...size }
    expect(await systemPhotoLibrary.findAsset(query)).toBe(expectedId)
  })
})

describe('nativeImageProcessor', () => {
  it('applies the operations of an edit in order, and leaves no file or native object', async () => {
    const image = await nativeImageProcessor.decodeImage('still.jpg', {
      cropRect: { x: 0, y: 50, width: 300, height: 300 },
      scaledSize: { width: 150, height: 150 },
      rotationDegrees: 90,
      isMirrored: true,
    })
    await image.encodeJpeg(0.9)
    const thumbnail = await image.createScaledImage({ width: 15, height: 15 })
    thumbnail.release()
    image.release()

    expect(native.editOperations).toEqual([
      { crop: { originX: 0, originY: 50, width: 300, height: 300 } },
      { resize: { width: 150, height: 150 } },
      { rotate: 90 },
      { flip: 'horizontal' },
      { resize: { width: 15, height: 15 } },
    ])
    expect(native.resourceCount).toBe(0)
  })

  it('creates a context whose snapshots make no blocking flush', async () => {
    const gl = await nativeImageProcessor.createGlContext()
    await snapshotJpegEncoder.encodeFramebuffer({ gl, size: { width: 3, height: 3 } })
    expect(gl.endFrameEXP).toHaveBeenCalledOnce()
    expect(gl.flushEXP).not.toHaveBeenCalled()
  })
})

import { afterEach, describe, expect, it, vi } from 'vitest'
import { deleteLibraryAsset } from '@/adapters/delete-library-asset'
import { LIBRARY_DENIED_TEXT } from '@/lib/photos/photo-text'
import { flushPromises } from '../support/flush-promises'
import { createCaptureRequest, launchWithPhotos } from './photo-fixtures'
import { launchApp } from './test-device'

const MIRRORING_DEVICE = { tier: 'premium', settings: { syncMode: 'mirrorDeletes' } }

afterEach(() => vi.restoreAllMocks())

describe('copying to the library', () => {
  it.each([
    [{ tier: 'free' }, 0],
    [{ tier: 'premium' }, 1],
    [{ tier: 'elite' }, 1],
    [{ tier: 'elite', settings: { saveToLibraryEnabled: false } }, 0],
    [{ tier: 'elite', isLocked: true }, 0],
  ])('with %j prompts %i times and copies accordingly', async (overrides, expectedPromptCount) => {
    const app = await launchWithPhotos(['a', 'b'], {
      ...overrides,
      permissionStatus: 'undetermined',
    })

    expect(app.services.permissionService.requestPermission).toHaveBeenCalledTimes(
      expectedPromptCount
    )
    expect(app.device.assetById.size).toBe(expectedPromptCount * 2)
  })

  it('keeps the photo in the app and shows one notice when permission is denied', async () => {
    const app = await launchWithPhotos(['a'], { tier: 'premium', permissionStatus: 'denied' })
    expect(app.getToastText()).toBe(LIBRARY_DENIED_TEXT)

    app.toastStore.dismissToast()
    await app.savePhoto(createCaptureRequest('b')).then(flushPromises)
    expect(app.getToastText()).toBeUndefined()
    expect(app.getPhotoIds()).toEqual(['b', 'a'])
    expect(app.device.assetById.size).toBe(0)
  })

  it('reports a failed copy, and copies once on repeated requests', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const app = await launchWithPhotos([], { tier: 'premium' })
    vi.spyOn(app.services.photoLibrary, 'addAsset').mockRejectedValueOnce(new Error('I/O error'))

    expect(await app.savePhoto(createCaptureRequest('a'))).toBe(true)
    await flushPromises()
    expect(app.getToastText()).toContain('couldn’t be saved to Photos')

    await Promise.all([app.copyToLibrary('a'), app.copyToLibrary('a')])
    expect([...app.device.assetById.keys()]).toEqual([app.getPhotos()[0].libraryAssetId])
  })

  it('copies and shares a Live Photo with its movie', async () => {
    const app = await launchWithPhotos(['a'], { tier: 'premium' }, { isLive: true })
    await app.sharePhoto('a')

    const directoryUri = `${app.device.documentsUri}/photos/originals`
    const expectedUris = { imageUri: `${directoryUri}/a.jpg`, movieUri: `${directoryUri}/a.mov` }
    expect([...app.device.assetById.values()]).toEqual([expectedUris])
    expect(app.services.shareService.sharePhoto).toHaveBeenCalledWith(expectedUris)
  })
})

describe('deletePhoto', () => {
  it.each([
    ['mirrorDeletes mode', {}, 0],
    ['mirrorDeletes mode after the plan has ended', { tier: 'free' }, 0],
    ['appOnly mode', { settings: { syncMode: 'appOnly' } }, 1],
    ['mirrorDeletes mode with permission denied', { permissionStatus: 'denied' }, 1],
  ])('follows %s', async (_name, deviceChanges, expectedAssetCount) => {
    const { device } = await launchWithPhotos(['a'], MIRRORING_DEVICE, { isLive: true })
    const app = await launchApp({ ...device, ...deviceChanges })

    expect(await app.deletePhoto('a')).toBe(true)
    expect(app.store.getState()).toMatchObject({ photos: [], totalCount: 0 })
    expect(device.fileByPath.size).toBe(0)
    expect(device.assetById.size).toBe(expectedAssetCount)
  })

  it('keeps both copies when the system confirmation is refused', async () => {
    const app = await launchWithPhotos(['a'], {
      ...MIRRORING_DEVICE,
      isLibraryDeletionAccepted: false,
    })

    expect(await app.deletePhoto('a')).toBe(false)
    expect((await launchApp(app.device)).getPhotoIds()).toEqual(['a'])
    expect(app.device.assetById.size).toBe(1)
  })

  it('deletes the record without a message when the asset is already gone', async () => {
    const app = await launchWithPhotos(['a'], MIRRORING_DEVICE)
    app.device.assetById.clear()

    expect(await app.deletePhoto('a')).toBe(true)
    expect(app.getPhotoIds()).toEqual([])
    expect(app.getToastText()).toBeUndefined()
  })
})

describe('deleteLibraryAsset', () => {
  function createAsset(methodName, message) {
    const rejectCall = () => Promise.reject(new Error(message))
    return { getFilename: async () => 'a.jpg', delete: vi.fn(), [methodName]: rejectCall }
  }

  it.each([
    ['getFilename', 'Asset not found: ph://3072', 'missing'],
    ['getFilename', 'Filename not found. The asset may have been deleted.', 'missing'],
    ['delete', 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)', 'refused'],
    ['delete', "User didn't grant write permission to requested files.", 'refused'],
  ])('maps a rejection of %s with "%s" to %s', async (methodName, message, expectedResult) => {
    expect(await deleteLibraryAsset(createAsset(methodName, message))).toBe(expectedResult)
  })

  it('rethrows any other error', async () => {
    await expect(deleteLibraryAsset(createAsset('delete', 'I/O error'))).rejects.toThrow(
      'I/O error'
    )
  })
})

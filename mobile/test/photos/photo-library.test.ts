import { afterEach, describe, expect, it, vi } from 'vitest'
import { getLibraryStatus } from '@/lib/photos/library-assets'
import { LIBRARY_DENIED_TEXT } from '@/lib/photos/photo-text'
import { flushPromises } from '../support/flush-promises'
import { blockNextCall, capturePhoto, launchWithPhotos, listAssetFileNames } from './photo-fixtures'
import { launchApp } from './test-device'

const OFFER_TEXT = '3 photos aren’t in Photos yet.'

afterEach(() => vi.restoreAllMocks())

describe('automatic copies', () => {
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
    await capturePhoto(app, 'b').then(flushPromises)
    expect(app.getToastText()).toBeUndefined()
    expect(app.getPhotoIds()).toEqual(['b', 'a'])
    expect(app.device.assetById.size).toBe(0)
  })

  it('reports a failed copy, and copies once on repeated retries', async () => {
    vi.spyOn(console, 'error').mockReturnValue()
    const app = await launchWithPhotos([], { tier: 'premium' })
    app.services.photoLibrary.addAsset.mockRejectedValueOnce(new Error('I/O error'))

    await capturePhoto(app, 'a').then(flushPromises)
    const { text, action } = app.toastStore.getState().toast
    expect(text).toContain('couldn’t be saved to Photos')

    await Promise.all([action.onPress(), app.copyToLibrary(['a'])])
    expect([...app.device.assetById.keys()]).toEqual([app.getPhotos()[0].libraryAssetId])
    expect(app.getToastText()).toBe('Saved to Photos.')
  })

  it('copies and shares a Live Photo with its movie', async () => {
    const app = await launchWithPhotos(['a'], { tier: 'premium' }, { isLive: true })
    await app.sharePhoto('a')

    const directoryUri = `${app.device.documentsUri}/photos/originals`
    const expectedUris = { imageUri: `${directoryUri}/a.jpg`, movieUri: `${directoryUri}/a.mov` }
    expect(app.services.photoLibrary.addAsset).toHaveBeenCalledExactlyOnceWith(expectedUris)
    expect(app.services.shareService.sharePhoto).toHaveBeenCalledWith(expectedUris)
  })
})

describe('getLibraryStatus', () => {
  it('is absent after the copy is deleted in the library, and a request copies it again', async () => {
    const { device } = await launchWithPhotos(['a'], { tier: 'premium' })
    device.assetById.clear()
    const app = await launchApp(device)
    const getStatus = () => getLibraryStatus(app, app.getPhotos()[0].libraryAssetId)

    expect(await getStatus()).toBe('absent')
    await app.copyToLibrary(['a'])
    expect(await getStatus()).toBe('present')
  })

  it('is unknown without the permission', async () => {
    const { device } = await launchWithPhotos(['a'], { tier: 'premium' })
    const app = await launchApp({ ...device, permissionStatus: 'denied' })
    expect(await getLibraryStatus(app, app.getPhotos()[0].libraryAssetId)).toBe('unknown')
  })
})

describe('copying earlier photos', () => {
  it('is offered after a purchase, survives its toast, and reports progress', async () => {
    const app = await launchWithPhotos(['a', 'b', 'c'])
    const completedCounts = new Set()
    app.activityStore.subscribe((state) => completedCounts.add(state.copyProgress?.completedCount))

    app.planStore.setState({ tier: 'premium' })
    await flushPromises()
    app.toastStore.showToast({ text: 'Premium is active.' })
    app.toastStore.dismissToast()
    expect(app.getToastText()).toBe(OFFER_TEXT)
    expect(app.device.assetById.size).toBe(0)

    await app.toastStore.getState().toast.action.onPress()
    expect(listAssetFileNames(app.device)).toEqual(['a.jpg', 'b.jpg', 'c.jpg'])
    expect([...completedCounts]).toEqual([0, 1, 2, undefined])
    expect(app.getToastText()).toBe('Saved 3 photos to Photos.')
    expect(await app.countUncopiedPhotos()).toBe(0)
  })

  it('is offered once when access was granted between launches', async () => {
    const overrides = { tier: 'premium', permissionStatus: 'denied' }
    const { device } = await launchWithPhotos(['a', 'b', 'c'], overrides)
    device.permissionStatus = 'granted'

    expect((await launchApp(device)).getToastText()).toBe(OFFER_TEXT)
    const laterApp = await launchApp(device)
    expect(laterApp.getToastText()).toBeUndefined()
    expect(await laterApp.countUncopiedPhotos()).toBe(3)
  })

  it('replaces the denial notice when access is granted while the app runs', async () => {
    const overrides = { tier: 'premium', permissionStatus: 'denied' }
    const app = await launchWithPhotos(['a', 'b', 'c'], overrides)
    app.device.permissionStatus = 'granted'
    app.services.foregroundMonitor.setState({ isForeground: true })
    await flushPromises()
    expect(app.getToastText()).toBe(OFFER_TEXT)
  })

  it('stops after the current photo when it is canceled, also for the next launch', async () => {
    const { device } = await launchWithPhotos(['a', 'b', 'c'])
    const app = await launchApp(Object.assign(device, { tier: 'premium' }))
    const resumeCopy = blockNextCall(app.services.photoLibrary.addAsset)
    void app.copyUncopiedPhotos()
    await flushPromises()
    app.cancelLibraryCopies()
    await resumeCopy()

    expect(app.getToastText()).toBe('Saved 1 photo to Photos.')
    expect(await (await launchApp(device)).countUncopiedPhotos()).toBe(2)
  })
})

import { afterEach, describe, expect, it, vi } from 'vitest'
import { formatPhotoDate } from '@/lib/photos/photo-text'
import { flushPromises } from '../support/flush-promises'
import {
  capturePhoto,
  createMetadata,
  createStill,
  DRAFT_JPEG,
  launchWithPhotos,
  readWidthAtUri,
  startSlowSave,
  STILL_JPEG,
} from './photo-fixtures'
import { launchApp } from './test-device'

afterEach(() => vi.restoreAllMocks())

describe('savePhoto', () => {
  it('stores the draft, the manifest and the still before rendering, then replaces them', async () => {
    const app = await launchApp()
    const finishSave = await startSlowSave(app, 'a')

    expect(app.store.getState()).toMatchObject({ lastCapturedId: 'a', totalCount: 1 })
    expect(app.activityStore.getState().savingIds).toEqual(['a'])
    expect(app.device.readUri(app.getPhotos()[0].localUri)).toBe(DRAFT_JPEG)
    expect(app.device.fileByPath.get('photos/pending/a.90.jpg').bytes).toBe(STILL_JPEG)

    expect(await finishSave()).toBe('saved')
    expect(app.activityStore.getState().savingIds).toEqual([])
    expect(readWidthAtUri(app.device, app.getPhotos()[0].localUri)).toBe(300)
    expect([...app.device.fileByPath.keys()]).toEqual([
      'photos/thumbnails/a.jpg',
      'photos/originals/a.jpg',
    ])
  })

  it('keeps the metadata, the size and the local time across a restart', async () => {
    const createdAt = new Date('2026-06-20T18:45:00Z')
    const { device } = await launchWithPhotos(['a'], {}, { isLive: true, createdAt })

    const [photo] = (await launchApp(device)).getPhotos()
    expect(photo).toMatchObject({ ...createMetadata('a', createdAt), width: 300, isLive: true })
    expect(formatPhotoDate(photo)).toMatch(/21.*2026.* (00|12):15/)
  })

  it('stores twenty overlapping saves in call order, rendering one at a time', async () => {
    const app = await launchApp()
    const createdAt = new Date()
    const finishFirstSave = await startSlowSave(app, 'first')
    const ids = Array.from({ length: 20 }, () => crypto.randomUUID())
    const outcomes = Promise.all(ids.map((id) => capturePhoto(app, id, { createdAt })))
    await flushPromises()
    expect(app.stillRenderer.renderStill).toHaveBeenCalledOnce()

    await Promise.all([finishFirstSave(), outcomes])
    const listedIds = (await launchApp(app.device)).getPhotoIds()
    expect(listedIds.filter((id) => id !== 'first')).toEqual(ids.toReversed())
    expect(app.getPhotoIds()).toEqual(listedIds)
  })

  it.each([
    ['is absent', Promise.resolve(null)],
    ['never settles', new Promise(() => {})],
  ])('lists the photo as a new capture when its draft %s', async (_name, draft) => {
    const app = await launchApp()
    expect(await capturePhoto(app, 'a', { draft })).toBe('saved')
    expect(app.store.getState()).toMatchObject({ lastCapturedId: 'a', photos: [{ width: 300 }] })
  })

  it('discards a draft that is encoded after the photo is complete', async () => {
    const app = await launchApp()
    let resolveDraft
    await capturePhoto(app, 'a', { draft: new Promise((resolve) => (resolveDraft = resolve)) })
    resolveDraft(DRAFT_JPEG)
    await flushPromises()
    expect(app.getPhotos()).toMatchObject([{ state: 'complete' }])
    expect(app.device.fileByPath.size).toBe(2)
  })

  it('shares the full-size file when sharePhoto is called during the save', async () => {
    const app = await launchApp()
    const finishSave = await startSlowSave(app, 'a')
    await Promise.all([app.sharePhoto('a'), finishSave()])

    const [[{ imageUri }]] = app.services.shareService.sharePhoto.mock.calls
    expect(readWidthAtUri(app.device, imageUri)).toBe(300)
  })

  it('keeps the camera’s file, without its filterId, when rendering rejects', async () => {
    vi.spyOn(console, 'error').mockReturnValue()
    const app = await launchApp()
    app.stillRenderer.renderStill.mockRejectedValueOnce(new Error('Out of memory'))

    expect(await capturePhoto(app, 'a')).toBe('saved_unedited')
    expect(app.getPhotos()).toMatchObject([{ state: 'complete', width: 300, filterId: null }])
  })

  it('keeps the draft when the still is not an image', async () => {
    const app = await launchApp()
    const exposure = flushPromises().then(() =>
      createStill(app.device, { jpegBytes: new Uint8Array() })
    )
    expect(await capturePhoto(app, 'a', { exposure })).toBe('draft_only')
    expect([...app.device.fileByPath.keys()]).toEqual(['photos/drafts/a.jpg'])
  })
})

describe('importPhoto', () => {
  it('sorts the photo by its createdAt and does not change lastCapturedId', async () => {
    const app = await launchWithPhotos(['a'])
    await app.importPhoto(createMetadata('older', new Date(1_000)), STILL_JPEG)

    expect(app.getPhotoIds()).toEqual(['a', 'older'])
    expect(app.store.getState().lastCapturedId).toBe('a')
  })

  it('stores a repeated id once, and does not restore it after its deletion', async () => {
    const app = await launchWithPhotos([], { tier: 'premium' })
    const importPhoto = () => app.importPhoto(createMetadata('a'), STILL_JPEG)

    expect([await importPhoto(), await importPhoto()]).toEqual(['saved', 'skipped'])
    await flushPromises()
    await app.deletePhotos(['a'])
    expect(await importPhoto()).toBe('skipped')
    expect(app.getPhotoIds()).toEqual([])
    expect([app.device.fileByPath.size, app.device.assetById.size]).toEqual([0, 1])
  })
})

describe('on a full disk', () => {
  it.each([1, 2, 3, 4, 5])(
    'defers a save with space for %i files, and finishes it once there is space',
    async (fileCount) => {
      const app = await launchWithPhotos(['a'], { tier: 'premium' })
      const { device } = app
      device.maxFileCount = device.fileByPath.size + fileCount
      expect(await capturePhoto(app, 'b')).toBe('deferred')

      const nextApp = await launchApp(device)
      expect(nextApp.getToastText()).toMatch(/is safe, .* storage is full/)
      expect(nextApp.activityStore.getState().savingIds).toEqual(['b'])
      await nextApp.copyToLibrary(['b'])
      expect(device.assetById.size).toBe(1)

      device.maxFileCount = Infinity
      nextApp.services.foregroundMonitor.setState({ isForeground: true })
      await flushPromises()
      expect(nextApp.getPhotos()[0]).toMatchObject({ id: 'b', width: 300, filterId: 'biscuit' })
      expect([device.fileByPath.size, device.assetById.size]).toEqual([4, 2])
      expect(nextApp.getToastText() ?? '').not.toContain('storage is full')
    }
  )

  it('recovers a still whose manifest could not be written', async () => {
    const app = await launchApp()
    app.device.maxFileCount = 0
    expect(await capturePhoto(app, 'a')).toBe('deferred')

    app.device.maxFileCount = Infinity
    expect((await launchApp(app.device)).getPhotos()).toMatchObject([{ id: 'a', width: 300 }])
  })

  it('deletes a photo although the index cannot be written', async () => {
    const app = await launchWithPhotos(['a', 'b'])
    app.device.maxFileCount = app.device.fileByPath.size

    expect(await app.deletePhotos(['a'])).toBe(true)
    expect((await launchApp(app.device)).getPhotoIds()).toEqual(['b'])
  })
})

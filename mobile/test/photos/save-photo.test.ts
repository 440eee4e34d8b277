import { afterEach, describe, expect, it, vi } from 'vitest'
import { flushPromises } from '../support/flush-promises'
import {
  createCaptureRequest,
  createImportRequest,
  DRAFT_JPEG,
  launchWithPhotos,
  ORIGINAL_JPEG,
  PHOTO_FILES,
  readFileAtUri,
} from './photo-fixtures'
import { launchApp } from './test-device'

afterEach(() => vi.restoreAllMocks())

async function startSlowSave(app, id) {
  let resolveFiles
  const loadFiles = () => new Promise((resolve) => (resolveFiles = resolve))
  const savePromise = app.savePhoto({ ...createCaptureRequest(id), loadFiles })
  await flushPromises()
  return function finishSave() {
    resolveFiles(PHOTO_FILES)
    return savePromise
  }
}

describe('savePhoto', () => {
  it('shows the draft before the full-size file is encoded, then replaces it', async () => {
    const app = await launchApp()
    const finishSave = await startSlowSave(app, 'a')

    expect(app.store.getState()).toMatchObject({ lastCapturedId: 'a', totalCount: 1 })
    expect(readFileAtUri(app.device, app.getPhotos()[0].localUri)).toBe(DRAFT_JPEG)

    expect(await finishSave()).toBe(true)
    expect(readFileAtUri(app.device, app.getPhotos()[0].localUri)).toBe(ORIGINAL_JPEG)
    expect([...app.device.fileByPath.keys()]).toEqual([
      'photos/thumbnails/a.jpg',
      'photos/originals/a.jpg',
    ])
  })

  it('keeps the metadata and the size of the JPEG across a restart', async () => {
    const app = await launchApp()
    const request = createCaptureRequest('a', { isLive: true })
    await app.savePhoto(request)

    expect((await launchApp(app.device)).getPhotos()).toMatchObject([
      { ...request.metadata, width: 300, height: 400, isLive: true, libraryAssetId: null },
    ])
  })

  it('stores twenty overlapping saves with equal createdAt in call order', async () => {
    const app = await launchApp()
    const createdAt = new Date()
    const ids = Array.from({ length: 20 }, () => crypto.randomUUID())
    await Promise.all(ids.map((id) => app.savePhoto(createCaptureRequest(id, { createdAt }))))

    expect(app.getPhotoIds()).toEqual(ids.toReversed())
    expect((await launchApp(app.device)).getPhotoIds()).toEqual(ids.toReversed())
  })

  it('sorts an import by its createdAt and opens no drawer for it', async () => {
    const app = await launchWithPhotos(['a'])
    await app.savePhoto(createImportRequest('older', { createdAt: new Date(1_000) }))

    expect(app.getPhotoIds()).toEqual(['a', 'older'])
    expect(app.store.getState().lastCapturedId).toBe('a')
  })

  it('stores a repeated id once, and does not restore it after its deletion', async () => {
    const app = await launchWithPhotos([], { tier: 'premium' })
    const request = createImportRequest('a')

    expect(await Promise.all([app.savePhoto(request), app.savePhoto(request)])).toEqual([
      true,
      true,
    ])
    expect(app.getPhotoIds()).toEqual(['a'])

    await app.deletePhoto('a')
    expect(await app.savePhoto(request)).toBe(true)
    expect(app.getPhotoIds()).toEqual([])
    expect(request.loadFiles).toHaveBeenCalledOnce()
    expect(app.device.assetById.size).toBe(1)
  })

  it('shares the full-size file when sharePhoto is called during the save', async () => {
    const app = await launchApp()
    const finishSave = await startSlowSave(app, 'a')
    await Promise.all([app.sharePhoto('a'), finishSave()])

    const [[{ imageUri }]] = app.services.shareService.sharePhoto.mock.calls
    expect(readFileAtUri(app.device, imageUri)).toBe(ORIGINAL_JPEG)
  })

  it('leaves no file when deletePhoto is called during the save', async () => {
    const app = await launchApp()
    const finishSave = await startSlowSave(app, 'a')
    await Promise.all([app.deletePhoto('a'), finishSave()])

    expect(app.getPhotoIds()).toEqual([])
    expect(app.device.fileByPath.size).toBe(0)
  })

  it('keeps the draft and shows an error when loadFiles rejects', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const app = await launchApp()
    const loadFiles = () => Promise.reject(new Error('GL context lost'))

    expect(await app.savePhoto({ ...createCaptureRequest('a'), loadFiles })).toBe(false)
    expect(app.getToastText()).toMatch(/^Only a small copy/)
    expect((await launchApp(app.device)).getPhotos()).toMatchObject([{ id: 'a', width: 30 }])
  })

  it.each([
    ['an id that is a path', createImportRequest('../a')],
    [
      'empty jpegBytes',
      {
        ...createImportRequest('a'),
        loadFiles: async () => ({ ...PHOTO_FILES, jpegBytes: new Uint8Array() }),
      },
    ],
  ])('stores nothing for %s', async (_name, request) => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const app = await launchApp()

    expect(await app.savePhoto(request)).toBe(false)
    expect(app.getToastText()).toMatch(/^That photo wasn’t saved/)
    expect(app.device.fileByPath.size).toBe(0)
  })
})

describe('on a full disk', () => {
  it.each([
    [0, ['a']],
    [1, ['a']],
    [2, ['b', 'a']],
    [3, ['b', 'a']],
  ])(
    'reports a save with space for %i files and damages nothing',
    async (fileCount, expectedIds) => {
      const app = await launchWithPhotos(['a'])
      const { device } = app
      device.maxFileCount = device.fileByPath.size + fileCount

      expect(await app.savePhoto(createCaptureRequest('b'))).toBe(false)
      expect(app.getToastText()).toContain('storage is full')
      expect(app.getPhotoIds()).toEqual(expectedIds)
      expect(device.fileByPath.size).toBe(expectedIds.length + 1)

      const restartedApp = await launchApp(device)
      expect(restartedApp.getPhotoIds()).toEqual(expectedIds)
      for (const { localUri } of restartedApp.getPhotos()) {
        expect(readFileAtUri(device, localUri)).toBeDefined()
      }
    }
  )

  it('deletes a photo although the index cannot be written', async () => {
    const app = await launchWithPhotos(['a', 'b'])
    app.device.maxFileCount = app.device.fileByPath.size

    expect(await app.deletePhoto('a')).toBe(true)
    expect((await launchApp(app.device)).getPhotoIds()).toEqual(['b'])
  })
})

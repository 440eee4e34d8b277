import { afterEach, describe, expect, it, vi } from 'vitest'
import { getPhotoPaths } from '@/lib/photos/photo-paths'
import { flushPromises } from '../support/flush-promises'
import {
  createCaptureRequest,
  createImportRequest,
  DRAFT_JPEG,
  launchWithPhotos,
  ORIGINAL_JPEG,
  readFileAtUri,
} from './photo-fixtures'
import { createTestDatabase } from './test-database'
import { launchApp } from './test-device'

afterEach(() => vi.restoreAllMocks())

/** Yields one app for each write of `runCommand`, killed just before that write. */
async function* killAtEachWrite(createApp, runCommand) {
  for (let writeCount = 0; ; writeCount++) {
    const app = await createApp()
    app.device.remainingWriteCount = writeCount
    const outcome = await Promise.race([app.killPromise, runCommand(app).then(flushPromises)])
    if (outcome !== 'killed') return
    app.device.remainingWriteCount = Infinity
    yield app
  }
}

describe('after a kill', () => {
  it('lists a shown capture exactly once, with the best file that was written', async () => {
    const recoveredStates = new Set()
    const killedApps = killAtEachWrite(
      () => launchWithPhotos([], { tier: 'premium' }),
      (app) => app.savePhoto(createCaptureRequest('a', { isLive: true }))
    )
    for await (const { device, getPhotoIds } of killedApps) {
      const hasOriginal = device.fileByPath.has(getPhotoPaths('a').original)
      const photos = (await launchApp(device)).getPhotos()
      recoveredStates.add(photos[0]?.state)

      if (getPhotoIds().length > 0) expect(photos).toMatchObject([{ id: 'a', filterId: 'biscuit' }])
      for (const photo of photos) {
        expect(readFileAtUri(device, photo.localUri)).toBe(hasOriginal ? ORIGINAL_JPEG : DRAFT_JPEG)
        expect(readFileAtUri(device, photo.thumbnailUri)).toBeDefined()
        expect(photo).toMatchObject({ isLive: hasOriginal, ...(hasOriginal && { width: 300 }) })
        expect(device.fileByPath.has(getPhotoPaths('a').draft)).toBe(!hasOriginal)
      }
      expect(device.assetById.size).toBeLessThanOrEqual(1)
    }
    expect([...recoveredStates]).toEqual([undefined, 'draft', 'complete'])
  })

  it('completes a repeated import exactly once', async () => {
    expect.hasAssertions()
    const request = createImportRequest('a', { createdAt: new Date(1_000) })
    const killedApps = killAtEachWrite(launchApp, (app) => app.savePhoto(request))
    for await (const { device } of killedApps) {
      const app = await launchApp(device)
      await app.savePhoto(request)

      expect(app.getPhotos()).toMatchObject([
        { ...request.metadata, state: 'complete', width: 300 },
      ])
    }
  })

  it('leaves a photo under deletion either intact or without any file', async () => {
    const fileCounts = new Set()
    const killedApps = killAtEachWrite(
      () => launchWithPhotos(['a'], {}, { isLive: true }),
      (app) => app.deletePhoto('a')
    )
    for await (const { device, getPhotoIds } of killedApps) {
      expect((await launchApp(device)).getPhotoIds()).toEqual(getPhotoIds())
      expect(device.fileByPath.size).toBe(getPhotoIds().length * 3)
      fileCounts.add(device.fileByPath.size)
    }
    expect([...fileCounts]).toEqual([3, 0])
  })
})

describe('after storage changes between launches', () => {
  it('opens photos from a moved documents directory', async () => {
    const { device } = await launchWithPhotos(['a'], {}, { isLive: true })
    device.documentsUri = 'file:///container-2/Documents'

    const [{ localUri, thumbnailUri, movieUri }] = (await launchApp(device)).getPhotos()
    for (const uri of [localUri, thumbnailUri, movieUri]) {
      expect(readFileAtUri(device, uri)).toBeDefined()
    }
  })

  it('lists a photo with a corrupt record and keeps its files', async () => {
    const { device } = await launchWithPhotos(['a', 'b', 'c'])
    await device.database.execAsync(`UPDATE photos SET state = '?', aspect = '?', lens = NULL,
      width = -1, scene_type = '?', created_at_ms = 9000000000000000000 WHERE id = 'b'`)

    const app = await launchApp(device)
    expect(app.getPhotoIds()).toEqual(['b', 'c', 'a'])
    expect(app.getPhotos()[0]).toMatchObject({ filterId: 'biscuit', createdAt: new Date(0) })
    expect(readFileAtUri(device, app.getPhotos()[0].localUri)).toBe(ORIGINAL_JPEG)
  })

  it('lists and deletes a photo whose files are missing', async () => {
    const { device } = await launchWithPhotos(['a', 'b'])
    for (const path of Object.values(getPhotoPaths('b'))) device.fileByPath.delete(path)

    const app = await launchApp(device)
    expect(app.getPhotoIds()).toEqual(['b', 'a'])
    expect(await app.deletePhoto('b')).toBe(true)
    expect(app.getPhotoIds()).toEqual(['a'])
  })

  it.each([
    ['lost', undefined],
    ['corrupt', new Uint8Array(8_192).fill(7)],
  ])('rebuilds a %s index from the files', async (_name, fileBytes) => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const { device } = await launchWithPhotos(['a', 'b'], {}, { isLive: true })
    device.database = createTestDatabase(fileBytes)

    expect((await launchApp(device)).getPhotos()).toMatchObject([
      { id: 'b', isLive: true },
      { id: 'a', isLive: true },
    ])
  })

  it('rebuilds an index whose corruption first shows in a save, and stores that photo', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const app = await launchWithPhotos(['a'])
    const corruptionError = new Error('database disk image is malformed')
    vi.spyOn(app.device.database, 'runAsync').mockRejectedValueOnce(corruptionError)

    expect(await app.savePhoto(createCaptureRequest('b'))).toBe(true)
    expect((await launchApp(app.device)).getPhotoIds()).toEqual(['b', 'a'])
  })

  it('reports an unreadable index and loads it on a retry', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const { device } = await launchWithPhotos(['a'])
    vi.spyOn(device.database, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'))

    const app = await launchApp(device)
    expect(app.store.getState().status).toBe('failed')
    await app.loadNextPage()
    expect(app.store.getState()).toMatchObject({ status: 'ready', photos: [{ id: 'a' }] })
  })
})

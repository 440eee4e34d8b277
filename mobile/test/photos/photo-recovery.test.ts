import { afterEach, describe, expect, it, vi } from 'vitest'
import { MAX_RESUME_COUNT } from '@/lib/photos/finish-save'
import { getPhotoPaths } from '@/lib/photos/photo'
import { readImageSize } from '@/lib/stills/still-edit'
import { flushPromises } from '../support/flush-promises'
import {
  capturePhoto,
  createJpeg,
  createStill,
  launchWithPhotos,
  listAssetFileNames,
  readWidthAtUri,
  startSlowSave,
} from './photo-fixtures'
import { createApp, createTestDatabase, launchApp } from './test-device'

afterEach(() => vi.restoreAllMocks())

/** Yields one app for each write of `runCommand`, killed during that write. */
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
  it.each([1, 12, 120])(
    'saves and copies each delivered still of a burst once, with %i microtasks between deliveries',
    async (microtaskCount) => {
      const stillJpegs = await Promise.all([300, 301, 302].map((width) => createJpeg(width, 400)))
      let deliveredCount

      async function runBurst(app) {
        deliveredCount = 0
        const deliverers = []
        const outcomes = stillJpegs.map((_jpeg, index) => {
          const exposure = new Promise((resolve) => deliverers.push(resolve))
          // Runs just before the app's own continuation, so it counts what a running app received.
          void exposure.then(() => (deliveredCount += Number(!app.isKilled())))
          return capturePhoto(app, `photo-${index}`, { exposure, createdAt: new Date(index) })
        })
        for (const [index, jpegBytes] of stillJpegs.entries()) {
          for (let tickCount = 0; tickCount < microtaskCount; tickCount++) await null
          deliverers[index](createStill(app.device, { jpegBytes }))
        }
        await Promise.all(outcomes)
      }

      const deliveredCounts = new Set()
      const createPaidApp = () => launchWithPhotos([], { tier: 'premium' })
      for await (const { device, getPhotoIds } of killAtEachWrite(createPaidApp, runBurst)) {
        deliveredCounts.add(deliveredCount)
        const app = await launchApp(device)
        const photos = app.getPhotos().toReversed()

        expect(app.getPhotoIds()).toEqual(expect.arrayContaining(getPhotoIds()))
        for (let index = 0; index < deliveredCount; index++) {
          const { id, filterId, localUri, libraryAssetId } = photos[index]
          expect([id, filterId]).toEqual([`photo-${index}`, 'biscuit'])
          expect(readWidthAtUri(device, localUri)).toBe(300 + index)
          expect(readImageSize(device.assetById.get(libraryAssetId).jpegBytes).width).toBe(
            300 + index
          )
        }
        expect(listAssetFileNames(device).sort()).toEqual(photos.map(({ id }) => `${id}.jpg`))
        expect(device.fileByPath.size).toBe(photos.length + deliveredCount)
        // A photo whose still never arrived is reported, and nothing else is.
        expect(app.getToastText() === undefined).toBe(deliveredCount === stillJpegs.length)
      }
      expect([...deliveredCounts]).toEqual([0, 1, 2, 3])
    }
  )

  it('resumes a save with its framing and filter, whichever write of that launch is killed', async () => {
    let killCount = 0
    for (; ; killCount++) {
      const app = await launchWithPhotos([], { tier: 'premium' })
      const { device } = app
      await startSlowSave(app, 'a')
      device.remainingWriteCount = killCount
      const resumingApp = await launchApp(device)
      if (!resumingApp.isKilled()) {
        expect(resumingApp.stillRenderer.renderStill.mock.calls[0][0]).toMatchObject({
          metadata: { filterId: 'biscuit', utcOffsetMinutes: 330 },
          framing: { aspect: '3:4', lens: 'front', rotationDegrees: 270, stillRotationDegrees: 90 },
        })
        break
      }
      device.remainingWriteCount = Infinity
      expect((await launchApp(device)).getPhotos()).toMatchObject([{ id: 'a', width: 300 }])
      expect([device.fileByPath.size, device.assetById.size]).toEqual([2, 1])
    }
    expect(killCount).toBeGreaterThan(10)
  })

  it('stores a still unedited after MAX_RESUME_COUNT launches ended while rendering it', async () => {
    const app = await launchApp()
    await startSlowSave(app, 'a')
    for (let index = 0; index < MAX_RESUME_COUNT; index++) {
      const { stillRenderer } = await createApp(app.device)
      stillRenderer.renderStill.mockReturnValue(new Promise(() => {}))
      await flushPromises()
    }

    const lastApp = await launchApp(app.device)
    expect(lastApp.stillRenderer.renderStill).not.toHaveBeenCalled()
    expect(lastApp.getPhotos()).toMatchObject([{ state: 'complete', width: 300, filterId: null }])
    expect(lastApp.getToastText()).toContain('saved with no crop or filter')
  })

  it('completes a requested copy of several photos, with one asset each', async () => {
    expect.hasAssertions()
    const settings = { saveToLibraryEnabled: false }
    const killedApps = killAtEachWrite(
      () => launchWithPhotos(['a', 'b'], { tier: 'premium', settings }),
      (app) => app.copyToLibrary(['a', 'b'])
    )
    for await (const { device } of killedApps) {
      await launchApp(device)
      expect(listAssetFileNames(device).sort()).toEqual(['a.jpg', 'b.jpg'])
    }
  })

  it('completes a deletion', async () => {
    expect.hasAssertions()
    const killedApps = killAtEachWrite(
      () => launchWithPhotos(['a'], {}, { isLive: true }),
      (app) => app.deletePhotos(['a'])
    )
    for await (const { device } of killedApps) {
      expect((await launchApp(device)).getPhotoIds()).toEqual([])
      expect(device.fileByPath.size).toBe(0)
    }
  })
})

describe('after storage changes between launches', () => {
  it('opens photos from a moved documents directory', async () => {
    const { device } = await launchWithPhotos(['a'], {}, { isLive: true })
    device.documentsUri = 'file:///container-2/Documents'

    const [{ localUri, thumbnailUri, movieUri }] = (await launchApp(device)).getPhotos()
    for (const uri of [localUri, thumbnailUri, movieUri]) {
      expect(device.readUri(uri)).toBeDefined()
    }
  })

  it('lists a photo with a corrupt record and keeps its files', async () => {
    const { device } = await launchWithPhotos(['a', 'b', 'c'])
    await device.database.execAsync(`UPDATE photos SET state = '?', aspect = '?', lens = NULL,
      width = -1, scene_type = '?', created_at_ms = 9000000000000000000 WHERE id = 'b'`)

    const app = await launchApp(device)
    expect(app.getPhotoIds()).toEqual(['b', 'c', 'a'])
    expect(app.getPhotos()[0]).toMatchObject({ filterId: 'biscuit', createdAt: new Date(0) })
    expect(readWidthAtUri(device, app.getPhotos()[0].localUri)).toBe(300)
  })

  it('lists and deletes a photo whose files are missing', async () => {
    const { device } = await launchWithPhotos(['a', 'b'])
    for (const path of Object.values(getPhotoPaths('b'))) device.fileByPath.delete(path)

    const app = await launchApp(device)
    expect(app.getPhotoIds()).toEqual(['b', 'a'])
    expect(await app.deletePhotos(['b'])).toBe(true)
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

    expect(await capturePhoto(app, 'b')).toBe('saved')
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

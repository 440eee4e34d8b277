import { describe, expect, it, vi } from 'vitest'
import { ORIGINAL_DIRECTORY } from '@/lib/photos/photo'
import { flushPromises } from '../support/flush-promises'
import { capturePhoto, createDeviceWithFiles, createMetadata, STILL_JPEG } from './photo-fixtures'
import { launchApp } from './test-device'

describe('paging', () => {
  it('reads one page through an index and lists no originals at a launch with 10,000 photos', async () => {
    const { device } = await launchApp(createDeviceWithFiles(10_000))
    const querySpy = vi.spyOn(device.database, 'getAllAsync')
    const app = await launchApp(device)

    expect(app.store.getState().totalCount).toBe(10_000)
    expect(app.getPhotos()).toHaveLength(120)
    expect(app.services.photoFileStore.listFiles).not.toHaveBeenCalledWith(ORIGINAL_DIRECTORY)

    await app.loadNextPage()
    for (const [sql, parameters] of querySpy.mock.calls.filter(([sql]) => sql.includes('WHERE'))) {
      const plan = await device.database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)
      expect(JSON.stringify(plan)).not.toMatch(/"SCAN photos"|TEMP B-TREE/)
    }
  })

  it('lists each photo once when photos are added and deleted between pages', async () => {
    const app = await launchApp(createDeviceWithFiles(300))
    await capturePhoto(app, 'newest')
    await app.importPhoto(createMetadata('oldest', new Date(1)), STILL_JPEG)
    await app.deletePhotos(['photo-119'])
    await Promise.all([app.loadNextPage(), app.loadNextPage(), app.loadNextPage()])

    const seededIds = Array.from({ length: 300 }, (_, index) => `photo-${index}`)
    expect(app.getPhotoIds()).toEqual(['newest', ...seededIds.toSpliced(119, 1), 'oldest'])
    expect(app.store.getState().totalCount).toBe(301)
  })

  it('loads pages through a known id and none for an unknown id', async () => {
    const app = await launchApp(createDeviceWithFiles(1_000))

    await app.loadPagesThrough("' OR 1 = 1 --")
    expect(app.getPhotos()).toHaveLength(120)
    await app.loadPagesThrough('photo-300')
    expect(app.getPhotos()).toHaveLength(480)
  })
})

describe('while the phone is locked', () => {
  const launchLockedApp = (overrides = {}) =>
    launchApp(createDeviceWithFiles(2, { isLocked: true, ...overrides }))

  it('never lists, loads, shares, copies or deletes an earlier photo', async () => {
    const app = await launchLockedApp({ tier: 'elite', settings: { saveToLibraryEnabled: false } })
    const listedIds = new Set(app.getPhotoIds())
    app.store.subscribe(({ photos }) => photos.forEach(({ id }) => listedIds.add(id)))

    await capturePhoto(app, 'new')
    await app.importPhoto(createMetadata('imported', new Date(2_000_000)), STILL_JPEG)
    expect(app.store.getState().totalCount).toBe(1)
    await app.deletePhotos(['new'])
    await app.loadNextPage()
    await app.loadPagesThrough('photo-0')
    await app.sharePhoto('photo-0')
    await app.copyToLibrary(['photo-0'])
    await app.copyUncopiedPhotos()

    expect(await app.deletePhotos(['photo-0'])).toBe(false)
    expect([...listedIds]).toEqual(['new'])
    expect(app.services.shareService.sharePhoto).not.toHaveBeenCalled()
    expect(app.device.assetById.size).toBe(0)
  })

  it('lists everything after an unlock and nothing after the next lock', async () => {
    const app = await launchLockedApp()
    await capturePhoto(app, 'new')

    app.services.lockStateMonitor.setState({ isLocked: false })
    await flushPromises()
    expect(app.getPhotoIds()).toEqual(['new', 'photo-0', 'photo-1'])

    app.services.lockStateMonitor.setState({ isLocked: true })
    expect(app.store.getState()).toMatchObject({ photos: [], totalCount: 0, lastCapturedId: null })
  })

  it('discards a page that was being read when the phone locked', async () => {
    const app = await launchApp(createDeviceWithFiles(200))
    const { getAllAsync } = app.device.database
    app.device.database.getAllAsync = (sql, parameters) => {
      app.services.lockStateMonitor.setState({ isLocked: true })
      return getAllAsync(sql, parameters)
    }

    await app.loadNextPage()
    expect(app.getPhotos()).toEqual([])
  })

  it('hides the photos of one Lock Screen launch from the next', async () => {
    const app = await launchLockedApp()
    await capturePhoto(app, 'new')

    app.services.foregroundMonitor.setState({ isForeground: false })
    await flushPromises()
    expect(app.getPhotos()).toEqual([])
  })

  it.each([true, false])('shares only if the unlock is accepted (%s)', async (isUnlockAccepted) => {
    const app = await launchLockedApp({ isUnlockAccepted })
    await capturePhoto(app, 'new')
    await app.sharePhoto('new')

    expect(app.services.shareService.sharePhoto).toHaveBeenCalledTimes(Number(isUnlockAccepted))
  })
})

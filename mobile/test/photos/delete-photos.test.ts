import { describe, expect, it } from 'vitest'
import { describeDeletion } from '@/lib/photos/photo-text'
import { flushPromises } from '../support/flush-promises'
import {
  blockNextCall,
  capturePhoto,
  createDeviceWithFiles,
  launchWithPhotos,
  listAssetFileNames,
  startSlowSave,
} from './photo-fixtures'
import { launchApp } from './test-device'

const MIRRORING_DEVICE = { tier: 'premium', settings: { syncMode: 'mirrorDeletes' } }

describe('deletePhotos', () => {
  it.each([
    ['mirrorDeletes mode', {}, 0],
    ['mirrorDeletes mode after the plan has ended', { tier: 'free' }, 0],
    ['appOnly mode', { settings: { syncMode: 'appOnly' } }, 1],
    ['mirrorDeletes mode with permission denied', { permissionStatus: 'denied' }, 1],
  ])('follows %s', async (_name, deviceChanges, expectedAssetCount) => {
    const { device } = await launchWithPhotos(['a'], MIRRORING_DEVICE, { isLive: true })
    const app = await launchApp({ ...device, ...deviceChanges })

    expect(await app.deletePhotos(['a'])).toBe(true)
    expect(app.store.getState()).toMatchObject({ photos: [], totalCount: 0 })
    expect(device.fileByPath.size).toBe(0)
    expect(device.assetById.size).toBe(expectedAssetCount)
  })

  it('asks for one system confirmation, for the assets that still exist', async () => {
    const app = await launchWithPhotos(['a', 'b', 'c', 'd'], MIRRORING_DEVICE)
    const [firstAssetId, ...assetIds] = app.device.assetById.keys()
    app.device.assetById.delete(firstAssetId)

    expect(await app.deletePhotos(['a', 'b', 'c'])).toBe(true)
    expect(app.services.photoLibrary.deleteAssets.mock.calls).toEqual([[assetIds.slice(0, 2)]])
    expect([app.getPhotoIds(), listAssetFileNames(app.device)]).toEqual([['d'], ['d.jpg']])
    expect(app.getToastText()).toBeUndefined()
  })

  it.each([
    ['refuse', /^Nothing was deleted/],
    ['ignore', /^Photos didn’t delete a copy/],
  ])(
    'keeps both copies when deleteAnswer is %s, and clears the message on a retry',
    async (deleteAnswer, expectedText) => {
      const app = await launchWithPhotos(['a'], { ...MIRRORING_DEVICE, deleteAnswer })

      expect(await app.deletePhotos(['a'])).toBe(false)
      expect(app.getToastText()).toMatch(expectedText)
      expect([app.device.fileByPath.size, app.device.assetById.size]).toEqual([2, 1])

      app.device.deleteAnswer = 'accept'
      expect(await app.deletePhotos(['a'])).toBe(true)
      expect(app.getToastText()).toBeUndefined()
    }
  )

  it('deletes 1,000 photos, and counts overlapping calls once', async () => {
    const app = await launchApp(createDeviceWithFiles(1_001))
    await app.loadAllPages()
    const ids = app.getPhotoIds().slice(1)
    await Promise.all([app.deletePhotos(ids), app.deletePhotos(ids)])

    expect(app.store.getState()).toMatchObject({ photos: [{ id: 'photo-0' }], totalCount: 1 })
    expect(app.device.fileByPath.size).toBe(1)
  })
})

describe('describeDeletion', () => {
  it.each([
    [['present'], {}, /The copy in Photos stays/],
    [['present'], { isMirrored: true }, /both Smidge and Photos/],
    [['absent'], {}, /^It’s only in Smidge/],
    [['absent'], { wasCopied: true, isMirrored: true }, /this is the last copy/],
    [['unknown'], { wasCopied: true }, /may be the last copy/],
    [['present', 'absent', 'absent'], {}, /^2 of them are only in Smidge/],
    [['present', 'absent'], { isMirrored: true }, /^1 of them is only in Smidge.*from Photos too/],
  ])('describes %j with %j', (statuses, options, expectedText) => {
    expect(describeDeletion(statuses, options)).toMatch(expectedText)
  })
})

describe('deleting a photo during its save', () => {
  it.each([false, true])(
    'leaves no file and no asset (phone then locked: %s)',
    async (isLocked) => {
      const app = await launchWithPhotos([], { tier: 'premium' })
      const finishSave = await startSlowSave(app, 'a')
      const deletion = app.deletePhotos(['a'])
      app.services.lockStateMonitor.setState({ isLocked })

      expect(await deletion).toBe(true)
      expect(await finishSave()).toBe('skipped')
      expect((await launchApp(app.device)).getPhotoIds()).toEqual([])
      expect([app.device.fileByPath.size, app.device.assetById.size]).toEqual([0, 0])
    }
  )

  it('is not undone by the launch that resumes the save', async () => {
    const app = await launchWithPhotos([], { tier: 'premium' })
    await startSlowSave(app, 'a')
    await app.deletePhotos(['a'])

    expect((await launchApp(app.device)).getPhotoIds()).toEqual([])
    expect([app.device.fileByPath.size, app.device.assetById.size]).toEqual([0, 0])
  })

  it.each([
    ['accept', 0, undefined],
    ['refuse', 1, 'The photo you deleted had just reached Photos. That copy stays.'],
  ])(
    'withdraws an asset that was being added (deleteAnswer %s)',
    async (deleteAnswer, expectedAssetCount, expectedText) => {
      const app = await launchWithPhotos([], { tier: 'premium', deleteAnswer })
      const resumeCopy = blockNextCall(app.services.photoLibrary.addAsset)
      await capturePhoto(app, 'a').then(flushPromises)
      await app.deletePhotos(['a'])
      await resumeCopy()

      expect(app.device.assetById.size).toBe(expectedAssetCount)
      expect(app.getToastText()).toBe(expectedText)
    }
  )
})

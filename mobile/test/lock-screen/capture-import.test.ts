import { afterEach, describe, expect, it, vi } from 'vitest'
import { parseCaptureFileName, watchLockedCaptures } from '@/lib/lock-screen/capture-import'
import { addCaptureTime, replaceExif } from '@/lib/stills/exif'
import { readWidthAtUri, STILL_JPEG } from '../photos/photo-fixtures'
import { createTestDevice, launchApp } from '../photos/test-device'
import { flushPromises } from '../support/flush-promises'

const START_TIME_MS = Date.parse('2026-05-01T09:00:00Z')

afterEach(() => vi.restoreAllMocks())

describe('parseCaptureFileName', () => {
  it.each([
    ['4032x3024_1', '4:3'],
    ['4032x3024_4', '4:3'],
    ['4032x3024_5', '3:4'],
    ['4032x3024_6', '3:4'],
    ['3024x4032_2', '3:4'],
    ['3024x4032_8', '4:3'],
  ])('reads the upright aspect of %s as %s', (geometry, expectedAspect) => {
    expect(parseCaptureFileName(createFileName(0, geometry)).aspect).toBe(expectedAspect)
  })

  it.each(['', '.dat.nosync1A2B.c3D4e5', `${createFileName(0)}.sb-1a2b`])(
    'returns null for "%s"',
    (fileName) => expect(parseCaptureFileName(fileName)).toBeNull()
  )
})

describe('watchLockedCaptures', () => {
  it('stores each photo once, with its date and thumbnail, whichever write a kill interrupts', async () => {
    let killCount = 0
    for (; ; killCount++) {
      const device = createTestDevice()
      const sessions = createSessions([0, 1], [2])
      const app = await launchApp(device)
      device.remainingWriteCount = killCount
      startImport(app, sessions)
      if ((await Promise.race([app.killPromise, flushPromises()])) !== 'killed') break

      device.remainingWriteCount = Infinity
      const photos = (await launchAndImport(device, sessions)).getPhotos()
      expect(photos).toMatchObject(
        [2, 1, 0].map((index) => ({
          id: createId(index),
          createdAt: new Date(START_TIME_MS + index),
          lens: 'front',
          width: 300,
        }))
      )
      for (const { localUri, thumbnailUri } of photos) {
        expect(readWidthAtUri(device, localUri)).toBe(300)
        expect(device.readUri(thumbnailUri)).toBeDefined()
      }
      expect(sessions.size).toBe(0)
    }
    // A thumbnail, an original and an index row for each photo.
    expect(killCount).toBeGreaterThanOrEqual(9)
  })

  it('neither copies a photo again nor restores a deleted one after a failed invalidation', async () => {
    vi.spyOn(console, 'error').mockReturnValue()
    const sessions = createSessions([0, 1])
    const app = await launchApp(createTestDevice({ tier: 'premium' }))
    startImport(app, sessions).invalidateSession.mockRejectedValue(new Error('Interrupted'))
    await flushPromises()
    expect(app.getToastText()).toBe('Added 2 photos from your Lock Screen.')
    await app.deletePhotos([createId(0)])

    const nextApp = await launchAndImport(app.device, sessions)
    expect(nextApp.getPhotoIds()).toEqual([createId(1)])
    expect(nextApp.getToastText()).toBeUndefined()
    expect(app.device.assetById.size).toBe(2)
    expect(sessions.size).toBe(0)
  })

  it('keeps a session that did not fit on the disk, and retries in the next foreground', async () => {
    const sessions = createSessions([0, 1])
    const app = await launchAndImport(createTestDevice({ maxFileCount: 1 }), sessions)
    expect(app.getPhotoIds()).toEqual([])
    expect(app.getToastText()).toContain('storage is full')
    expect(sessions.size).toBe(1)

    app.device.maxFileCount = Infinity
    app.services.foregroundMonitor.setState({ isForeground: true })
    await flushPromises()
    expect(app.getPhotoIds()).toEqual([createId(1), createId(0)])
    expect(sessions.size).toBe(0)
  })

  it.each([
    [
      'has no image header',
      (_app, { readFile }) => readFile.mockResolvedValue(new Uint8Array(9)),
      0,
    ],
    ['cannot be read', (_app, { readFile }) => readFile.mockRejectedValue('I/O error'), 0],
    ['cannot be decoded', (app) => app.stillRenderer.renderStill.mockRejectedValue('Corrupt'), 1],
  ])('reports a file that %s once', async (_name, injectFault, expectedPhotoCount) => {
    vi.spyOn(console, 'error').mockReturnValue()
    const app = await launchApp()
    injectFault(app, startImport(app, createSessions([0])))
    await flushPromises()
    expect(app.getToastText()).toMatch(/^1 photo from your Lock Screen .*n’t/)
    expect(app.getPhotos()).toHaveLength(expectedPhotoCount)

    app.toastStore.dismissToast()
    app.services.foregroundMonitor.setState({ isForeground: true })
    await flushPromises()
    expect(app.getToastText()).toBeUndefined()
  })

  it('takes utcOffsetMinutes from the file’s EXIF', async () => {
    const app = await launchApp()
    const exif = addCaptureTime({}, { createdAt: new Date(), utcOffsetMinutes: -210 })
    startImport(app, createSessions([0])).readFile.mockResolvedValue(replaceExif(STILL_JPEG, exif))
    await flushPromises()
    expect(app.getPhotos()).toMatchObject([{ utcOffsetMinutes: -210 }])
  })

  it('imports the other sessions when one cannot be listed', async () => {
    vi.spyOn(console, 'error').mockReturnValue()
    const sessions = createSessions([0], [1])
    const app = await launchApp()
    startImport(app, sessions).listFileNames.mockRejectedValueOnce(new Error('Not readable'))
    await flushPromises()
    expect(app.getPhotoIds()).toEqual([createId(1)])
    expect([...sessions.keys()]).toEqual(['session-0'])
  })

  it('keeps a session that received a file during the import', async () => {
    const sessions = createSessions([0])
    const lockScreen = startImport(await launchApp(), sessions)
    lockScreen.readFile.mockImplementationOnce(async () => {
      sessions.get('session-0').push(createFileName(1))
      return STILL_JPEG
    })
    await flushPromises()
    expect(sessions.get('session-0')).toHaveLength(2)
  })

  it('imports a late session once, however many events announce it', async () => {
    const sessions = createSessions()
    const app = await launchApp()
    const lockScreen = startImport(app, sessions)
    await flushPromises()

    sessions.set('late-session', [createFileName(0), '.dat.nosync1A2B.c3D4e5'])
    const [[notifySessionsChange]] = lockScreen.subscribeToSessions.mock.calls
    notifySessionsChange()
    notifySessionsChange()
    await flushPromises()
    expect(app.getToastText()).toBe('Added 1 photo from your Lock Screen.')
    expect(lockScreen.readFile).toHaveBeenCalledOnce()
    expect(lockScreen.invalidateSession).toHaveBeenCalledExactlyOnceWith('late-session')
  })

  it('waits for the unlock', async () => {
    const sessions = createSessions([0])
    const app = await launchAndImport(createTestDevice({ isLocked: true }), sessions)
    expect(sessions.size).toBe(1)
    await app.services.lockStateMonitor.requestUnlock()
    await flushPromises()
    expect(app.getPhotoIds()).toEqual([createId(0)])
  })
})

async function launchAndImport(device, sessions) {
  const app = await launchApp(device)
  startImport(app, sessions)
  await flushPromises()
  return app
}

function startImport(app, sessions) {
  const lockScreen = {
    listSessionUris: async () => [...sessions.keys()],
    listFileNames: vi.fn(async (sessionUri) => [...sessions.get(sessionUri)]),
    readFile: vi.fn(async () => STILL_JPEG),
    invalidateSession: vi.fn(async (sessionUri) => void sessions.delete(sessionUri)),
    subscribeToSessions: vi.fn(),
  }
  watchLockedCaptures({ ...app, services: { ...app.services, lockScreen }, photoStorage: app })
  return lockScreen
}

function createSessions(...photoIndexesBySession) {
  return new Map(
    photoIndexesBySession.map((photoIndexes, sessionIndex) => [
      `session-${sessionIndex}`,
      photoIndexes.map((index) => createFileName(index)),
    ])
  )
}

function createFileName(index, geometry = '4032x3024_6') {
  return `${START_TIME_MS + index}_front_${geometry}_${createId(index).toUpperCase()}.jpg`
}

function createId(index) {
  return `e621e1f8-c36c-495a-93fc-0c247a3e6e5${index}`
}

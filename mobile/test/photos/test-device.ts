import initSqlJs from 'sql.js'
import { vi } from 'vitest'
import { createStore } from 'zustand'
import type { SqlDatabase } from '@/db/sql-database'
import { createToastStore } from '@/lib/notices/toast-store'
import { loadPermissions } from '@/lib/permissions/permissions'
import { createPhotoStorage } from '@/lib/photos/photo-storage'
import { settingsSchema } from '@/lib/settings/settings'
import { createUneditedPhoto } from '@/lib/stills/still-renderer'
import { flushPromises } from '../support/flush-promises'
import { createMemoryStorage } from '../support/memory-storage'

const { Database } = await initSqlJs()

/** An in-memory SQLite database behind expo-sqlite's interface. */
export function createTestDatabase(fileBytes?: Uint8Array): SqlDatabase {
  let database = new Database(fileBytes)
  return {
    deleteDatabase: async () => void (database = new Database()),
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters)
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]]))
      )
    },
  }
}

/** The state that outlives a launch, and the injected faults. */
export function createTestDevice(overrides = {}) {
  return {
    database: createTestDatabase(),
    fileByPath: new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>(),
    assetById: new Map<string, { fileName: string; jpegBytes: Uint8Array }>(),
    cacheBytesByUri: new Map<string, Uint8Array>(),
    storage: createMemoryStorage(),
    documentsUri: 'file:///container-1/Documents',
    tier: 'free',
    settings: {},
    permissionStatus: 'granted',
    permissionAnswer: 'granted',
    isLocked: false,
    isUnlockAccepted: true,
    /** `ignore` accepts the confirmation and deletes nothing. */
    deleteAnswer: 'accept',
    /** File and database writes fail while the device holds this many files. */
    maxFileCount: Infinity,
    /** The app is killed during the write or render that finds this at 0. */
    remainingWriteCount: Infinity,
    readUri(uri) {
      return this.fileByPath.get(uri.replace(`${this.documentsUri}/`, ''))?.bytes
    },
    ...overrides,
  }
}

export async function launchApp(device = createTestDevice()) {
  const app = await createApp(device)
  await flushPromises()
  return app
}

export async function createApp(device, toastStore = createToastStore()) {
  let isKilled = false
  let reportKill
  const killPromise = new Promise((resolve) => (reportKill = () => resolve('killed')))

  /** The write that is interrupted takes effect but does not return. No later one does either. */
  async function runWrite(write) {
    if (isKilled) return new Promise(reportKill)
    const result = write()
    isKilled = device.remainingWriteCount-- <= 0
    return isKilled ? new Promise(reportKill) : result
  }

  const lockStore = createStore(() => ({ isLocked: device.isLocked }))
  const services = {
    photoFileStore: createFileStore(device, runWrite),
    photoLibrary: createLibrary(device, runWrite),
    shareService: { sharePhoto: vi.fn(async () => {}) },
    foregroundMonitor: createStore(() => ({ isForeground: true })),
    lockStateMonitor: {
      ...lockStore,
      async requestUnlock() {
        lockStore.setState({ isLocked: !device.isUnlockAccepted })
        return device.isUnlockAccepted
      },
    },
    permissionService: {
      getStatus: async () => device.permissionStatus,
      requestPermission: vi.fn(async () => (device.permissionStatus = device.permissionAnswer)),
      openSystemSettings: vi.fn(),
    },
  }
  const dependencies = {
    services,
    toastStore,
    storage: device.storage,
    stillRenderer: { renderStill: vi.fn((request) => runWrite(() => renderStill(request))) },
    permissions: await loadPermissions(services),
    settingsStore: createStore(() => settingsSchema.parse(device.settings)),
    planStore: createStore(() => ({ tier: device.tier })),
    openDatabase: async () => ({
      deleteDatabase: device.database.deleteDatabase,
      getAllAsync: (sql, parameters) => device.database.getAllAsync(sql, parameters),
      execAsync: (sql) => runWrite(() => device.database.execAsync(sql)),
      runAsync: (sql, parameters) =>
        runWrite(() => {
          assertFreeSpace(device)
          return device.database.runAsync(sql, parameters)
        }),
    }),
  }
  const storage = createPhotoStorage(dependencies)

  return {
    ...dependencies,
    ...storage,
    device,
    isKilled: () => isKilled,
    killPromise,
    getPhotos: () => storage.store.getState().photos,
    getPhotoIds: () => storage.store.getState().photos.map((photo) => photo.id),
    getToastText: () => toastStore.getState().toast?.text,
  }
}

async function renderStill(request) {
  const { jpegBytes } = createUneditedPhoto(request)
  const { filterId } = request.metadata
  const pair = await request.renderLivePair?.({ jpegBytes })
  return { jpegBytes, thumbnailJpegBytes: Uint8Array.of(1), filterId, ...pair }
}

function assertFreeSpace(device) {
  if (device.fileByPath.size >= device.maxFileCount) throw new Error('No space left on device')
}

function createFileStore(device, runWrite) {
  const { fileByPath } = device
  return {
    openStore: async () => {},
    getFileUri: (path) => `${device.documentsUri}/${path}`,
    writeFile: (path, bytes) =>
      runWrite(() => {
        assertFreeSpace(device)
        fileByPath.set(path, { bytes, modifiedAtMs: Date.now() })
      }),
    moveFile: (sourceUri, path) =>
      runWrite(() => {
        fileByPath.set(path, {
          bytes: device.cacheBytesByUri.get(sourceUri),
          modifiedAtMs: Date.now(),
        })
        device.cacheBytesByUri.delete(sourceUri)
      }),
    readFile: async (path) => fileByPath.get(path).bytes,
    hasFile: async (path) => fileByPath.has(path),
    deleteFile: (path) => runWrite(() => void fileByPath.delete(path)),
    listFiles: vi.fn(async (directoryPath) =>
      [...fileByPath]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, { modifiedAtMs }]) => ({ name: path.split('/').at(-1), modifiedAtMs }))
    ),
    getAvailableBytes: () => (device.maxFileCount === Infinity ? Infinity : 0),
  }
}

function createLibrary(device, runWrite) {
  const { assetById } = device
  return {
    addAsset: vi.fn(({ imageUri }) =>
      runWrite(() => {
        const assetId = `ph://${crypto.randomUUID()}`
        const fileName = imageUri.split('/').at(-1)
        assetById.set(assetId, { fileName, jpegBytes: device.readUri(imageUri) })
        return assetId
      })
    ),
    hasAsset: async (assetId) => assetById.has(assetId),
    findAsset: async ({ fileName }) =>
      [...assetById].find(([, asset]) => asset.fileName === fileName)?.[0] ?? null,
    deleteAssets: vi.fn((assetIds) =>
      runWrite(() => {
        if (device.deleteAnswer === 'accept') assetIds.forEach((id) => assetById.delete(id))
        return device.deleteAnswer === 'refuse' ? 'refused' : 'accepted'
      })
    ),
  }
}

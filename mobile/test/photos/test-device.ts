import { vi } from 'vitest'
import { createStore } from 'zustand'
import { createToastStore } from '@/lib/notices/toast-store'
import { loadPermissions } from '@/lib/permissions/permissions'
import { createPhotoStorage } from '@/lib/photos/photo-storage'
import { settingsSchema } from '@/lib/settings/settings'
import { flushPromises } from '../support/flush-promises'
import { createTestDatabase } from './test-database'

/** The state that outlives a launch, and the injected faults. */
export function createTestDevice(overrides = {}) {
  return {
    database: createTestDatabase(),
    fileByPath: new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>(),
    assetById: new Map<string, { imageUri: string; movieUri: string | null }>(),
    documentsUri: 'file:///container-1/Documents',
    tier: 'free',
    settings: {},
    permissionStatus: 'granted',
    permissionAnswer: 'granted',
    isLocked: false,
    isUnlockAccepted: true,
    isLibraryDeletionAccepted: true,
    /** File and database writes fail while the device holds this many files. */
    maxFileCount: Infinity,
    /** The app is killed in place of the write that finds this at 0. */
    remainingWriteCount: Infinity,
    ...overrides,
  }
}

export async function launchApp(device = createTestDevice()) {
  let isKilled = false
  let reportKill
  const killPromise = new Promise((resolve) => (reportKill = () => resolve('killed')))

  /** After a kill no write takes effect or returns. */
  async function runWrite(write) {
    isKilled ||= device.remainingWriteCount-- <= 0
    return isKilled ? new Promise(reportKill) : write()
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
  const toastStore = createToastStore()
  const storage = createPhotoStorage({
    services,
    toastStore,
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
  })
  await flushPromises()

  return {
    ...storage,
    device,
    services,
    toastStore,
    killPromise,
    getPhotos: () => storage.store.getState().photos,
    getPhotoIds: () => storage.store.getState().photos.map((photo) => photo.id),
    getToastText: () => toastStore.getState().toast?.text,
  }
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
  return {
    addAsset: (uris) =>
      runWrite(() => {
        const assetId = `ph://${crypto.randomUUID()}`
        device.assetById.set(assetId, uris)
        return assetId
      }),
    deleteAsset: (assetId) =>
      runWrite(() => {
        if (!device.assetById.has(assetId)) return 'missing'
        if (!device.isLibraryDeletionAccepted) return 'refused'
        device.assetById.delete(assetId)
        return 'deleted'
      }),
  }
}

import pLimit from 'p-limit'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { PhotoStorage } from '@/lib/photos/photo-storage'
import { formatPhotoCount } from '@/lib/photos/photo-text'
import type { LockScreenService } from '@/lib/services/lock-screen'
import type { Services } from '@/lib/services/services'
import { parseCaptureFileName } from './capture-file-name'

interface ImportDependencies {
  services: Pick<Services, 'foregroundMonitor' | 'lockStateMonitor' | 'lockScreen'>
  photoStorage: Pick<PhotoStorage, 'savePhoto'>
  toastStore: ToastStore
}

/**
 * Moves the locked camera extension's photos into the app. An import can stop at any point: a
 * session is invalidated only after all its photos are stored, and a repeated save stores nothing.
 */
export function watchLockedCaptures(dependencies: ImportDependencies): void {
  const { foregroundMonitor, lockStateMonitor, lockScreen } = dependencies.services
  const runExclusive = pLimit(1)

  function scheduleImport(): void {
    if (!foregroundMonitor.getState().isForeground || lockStateMonitor.getState().isLocked) return
    runExclusive(importSessions, dependencies).catch(reportFailure)
  }

  scheduleImport()
  lockScreen.subscribeToSessions(scheduleImport)
  foregroundMonitor.subscribe(scheduleImport)
  lockStateMonitor.subscribe(scheduleImport)
}

async function importSessions({
  services: { lockScreen },
  photoStorage,
  toastStore,
}: ImportDependencies): Promise<void> {
  let importedCount = 0

  async function importFile(sessionUri: string, fileName: string): Promise<boolean> {
    const metadata = parseCaptureFileName(fileName)
    if (!metadata) return true
    let isNew = false
    const isStored = await photoStorage.savePhoto({
      metadata,
      loadFiles() {
        isNew = true
        return lockScreen.loadPhotoFiles(sessionUri, fileName)
      },
    })
    if (isStored && isNew) importedCount++
    return isStored
  }

  for (const sessionUri of await lockScreen.listSessionUris()) {
    await importSession(lockScreen, sessionUri, importFile).catch(reportFailure)
  }
  // A toast that is showing may report a failed save, which matters more.
  if (importedCount > 0 && toastStore.getState().toast?.tone !== 'error') {
    const text = `Added ${formatPhotoCount(importedCount)} from your Lock Screen.`
    toastStore.showToast({ tone: 'success', text })
  }
}

async function importSession(
  lockScreen: LockScreenService,
  sessionUri: string,
  importFile: (sessionUri: string, fileName: string) => Promise<boolean>
): Promise<void> {
  const importedFileNames = new Set<string>()
  // One at a time, because each decoded photo takes about 50 MB. Names sort by capture time.
  for (const fileName of (await lockScreen.listFileNames(sessionUri)).sort()) {
    if (await importFile(sessionUri, fileName)) importedFileNames.add(fileName)
  }
  // Listed again, so that a file which arrived during the import is not deleted.
  const fileNames = await lockScreen.listFileNames(sessionUri)
  if (fileNames.every((fileName) => importedFileNames.has(fileName))) {
    await lockScreen.invalidateSession(sessionUri)
  }
}

function reportFailure(error: unknown): void {
  console.error('Importing a locked capture session failed', error)
}

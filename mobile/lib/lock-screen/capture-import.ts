import pLimit from 'p-limit'
import type { PhotoMetadata } from '@/db/photo-record'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { PhotoStorage } from '@/lib/photos/photo-storage'
import { formatPhotoCount } from '@/lib/photos/photo-text'
import { describeWorstOutcome, isPhotoSaved, type SaveOutcome } from '@/lib/photos/save-outcome'
import type { LockScreenService } from '@/lib/services/device'
import type { Services } from '@/lib/services/services'
import { getExifUtcOffsetMinutes, getUtcOffsetMinutes, readExif } from '@/lib/stills/exif'
import { orientSize } from '@/lib/stills/still-edit'

// Written by `createFileName` in targets/locked-camera/CaptureFile.swift.
const FILE_NAME_PATTERN = /^(\d+)_(back|front)_(\d+)x(\d+)_([1-8])_([\dA-F-]{36})\.jpg$/i

interface ImportDependencies {
  services: Pick<
    Services,
    'foregroundMonitor' | 'lockStateMonitor' | 'lockScreen' | 'photoFileStore'
  >
  photoStorage: Pick<PhotoStorage, 'importPhoto'>
  toastStore: ToastStore
}

/**
 * Moves the locked camera extension's photos into the app. An import can stop at any point: a
 * session is invalidated only after all its photos are stored, and a repeated save stores nothing.
 */
export function watchLockedCaptures(dependencies: ImportDependencies): void {
  const { foregroundMonitor, lockStateMonitor, lockScreen } = dependencies.services
  const runExclusive = pLimit(1)
  // A failed file is retried at each return to the app, but reported once per launch.
  const failedFileNames = new Set<string>()

  function scheduleImport(): void {
    if (!foregroundMonitor.getState().isForeground || lockStateMonitor.getState().isLocked) return
    runExclusive(importSessions, dependencies, failedFileNames).catch(reportFailure)
  }

  scheduleImport()
  lockScreen.subscribeToSessions(scheduleImport)
  foregroundMonitor.subscribe(scheduleImport)
  lockStateMonitor.subscribe(scheduleImport)
}

async function importSessions(
  dependencies: ImportDependencies,
  failedFileNames: Set<string>
): Promise<void> {
  const { services, toastStore } = dependencies
  const outcomes: SaveOutcome[] = []

  async function importFile(sessionUri: string, fileName: string): Promise<boolean> {
    const outcome = await importCapture(dependencies, sessionUri, fileName)
    if (outcome !== 'failed' || !failedFileNames.has(fileName)) outcomes.push(outcome)
    if (outcome === 'failed') failedFileNames.add(fileName)
    return outcome !== 'failed'
  }

  for (const sessionUri of await services.lockScreen.listSessionUris()) {
    await importSession(services.lockScreen, sessionUri, importFile).catch(reportFailure)
  }
  const importedCount = outcomes.filter(isPhotoSaved).length
  const faultToast = describeWorstOutcome(outcomes, formatSubject, services.photoFileStore)
  if (faultToast) toastStore.showToast(faultToast)
  else if (importedCount > 0) {
    toastStore.showToast({ tone: 'success', text: `Added ${formatSubject(importedCount)}.` })
  }
}

function formatSubject(photoCount: number): string {
  return `${formatPhotoCount(photoCount)} from your Lock Screen`
}

async function importCapture(
  { services, photoStorage }: ImportDependencies,
  sessionUri: string,
  fileName: string
): Promise<SaveOutcome> {
  const metadata = parseCaptureFileName(fileName)
  if (!metadata) return 'skipped'
  const jpegBytes = await services.lockScreen.readFile(sessionUri, fileName).catch(reportFailure)
  if (!jpegBytes) return 'failed'
  // The phone can have changed its time zone since the capture.
  const utcOffsetMinutes =
    getExifUtcOffsetMinutes(readExif(jpegBytes)) ?? getUtcOffsetMinutes(metadata)
  return photoStorage.importPhoto({ ...metadata, utcOffsetMinutes }, jpegBytes)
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

/** Returns null for any other file, such as the temporary file of an interrupted write. */
export function parseCaptureFileName(fileName: string): PhotoMetadata | null {
  const match = FILE_NAME_PATTERN.exec(fileName)
  if (!match) return null

  const [, capturedAtMs, lens, storedWidth, storedHeight, exifOrientation, uuid] = match
  const storedSize = { width: Number(storedWidth), height: Number(storedHeight) }
  const { width, height } = orientSize(storedSize, Number(exifOrientation))
  return {
    id: uuid.toLowerCase(),
    createdAt: new Date(Number(capturedAtMs)),
    utcOffsetMinutes: null,
    aspect: width > height ? '4:3' : '3:4',
    lens: lens === 'front' ? 'front' : 'back',
    filterId: null,
    sceneType: null,
  }
}

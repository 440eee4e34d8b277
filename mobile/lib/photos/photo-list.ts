import { createStore, type StoreApi } from 'zustand'
import { countListedPhotos, selectPhoto, selectPhotoPage } from '@/db/photo-queries'
import type { PhotoRecord } from '@/db/photo-record'
import type { Services } from '@/lib/services/services'
import { isListed, resolvePhotoUris, type Photo } from './photo'
import type { RunWithRepository } from './repository-queue'

const MIN_PAGE_SIZE = 120
const MAX_PAGE_SIZE = 960

export interface PhotoListState {
  status: 'loading' | 'ready' | 'failed'
  /** The loaded pages of the visible photos, newest first. */
  photos: Photo[]
  totalCount: number
  /** Changes when a capture has been stored and can be shown. */
  lastCapturedId: string | null
}

/**
 * The only source of photos for screens and commands, so it alone enforces the lock: while the
 * phone is locked it reads nothing from the index and holds only the photos taken since.
 */
export interface PhotoList {
  store: StoreApi<PhotoListState>
  findPhoto(id: string): Photo | undefined
  /** Returns those of `ids` that are in the loaded pages, newest first. */
  filterVisibleIds(ids: string[]): string[]
  /** Loads the next page, if there is one. Also retries after a failure. */
  loadNextPage(): Promise<void>
  loadAllPages(): Promise<void>
  /** Loads pages until they include `id`, unless no visible photo has that id. */
  loadPagesThrough(id: string): Promise<void>
  insertPhoto(record: PhotoRecord, options: { isNewCapture: boolean }): void
  updatePhoto(record: PhotoRecord): void
  removePhotos(ids: string[]): void
}

export type PhotoListServices = Pick<
  Services,
  'photoFileStore' | 'lockStateMonitor' | 'foregroundMonitor'
>

export function createPhotoList(
  runWithRepository: RunWithRepository,
  { photoFileStore, lockStateMonitor, foregroundMonitor }: PhotoListServices
): PhotoList {
  const store = createStore<PhotoListState>(() => createEmptyState('loading'))
  // Replaced on each reset, so that a query that was started earlier can detect it.
  let visibility: { lockedAtMs: number | null }

  function resetList(): void {
    const { isLocked } = lockStateMonitor.getState()
    visibility = { lockedAtMs: isLocked ? Date.now() : null }
    store.setState(createEmptyState(isLocked ? 'ready' : 'loading'))
    void loadNextPage()
  }

  function hasNextPage(): boolean {
    const { status, photos, totalCount } = store.getState()
    return visibility.lockedAtMs === null && (status !== 'ready' || photos.length < totalCount)
  }

  function loadNextPage(): Promise<void> {
    return runWithRepository(async ({ database }) => {
      if (!hasNextPage()) return
      const queryVisibility = visibility
      const { photos } = store.getState()
      // Pages grow with the scroll depth, so that a long scroll waits for few of them.
      const pageSize = Math.min(MAX_PAGE_SIZE, Math.max(MIN_PAGE_SIZE, photos.length))
      const [records, totalCount] = await Promise.all([
        selectPhotoPage(database, photos.at(-1)?.id, pageSize),
        countListedPhotos(database),
      ])
      if (visibility !== queryVisibility) return
      const page = records.map((record) => resolvePhotoUris(record, photoFileStore))
      store.setState({ status: 'ready', photos: [...photos, ...page], totalCount })
    }).catch(reportFailure)
  }

  function reportFailure(error: unknown): void {
    console.error('Reading the photo index failed', error)
    if (visibility.lockedAtMs === null) store.setState({ status: 'failed' })
  }

  function findPhoto(id: string): Photo | undefined {
    return store.getState().photos.find((photo) => photo.id === id)
  }

  async function loadPagesUntil(isDone: () => boolean): Promise<void> {
    let loadedCount = -1
    while (!isDone() && store.getState().photos.length > loadedCount) {
      loadedCount = store.getState().photos.length
      await loadNextPage()
    }
  }

  resetList()
  lockStateMonitor.subscribe(({ isLocked }) => {
    if (isLocked !== (visibility.lockedAtMs !== null)) resetList()
  })
  // Resets a locked list, because the next launch from the Lock Screen may be another user's.
  foregroundMonitor.subscribe(({ isForeground }) => {
    if (!isForeground && visibility.lockedAtMs !== null) resetList()
  })

  return {
    store,
    findPhoto,
    filterVisibleIds(ids) {
      const idSet = new Set(ids)
      return store.getState().photos.flatMap(({ id }) => (idSet.has(id) ? id : []))
    },
    loadNextPage,
    loadAllPages: () => loadPagesUntil(() => !hasNextPage()),
    async loadPagesThrough(id) {
      const record = await runWithRepository(({ database }) => selectPhoto(database, id)).catch(
        reportFailure
      )
      if (record && isListed(record)) await loadPagesUntil(() => findPhoto(id) !== undefined)
    },
    insertPhoto(record, { isNewCapture }) {
      const { lockedAtMs } = visibility
      if (lockedAtMs !== null && record.createdAt.getTime() < lockedAtMs) return
      const { photos, totalCount, lastCapturedId } = store.getState()
      const newerPhotos = photos.filter((photo) => photo.createdAt > record.createdAt)
      const olderPhotos = photos.slice(newerPhotos.length)
      const isInLaterPage = olderPhotos.length === 0 && hasNextPage()
      const photo = resolvePhotoUris(record, photoFileStore)
      store.setState({
        photos: isInLaterPage ? photos : [...newerPhotos, photo, ...olderPhotos],
        totalCount: totalCount + 1,
        lastCapturedId: isNewCapture ? record.id : lastCapturedId,
      })
      if (store.getState().status === 'failed') void loadNextPage()
    },
    updatePhoto(record) {
      const updatedPhoto = resolvePhotoUris(record, photoFileStore)
      store.setState(({ photos }) => ({
        photos: photos.map((photo) => (photo.id === record.id ? updatedPhoto : photo)),
      }))
    },
    removePhotos(ids) {
      const idSet = new Set(ids)
      const { photos: previousPhotos, totalCount } = store.getState()
      const photos = previousPhotos.filter(({ id }) => !idSet.has(id))
      // The list can have been reset since `ids` were visible.
      const isLocked = visibility.lockedAtMs !== null
      const remainingCount = isLocked ? photos.length : Math.max(0, totalCount - ids.length)
      store.setState({ photos, totalCount: remainingCount })
      if (photos.length === 0) void loadNextPage()
    },
  }
}

function createEmptyState(status: PhotoListState['status']): PhotoListState {
  return { status, photos: [], totalCount: 0, lastCapturedId: null }
}

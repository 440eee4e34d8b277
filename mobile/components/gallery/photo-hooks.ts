import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useStore } from 'zustand'
import { usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePhotoList, usePlan } from '@/components/runtime/store-hooks'
import { getLibraryStatus, type LibraryStatus } from '@/lib/photos/library-assets'
import type { Photo } from '@/lib/photos/photo'
import type { PhotoActivity } from '@/lib/photos/photo-context'

/** These queries read the phone, and another app can change their result at any time. */
const DEVICE_QUERY_OPTIONS = { networkMode: 'always', gcTime: 0 } as const

export function usePhotoActivity<Value>(selector: (activity: PhotoActivity) => Value): Value {
  return useStore(useRuntime().photoStorage.activityStore, selector)
}

export function useIsSaving({ id, state }: Photo): boolean {
  return usePhotoActivity(({ savingIds }) => state === 'draft' && savingIds.includes(id))
}

/** One status for each of `photos`, or null while the library is being asked. */
export function useLibraryStatuses(photos: Photo[]): LibraryStatus[] | null {
  const runtime = useRuntime()
  const permissionStatus = usePermissionStatus('photoLibrary')
  const assetIds = photos.map((photo) => photo.libraryAssetId)
  const hasAssetIds = assetIds.some(Boolean)
  const { data, isFetching } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    enabled: hasAssetIds,
    queryKey: ['library-statuses', permissionStatus, assetIds],
    queryFn: () => Promise.all(assetIds.map((assetId) => getLibraryStatus(runtime, assetId))),
  })
  if (!hasAssetIds) return assetIds.map(() => 'absent')
  return isFetching || !data ? null : data
}

export function useUncopiedPhotoCount(): number {
  const { countUncopiedPhotos } = useRuntime().photoStorage
  const libraryRevision = usePhotoActivity((activity) => activity.libraryRevision)
  const queryKey = ['uncopied-photo-count', usePhotoList().totalCount, libraryRevision]
  return useQuery({ ...DEVICE_QUERY_OPTIONS, queryKey, queryFn: countUncopiedPhotos }).data ?? 0
}

interface LibrarySaving {
  isPlanRequired: boolean
  accessibleName: string
  /** Opens Plans instead while `isPlanRequired`. */
  saveToLibrary(photos: Photo[]): void
}

export function useLibrarySaving(): LibrarySaving {
  const { copyToLibrary } = useRuntime().photoStorage
  const isPlanRequired = usePlan().tier === 'free'
  return {
    isPlanRequired,
    accessibleName: isPlanRequired ? 'Save to Photos, needs a plan' : 'Save to Photos',
    saveToLibrary(photos) {
      if (isPlanRequired) router.navigate('/plans')
      else void copyToLibrary(photos.map((photo) => photo.id))
    },
  }
}

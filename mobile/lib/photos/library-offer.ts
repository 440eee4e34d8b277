import { z } from 'zod'
import { loadPersistedStore } from '@/lib/storage/persisted-store'
import { isAutomaticCopyEnabled } from './library-assets'
import type { PhotoDependencies } from './photo-context'
import { formatPhotoCount } from './photo-text'

export const LIBRARY_OFFER_TOAST_TAG = 'library-offer'

const offerSchema = z.object({ isOffered: z.boolean().catch(false) })

/** The photos that have never been copied to the system library. */
export interface UncopiedPhotos {
  /** Resolves to 0 while the phone is locked. */
  countUncopiedPhotos(): Promise<number>
  copyUncopiedPhotos(): Promise<void>
}

export function formatLibraryOffer(photoCount: number): { text: string; actionLabel: string } {
  const [verb, pronoun] = photoCount === 1 ? ['isn’t', 'it'] : ['aren’t', 'them']
  return {
    text: `${formatPhotoCount(photoCount)} ${verb} in Photos yet.`,
    actionLabel: `Save ${pronoun} now`,
  }
}

/**
 * Offers to copy the earlier photos, once each time that copying becomes possible. `isOffered` is
 * stored because that can happen between launches: iOS ends an app when its permissions change.
 */
export async function watchLibraryOffer(
  dependencies: PhotoDependencies,
  { countUncopiedPhotos, copyUncopiedPhotos }: UncopiedPhotos
): Promise<void> {
  const { storage, permissions, planStore, settingsStore, services, toastStore } = dependencies
  const offerStore = await loadPersistedStore(storage, 'library-offer', offerSchema)

  function isCopyingPossible(): boolean {
    const { photoLibrary } = permissions.store.getState()
    return isAutomaticCopyEnabled(dependencies) && photoLibrary !== 'denied'
  }

  async function updateOffer(): Promise<void> {
    const isPossible = isCopyingPossible()
    const { isLocked } = services.lockStateMonitor.getState()
    if (!isPossible || isLocked) toastStore.dismissToastByTag(LIBRARY_OFFER_TOAST_TAG)
    if (isLocked || offerStore.getState().isOffered === isPossible) return

    offerStore.setState({ isOffered: isPossible })
    const photoCount = await countUncopiedPhotos()
    if (photoCount === 0 || !isCopyingPossible()) return
    const { text, actionLabel } = formatLibraryOffer(photoCount)
    const action = { label: actionLabel, onPress: copyUncopiedPhotos }
    toastStore.showToast({ tag: LIBRARY_OFFER_TOAST_TAG, isPersistent: true, text, action })
  }

  for (const source of [planStore, settingsStore, permissions.store, services.lockStateMonitor]) {
    source.subscribe(() => void updateOffer())
  }
  await updateOffer()
}

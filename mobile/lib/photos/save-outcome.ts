import type { Toast } from '@/lib/notices/toast-store'
import type { PhotoFileStore } from '@/lib/services/photos'
import { isDiskFull } from './photo-writes'

/** The `tag` of each toast that asks the user to take the photo again. */
export const CAPTURE_FAILURE_TOAST_TAG = 'capture-failure'
export const DEFERRED_SAVE_TOAST_TAG = 'deferred-save'

/** Ordered from the best result to the worst. */
const SAVE_OUTCOMES = [
  /** The id was stored earlier, or the photo was deleted during its save. */
  'skipped',
  'saved',
  'saved_without_movie',
  'saved_without_filter',
  /** The still could not be processed, so the camera's file is the photo. */
  'saved_unedited',
  /** The still is stored, and a later attempt finishes the save. */
  'deferred',
  'draft_only',
  /** The file is not an image, so a retry cannot succeed. */
  'unreadable',
  'failed',
] as const

export type SaveOutcome = (typeof SAVE_OUTCOMES)[number]

export function isPhotoSaved(outcome: SaveOutcome): boolean {
  return outcome.startsWith('saved')
}

/** The message for a photo that the user has just taken, or null after a complete save. */
export function describeCapture(outcome: SaveOutcome, fileStore: PhotoFileStore): Toast | null {
  const toast = describeWorstOutcome([outcome], () => 'That photo', fileStore)
  if (toast?.tone !== 'error' || outcome === 'deferred') return toast
  const text = isDiskFull(fileStore) ? toast.text : `${toast.text} Please try again.`
  return { ...toast, text, tag: CAPTURE_FAILURE_TOAST_TAG }
}

/** `formatSubject` names the photos that have the worst of `outcomes`. */
export function describeWorstOutcome(
  outcomes: SaveOutcome[],
  formatSubject: (photoCount: number) => string,
  fileStore: PhotoFileStore
): Toast | null {
  const outcome = SAVE_OUTCOMES.findLast((candidate) => outcomes.includes(candidate))
  if (!outcome || outcome === 'skipped' || outcome === 'saved') return null

  const photoCount = outcomes.filter((candidate) => candidate === outcome).length
  const [was, is] = photoCount === 1 ? ['was', 'is'] : ['were', 'are']
  const predicate = {
    saved_without_movie: `${was} saved without motion.`,
    saved_without_filter: `${was} saved without the filter, which couldn’t be applied.`,
    saved_unedited: `couldn’t be processed and ${was} saved with no crop or filter.`,
    deferred: `${is} safe, but Smidge couldn’t finish saving yet.`,
    draft_only: `${was} only saved at a small size.`,
    unreadable: `${was} damaged and couldn’t be saved.`,
    failed: `${was}n’t saved.`,
  }[outcome]
  const text = `${formatSubject(photoCount)} ${predicate}`
  if (isPhotoSaved(outcome)) return { text }
  return {
    tone: 'error',
    text: isDiskFull(fileStore)
      ? `${text} Your phone’s storage is full. Free up some space.`
      : text,
    tag: outcome === 'deferred' ? DEFERRED_SAVE_TOAST_TAG : undefined,
  }
}

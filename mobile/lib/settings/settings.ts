import {
  aspectRatioSchema,
  captureModeSchema,
  TIMER_DURATIONS_SECONDS,
  type CaptureMode,
} from '@smidge/core/camera/camera-state'
import { z } from 'zod'
import type { StoreApi } from 'zustand'
import type { ToastStore } from '@/lib/notices/toast-store'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'

export const GRID_COLUMN_COUNTS = [1, 3, 5] as const
export const MIN_SPEECH_RATE = 0.5
export const MAX_SPEECH_RATE = 1.5

export const settingsSchema = z.object({
  syncMode: z.enum(['appOnly', 'mirrorDeletes']).catch('appOnly'),
  saveToLibraryEnabled: z.boolean().catch(true),
  gridColumns: z.literal(GRID_COLUMN_COUNTS).catch(3),
  voiceEnabled: z.boolean().catch(true),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).catch(1),
  /** The default, which Settings changes. */
  captureMode: captureModeSchema.catch('quality'),
  /** The mode that Camera's button selected. It lasts until the next launch. */
  captureModeOverride: captureModeSchema.nullable().catch(null),
  livePhotoEnabled: z.boolean().catch(false),
  timerSeconds: z.literal(TIMER_DURATIONS_SECONDS).catch(0),
  aspect: aspectRatioSchema.catch('3:4'),
})

export type Settings = z.infer<typeof settingsSchema>
export type SettingsStore = StoreApi<Settings>

export function selectCaptureMode({ captureMode, captureModeOverride }: Settings): CaptureMode {
  return captureModeOverride ?? captureMode
}

export function loadSettingsStore(
  storage: KeyValueStorage,
  toastStore: ToastStore
): Promise<SettingsStore> {
  const schema = settingsSchema.transform((settings): Settings => ({
    ...settings,
    captureModeOverride: null,
  }))
  return loadPersistedStore(storage, 'settings', schema, async (writeResult) => {
    if (await writeResult) return
    toastStore.showToast({
      tone: 'error',
      text: 'That setting wasn’t saved for next time. Check that your phone has free storage.',
    })
  })
}

import {
  aspectRatioSchema,
  captureModeSchema,
  TIMER_DURATIONS_SECONDS,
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
  captureMode: captureModeSchema.catch('quality'),
  livePhotoEnabled: z.boolean().catch(false),
  timerSeconds: z.literal(TIMER_DURATIONS_SECONDS).catch(0),
  aspect: aspectRatioSchema.catch('3:4'),
})

export type Settings = z.infer<typeof settingsSchema>
export type SettingsStore = StoreApi<Settings>

export function loadSettingsStore(
  storage: KeyValueStorage,
  toastStore: ToastStore
): Promise<SettingsStore> {
  return loadPersistedStore(storage, 'settings', settingsSchema, async (writeResult) => {
    if (await writeResult) return
    toastStore.showToast({
      tone: 'error',
      text: 'That setting wasn’t saved for next time. Check that your phone has free storage.',
    })
  })
}

import {
  aspectRatioSchema,
  captureModeSchema,
  TIMER_DURATIONS_SECONDS,
} from '@smidge/core/camera/capture-options'
import { z } from 'zod'
import type { StoreApi } from 'zustand'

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

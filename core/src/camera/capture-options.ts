import { z } from 'zod'

/** Width:height of the saved photo, in the order that the ratio button cycles through. */
export const ASPECT_RATIOS = ['3:4', '1:1', '4:3', '16:9'] as const
export const TIMER_DURATIONS_SECONDS = [0, 3, 5, 10] as const

export const aspectRatioSchema = z.enum(ASPECT_RATIOS)
export const captureModeSchema = z.enum(['quality', 'balanced'])

export type AspectRatio = z.infer<typeof aspectRatioSchema>
export type CaptureMode = z.infer<typeof captureModeSchema>

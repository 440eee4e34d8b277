import { z } from 'zod'
import { normalizedPointSchema } from '../geometry/types'

export const lensSchema = z.enum(['back', 'front'])

/** A lens without a control reports equal minimum and maximum values for it. */
const cameraCapabilitiesSchema = z.object({
  minZoomFactor: z.number().positive(),
  maxZoomFactor: z.number().positive(),
  maxOpticalZoomFactor: z.number().positive(),
  minExposureBiasEv: z.number(),
  maxExposureBiasEv: z.number(),
  supportsFocusPoint: z.boolean(),
  supportsMeteringPoint: z.boolean(),
})

/** Frames from the front lens are mirrored, as its preview is. */
export const cameraStateSchema = z.object({
  lens: lensSchema,
  zoomFactor: z.number().positive(),
  exposureBiasEv: z.number(),
  /** The tapped focus and metering point in frame space; null while both are automatic. */
  focusPoint: normalizedPointSchema.nullable(),
  capabilities: cameraCapabilitiesSchema,
})

export type Lens = z.infer<typeof lensSchema>
export type CameraCapabilities = z.infer<typeof cameraCapabilitiesSchema>
export type CameraState = z.infer<typeof cameraStateSchema>

/** Assumed for a frame that arrives without camera state. */
export const DEFAULT_CAMERA_STATE: CameraState = {
  lens: 'back',
  zoomFactor: 1,
  exposureBiasEv: 0,
  focusPoint: null,
  capabilities: {
    minZoomFactor: 1,
    maxZoomFactor: 8,
    maxOpticalZoomFactor: 1,
    minExposureBiasEv: -2,
    maxExposureBiasEv: 2,
    supportsFocusPoint: true,
    supportsMeteringPoint: true,
  },
}

/** Width:height of the saved photo, in the order that the ratio button cycles through. */
export const ASPECT_RATIOS = ['3:4', '1:1', '4:3', '16:9'] as const
export const TIMER_DURATIONS_SECONDS = [0, 3, 5, 10] as const

export const aspectRatioSchema = z.enum(ASPECT_RATIOS)
export const captureModeSchema = z.enum(['quality', 'balanced'])

export type AspectRatio = z.infer<typeof aspectRatioSchema>
export type CaptureMode = z.infer<typeof captureModeSchema>

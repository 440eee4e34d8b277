import { z } from 'zod'
import { normalizedPointSchema } from '../geometry/types'

export const lensSchema = z.enum(['back', 'front'])

/** A lens without a control reports equal minimum and maximum values for it. */
export const cameraCapabilitiesSchema = z.object({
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

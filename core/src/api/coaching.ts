import { z } from 'zod'
import { coachTipSchema } from '../coaching/cue'
import { END_REASONS } from '../coaching/limits'
import { sceneAnalysisSchema, sceneTypeSchema } from '../coaching/scene-analysis'
import { entitlementSchema } from '../entitlement/entitlement'

/** The frame route's optional query parameter, whose value is a `CameraState` as JSON. */
export const CAMERA_STATE_QUERY_PARAMETER = 'camera'

const sessionStateSchema = z.enum(['active', 'ended', 'failed'])
const endReasonSchema = z.enum(END_REASONS)

export const startSessionRequestSchema = z.object({ id: z.uuid().optional() })
export const startSessionResponseSchema = z.object({
  id: z.uuid(),
  expiresAt: z.iso.datetime(),
  entitlement: entitlementSchema,
})

export const frameResponseSchema = z.object({
  tip: coachTipSchema,
  sceneType: sceneTypeSchema,
  sceneAnalysis: sceneAnalysisSchema,
})

export const endSessionRequestSchema = z.object({
  endReason: endReasonSchema.optional(),
  receivedTipCount: z.int().nonnegative().optional(),
})
export const endSessionResponseSchema = z.object({
  state: sessionStateSchema,
  isRefunded: z.boolean(),
  entitlement: entitlementSchema,
})

export type SessionState = z.infer<typeof sessionStateSchema>
export type EndReason = z.infer<typeof endReasonSchema>
export type StartSessionResponse = z.infer<typeof startSessionResponseSchema>
export type FrameResponse = z.infer<typeof frameResponseSchema>
export type EndSessionRequest = z.infer<typeof endSessionRequestSchema>
export type EndSessionResponse = z.infer<typeof endSessionResponseSchema>

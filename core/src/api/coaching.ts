import { z } from 'zod'
import { coachTipSchema, cueIdSchema } from '../coaching/cue'
import { END_REASONS } from '../coaching/limits'
import {
  sceneAnalysisSchema,
  sceneTypeSchema,
  subjectLabelSchema,
  subjectSchema,
} from '../coaching/scene-analysis'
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

const receivedSubjectSchema = subjectSchema.extend({ label: z.string() }).transform((subject) => {
  const { data: label } = subjectLabelSchema.safeParse(subject.label)
  return { ...subject, label: label ?? 'object', isLabelUnknown: !label }
})

/** `frameResponseSchema` as the app reads it. A newer server can send values that the app lacks. */
export const frameReplySchema = z
  .object({
    tip: z.object({ text: z.string().min(1), cueId: cueIdSchema.nullable().catch(null) }),
    sceneAnalysis: sceneAnalysisSchema.extend({
      sceneType: sceneTypeSchema.catch('other'),
      subject: receivedSubjectSchema.nullable(),
      candidateSubjects: z.array(receivedSubjectSchema),
    }),
  })
  .transform((reply) => ({
    ...reply,
    hasUnknownLabel: reply.sceneAnalysis.subject?.isLabelUnknown,
  }))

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

import { z } from 'zod'
import { normalizedRectSchema } from '../geometry/types'

export const SCENE_TYPES = [
  'person',
  'landscape',
  'pet',
  'food',
  'night',
  'document',
  'other',
] as const
export const sceneTypeSchema = z.enum(SCENE_TYPES)

/** `pet` is a cat or dog whose species is uncertain; `group` is two or more people. */
export const subjectLabelSchema = z.enum([
  'person',
  'group',
  'dog',
  'cat',
  'pet',
  'food',
  'document',
  'object',
])

export const subjectSchema = z.object({
  label: subjectLabelSchema,
  /** Everything that belongs in the photo: all members of a group, or all pets. */
  box: normalizedRectSchema,
  /** The part that must be sharp and that the user is asked to tap: a face, or one animal. */
  focusBox: normalizedRectSchema,
  confidence: z.number(),
})

export const faceSchema = z.object({ box: normalizedRectSchema, confidence: z.number() })

/** Model output for one frame. Boxes are in frame space. */
export const sceneAnalysisSchema = z.object({
  sceneType: sceneTypeSchema,
  sceneConfidence: z.number(),
  /** Null when the scene has no distinct subject or the frame is too degraded to recognise one. */
  subject: subjectSchema.nullable(),
  /** Individual detections, from which a tap on the preview selects another subject. */
  candidateSubjects: z.array(subjectSchema),
  faces: z.array(faceSchema),
})

export type SceneType = z.infer<typeof sceneTypeSchema>
export type SubjectLabel = z.infer<typeof subjectLabelSchema>
export type Subject = z.infer<typeof subjectSchema>
export type Face = z.infer<typeof faceSchema>
export type SceneAnalysis = z.infer<typeof sceneAnalysisSchema>

import { z } from 'zod'
import { normalizedPointSchema, normalizedRectSchema } from '../geometry/types'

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

/**
 * `group` is two or more people. `pet` is a companion animal that is not certainly a dog or a cat,
 * `animal` is any other animal, and `object` is anything else, or a subject of uncertain kind.
 */
export const subjectLabelSchema = z.enum([
  'person',
  'group',
  'dog',
  'cat',
  'pet',
  'animal',
  'food',
  'document',
  'object',
])

export const subjectSchema = z.object({
  label: subjectLabelSchema,
  /** Everything that belongs in the photo: all members of a group, or all pets. */
  box: normalizedRectSchema,
  /** What must be sharp: the main member's face, else its head, else its whole box. */
  focusBox: normalizedRectSchema,
  confidence: z.number(),
  /** The people, animals or dishes in `box`. Absent means 1. */
  memberCount: z.number().optional(),
})

/** All angles are 0 for an upright head that faces the camera. Directions are the frame's. */
const headAnglesSchema = z.object({
  /** Positive when the nose points to the frame's left: the subject's right unless mirrored. */
  yawDegrees: z.number(),
  /** Positive when the chin is raised. */
  pitchDegrees: z.number(),
  /** Positive when the head leans clockwise. */
  rollDegrees: z.number(),
})

const faceSchema = z.object({
  box: normalizedRectSchema,
  confidence: z.number(),
  /** Null when the face is too small to measure, and after the third face of a group. */
  headAngles: headAnglesSchema.nullable(),
})

/** The COCO keypoints. Left and right are anatomical for the person as the frame shows them. */
export const KEYPOINT_NAMES = [
  'nose',
  'leftEye',
  'rightEye',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const

/** Below this confidence a keypoint is occluded or outside the frame, and its position is noise. */
export const MIN_KEYPOINT_CONFIDENCE = 0.3

const keypointSchema = normalizedPointSchema.extend({ confidence: z.number() })
const bodyKeypointsSchema = z.record(z.enum(KEYPOINT_NAMES), keypointSchema)

const horizonSchema = z.object({
  /** Measured in pixel space. Positive when the line is rotated clockwise: its right end is lower. */
  angleDegrees: z.number(),
  /** Where the line crosses the frame's vertical center line, as a fraction from the top. */
  centerY: z.number(),
  /** The fraction of the frame's width that supports the line. */
  confidence: z.number(),
})

/** Model output for one frame. Boxes are in frame space. */
export const sceneAnalysisSchema = z.object({
  sceneType: sceneTypeSchema,
  /** 0, with the scene type `other`, when the frame is too degraded to recognize. */
  sceneConfidence: z.number(),
  /** The probability that the backdrop is a landscape, whoever is in front of it. */
  sceneryScore: z.number().optional(),
  /** Null when the scene has no distinct subject or the frame is too degraded to recognize one. */
  subject: subjectSchema.nullable(),
  /** Individual detections, from which a tap on the preview selects another subject. */
  candidateSubjects: z.array(subjectSchema),
  /** The faces of the people in `subject`, the main person's first. */
  faces: z.array(faceSchema),
  /** Null unless the subject is one person. */
  bodyKeypoints: bodyKeypointsSchema.nullable(),
  /** Null unless the scene is a landscape or night view with a straight horizon. */
  horizon: horizonSchema.nullable(),
})

export type SceneType = z.infer<typeof sceneTypeSchema>
export type SubjectLabel = z.infer<typeof subjectLabelSchema>
export type Subject = z.infer<typeof subjectSchema>
export type HeadAngles = z.infer<typeof headAnglesSchema>
export type KeypointName = (typeof KEYPOINT_NAMES)[number]
export type Keypoint = z.infer<typeof keypointSchema>
export type BodyKeypoints = z.infer<typeof bodyKeypointsSchema>
export type Horizon = z.infer<typeof horizonSchema>
export type Face = z.infer<typeof faceSchema>
export type SceneAnalysis = z.infer<typeof sceneAnalysisSchema>

export function isWideSceneType(sceneType: SceneType | null): boolean {
  return sceneType === 'landscape' || sceneType === 'night'
}

export function isPetLabel(label: SubjectLabel): boolean {
  return label === 'dog' || label === 'cat' || label === 'pet'
}

export function isAnimalLabel(label: SubjectLabel): boolean {
  return label === 'animal' || isPetLabel(label)
}

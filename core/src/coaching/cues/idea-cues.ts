import type { SceneType } from '../scene-analysis'
import type { CueDetailTable, CuePolicyTable } from './cue-policy'

const HEAD_CUE = { family: 'pose', requiredInput: 'head_angles' } as const
const HEAD_ANGLE_CUE = { ...HEAD_CUE, errorScale: { minChange: 8, maxNearError: 15 } } as const

export const IDEA_CUES = {
  pose_turn_left: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_turn_right' },
  pose_turn_right: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_turn_left' },
  pose_chin_up: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_chin_down' },
  pose_chin_down: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_chin_up' },
  pose_look_at_camera: HEAD_CUE,
  pose_turn_shoulders: HEAD_CUE,
  pose_close_gaps: { family: 'pose', requiredInput: 'group' },
  pose_eye_level: { family: 'angle', errorScale: { minChange: 8, maxNearError: 15 } },
  style_person: { family: 'style' },
  style_landscape: { family: 'style' },
  style_pet: { family: 'style' },
  style_food: { family: 'style' },
  style_night: { family: 'style' },
  style_document: { family: 'style' },
  style_other: { family: 'style' },
  no_subject: { family: 'verdict' },
  capture_ready: { family: 'verdict' },
} as const satisfies CuePolicyTable

const EDGE_IDEAS = ['intrusion_left', 'intrusion_right'] as const
const SUBJECT_IDEAS = [
  'amber_cast',
  'busy_background',
  ...EDGE_IDEAS,
  'tall_subject',
  'wide_subject',
  'centered_subject',
] as const

/**
 * By priority; each has a precondition in `IDEA_CONDITIONS`. Those that need the motion sensor are
 * last, so that the device selects the same idea as the server, whose text takes precedence.
 */
export const SCENE_IDEAS = {
  person: ['half_shadowed_face', 'heads_apart', ...SUBJECT_IDEAS, 'low_phone', 'high_phone'],
  landscape: ['plain_sky', 'centered_horizon', 'empty_foreground', 'wide_view', 'gray_view'],
  pet: SUBJECT_IDEAS,
  food: ['amber_cast', ...EDGE_IDEAS, 'tall_subject', 'wide_subject', 'oblique_phone'],
  night: ['dark_top', 'dark_bottom', 'centered_horizon', 'wide_view', 'handheld_in_dark'],
  document: ['page_shadow', 'amber_cast', 'tall_subject', 'oblique_phone'],
  other: [...SUBJECT_IDEAS, 'high_phone'],
} as const satisfies Record<SceneType, readonly string[]>

/** These claim nothing about the picture, and are given only on request. */
const GENERAL_IDEAS = [
  'prompt_smile',
  'count_aloud',
  'attract_attention',
  'check_legibility',
  'vary_height',
  'vary_position',
  'check_edges',
  'shoot_several',
] as const

/** Each has a precondition in `PRAISE_CONDITIONS`. The most specific is first. */
export const PRAISES = [
  'heads_close',
  'dark_backdrop',
  'clean_background',
  'light_backdrop',
  'even_face_light',
  'facing_camera',
  'even_page_light',
  'page_contrast',
  'level_horizon',
  'blue_colors',
  'green_colors',
  'warm_colors',
  'rich_colors',
  'night_contrast',
  'overhead',
  'close_view',
  'balanced',
  'detailed_view',
  'tonal_range',
  'well_lit',
  'all_checks',
] as const

export const IDEA_DETAILS = {
  idea: [...new Set(Object.values(SCENE_IDEAS).flat()), ...GENERAL_IDEAS],
  praise: PRAISES,
} as const satisfies CueDetailTable

export type MeasuredIdea = (typeof SCENE_IDEAS)[SceneType][number]
export type GeneralIdea = (typeof GENERAL_IDEAS)[number]
export type Idea = MeasuredIdea | GeneralIdea
export type Praise = (typeof PRAISES)[number]

/** Puts the values that are absent from `history` first, in their order, and the latest one last. */
export function sortByLeastRecentUse<Value>(
  values: readonly Value[],
  history: readonly unknown[]
): Value[] {
  return [...values].sort(
    (first, second) => history.lastIndexOf(first) - history.lastIndexOf(second)
  )
}

import type { FrameMargins } from '../../geometry/types'
import type { SceneType } from '../scene-analysis'

/** Distances are fractions of the frame. The lines of the preview's grid are 1/6 from its centre. */
export interface FramingTarget {
  maxRollDegrees: number
  /** Largest distance of the subject's centre from the frame's that is left alone. */
  maxOffset: number
  /** The distance to which a misplaced subject is guided, if it fits there. */
  targetOffset: number
  /** A cut at an edge is a fault when more than this is free at the opposite edge. */
  maxFreeSpace: FrameMargins
}

const GRID_OFFSET = 1 / 6
const CENTERED_TARGET: FramingTarget = {
  maxRollDegrees: 3,
  maxOffset: 0.23,
  targetOffset: 0.04,
  maxFreeSpace: { left: 0.26, top: 0.26, right: 0.26, bottom: 0.32 },
}
const GRID_TARGET: FramingTarget = {
  maxRollDegrees: 3,
  maxOffset: 0.24,
  targetOffset: GRID_OFFSET,
  maxFreeSpace: { left: 0.26, top: 0.22, right: 0.26, bottom: 0.32 },
}

/** In a landscape or a night view the offsets apply to the horizon. */
export const FRAMING_TARGETS: Record<SceneType, FramingTarget> = {
  person: { ...GRID_TARGET, maxFreeSpace: { left: 0.18, top: 0.2, right: 0.18, bottom: 0.24 } },
  pet: GRID_TARGET,
  landscape: { ...GRID_TARGET, maxRollDegrees: 2.5, maxOffset: 0.35 },
  night: { ...GRID_TARGET, maxOffset: 0.42 },
  food: { ...CENTERED_TARGET, maxRollDegrees: 5 },
  document: {
    ...CENTERED_TARGET,
    maxOffset: GRID_OFFSET,
    targetOffset: 0,
    maxFreeSpace: { left: 0.2, top: 0.2, right: 0.2, bottom: 0.2 },
  },
  other: { ...CENTERED_TARGET, maxOffset: 0.25 },
}

export function getFramingTarget(sceneType: SceneType | null): FramingTarget {
  return FRAMING_TARGETS[sceneType ?? 'other']
}

/** A figure in a wide view is part of the view, at any size and position. */
export function isWideView(sceneType: SceneType | null): boolean {
  return sceneType === 'landscape' || sceneType === 'night'
}

import type { SceneAnalysis, SceneType } from '../../scene-analysis'

const DECISIVE_CONFIDENCE_GAIN = 0.25

export interface SceneTypeFilter {
  sceneType: SceneType
  confidence: number
  /** The previous reply's scene type, if it disagreed with `sceneType`. */
  pendingSceneType: SceneType | null
}

/**
 * The scene type changes on two agreeing replies, or on a more confident one: far more confident,
 * unless the previous reply disagreed too.
 */
export function filterSceneType(
  filter: SceneTypeFilter | null,
  { sceneType, sceneConfidence }: SceneAnalysis
): SceneTypeFilter {
  const isAccepted =
    filter === null ||
    sceneType === filter.sceneType ||
    sceneType === filter.pendingSceneType ||
    sceneConfidence > filter.confidence + (filter.pendingSceneType ? 0 : DECISIVE_CONFIDENCE_GAIN)
  return isAccepted
    ? { sceneType, confidence: sceneConfidence, pendingSceneType: null }
    : { ...filter, pendingSceneType: sceneType }
}

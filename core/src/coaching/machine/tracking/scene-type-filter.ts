import type { SceneAnalysis, SceneType } from '../../scene-analysis'

const REQUIRED_EVIDENCE = {
  change: { replyCount: 2, confidenceGain: 0.25 },
  /** A return to the scene type that was just replaced, so that two cannot alternate. */
  reversal: { replyCount: 3, confidenceGain: 0.5 },
  /** A reply with a `sceneConfidence` of 0, as for a blurred or blank frame. */
  unrecognized: { replyCount: 5, confidenceGain: Infinity },
}

export interface SceneTypeFilter {
  sceneType: SceneType
  confidence: number
  replacedSceneType: SceneType | null
  /** The previous reply's scene type, if it disagreed with `sceneType`. */
  pendingSceneType: SceneType | null
  /** Consecutive replies that named `pendingSceneType`. */
  pendingCount: number
}

/** The scene type changes on consecutive agreeing replies, or on one that is far more confident. */
export function filterSceneType(
  filter: SceneTypeFilter | null,
  { sceneType, sceneConfidence: confidence }: SceneAnalysis
): SceneTypeFilter {
  const accepted = { sceneType, confidence, pendingSceneType: null, pendingCount: 0 }
  if (filter === null) return { ...accepted, replacedSceneType: null }
  if (sceneType === filter.sceneType) return { ...filter, ...accepted }

  const isReversal = sceneType === filter.replacedSceneType
  const changeType = confidence === 0 ? 'unrecognized' : isReversal ? 'reversal' : 'change'
  const { replyCount, confidenceGain } = REQUIRED_EVIDENCE[changeType]
  const pendingCount = sceneType === filter.pendingSceneType ? filter.pendingCount + 1 : 1
  // From the second disagreeing reply, a higher `confidence` suffices, except for a reversal.
  const minGain = filter.pendingSceneType && !isReversal ? 0 : confidenceGain
  return pendingCount >= replyCount || confidence > filter.confidence + minGain
    ? { ...accepted, replacedSceneType: filter.sceneType }
    : { ...filter, pendingSceneType: sceneType, pendingCount }
}

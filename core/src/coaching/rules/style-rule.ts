import type { Cue } from '../cue'
import { SCENE_IDEAS, sortByLeastRecentUse, type GeneralIdea } from '../cues/idea-cues'
import { isPetLabel } from '../scene-analysis'
import { listSubjectFaces } from './body-geometry'
import type { CueContext } from './cue-context'
import { IDEA_CONDITIONS } from './idea-conditions'

/** An idea is not volunteered again within this many entries of `tipHistory`: about two sessions. */
const REPEAT_INTERVAL = 4
/** The `sceneConfidence` that a measured idea requires when there is no subject. */
const MIN_SCENE_CONFIDENCE = 0.55

/** Raises at most one idea, and none when no precondition is met and the user has not asked. */
export function evaluateStyleCues(context: CueContext): Cue[] {
  const { sceneType, sceneAnalysis, tipHistory = [], isTipRequested } = context
  if (sceneAnalysis?.sceneType !== sceneType) return []
  if (sceneAnalysis.sceneConfidence <= (context.subject ? 0 : MIN_SCENE_CONFIDENCE)) return []
  const id = `style_${sceneType}` as const
  const history = tipHistory.map((cue) => (cue.id === id ? cue.idea : undefined))
  const recentIdeas = history.slice(-REPEAT_INTERVAL)
  const measuredIdea = sortByLeastRecentUse(SCENE_IDEAS[sceneType], history).find(
    (idea) => (isTipRequested || !recentIdeas.includes(idea)) && IDEA_CONDITIONS[idea](context)
  )
  const generalIdeas = isTipRequested ? listGeneralIdeas(context) : []
  const idea = sortByLeastRecentUse([measuredIdea, ...generalIdeas], history).find(Boolean)
  return idea ? [{ id, idea, errorMagnitude: 0, correction: null }] : []
}

function listGeneralIdeas(context: CueContext): GeneralIdea[] {
  const label = context.subject?.label ?? 'object'
  if (label === 'document') return ['check_legibility', 'check_edges']
  if (isPetLabel(label)) return ['attract_attention', 'shoot_several', 'check_edges']
  if (listSubjectFaces(context).length > 0) return ['count_aloud', 'prompt_smile', 'shoot_several']
  return ['vary_position', 'check_edges', 'vary_height']
}

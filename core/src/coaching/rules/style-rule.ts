import type { Cue } from '../cue'
import type { CueContext } from './cue-context'

/** Every recognised scene has advice, whether or not it has a fault. */
export function evaluateStyleCues({ sceneType, sceneAnalysis }: CueContext): Cue[] {
  if (sceneAnalysis?.sceneType !== sceneType || sceneAnalysis.sceneConfidence === 0) return []
  return [{ id: `style_${sceneType}`, errorMagnitude: 0, correction: null }]
}

import { expandRect, getRectArea, intersectRects } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import type { CueContext } from './cue-context'

/** As a fraction of the frame. */
const MAX_COMPANION_DISTANCE = 0.05

/** The boxes of the people beside a pet, who belong in its picture. */
export function listCompanionBoxes({ subject, sceneAnalysis }: CueContext): NormalizedRect[] {
  if (!subject || sceneAnalysis?.sceneType !== 'pet') return []
  const vicinity = expandRect(subject.box, MAX_COMPANION_DISTANCE)
  return sceneAnalysis.candidateSubjects
    .filter(
      ({ label, box }) => label === 'person' && getRectArea(intersectRects(box, vicinity)) > 0
    )
    .map(({ box }) => box)
}

import type { Lens } from '../../camera/camera-state'
import type { Correction, CueDetails, CueId, CuePhase, FaultCueId } from '../cue'
import type { SceneType, SubjectLabel } from '../scene-analysis'

/** One wording function for each cue of a family. */
export type TipTable = {
  [Id in CueId]?: (context: TipContext) => Id extends FaultCueId ? FaultWording : CueWording
}

export interface TipScene {
  subjectLabel: SubjectLabel | null
  /** People or pets in the subject; absent means 1. */
  memberCount?: number
  sceneType: SceneType | null
  lens: Lens
}

export interface TipContext extends TipScene, CueDetails {
  /** The control named by the cue's correction. */
  control: Correction['control'] | null
}

/** A phase without a phrase gets the default in `selectPhrase`. */
export interface CuePhrases extends Partial<Record<CuePhase, string>> {
  instruction: string
}

export interface CueWording extends CuePhrases {
  /** Overrides each phrase that names a gesture, which a screen reader would intercept. */
  screenReader?: Partial<CuePhrases>
}

export interface FaultWording extends CueWording {
  /** One or two words that complete "Still …", as in "Still dark and blurry." */
  faultName: string
}

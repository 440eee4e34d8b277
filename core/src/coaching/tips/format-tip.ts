import {
  CUE_POLICIES,
  type CoachTip,
  type Cue,
  type CueId,
  type CuePhase,
  type FaultCue,
  type TipKind,
} from '../cue'
import type { CueFamily } from '../cues/cue-policy'
import { COMPOSITION_TIPS } from './composition-tips'
import { EXPOSURE_TIPS } from './exposure-tips'
import { FOCUS_TIPS } from './focus-tips'
import { POSE_TIPS } from './pose-tips'
import { STATUS_LABELS, UNRESOLVED_SUFFIX } from './status-texts'
import { STYLE_TIPS } from './style-tips'
import type { CuePhrases, CueWording, TipContext, TipScene, TipTable } from './types'
import { VERDICT_TIPS } from './verdict-tips'
import { ZOOM_TIPS } from './zoom-tips'

export const CUE_WORDINGS: Required<TipTable> = {
  ...EXPOSURE_TIPS,
  ...FOCUS_TIPS,
  ...ZOOM_TIPS,
  ...COMPOSITION_TIPS,
  ...POSE_TIPS,
  ...STYLE_TIPS,
  ...VERDICT_TIPS,
}

/** `label` heads the banner, and `kind` classifies the tip in the HTTP API. */
const FAMILY_HEADINGS: Record<CueFamily, { label: string; kind: TipKind }> = {
  lens: { label: 'Lens', kind: 'control' },
  brightness: { label: 'Brightness', kind: 'exposure' },
  steadiness: { label: 'Steady', kind: 'control' },
  focus: { label: 'Focus', kind: 'control' },
  zoom: { label: 'Zoom', kind: 'control' },
  level: { label: 'Level', kind: 'composition' },
  framing: { label: 'Framing', kind: 'composition' },
  pose: { label: 'Pose', kind: 'pose' },
  angle: { label: 'Angle', kind: 'pose' },
  background: { label: 'Background', kind: 'exposure' },
  style: { label: 'Idea', kind: 'composition' },
  verdict: { label: STATUS_LABELS.default, kind: 'composition' },
}

interface TipOptions {
  phase?: CuePhase
  isScreenReaderEnabled?: boolean
}

export function formatTip(cueId: CueId, context: TipContext, options: TipOptions = {}): CoachTip {
  const { kind } = FAMILY_HEADINGS[CUE_POLICIES[cueId].family]
  return { kind, cueId, text: selectPhrase(CUE_WORDINGS[cueId](context), options) }
}

export function createTipContext(cue: Cue, scene: TipScene): TipContext {
  return { ...cue, ...scene, control: cue.correction?.control ?? null }
}

export function getCueLabel(cueId: CueId): string {
  return FAMILY_HEADINGS[CUE_POLICIES[cueId].family].label
}

/** Names each distinct fault, as in "Still dark and blurry. Shoot if you need to." */
export function formatRemainingFaults(faults: readonly FaultCue[], scene: TipScene): string {
  const wordings = faults.map((cue) => CUE_WORDINGS[cue.id](createTipContext(cue, scene)))
  const names = [...new Set(wordings.map(({ faultName }) => faultName))]
  // Hermes has no Intl.ListFormat.
  const nameList = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')
  return `Still ${nameList}. ${UNRESOLVED_SUFFIX}`
}

export function selectPhrase(
  { screenReader, ...standardPhrases }: CueWording,
  { phase = 'instruction', isScreenReaderEnabled = false }: TipOptions
): string {
  const ownPhrases = { ...standardPhrases, ...(isScreenReaderEnabled && screenReader) }
  const phrases: CuePhrases = {
    chained: `That’s it. ${ownPhrases.instruction}`,
    retargeting: isScreenReaderEnabled
      ? 'Still blurry. Aim at your subject and use Fix it.'
      : 'Still blurry. Tap right on what you want sharp.',
    continuing: 'Keep going.',
    improving: 'A smidge more.',
    finishing: 'Almost there. A smidge more.',
    confirmation: 'That’s it.',
    ineffective: 'That didn’t change it.',
    ...ownPhrases,
  }
  return phrases[phase] ?? phrases.instruction
}

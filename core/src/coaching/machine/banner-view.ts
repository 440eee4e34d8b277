import { type Correction, type Cue, type CueId, type CuePhase, type FramingGuide } from '../cue'
import { ADVISORY_WORDINGS } from '../tips/exposure-tips'
import { formatRemainingFaults, formatTip, getCueLabel, selectPhrase } from '../tips/format-tip'
import { NOTICE_TEXTS, WAITING_TEXT, WEAK_CONNECTION_TEXT } from '../tips/status-texts'
import type { CoachState } from './coach-state'
import type { CueStep, VerdictStep } from './guidance/guidance-state'
import { selectIsConnectionWeak, selectTipContext } from './selectors'
import { CONFIRMATION_DISPLAY_MS } from './timing'

/** `advisory` is an exposure check outside a session; `notice` reports a failure or an end. */
export type BannerPhase =
  'waiting' | 'active' | 'improving' | 'overshot' | 'resolved' | 'ready' | 'advisory' | 'notice'

export interface BannerView {
  label: string
  text: string
  cueId: CueId | null
  phase: BannerPhase
  /** The preview draws it, and Fix it applies it. */
  correction: Correction | null
  /** The preview draws it. It stays beside a verdict whose caveat is about composition. */
  guide: FramingGuide | null
  isDismissible: boolean
  warningText: string | null
}

const WAITING_VIEW: BannerView = {
  label: 'Coach',
  text: WAITING_TEXT,
  cueId: null,
  phase: 'waiting',
  correction: null,
  guide: null,
  isDismissible: false,
  warningText: null,
}

const PHASE_BY_PHRASE_KEY: Record<CueStep['phraseKey'], BannerPhase> = {
  instruction: 'active',
  chained: 'active',
  rewording: 'active',
  wrongDirection: 'active',
  improving: 'improving',
  continuing: 'improving',
  finishing: 'improving',
  overshot: 'overshot',
}

/** Returns a new object on each call, or null when there is no banner. */
export function selectBannerView(state: CoachState): BannerView | null {
  if (state.session.status === 'idle') return getIdleView(state)
  const warningText = selectIsConnectionWeak(state) ? WEAK_CONNECTION_TEXT : null
  return { ...getStepView(state), warningText }
}

function getIdleView({ notice, advisory, device }: CoachState): BannerView | null {
  if (notice) {
    return { ...WAITING_VIEW, text: NOTICE_TEXTS[notice.id], phase: 'notice', isDismissible: true }
  }
  const { cueId, dismissedCueId } = advisory
  if (cueId === null || cueId === dismissedCueId) return null
  const text = selectPhrase(ADVISORY_WORDINGS[cueId], device.preferences)
  return { ...createCueView(cueId, 'advisory', text), isDismissible: true }
}

function getStepView(state: CoachState): BannerView {
  const { step } = state.guidance
  switch (step.type) {
    case 'waiting':
      return WAITING_VIEW
    case 'cue': {
      const { cue, phraseKey } = step
      const fixedText =
        phraseKey === 'instruction' || phraseKey === 'chained' ? step.instructionText : null
      const text = fixedText ?? formatCue(state, cue, phraseKey)
      const view = createCueView(cue.id, PHASE_BY_PHRASE_KEY[phraseKey], text)
      return {
        ...view,
        ...getConfirmationHeader(state, step),
        correction: cue.correction,
        guide: cue.guide ?? null,
      }
    }
    case 'resolved':
      return createCueView(step.cue.id, 'resolved', formatCue(state, step.cue, step.phraseKey))
    case 'verdict':
      return getVerdictView(state, step)
  }
}

function getConfirmationHeader(
  { timeMs }: CoachState,
  { confirmedCue, phraseKey, startedAtMs }: CueStep
): Pick<BannerView, 'label' | 'phase'> | null {
  const isShown = phraseKey === 'chained' && timeMs - startedAtMs < CONFIRMATION_DISPLAY_MS
  return confirmedCue && isShown ? { label: getCueLabel(confirmedCue.id), phase: 'resolved' } : null
}

function getVerdictView(state: CoachState, step: VerdictStep): BannerView {
  const { cueId, caveatCue, serverText } = step
  const text = caveatCue
    ? formatRemainingFaults([{ cueId: caveatCue.id, context: selectTipContext(state, caveatCue) }])
    : (serverText ?? formatTip(cueId, selectTipContext(state, null)).text)
  const view = createCueView(cueId, cueId === 'capture_ready' ? 'ready' : 'active', text)
  const raised = state.guidance.raisedCues.find(({ cue }) => cue.id === caveatCue?.id)
  return { ...view, guide: raised?.cue.guide ?? null }
}

function createCueView(cueId: CueId, phase: BannerPhase, text: string): BannerView {
  return {
    ...WAITING_VIEW,
    label: phase === 'ready' ? 'Ready' : getCueLabel(cueId),
    text,
    cueId,
    phase,
  }
}

export function formatCue(state: CoachState, cue: Cue, phraseKey: CuePhase): string {
  const { isScreenReaderEnabled } = state.device.preferences
  return formatTip(cue.id, selectTipContext(state, cue), {
    phase: phraseKey,
    isScreenReaderEnabled,
  }).text
}

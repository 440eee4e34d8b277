import {
  isFaultCue,
  isSameFamily,
  type Correction,
  type Cue,
  type CueId,
  type CuePhase,
  type FramingGuide,
} from '../cue'
import { EXPOSURE_WARNING_WORDINGS } from '../tips/exposure-tips'
import {
  createTipContext,
  formatRemainingFaults,
  formatTip,
  getCueLabel,
  selectPhrase,
} from '../tips/format-tip'
import {
  NOTICE_TEXTS,
  STATUS_LABELS,
  UNMEASURED_TEXTS,
  WAITING_TEXT,
  WEAK_CONNECTION_TEXT,
} from '../tips/status-texts'
import type { TipScene } from '../tips/types'
import type { CoachState } from '../machine/coach-state'
import { isAdjusting } from '../machine/guidance/cue-progress'
import type { CueStage, Verdict } from '../machine/guidance/guidance-state'
import { CONFIRMATION_DISPLAY_MS, FOLLOW_UP_WINDOW_MS } from '../machine/guidance/timing'
import { isRepeatedVerdict } from '../machine/guidance/verdict-stage'
import { selectIsConnectionWeak, selectSceneType } from '../machine/selectors'

/** Time without progress after which a movement of the phone or the subject is over. */
const MOVEMENT_END_DELAY_MS = 350

export type BannerPhase =
  | 'waiting'
  | 'active'
  | 'improving'
  | 'overshot'
  | 'resolved'
  /** The green check: focus, brightness and framing are all measured and right. */
  | 'ready'
  /** A fault or a doubt remains, and the coach has no instruction for it. */
  | 'unresolved'
  /** An exposure check outside a session. */
  | 'warning'
  | 'notice'

export interface BannerView {
  label: string
  text: string
  cueId: CueId | null
  phase: BannerPhase
  /** The preview draws it, and Fix it applies it. */
  correction: Correction | null
  guide: FramingGuide | null
  isDismissible: boolean
  /** An optional change, shown below a verdict. */
  noteText: string | null
  warningText: string | null
}

const WAITING_VIEW: BannerView = {
  label: STATUS_LABELS.default,
  text: WAITING_TEXT,
  cueId: null,
  phase: 'waiting',
  correction: null,
  guide: null,
  isDismissible: false,
  noteText: null,
  warningText: null,
}

const BANNER_PHASES: Record<CuePhase, BannerPhase> = {
  instruction: 'active',
  chained: 'active',
  rewording: 'active',
  retargeting: 'active',
  wrongDirection: 'active',
  improving: 'improving',
  continuing: 'improving',
  finishing: 'improving',
  overshot: 'overshot',
  confirmation: 'resolved',
  ineffective: 'unresolved',
}

/** Returns a new object on each call, or null when there is no banner. */
export function selectBannerView(state: CoachState): BannerView | null {
  if (state.session.status === 'idle') return getIdleView(state)
  const warningText = selectIsConnectionWeak(state) ? WEAK_CONNECTION_TEXT : null
  return { ...getStageView(state), warningText }
}

/** The texts that are worth hearing now, in order. The caller speaks each once when it can. */
export function selectSpokenTips(state: CoachState): string[] {
  const view = selectBannerView(state)
  const { isScreenReaderEnabled } = state.device
  if (!view || state.session.status !== 'active') {
    return view?.phase === 'warning' && isScreenReaderEnabled ? [view.text] : []
  }
  return [
    isScreenReaderEnabled ? view.warningText : null,
    getRecentOutcomeText(state),
    ...(isStageSpoken(state) ? [view.text, view.noteText] : []),
  ].filter((text) => text !== null)
}

function getIdleView({ notice, idleExposureWarning, device }: CoachState): BannerView | null {
  if (notice) {
    return { ...WAITING_VIEW, text: NOTICE_TEXTS[notice.id], phase: 'notice', isDismissible: true }
  }
  const { cueId, dismissedCueId } = idleExposureWarning ?? {}
  if (!cueId || cueId === dismissedCueId) return null
  const text = selectPhrase(EXPOSURE_WARNING_WORDINGS[cueId], device)
  return { ...createCueView(cueId, 'warning', text), isDismissible: true }
}

function getStageView(state: CoachState): BannerView {
  const { stage } = state.guidance
  switch (stage.type) {
    case 'waiting':
      return WAITING_VIEW
    case 'cue':
      return getCueView(state, stage)
    case 'outcome': {
      const { cue, phase } = stage
      return createCueView(cue.id, BANNER_PHASES[phase], formatCue(state, cue, phase))
    }
    case 'verdict': {
      const noteText = stage.note && formatCue(state, stage.note.cue)
      return { ...getVerdictView(state, stage.verdict), noteText }
    }
  }
}

function getCueView(state: CoachState, stage: CueStage): BannerView {
  const { cue, phase, initial, confirmedCue, startedAtMs } = stage
  // Formats `initial.cue`, because a changed detail would cause the instruction to be spoken again.
  const text =
    (phase === 'instruction' && initial.serverText) || formatCue(state, initial.cue, phase)
  const isConfirming = phase === 'chained' && state.timeMs - startedAtMs < CONFIRMATION_DISPLAY_MS
  return {
    ...createCueView(cue.id, BANNER_PHASES[phase], text),
    ...(isConfirming && confirmedCue && { label: getCueLabel(confirmedCue.id), phase: 'resolved' }),
    // A screen reader intercepts taps, which leaves Fix it as the only way to focus.
    correction:
      phase !== 'retargeting' || state.device.isScreenReaderEnabled ? cue.correction : null,
    guide: cue.guide ?? null,
  }
}

function getVerdictView(state: CoachState, verdict: Verdict): BannerView {
  const unresolvedView = {
    ...WAITING_VIEW,
    label: STATUS_LABELS.unresolved,
    phase: 'unresolved',
  } as const
  switch (verdict.type) {
    case 'ready':
    case 'no_subject': {
      const context = createTipContext(verdict.cue, getTipScene(state, verdict.subject))
      const text = verdict.serverText ?? formatTip(verdict.cue.id, context).text
      const view = createCueView(verdict.cue.id, 'active', text)
      return verdict.type === 'ready'
        ? { ...view, label: STATUS_LABELS.ready, phase: 'ready' }
        : view
    }
    case 'faulty':
      return { ...unresolvedView, text: formatRemainingFaults(verdict.faults, getTipScene(state)) }
    case 'unmeasured':
      return { ...unresolvedView, text: UNMEASURED_TEXTS[verdict.aspect] }
    case 'unknown_cue':
      return { ...WAITING_VIEW, phase: 'active', text: verdict.text }
  }
}

function createCueView(cueId: CueId, phase: BannerPhase, text: string): BannerView {
  return { ...WAITING_VIEW, label: getCueLabel(cueId), text, cueId, phase }
}

/** The text of `lastOutcome`, whose stage can end while its instruction is still being spoken. */
function getRecentOutcomeText(state: CoachState): string | null {
  const { lastOutcome: outcome, raisedCues } = state.guidance
  if (!outcome || state.timeMs - outcome.startedAtMs >= FOLLOW_UP_WINDOW_MS) return null
  const isContradicted =
    outcome.phase === 'confirmation' &&
    raisedCues.some(({ cue }) => isSameFamily(cue, outcome.cue) && isFaultCue(cue))
  return isContradicted ? null : formatCue(state, outcome.cue, outcome.phase)
}

function isStageSpoken({ guidance, device, timeMs }: CoachState): boolean {
  const { stage } = guidance
  switch (stage.type) {
    case 'waiting':
      return stage.isRequested === true
    case 'cue': {
      // "A smidge more", started during a gesture, would still be audible past the target.
      const isMoving =
        isAdjusting({ ...device, timeMs }) || timeMs - stage.progress.atMs < MOVEMENT_END_DELAY_MS
      return stage.clearedAtMs === null && !(BANNER_PHASES[stage.phase] === 'improving' && isMoving)
    }
    case 'outcome':
      return false
    case 'verdict':
      return stage.contradictedAtMs === null && !isRepeatedVerdict(stage)
  }
}

function formatCue(state: CoachState, cue: Cue, phase?: CuePhase): string {
  const { isScreenReaderEnabled } = state.device
  const context = createTipContext(cue, getTipScene(state))
  return formatTip(cue.id, context, { phase, isScreenReaderEnabled }).text
}

function getTipScene(
  state: CoachState,
  subject = state.scene.subjectTrack?.subject ?? null
): TipScene {
  return {
    subjectLabel: subject?.label ?? null,
    memberCount: subject?.memberCount,
    sceneType: selectSceneType(state),
    lens: state.device.cameraState.lens,
  }
}

import { estimateSpeechDurationMs, getSpeechTimeoutMs } from '../../voice/speech-duration'
import { CUE_POLICIES, type CuePhase } from '../cue'
import { WEAK_CONNECTION_TEXT, type NoticeId } from '../tips/status-texts'
import { selectBannerView } from './banner-view'
import type { CoachEffect } from './coach-effect'
import type { CoachEvent, CoachPreferences } from './coach-event'
import {
  INITIAL_COACH_STATE,
  type CoachState,
  type CoachTransition,
  type SpeechChannel,
  type SpeechState,
} from './coach-state'
import { isAdjustmentSettled } from './guidance/control-progress'
import type { CueStep } from './guidance/guidance-state'
import { listActionableCues } from './guidance/raised-cues'
import { selectIsConnectionWeak } from './selectors'
import { MOVEMENT_SETTLE_MS } from './timing'

const CONFIRMATION_EXPIRY_MS = 1_500
/** These answer a request. The others report a session's end, after which the voice is silent. */
const SPOKEN_NOTICE_IDS: readonly NoticeId[] = ['offline', 'start_rejected', 'no_session']

/**
 * Speaks the banner's text once the last utterance has finished, if it differs from that one.
 * There is no queue, so a tip that became obsolete while it waited is never spoken.
 */
export function reduceSpeech(state: CoachState, event: CoachEvent): CoachTransition {
  const effects: CoachEffect[] = []
  const channel = getSpeechChannel(state.device.preferences)
  let { utterance } = state.speech
  if (event.type === 'speech_finished' && event.utteranceId === utterance?.id) utterance = null
  if (utterance && (state.timeMs >= utterance.deadlineMs || utterance.channel !== channel)) {
    if (utterance.channel === 'voice') effects.push({ type: 'stop_speech' })
    utterance = null
  }

  const speech = { ...state.speech, utterance, pendingConfirmation: getPendingConfirmation(state) }
  const text = utterance ? null : (speech.pendingConfirmation?.text ?? getSpeakableText(state))
  if (!channel || text === null || text === speech.lastText) {
    return { state: { ...state, speech }, effects }
  }

  const id = speech.lastUtteranceId + 1
  const deadlineMs = state.timeMs + getTimeoutMs(text, channel, state.device.preferences)
  effects.push(
    channel === 'voice'
      ? { type: 'speak_text', utteranceId: id, text }
      : { type: 'announce_text', text }
  )
  const nextSpeech: SpeechState = {
    utterance: { id, channel, deadlineMs },
    lastUtteranceId: id,
    lastText: text,
    hasAnnouncedWarning: speech.hasAnnouncedWarning || text === WEAK_CONNECTION_TEXT,
    pendingConfirmation: null,
  }
  return { state: { ...state, speech: nextSpeech }, effects }
}

export function cancelSpeech(state: CoachState): CoachTransition {
  const speech = { ...INITIAL_COACH_STATE.speech, lastUtteranceId: state.speech.lastUtteranceId }
  const isSpeaking = state.speech.utterance?.channel === 'voice'
  return { state: { ...state, speech }, effects: isSpeaking ? [{ type: 'stop_speech' }] : [] }
}

function getSpeechChannel(preferences: CoachPreferences): SpeechChannel | null {
  if (preferences.isScreenReaderEnabled) return 'screen_reader'
  return preferences.isVoiceEnabled ? 'voice' : null
}

/** An announcement never reports its end, so its estimated duration stands in for the callback. */
function getTimeoutMs(text: string, channel: SpeechChannel, preferences: CoachPreferences): number {
  return channel === 'screen_reader'
    ? estimateSpeechDurationMs(text, 1)
    : getSpeechTimeoutMs(text, preferences.speechRate)
}

/** A quick user corrects a fault while its instruction is being spoken, and must still hear so. */
function getPendingConfirmation(state: CoachState): SpeechState['pendingConfirmation'] {
  const { step } = state.guidance
  if (state.session.status !== 'active' || step.type === 'waiting') return null
  const text = step.type === 'resolved' ? selectBannerView(state)?.text : undefined
  const confirmation =
    step.type === 'resolved' && text
      ? { cueId: step.cue.id, text, expiresAtMs: state.timeMs + CONFIRMATION_EXPIRY_MS }
      : state.speech.pendingConfirmation
  if (!confirmation || state.timeMs >= confirmation.expiresAtMs) return null

  const { family } = CUE_POLICIES[confirmation.cueId]
  const isContradicted = listActionableCues(state).some(
    ({ cue }) => CUE_POLICIES[cue.id].family === family
  )
  return isContradicted || confirmation.text === state.speech.lastText ? null : confirmation
}

function getSpeakableText(state: CoachState): string | null {
  const isWarningDue = selectIsConnectionWeak(state) && !state.speech.hasAnnouncedWarning
  if (isWarningDue && state.device.preferences.isScreenReaderEnabled) return WEAK_CONNECTION_TEXT
  return isBannerSpeakable(state) ? (selectBannerView(state)?.text ?? null) : null
}

function isBannerSpeakable(state: CoachState): boolean {
  const { session, notice, device } = state
  if (session.status !== 'active') {
    const { isScreenReaderEnabled } = device.preferences
    if (!notice) return isScreenReaderEnabled && session.status === 'idle'
    // The refund is usually confirmed while the failure is still being announced.
    if (notice.id === 'refunded') return isScreenReaderEnabled
    if (notice.shownAtMs !== state.timeMs) return false
    return isScreenReaderEnabled || SPOKEN_NOTICE_IDS.includes(notice.id)
  }
  const { step } = state.guidance
  switch (step.type) {
    case 'waiting':
      return step.isRequested
    // "A smidge more", begun during a drag, would still be sounding when the target is passed.
    case 'cue':
      return (
        step.clearedAtMs === null && (isUrgent(step.phraseKey) || !isUserAdjusting(state, step))
      )
    case 'resolved':
      return false
    case 'verdict':
      return step.verifiedAtMs >= state.guidance.actionableAtMs
  }
}

function isUserAdjusting(state: CoachState, step: CueStep): boolean {
  const { errorScale, role } = CUE_POLICIES[step.cue.id]
  if (!errorScale) return role !== 'remark' && !isAdjustmentSettled(state)
  const { progressAtMs, startedAtMs } = step
  return progressAtMs > startedAtMs && state.timeMs - progressAtMs < MOVEMENT_SETTLE_MS
}

function isUrgent(phraseKey: CuePhase): boolean {
  return phraseKey === 'chained' || phraseKey === 'overshot' || phraseKey === 'wrongDirection'
}

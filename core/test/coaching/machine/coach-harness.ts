import { vi } from 'vitest'
import type { FrameResponse } from '../../../src/api/coaching'
import type { CameraState } from '../../../src/camera/camera-state'
import type { Cue, CueId } from '../../../src/coaching/cue'
import { MEASUREMENT_INTERVAL_MS } from '../../../src/coaching/limits'
import { selectBannerView } from '../../../src/coaching/machine/banner-view'
import type { CoachEffect } from '../../../src/coaching/machine/coach-effect'
import type { CoachInput, CoachPreferences } from '../../../src/coaching/machine/coach-event'
import { INITIAL_COACH_STATE } from '../../../src/coaching/machine/coach-state'
import { reduceCoachState } from '../../../src/coaching/machine/reduce-coach-state'
import type { FrameMetrics } from '../../../src/coaching/metrics/frame-metrics'
import type { NormalizedPoint } from '../../../src/geometry/types'
import { createReply, createSubject } from '../../fixtures/scene-fixtures'

// The pixel rules have their own tests. Here a measurement carries the cues that they would raise.
interface ScriptedMetrics {
  cues: Cue[]
  isFeatureless: boolean
  hasStyleCue: boolean
  thumbnail: { width: number; shift: NormalizedPoint | null }
}
vi.mock('../../../src/coaching/rules/exposure-rules', () => ({
  evaluateExposureCues: ({ metrics }: { metrics: ScriptedMetrics }) => metrics.cues,
}))
vi.mock('../../../src/coaching/rules/exposure-clipping-rules', () => ({
  evaluateClippingCues: ({ metrics }: { metrics: ScriptedMetrics }) => metrics.cues,
}))
vi.mock('../../../src/coaching/rules/focus-rules', () => ({ evaluateFocusCues: () => [] }))
vi.mock('../../../src/coaching/metrics/featureless-frame', () => ({
  isFeaturelessFrame: (metrics: ScriptedMetrics) => metrics.isFeatureless,
}))
vi.mock('../../../src/coaching/metrics/image-shift', () => ({
  estimateImageShift: (_previous: unknown, current: ScriptedMetrics['thumbnail']) => current.shift,
}))
vi.mock(import('../../../src/coaching/rules/style-rule'), async (importOriginal) => {
  const { evaluateStyleCues } = await importOriginal()
  return {
    evaluateStyleCues: (context) => (context.metrics.hasStyleCue ? evaluateStyleCues(context) : []),
  }
})

const NO_SHIFT = { x: 0, y: 0 }

export const SESSION_ID = 'session-1'
export const FRAME_CENTER = { x: 0.5, y: 0.5 }

export function createCue(id: CueId, correction: Cue['correction'] = null): Cue {
  return { id, errorMagnitude: 1, correction }
}

export function createExposureCue(id: CueId, exposureBiasEv: number): Cue {
  return createCue(id, { control: 'exposure', exposureBiasEv })
}

export function createTapCue(id: CueId): Cue {
  const targetBox = createSubject('dog').focusBox
  return createCue(id, { control: 'focus', focusPoint: FRAME_CENTER, targetBox })
}

export const DARK_CUE = createExposureCue('underexposure', 1.2)
export const BRIGHT_CUE = createExposureCue('overexposure', -1)
export const DEFOCUS_CUE = createTapCue('subject_defocus')

/** Drives the machine on a virtual clock, as the app's runner, a server and a speech engine would. */
export class CoachHarness {
  state = INITIAL_COACH_STATE
  timeMs = 0
  effects: (CoachEffect & { timeMs: number })[] = []
  bannerTexts: string[] = []
  speechEndsMs: Record<number, number> = {}
  cues: Cue[] = []
  isFeatureless = false
  hasStyleCue = false
  imageShift: NormalizedPoint | null = NO_SHIFT
  reply: FrameResponse | 'failure' | 'timeout' = createReply()
  replyDelayMs = MEASUREMENT_INTERVAL_MS
  speechDurationMs = 500
  private scheduledInputs: { dueAtMs: number; input: CoachInput }[] = []

  get banner() {
    return selectBannerView(this.state)
  }

  get spokenTexts() {
    return this.listEffects('speak_text').map(({ text }) => text)
  }

  listEffects<Type extends CoachEffect['type']>(type: Type) {
    return this.effects.filter(
      (effect): effect is Extract<typeof effect, { type: Type }> => effect.type === type
    )
  }

  dispatchEvent(input: CoachInput) {
    const { state, effects } = reduceCoachState(this.state, { ...input, timeMs: this.timeMs })
    this.state = state
    effects.forEach((effect) => this.runEffect(effect))
    const text = this.banner?.text
    if (text && text !== this.bannerTexts.at(-1)) this.bannerTexts.push(text)
  }

  startSession(sessionId = SESSION_ID) {
    this.dispatchEvent({ type: 'start_requested', sessionId })
    this.dispatchEvent({ type: 'start_succeeded', sessionId })
  }

  advanceTime(durationMs: number, cues = this.cues) {
    this.cues = cues
    for (const endMs = this.timeMs + durationMs; this.timeMs < endMs;) {
      this.timeMs = Math.min(endMs, this.timeMs + MEASUREMENT_INTERVAL_MS)
      const dueInputs = this.scheduledInputs.filter(({ dueAtMs }) => dueAtMs <= this.timeMs)
      this.scheduledInputs = this.scheduledInputs.filter((entry) => !dueInputs.includes(entry))
      dueInputs.forEach(({ input }) => this.dispatchEvent(input))
      const { isFeatureless, hasStyleCue } = this
      const thumbnail = { width: 96, shift: this.imageShift }
      const metrics = { cues, isFeatureless, hasStyleCue, thumbnail } as unknown as FrameMetrics
      this.dispatchEvent({ type: 'frame_measured', metrics })
    }
  }

  changeCamera(changes: Partial<CameraState>, frameCrop = this.state.device.frameCrop) {
    const cameraState = { ...this.state.device.cameraState, ...changes }
    this.dispatchEvent({ type: 'camera_changed', cameraState, frameCrop })
  }

  changePreferences(changes: Partial<CoachPreferences>) {
    const preferences = { ...this.state.device.preferences, ...changes }
    this.dispatchEvent({ type: 'preferences_changed', preferences })
  }

  /** Measures one frame for each shift. Null is a frame that does not match the previous one. */
  shiftImage(...shifts: (NormalizedPoint | null)[]) {
    for (const shift of shifts) {
      this.imageShift = shift
      this.advanceTime(MEASUREMENT_INTERVAL_MS)
    }
    this.imageShift = NO_SHIFT
  }

  holdPhone(angles: { rollDegrees?: number; pitchDegrees?: number }, durationMs: number) {
    const steady = { angularSpeedRadPerS: 0, rotationRateRadPerS: { x: 0, y: 0, z: 0 } }
    const motion = { ...steady, rollDegrees: 0, pitchDegrees: 0, ...angles }
    this.dispatchEvent({ type: 'motion_changed', motion })
    this.advanceTime(durationMs)
  }

  /** Reports each rate about the vertical axis for one measurement interval. */
  rotatePhone(ratesRadPerS: number[], imageShift: NormalizedPoint | null = null) {
    for (const y of ratesRadPerS) {
      const rotationRateRadPerS = { x: 0, y, z: 0 }
      const level = { rollDegrees: 0, pitchDegrees: 0 }
      const motion = { ...level, angularSpeedRadPerS: Math.abs(y), rotationRateRadPerS }
      this.dispatchEvent({ type: 'motion_changed', motion })
      this.shiftImage(imageShift)
    }
  }

  private runEffect(effect: CoachEffect) {
    this.effects.push({ ...effect, timeMs: this.timeMs })
    if (effect.type === 'speak_text') {
      const input = { type: 'speech_finished', utteranceId: effect.utteranceId } as const
      const dueAtMs = this.timeMs + this.speechDurationMs
      this.speechEndsMs[effect.utteranceId] = dueAtMs
      this.scheduledInputs.push({ dueAtMs, input })
    }
    if (effect.type === 'send_frame' && this.reply !== 'timeout') {
      const { requestId } = effect
      const input: CoachInput =
        this.reply === 'failure'
          ? { type: 'frame_failed', requestId, reason: 'transient' }
          : { type: 'frame_succeeded', requestId, response: this.reply }
      this.scheduledInputs.push({ dueAtMs: this.timeMs + this.replyDelayMs, input })
    }
  }
}

/** Returns a harness whose session has run for `durationMs`. */
export function startCoach(overrides: Partial<CoachHarness> = {}, durationMs = 1_000) {
  const coach = Object.assign(new CoachHarness(), overrides)
  coach.startSession()
  coach.advanceTime(durationMs)
  return coach
}

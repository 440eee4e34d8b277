import { loadRenderer } from '../../../../bench/simulated-user/trial-photos'
import { applyFocusPoint, getGroundTruth } from '../../../../dev/camera/optics/lens-response'
import { getMotionSample } from '../../../../dev/camera/optics/motion'
import {
  LENS_CAPABILITIES,
  NEUTRAL_OPTICS_STATE,
  type OpticsState,
} from '../../../../dev/camera/optics/optics-state'
import { FULL_FRAME_CROP } from '../../../src/camera/frame-projection'
import { getMotionState } from '../../../src/camera/motion'
import { MEASUREMENT_INTERVAL_MS } from '../../../src/coaching/limits'
import { selectBannerView, selectSpokenTips } from '../../../src/coaching/output/banner-view'
import type { CoachEffect, CoachInput, FrameReply } from '../../../src/coaching/machine/coach-event'
import { INITIAL_COACH_STATE } from '../../../src/coaching/machine/coach-state'
import { reduceCoachState } from '../../../src/coaching/machine/reduce-coach-state'
import { selectSubject } from '../../../src/coaching/machine/selectors'
import { createImageSampler } from '../../../src/coaching/metrics/image-sampler'
import { measureFrame } from '../../../src/coaching/metrics/measure-frame'
import type { SceneAnalysis } from '../../../src/coaching/scene-analysis'
import { clipRectToFrame } from '../../../src/geometry/rect'
import type { NormalizedPoint } from '../../../src/geometry/types'
import { createSceneAnalysis } from '../../fixtures/scene-fixtures'

const PHOTOS = {
  dog: { renderer: await loadRenderer('pet-dog'), sceneType: 'pet' },
  person: { renderer: await loadRenderer('person-portrait'), sceneType: 'person' },
} as const
const metricsCache = new Map()

export const SESSION_ID = 'session-1'
export const UNRECOGNIZED_SCENE = { sceneType: 'other', sceneConfidence: 0, subject: null } as const
export const DARK = { lightErrorEv: -1.8 }
export const BLURRED = { defocusSigmaPx: 2.5 }
export const DISTANT = { distanceFactor: 2.3 }

/**
 * Drives the machine on a virtual clock. The real metrics and rules measure a sample photo through
 * the simulated optics, and each reply reports the subject's true box.
 */
export class CoachHarness {
  state = INITIAL_COACH_STATE
  timeMs = 0
  effects: (CoachEffect & { timeMs: number })[] = []
  /** Each distinct banner of a session, except the waiting one. */
  banners = []
  photo: keyof typeof PHOTOS = 'dog'
  optics = NEUTRAL_OPTICS_STATE
  frameCrop = FULL_FRAME_CROP
  network: 'working' | 'failure' | 'timeout' = 'working'
  replyDelayMs = MEASUREMENT_INTERVAL_MS
  analysisOverrides: Partial<SceneAnalysis> = {}
  /** The device measures `camera_shake` itself, so the default tip has no effect. */
  replyFields: Partial<FrameReply> = { tip: { cueId: 'camera_shake', text: 'From the server.' } }
  headAngles = { yawDegrees: 0, pitchDegrees: 0, rollDegrees: 0 }
  panRateRadPerS = 0
  private focusPoint: NormalizedPoint | null = null
  private scheduledInputs: { dueAtMs: number; input: CoachInput }[] = []

  get banner() {
    return selectBannerView(this.state)
  }

  get spokenTips() {
    return selectSpokenTips(this.state)
  }

  /** `cueId:phase` of each banner, without the style tips, which depend on the photo. */
  get history() {
    return this.banners
      .filter(({ cueId }) => !cueId?.startsWith('style_'))
      .map(({ cueId, phase }) => (phase === 'ready' || !cueId ? phase : `${cueId}:${phase}`))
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
    const { banner } = this
    const isNew = banner?.phase !== 'waiting' && banner?.text !== this.banners.at(-1)?.text
    if (state.session.status === 'active' && isNew) this.banners.push(banner)
  }

  startSession(sessionId = SESSION_ID) {
    this.dispatchEvent({ type: 'start_requested', sessionId })
    this.dispatchEvent({ type: 'start_succeeded', sessionId })
  }

  advanceTime(durationMs: number) {
    for (const endMs = this.timeMs + durationMs; this.timeMs < endMs;) {
      this.timeMs = Math.min(endMs, this.timeMs + MEASUREMENT_INTERVAL_MS)
      const dueInputs = this.scheduledInputs.filter(({ dueAtMs }) => dueAtMs <= this.timeMs)
      this.scheduledInputs = this.scheduledInputs.filter((entry) => !dueInputs.includes(entry))
      dueInputs.forEach(({ input }) => this.dispatchEvent(input))
      const sample = getMotionSample({ elevationDegrees: 0 }, this.optics, this.timeMs)
      sample.rotationRateRadPerS.y += this.panRateRadPerS
      this.dispatchEvent({ type: 'motion_changed', motion: getMotionState(sample, 0) })
      this.dispatchEvent({ type: 'frame_measured', metrics: this.measureFrame() })
    }
  }

  /** Changes the light, the phone's pose or a camera control, and then runs for `durationMs`. */
  changeOptics(changes: Partial<OpticsState>, durationMs = 0) {
    this.optics = { ...this.optics, ...changes }
    const { lens, zoomFactor, exposureBiasEv } = this.optics
    const { focusPoint, frameCrop } = this
    const capabilities = LENS_CAPABILITIES[lens]
    const cameraState = { lens, zoomFactor, exposureBiasEv, focusPoint, capabilities }
    this.dispatchEvent({ type: 'camera_changed', cameraState, frameCrop })
    this.advanceTime(durationMs)
  }

  tapPreview(point: NormalizedPoint, durationMs = 0) {
    this.focusPoint = point
    const { scene } = PHOTOS[this.photo].renderer
    this.changeOptics(applyFocusPoint(scene, this.optics, point, this.timeMs))
    this.dispatchEvent({ type: 'preview_tapped', point })
    this.advanceTime(durationMs)
  }

  /** Moves the control to its marker, as a precise gesture does. */
  followMarker(durationMs: number, { control, ...setting } = this.banner.correction) {
    if (control === 'focus') this.tapPreview(setting.focusPoint, durationMs)
    else this.changeOptics(setting, durationMs)
  }

  private getGroundTruth() {
    return getGroundTruth(PHOTOS[this.photo].renderer.scene, this.optics, this.timeMs)
  }

  private measureFrame() {
    const subject = selectSubject(this.state)
    const settings = { ...this.optics, subjectLock: null }
    const key = JSON.stringify([this.photo, settings, this.getGroundTruth(), subject])
    if (!metricsCache.has(key)) {
      const image = PHOTOS[this.photo].renderer.renderImage(this.optics, this.timeMs)
      metricsCache.set(key, measureFrame(createImageSampler(image), subject))
    }
    return metricsCache.get(key)
  }

  private createReply() {
    const truth = this.getGroundTruth()
    const box = clipRectToFrame(truth.subjectBox)
    const focusBox = this.photo === 'person' ? clipRectToFrame(truth.focusBox) : box
    const subject = { label: this.photo, box, focusBox, confidence: 0.9 }
    const face = { box: subject.focusBox, confidence: 0.9, headAngles: this.headAngles }
    const sceneAnalysis = createSceneAnalysis({
      sceneType: PHOTOS[this.photo].sceneType,
      subject,
      faces: this.photo === 'person' ? [face] : [],
      ...(this.optics.isLensCovered ? UNRECOGNIZED_SCENE : this.analysisOverrides),
    })
    return { ...this.replyFields, sceneAnalysis }
  }

  private runEffect(effect: CoachEffect) {
    this.effects.push({ ...effect, timeMs: this.timeMs })
    if (effect.type === 'apply_correction') this.followMarker(0, effect.correction)
    if (effect.type !== 'send_frame' || this.network === 'timeout') return
    const { requestId } = effect
    const input: CoachInput =
      this.network === 'failure'
        ? { type: 'frame_failed', requestId, reason: 'transient' }
        : { type: 'frame_succeeded', requestId, response: this.createReply() }
    this.scheduledInputs.push({ dueAtMs: this.timeMs + this.replyDelayMs, input })
  }
}

/** Returns a harness whose session has run for `durationMs`. */
export function startCoach(
  optics: Partial<OpticsState> = {},
  { durationMs = 1_000, ...overrides }: Partial<CoachHarness> & { durationMs?: number } = {}
) {
  const coach = Object.assign(new CoachHarness(), overrides)
  coach.changeOptics(optics)
  coach.startSession()
  coach.advanceTime(durationMs)
  return coach
}

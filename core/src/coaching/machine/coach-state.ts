import { DEFAULT_CAMERA_STATE, type CameraState } from '../../camera/camera-state'
import { FULL_FRAME_CROP, type FrameCrop } from '../../camera/frame-projection'
import type { MotionState, Vector3 } from '../../camera/motion'
import type { CoachTip, CueId } from '../cue'
import type { FrameMetrics } from '../metrics/frame-metrics'
import type { SceneAnalysis } from '../scene-analysis'
import type { AdvisoryCueId } from '../tips/exposure-tips'
import type { NoticeId } from '../tips/status-texts'
import type { CoachEffect } from './coach-effect'
import type { CoachPreferences } from './coach-event'
import { createGuidanceState, type GuidanceState } from './guidance/guidance-state'
import type { SceneTypeFilter } from './tracking/scene-type-filter'
import type { SubjectTrack } from './tracking/subject-track'
import type { ImageTracking, Viewpoint } from './tracking/viewpoint'

export interface CoachTransition {
  state: CoachState
  effects: CoachEffect[]
}

export interface CoachState {
  /** Time of the latest event. */
  timeMs: number
  device: DeviceState
  tracking: ImageTracking
  session: Session
  lastRequestId: number
  scene: SceneState
  guidance: GuidanceState
  /** The distinct style tips of every session since launch, the most recent last. */
  adviceHistory: readonly string[]
  speech: SpeechState
  advisory: AdvisoryState
  notice: Notice | null
}

export interface DeviceState {
  cameraState: CameraState
  frameCrop: FrameCrop
  viewGeneration: number
  /** Time of the last change of zoom or exposure bias. */
  adjustedAtMs: number
  tappedAtMs: number
  metrics: FrameMetrics | null
  motion: MotionState | null
  motionAtMs: number
  /** Integral of the rotation rate. Only differences over a few seconds are meaningful. */
  orientationRad: Vector3
  isOnline: boolean
  preferences: CoachPreferences
}

export type Session = IdleSession | StartingSession | ActiveSession

export interface IdleSession {
  status: 'idle'
  /** Null when no session has ended. */
  lastSession: { id: string; endViewpoint: Viewpoint } | null
  /** A session that ended before its start was acknowledged, and may yet reach the server. */
  abandonedSessionId: string | null
}

export interface StartingSession {
  status: 'starting'
  id: string
  startedAtMs: number
  attemptCount: number
  retryAtMs: number
}

export interface ActiveSession {
  status: 'active'
  id: string
  /** Time of the first start request, so that the app's session never outlasts the server's. */
  startedAtMs: number
  sentFrameCount: number
  receivedTipCount: number
  consecutiveFailureCount: number
  frameSentAtMs: number
  frameRequest: { id: number; viewpoint: Viewpoint } | null
}

export interface SceneState {
  typeFilter: SceneTypeFilter | null
  /** The latest reply that still describes what the camera points at. */
  observation: { analysis: SceneAnalysis; tip: CoachTip; viewpoint: Viewpoint } | null
  subjectTrack: SubjectTrack | null
}

export type SpeechChannel = 'voice' | 'screen_reader'

export interface SpeechState {
  utterance: { id: number; channel: SpeechChannel; deadlineMs: number } | null
  lastUtteranceId: number
  lastText: string | null
  hasAnnouncedWarning: boolean
  /** A confirmation that is waiting for the current utterance to finish. */
  pendingConfirmation: { cueId: CueId; text: string; expiresAtMs: number } | null
}

export interface AdvisoryState {
  measuredCueId: AdvisoryCueId | null
  measuredSinceMs: number
  cueId: AdvisoryCueId | null
  dismissedCueId: AdvisoryCueId | null
}

export interface Notice {
  id: NoticeId
  shownAtMs: number
  /** Counted in measurement intervals, so that a notice does not expire in the background. */
  elapsedTickCount: number
}

export const INITIAL_COACH_STATE: CoachState = {
  timeMs: -Infinity,
  device: {
    cameraState: DEFAULT_CAMERA_STATE,
    frameCrop: FULL_FRAME_CROP,
    viewGeneration: 0,
    adjustedAtMs: -Infinity,
    tappedAtMs: -Infinity,
    metrics: null,
    motion: null,
    motionAtMs: -Infinity,
    orientationRad: { x: 0, y: 0, z: 0 },
    isOnline: true,
    preferences: { isVoiceEnabled: true, isScreenReaderEnabled: false, speechRate: 1 },
  },
  tracking: { offset: { x: 0, y: 0 }, pannedAtMs: -Infinity, lostAtMs: -Infinity },
  session: { status: 'idle', lastSession: null, abandonedSessionId: null },
  lastRequestId: 0,
  scene: { typeFilter: null, observation: null, subjectTrack: null },
  guidance: createGuidanceState(-Infinity),
  adviceHistory: [],
  speech: {
    utterance: null,
    lastUtteranceId: 0,
    lastText: null,
    hasAnnouncedWarning: false,
    pendingConfirmation: null,
  },
  advisory: { measuredCueId: null, measuredSinceMs: -Infinity, cueId: null, dismissedCueId: null },
  notice: null,
}

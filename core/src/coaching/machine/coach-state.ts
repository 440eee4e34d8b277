import { DEFAULT_CAMERA_STATE, type CameraState } from '../../camera/camera-state'
import { FULL_FRAME_CROP, type FrameCrop } from '../../camera/frame-projection'
import type { MotionState, Vector3 } from '../../camera/motion'
import type { Cue } from '../cue'
import type { NoticeId } from '../limits'
import type { FrameMetrics } from '../metrics/measure-frame'
import type { CoachEffect, FrameReply } from './coach-event'
import { createGuidanceState, type GuidanceState } from './guidance/guidance-state'
import type { SceneTypeFilter } from './tracking/scene-type-filter'
import type { SubjectTrack } from './tracking/subject-track'
import type { ImageTracking, Viewpoint } from './tracking/viewpoint'

export interface CoachTransition {
  state: CoachState
  effects?: CoachEffect[]
}

export interface CoachState {
  /** Time of the latest event. */
  timeMs: number
  device: DeviceState
  tracking: ImageTracking
  session: IdleSession | StartingSession | ActiveSession
  lastRequestId: number
  scene: SceneState
  guidance: GuidanceState
  /** The last correction that Fix it applied, and how many it has applied for one press. */
  autoCorrection: { cue: Cue; appliedAtMs: number; count: number } | null
  /** The style tips and `ready` verdicts of every session since launch, oldest first. */
  tipHistory: readonly { cue: Cue; serverText: string | null }[]
  idleExposureWarning: ExposureWarning | null
  /** Its age is counted in measurement intervals, so that it does not expire in the background. */
  notice: { id: NoticeId; elapsedTickCount: number } | null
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
  isScreenReaderEnabled: boolean
  isSpeaking: boolean
}

interface IdleSession {
  status: 'idle'
  lastSession?: { id: string; endViewpoint: Viewpoint }
  /** A session that ended before its start was acknowledged, and may yet reach the server. */
  abandonedSessionId?: string
}

interface StartingSession {
  status: 'starting'
  id: string
  startedAtMs: number
  attemptCount: number
  attemptAtMs: number
}

interface ActiveSession {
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
  /** Where this subject and scene were first seen. Dismissals from before it do not apply. */
  start: Viewpoint
  typeFilter: SceneTypeFilter | null
  /** The latest reply that still describes what the camera points at. */
  observation: { reply: FrameReply; viewpoint: Viewpoint } | null
  subjectTrack: SubjectTrack | null
}

type WarningCueId = 'overexposure' | 'underexposure'

interface ExposureWarning {
  measuredCueId?: WarningCueId
  measuredSinceMs: number
  cueId?: WarningCueId
  dismissedCueId?: WarningCueId
}

const INITIAL_VIEWPOINT: Viewpoint = {
  timeMs: -Infinity,
  generation: 0,
  orientationRad: { x: 0, y: 0, z: 0 },
  scale: { x: 1, y: 1 },
  tracking: {
    offset: { x: 0, y: 0 },
    pannedAtMs: -Infinity,
    subjectMovedAtMs: -Infinity,
    lostAtMs: -Infinity,
    replacedAtMs: -Infinity,
  },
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
    orientationRad: INITIAL_VIEWPOINT.orientationRad,
    isOnline: true,
    isScreenReaderEnabled: false,
    isSpeaking: false,
  },
  tracking: INITIAL_VIEWPOINT.tracking,
  session: { status: 'idle' },
  lastRequestId: 0,
  scene: createSceneState(INITIAL_VIEWPOINT),
  guidance: createGuidanceState(-Infinity),
  autoCorrection: null,
  tipHistory: [],
  idleExposureWarning: null,
  notice: null,
}

export function createSceneState(start: Viewpoint): SceneState {
  return { start, typeFilter: null, observation: null, subjectTrack: null }
}

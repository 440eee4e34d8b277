import {
  DEFAULT_CAMERA_STATE,
  type CameraCapabilities,
  type Lens,
} from '@smidge/core/camera/camera-state'
import type { DeviceRotationDegrees } from '@smidge/core/camera/motion'
import type { NormalizedPoint } from '@smidge/core/geometry/types'

/** Faults of the light and the lens. At their neutral values the photo is reproduced as it is. */
export interface SceneConditions {
  /** Error of the automatic exposure; negative is too dark. */
  lightErrorEv: number
  /** Sensor gain that the ambient light requires: 0 in daylight, 4 in a dim room, 6 by a candle. */
  lowLightEv: number
  /** How much darker than normal the subject is because the light is behind it. */
  backlightEv: number
  /** Blur until the subject is tapped, as a standard deviation on a 512 px frame at 1× zoom. */
  defocusSigmaPx: number
  /** As `defocusSigmaPx`, but only inside `subjectBox`: the lens is focused on the background. */
  backFocusSigmaPx: number
  /** The lens cannot focus while `distanceFactor` is below this value. */
  minFocusDistanceFactor: number
  isLensCovered: boolean
}

/** Relative to the scene's default framing. Directions are those of someone facing the screen. */
export interface PhonePose {
  /** Translation to the right, in long edges of the default framing. */
  offsetRight: number
  /** Translation upward, in long edges of the default framing. */
  offsetUp: number
  /** Distance to the subject: 2 halves the subject's size. */
  distanceFactor: number
  /** Positive leans the top edge toward the user: the back lens rises and the front lens dips. */
  tiltDegrees: number
  /** Clockwise, so positive lowers the right side. */
  rollDegrees: number
  rotationDegrees: DeviceRotationDegrees
  /** Angular speed of the hand's tremor. */
  shakeRadPerS: number
}

/** A transition of focus and metering, whose weight is 0 when automatic and 1 on the subject. */
export interface SubjectLock {
  startWeight: number
  targetWeight: number
  startTimeMs: number
  /** The last tapped point, in fractions of the photo. */
  photoPoint?: NormalizedPoint
}

/** What the app sets through a camera session. */
export interface LensControls {
  lens: Lens
  zoomFactor: number
  exposureBiasEv: number
  subjectLock: SubjectLock
}

export type OpticsState = SceneConditions & PhonePose & LensControls

export const DEFAULT_LENS_CONTROLS: LensControls = {
  lens: 'back',
  zoomFactor: 1,
  exposureBiasEv: 0,
  subjectLock: { startWeight: 0, targetWeight: 0, startTimeMs: 0 },
}

export const NEUTRAL_ENVIRONMENT: SceneConditions & PhonePose = {
  lightErrorEv: 0,
  lowLightEv: 0,
  backlightEv: 0,
  defocusSigmaPx: 0,
  backFocusSigmaPx: 0,
  minFocusDistanceFactor: 0.5,
  isLensCovered: false,
  offsetRight: 0,
  offsetUp: 0,
  distanceFactor: 1,
  tiltDegrees: 0,
  rollDegrees: 0,
  rotationDegrees: 0,
  shakeRadPerS: 0,
}

export const NEUTRAL_OPTICS_STATE: OpticsState = {
  ...NEUTRAL_ENVIRONMENT,
  ...DEFAULT_LENS_CONTROLS,
}

/** The front lens has fixed focus, as on most phones. */
export const LENS_CAPABILITIES: Record<Lens, CameraCapabilities> = {
  back: DEFAULT_CAMERA_STATE.capabilities,
  front: { ...DEFAULT_CAMERA_STATE.capabilities, maxZoomFactor: 4, supportsFocusPoint: false },
}

import { containsPoint, createCenteredRect, getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedPoint, NormalizedRect } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'
import type { OpticsState, SubjectLock } from './optics-state'
import type { Scene } from './scenes'
import {
  getViewTransform,
  mapImagePointToPhoto,
  mapPhotoRectToImage,
  type ImageSpace,
} from './view-transform'

export const FOCUS_DURATION_MS = 300

/** Edge of the square that a tap focuses and meters on, as a fraction of the image. */
export const FOCUS_REGION_SIZE = 0.1
const CLOSE_FOCUS_SIGMA_PX = 8
const BASE_NOISE_SIGMA = 0.6
/** Fractions of `backlightEv`: how much brighter the surround is, and how much a tap recovers. */
const BACKLIGHT_SURROUND_FRACTION = 0.25
const SPOT_METERING_FRACTION = 0.8

/** The true state of the picture. Pixel quantities refer to a 512 px frame. */
export interface GroundTruth {
  /** Exposure relative to the source photo, on the subject and around it. */
  subjectExposureEv: number
  surroundExposureEv: number
  /** On the subject and around it. */
  blurSigmaPx: number
  surroundBlurSigmaPx: number
  /** Standard deviation in 8-bit levels. */
  noiseSigma: number
  /** In frame space, and beyond [0, 1] where the frame cuts them off. */
  subjectBox: NormalizedRect | null
  focusBox: NormalizedRect | null
}

export function getGroundTruth(scene: Scene, state: OpticsState, timeMs: number): GroundTruth {
  const lockWeight = getLockWeight(state.subjectLock, timeMs)
  const backlightEv = scene.subjectBox ? state.backlightEv : 0
  const compensationEv = state.exposureBiasEv + lockWeight * backlightEv * SPOT_METERING_FRACTION
  const exposureEv = state.lightErrorEv + compensationEv

  // The front lens has fixed focus, so it has no autofocus that could miss.
  const focusErrorWeight = state.lens === 'back' ? 1 - lockWeight : 0
  const defocusSigmaPx = state.defocusSigmaPx * focusErrorWeight
  const backFocusSigmaPx = scene.subjectBox ? state.backFocusSigmaPx * focusErrorWeight : 0
  const closeSigmaPx =
    CLOSE_FOCUS_SIGMA_PX * Math.max(0, 1 - state.distanceFactor / state.minFocusDistanceFactor)

  const view = getViewTransform(scene, state, timeMs, 'frame')
  return {
    subjectExposureEv: exposureEv - backlightEv,
    surroundExposureEv: exposureEv + backlightEv * BACKLIGHT_SURROUND_FRACTION,
    blurSigmaPx: Math.hypot(defocusSigmaPx, closeSigmaPx, backFocusSigmaPx) * state.zoomFactor,
    surroundBlurSigmaPx: Math.hypot(defocusSigmaPx, closeSigmaPx) * state.zoomFactor,
    // Shot noise grows with the square root of the sensor gain.
    noiseSigma: BASE_NOISE_SIGMA * 2 ** (Math.max(0, state.lowLightEv + compensationEv) / 2),
    subjectBox: scene.subjectBox && mapPhotoRectToImage(view, scene.subjectBox),
    focusBox: scene.focusBox && mapPhotoRectToImage(view, scene.focusBox),
  }
}

/** Starts to focus and meter at `point`; null restores automatic focus and metering. */
export function applyFocusPoint(
  scene: Scene,
  state: OpticsState,
  point: NormalizedPoint | null,
  timeMs: number,
  space: ImageSpace = 'frame'
): OpticsState {
  const view = getViewTransform(scene, state, timeMs, space)
  const subjectBox = scene.subjectBox && mapPhotoRectToImage(view, scene.subjectBox)
  const isOnSubject = point !== null && (!subjectBox || overlapsFocusRegion(subjectBox, point))
  return {
    ...state,
    subjectLock: {
      startWeight: getLockWeight(state.subjectLock, timeMs),
      targetWeight: isOnSubject ? 1 : 0,
      startTimeMs: timeMs,
      photoPoint: point ? mapImagePointToPhoto(view, point) : state.subjectLock.photoPoint,
    },
  }
}

/** Whether a frame after `timeMs` differs from the one at `timeMs` by more than its noise. */
export function isImageChanging(state: OpticsState, timeMs: number): boolean {
  const { subjectLock, shakeRadPerS } = state
  return shakeRadPerS > 0 || getLockWeight(subjectLock, timeMs) !== subjectLock.targetWeight
}

export function getLockWeight(lock: SubjectLock, timeMs: number): number {
  const remainingFraction = clampNumber(1 - (timeMs - lock.startTimeMs) / FOCUS_DURATION_MS, 0, 1)
  return lock.targetWeight + (lock.startWeight - lock.targetWeight) * remainingFraction
}

function overlapsFocusRegion(box: NormalizedRect, point: NormalizedPoint): boolean {
  const paddedBox = createCenteredRect(
    getRectCenter(box),
    box.width + FOCUS_REGION_SIZE,
    box.height + FOCUS_REGION_SIZE
  )
  return containsPoint(paddedBox, point)
}

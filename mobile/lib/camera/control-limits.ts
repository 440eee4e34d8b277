import {
  DEFAULT_CAMERA_STATE,
  type CameraCapabilities,
  type Lens,
} from '@smidge/core/camera/camera-state'
import { containsPoint, expandRect, FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { NormalizedPoint } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'
import { selectFocusPoint, type CameraStoreState } from './camera-store'

/** The front lens opens zoomed in, which reduces wide-angle distortion of a face at arm's length. */
const ZOOM_FACTORS_BY_LENS = {
  back: { minimum: 0.5, initial: 1, maximum: 10 },
  front: { minimum: 1, initial: 1.5, maximum: 3 },
}

/** iPhones report ±8 EV, most of which gives a black or a white picture. */
const MAX_EXPOSURE_BIAS_EV = 3

/** The margin absorbs the rounding error of a point on the frame's edge. */
const FOCUS_BOUNDS = expandRect(FULL_FRAME_RECT, 1e-9)

type LensState = Pick<
  CameraStoreState,
  'lens' | 'capabilities' | 'zoomFactor' | 'exposureBiasEv' | 'focusTarget'
>

/** `capabilities` is provisional until the lens's session reports its own. */
export function getInitialLensState(lens: Lens): LensState {
  return {
    lens,
    capabilities: limitCapabilities(DEFAULT_CAMERA_STATE.capabilities, lens),
    zoomFactor: ZOOM_FACTORS_BY_LENS[lens].initial,
    exposureBiasEv: 0,
    focusTarget: null,
  }
}

export function limitCapabilities(
  capabilities: CameraCapabilities,
  lens: Lens
): CameraCapabilities {
  const { minimum, maximum } = ZOOM_FACTORS_BY_LENS[lens]
  return {
    ...capabilities,
    minZoomFactor: clampZoomFactor(minimum, capabilities),
    maxZoomFactor: clampZoomFactor(maximum, capabilities),
    minExposureBiasEv: Math.max(capabilities.minExposureBiasEv, -MAX_EXPOSURE_BIAS_EV),
    maxExposureBiasEv: Math.min(capabilities.maxExposureBiasEv, MAX_EXPOSURE_BIAS_EV),
  }
}

/** Clamps zoom and bias to `capabilities`, and drops a focus point that has left the frame. */
export function constrainControls(state: CameraStoreState): CameraStoreState {
  const { minExposureBiasEv, maxExposureBiasEv } = state.capabilities
  const zoomFactor = clampZoomFactor(state.zoomFactor, state.capabilities)
  const focusPoint = selectFocusPoint({ ...state, zoomFactor })
  return {
    ...state,
    zoomFactor,
    exposureBiasEv: clampNumber(state.exposureBiasEv, minExposureBiasEv, maxExposureBiasEv),
    focusTarget: focusPoint && containsPoint(FOCUS_BOUNDS, focusPoint) ? state.focusTarget : null,
  }
}

export function clampPoint({ x, y }: NormalizedPoint): NormalizedPoint {
  return { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) }
}

function clampZoomFactor(zoomFactor: number, capabilities: CameraCapabilities): number {
  return clampNumber(zoomFactor, capabilities.minZoomFactor, capabilities.maxZoomFactor)
}

export type StepDirection = 1 | -1

export const EXPOSURE_STEP_EV = 0.3
export const EXPOSURE_DRAG_PX_PER_EV = 100

const ZOOM_STOPS = [0.5, 0.7, 1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10]

/** The next stop past the displayed `zoomFactor`, so that every step changes the readout. */
export function getNextZoomStop(zoomFactor: number, direction: StepDirection): number {
  const stops = ZOOM_STOPS.filter((stop) => (stop - roundToTenth(zoomFactor)) * direction > 0)
  return stops.at(direction === 1 ? 0 : -1) ?? zoomFactor
}

/** The readouts' precision. Never returns -0. */
export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10 + 0
}

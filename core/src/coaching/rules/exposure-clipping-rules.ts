import type { CameraState } from '../../camera/camera-state'
import { clampNumber } from '../../math'
import type { Correction, Cue } from '../cue'
import { getClippedFraction, getFractionBelow } from '../metrics/histogram'
import { type CueContext, selectThreshold } from './cue-context'

const MAX_CLIPPED_FRACTION = { entry: 0.05, exit: 0.04 }
const SHADOW_LEVEL = 20
const MAX_SHADOW_FRACTION = { entry: 0.4, exit: 0.38 }
/** The correction is constant, because a clipped fraction does not determine the error in EV. */
const CLIPPING_CORRECTION_EV = 1
const MIN_BIAS_CHANGE_EV = 0.05

/** The two checks that need no scene analysis, and so also run outside a session. */
export function evaluateClippingCues({
  metrics,
  cameraState,
  latchedCueIds,
}: Pick<CueContext, 'metrics' | 'cameraState' | 'latchedCueIds'>): Cue[] {
  const { luma } = metrics.frameTone
  const cues: Cue[] = [
    {
      id: 'overexposure',
      errorMagnitude:
        getClippedFraction(luma) -
        MAX_CLIPPED_FRACTION[selectThreshold(latchedCueIds, 'overexposure', 'bright_background')],
      correction: createExposureCorrection(cameraState, -CLIPPING_CORRECTION_EV),
    },
    {
      id: 'underexposure',
      errorMagnitude:
        getFractionBelow(luma, SHADOW_LEVEL) -
        MAX_SHADOW_FRACTION[selectThreshold(latchedCueIds, 'underexposure', 'dark_background')],
      correction: createExposureCorrection(cameraState, CLIPPING_CORRECTION_EV),
    },
  ]
  return cues.filter(({ errorMagnitude }) => errorMagnitude > 0)
}

/** Null when the lens has no exposure bias left in the direction of `changeEv`. */
export function createExposureCorrection(
  cameraState: CameraState,
  changeEv: number
): Correction | null {
  const exposureBiasEv = clampNumber(
    cameraState.exposureBiasEv + changeEv,
    cameraState.capabilities.minExposureBiasEv,
    cameraState.capabilities.maxExposureBiasEv
  )
  if (Math.abs(exposureBiasEv - cameraState.exposureBiasEv) < MIN_BIAS_CHANGE_EV) return null
  return { control: 'exposure', exposureBiasEv }
}

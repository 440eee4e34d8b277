import type { CameraState } from '../../camera/camera-state'
import { clampNumber } from '../../math/clamp-number'
import type { Cue, CueId } from '../cue'
import { getFractionAbove, getFractionBelow } from '../metrics/histogram'
import type { CueContext } from './cue-context'

export type ExposureContext = Pick<CueContext, 'metrics' | 'cameraState' | 'raisedCueIds'>

/** The two checks that also run outside a session. */
export function evaluateClippingCues({ metrics, cameraState }: ExposureContext): Cue[] {
  const brightExcess = getFractionAbove(metrics.lumaHistogram, 250) - 0.05
  const darkExcess = getFractionBelow(metrics.lumaHistogram, 20) - 0.4
  return [
    ...(brightExcess > 0 ? [createExposureCue('overexposure', brightExcess, -1, cameraState)] : []),
    ...(darkExcess > 0 ? [createExposureCue('underexposure', darkExcess, 1, cameraState)] : []),
  ]
}

export function createExposureCue(
  id: CueId,
  errorMagnitude: number,
  changeEv: number,
  { exposureBiasEv: biasEv, capabilities }: CameraState
): Cue {
  const exposureBiasEv = clampNumber(
    biasEv + changeEv,
    capabilities.minExposureBiasEv,
    capabilities.maxExposureBiasEv
  )
  return {
    id,
    errorMagnitude,
    correction: exposureBiasEv === biasEv ? null : { control: 'exposure', exposureBiasEv },
  }
}

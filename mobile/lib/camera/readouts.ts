import type { CameraStoreState } from './camera-store'
import { roundToTenth } from './control-limits'

/** Rounded to the displayed precision, so that a gesture renders only when the text changes. */
export interface Readout {
  value: number
  minimum: number
  maximum: number
  text: string
}

export function selectZoomReadout({ zoomFactor, capabilities }: CameraStoreState): Readout {
  const value = roundToTenth(zoomFactor)
  return {
    value,
    minimum: roundToTenth(capabilities.minZoomFactor),
    maximum: roundToTenth(capabilities.maxZoomFactor),
    text: `${value.toFixed(value < 10 ? 1 : 0)}×`,
  }
}

export function selectExposureReadout({ exposureBiasEv, capabilities }: CameraStoreState): Readout {
  const value = roundToTenth(exposureBiasEv)
  return {
    value,
    minimum: roundToTenth(capabilities.minExposureBiasEv),
    maximum: roundToTenth(capabilities.maxExposureBiasEv),
    text: value === 0 ? '0' : `${value > 0 ? '+' : '−'}${Math.abs(value).toFixed(1)}`,
  }
}

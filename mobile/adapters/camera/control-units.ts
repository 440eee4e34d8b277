import type { CameraCapabilities } from '@smidge/core/camera/camera-state'
import { clampNumber } from '@smidge/core/math'
import type { AndroidCameraInfo, NativeCameraInfo } from '@/modules/camera-controls'

/** A change this large is a command, such as a 0.3 EV voice step, and not one event of a drag. */
const MIN_COMMAND_CHANGE_EV = 0.25

export interface ExposureSetting {
  exposureBiasEv: number
  exposureIndex: number
}

/** The device's full ranges. `limitCapabilities` narrows them to the usable ones. */
export function getCapabilities(info: NativeCameraInfo): CameraCapabilities {
  const [minExposureBiasEv, maxExposureBiasEv] =
    info.platform === 'ios'
      ? [info.minExposureBiasEv, info.maxExposureBiasEv]
      : [info.minExposureIndex * info.exposureStepEv, info.maxExposureIndex * info.exposureStepEv]
  return {
    minZoomFactor: info.minZoomFactor,
    maxZoomFactor: info.maxZoomFactor,
    // expo-camera opens the single wide lens on iOS, and CameraX does not report a telephoto range.
    maxOpticalZoomFactor: 1,
    minExposureBiasEv,
    maxExposureBiasEv,
    supportsFocusPoint: info.supportsFocusPoint,
    supportsMeteringPoint: info.supportsMeteringPoint,
  }
}

/**
 * Rounds to the nearest compensation index. A command moves at least one index, so that it is
 * visible on a device with coarse steps, and no change moves the index against its own direction.
 */
export function getExposureIndex(
  info: AndroidCameraInfo,
  previous: ExposureSetting,
  exposureBiasEv: number
): number {
  if (exposureBiasEv === 0) return 0
  const changeEv = exposureBiasEv - previous.exposureBiasEv
  const direction = Math.sign(changeEv)
  const nearestIndex = Math.round(exposureBiasEv / info.exposureStepEv)
  const stepCount = Math.max(
    Math.abs(changeEv) >= MIN_COMMAND_CHANGE_EV ? 1 : 0,
    direction * (nearestIndex - previous.exposureIndex)
  )
  const exposureIndex = previous.exposureIndex + direction * stepCount
  return clampNumber(exposureIndex, info.minExposureIndex, info.maxExposureIndex)
}

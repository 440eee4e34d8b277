import type { NormalizedPoint } from '@smidge/core/geometry/types'
import type { CameraSession } from '@/lib/services/camera'
import type { CameraControls, NativeCameraInfo } from '@/modules/camera-controls'
import { getExposureIndex, type ExposureSetting } from './control-units'
import { mapSensorPointToBuffer } from './sensor-orientation'

type LensSetters = Pick<CameraSession, 'setZoomFactor' | 'setExposureBias' | 'setFocusPoint'>

export interface LensControls extends LensSetters {
  /** Sends every current value again. */
  restoreSettings(): Promise<void>
  /** Does nothing while focus is automatic. */
  repeatFocus(): Promise<void>
}

/** Converts the app's values to the platform's units, and remembers them. */
export function createLensControls(
  nativeControls: CameraControls,
  viewTag: number,
  info: NativeCameraInfo
): LensControls {
  let currentZoomFactor = 1
  let currentExposure: ExposureSetting = { exposureBiasEv: 0, exposureIndex: 0 }
  let currentSensorPoint: NormalizedPoint | null = null

  function setZoomFactor(zoomFactor: number): Promise<void> {
    currentZoomFactor = zoomFactor
    return nativeControls.setZoomFactor(viewTag, zoomFactor)
  }

  function setExposureBias(exposureBiasEv: number): Promise<void> {
    if (info.platform === 'ios') {
      currentExposure = { ...currentExposure, exposureBiasEv }
      return nativeControls.setExposureBias(viewTag, exposureBiasEv)
    }
    const exposureIndex = getExposureIndex(info, currentExposure, exposureBiasEv)
    currentExposure = { exposureBiasEv, exposureIndex }
    return nativeControls.setExposureIndex(viewTag, exposureIndex)
  }

  function setFocusPoint(sensorPoint: NormalizedPoint | null): Promise<void> {
    currentSensorPoint = sensorPoint
    if (!sensorPoint) return nativeControls.resetFocusPoint(viewTag)
    const { x, y } = mapSensorPointToBuffer(info, sensorPoint)
    return nativeControls.setFocusPoint(viewTag, x, y)
  }

  return {
    setZoomFactor,
    setExposureBias,
    setFocusPoint,
    async restoreSettings() {
      await Promise.all([
        // iPhones capture in Display P3, and expo-gl ignores color profiles, which dulls every color.
        info.platform === 'ios' && nativeControls.disableWideColor(viewTag),
        setZoomFactor(currentZoomFactor),
        setExposureBias(currentExposure.exposureBiasEv),
        setFocusPoint(currentSensorPoint),
      ])
    },
    async repeatFocus() {
      if (currentSensorPoint) await setFocusPoint(currentSensorPoint)
    },
  }
}

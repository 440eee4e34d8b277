import type { AndroidCameraInfo, IosCameraInfo } from '@/modules/camera-controls'

export const IOS_CAMERA: IosCameraInfo = {
  platform: 'ios',
  lens: 'back',
  isStreaming: true,
  minZoomFactor: 1,
  maxZoomFactor: 189,
  minExposureBiasEv: -8,
  maxExposureBiasEv: 8,
  supportsFocusPoint: true,
  supportsMeteringPoint: true,
}

export const ANDROID_CAMERA: AndroidCameraInfo = {
  platform: 'android',
  lens: 'back',
  isStreaming: true,
  minZoomFactor: 0.6,
  maxZoomFactor: 8,
  minExposureIndex: -3,
  maxExposureIndex: 3,
  exposureStepEv: 0.5,
  supportsFocusPoint: true,
  supportsMeteringPoint: true,
  sensorRotationDegrees: 90,
  deviceOrientationDegrees: 0,
}

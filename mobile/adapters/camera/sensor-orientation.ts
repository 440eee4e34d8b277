import {
  getCounterclockwiseRotation,
  transformPoint,
  type AffineTransform,
} from '@smidge/core/geometry/affine-transform'
import type { NormalizedPoint } from '@smidge/core/geometry/types'
import type { NativeCameraInfo } from '@/modules/camera-controls/types'

/** AVFoundation's unrotated image is landscape with the home edge on the right, for both lenses. */
const IOS_SENSOR_ROTATION_DEGREES = 90
const ROTATION_DEGREES_BY_EXIF_ORIENTATION: Partial<Record<number, number>> = {
  3: 180,
  6: 90,
  8: 270,
}

/** Maps a sensor-space point to the unrotated buffer, in which both platforms take focus points. */
export function mapSensorPointToBuffer(
  info: NativeCameraInfo,
  sensorPoint: NormalizedPoint
): NormalizedPoint {
  return transformPoint(getSensorToBufferTransform(info), sensorPoint)
}

export function getSensorToBufferTransform(info: NativeCameraInfo): AffineTransform {
  return getCounterclockwiseRotation(getSensorRotationDegrees(info))
}

/**
 * expo-gl mirrors every camera texture. Android has already mirrored the front lens in its
 * SurfaceTexture transform, so the two cancel there.
 */
export function isPreviewTextureMirrored({ platform, lens }: NativeCameraInfo): boolean {
  return platform === 'ios' || lens === 'back'
}

/** The clockwise rotation that takes a still, once its EXIF orientation is applied, to sensor space. */
export function getStillRotationDegrees(
  info: NativeCameraInfo,
  exifOrientation: number | undefined
): number {
  const appliedDegrees =
    ROTATION_DEGREES_BY_EXIF_ORIENTATION[exifOrientation ?? 1] ?? getPixelRotationDegrees(info)
  return (getSensorRotationDegrees(info) - appliedDegrees + 720) % 360
}

/** Some Android devices rotate the pixels instead of writing an EXIF orientation. iOS never does. */
function getPixelRotationDegrees(info: NativeCameraInfo): number {
  if (info.platform === 'ios') return 0
  const deviceDegrees = Math.round(info.deviceOrientationDegrees / 90) * 90
  return info.sensorRotationDegrees + (info.lens === 'back' ? deviceDegrees : -deviceDegrees)
}

function getSensorRotationDegrees(info: NativeCameraInfo): number {
  return info.platform === 'ios' ? IOS_SENSOR_ROTATION_DEGREES : info.sensorRotationDegrees
}

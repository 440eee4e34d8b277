import { getCounterclockwiseRotation, transformPoint } from '@smidge/core/geometry/affine-transform'
import type { NormalizedPoint, PixelSize } from '@smidge/core/geometry/types'
import type { AndroidCameraInfo, NativeCameraInfo } from '@/modules/camera-controls'

/** AVFoundation defines a point of interest in landscape with the home edge on the right. */
const IOS_FOCUS_ROTATION_DEGREES = 90
const ROTATION_DEGREES_BY_EXIF_ORIENTATION: Partial<Record<number, number>> = {
  3: 180,
  6: 90,
  8: 270,
}

/** A JPEG's stored size, before `exifOrientation` is applied. */
interface StillBuffer extends PixelSize {
  exifOrientation?: number
}

/** Maps a sensor-space point to the unrotated buffer, in which both platforms take focus points. */
export function mapSensorPointToBuffer(
  info: NativeCameraInfo,
  sensorPoint: NormalizedPoint
): NormalizedPoint {
  const degrees = info.platform === 'ios' ? IOS_FOCUS_ROTATION_DEGREES : info.sensorRotationDegrees
  return transformPoint(getCounterclockwiseRotation(degrees), sensorPoint)
}

/**
 * expo-gl mirrors every camera texture. Android has already mirrored the front lens in its
 * SurfaceTexture transform, so the two cancel there.
 */
export function isPreviewTextureMirrored({ platform, lens }: NativeCameraInfo): boolean {
  return platform === 'ios' || lens === 'back'
}

/** The clockwise rotation from an iOS buffer to sensor space. Some front sensors are portrait. */
export function getBufferRotationDegrees({ width, height }: PixelSize): number {
  return width > height ? 90 : 0
}

/** Returns `CameraStill.rotationDegrees`. iOS never rotates the pixels. */
export function getIosStillRotation(buffer: StillBuffer): number {
  return (getBufferRotationDegrees(buffer) - (getExifDegrees(buffer) ?? 0) + 360) % 360
}

/** Returns `CameraStill.rotationDegrees`. Some devices rotate the pixels and write no orientation. */
export function getAndroidStillRotation(info: AndroidCameraInfo, buffer: StillBuffer): number {
  const appliedDegrees = getExifDegrees(buffer) ?? getPixelRotationDegrees(info, buffer)
  return (info.sensorRotationDegrees - appliedDegrees + 720) % 360
}

function getExifDegrees({ exifOrientation = 1 }: StillBuffer): number | undefined {
  return ROTATION_DEGREES_BY_EXIF_ORIENTATION[exifOrientation]
}

/**
 * expo-camera rotates for `deviceOrientationDegrees`, or for portrait if the phone has been flat
 * since the camera was bound. Android sensors are landscape, so the buffer's shape tells which.
 */
function getPixelRotationDegrees(info: AndroidCameraInfo, { width, height }: PixelSize): number {
  const { lens, sensorRotationDegrees, deviceOrientationDegrees } = info
  const deviceDegrees = Math.round(deviceOrientationDegrees / 90) * (lens === 'back' ? 90 : -90)
  const candidates = [sensorRotationDegrees + deviceDegrees, sensorRotationDegrees]
  const isLandscape = width > height
  return candidates.find((degrees) => (degrees % 180 === 0) === isLandscape) ?? 0
}

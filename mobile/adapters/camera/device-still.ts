import type { CaptureMode } from '@smidge/core/camera/capture-options'
import type { CameraCapturedPicture, CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { ImageManipulator, type ImageResult } from 'expo-image-manipulator'
import pLimit from 'p-limit'
import type { CameraStill } from '@/lib/services/camera'
import type { NativeCameraInfo } from '@/modules/camera-controls/types'
import { getStillRotationDegrees } from './sensor-orientation'
import { createSensorTexture, getMaxTextureEdgePx } from './sensor-texture'

const STILL_SETTINGS: Record<CaptureMode, { jpegQuality: number; maxEdgePx: number }> = {
  quality: { jpegQuality: 1, maxEdgePx: Infinity },
  balanced: { jpegQuality: 0.9, maxEdgePx: 2048 },
}

// iOS rejects a capture while another is in progress.
const runExclusive = pLimit(1)

export function captureDeviceStill(
  cameraView: Pick<CameraView, 'takePictureAsync'>,
  getCameraInfo: () => Promise<NativeCameraInfo | null>,
  captureMode: CaptureMode
): Promise<CameraStill> {
  const { jpegQuality, maxEdgePx } = STILL_SETTINGS[captureMode]
  return runExclusive(async () => {
    // The phone's orientation, and even the lens, can change while a capture is queued.
    const info = await getCameraInfo()
    if (!info) throw new Error('The camera closed before the still was captured')
    const picture = await cameraView.takePictureAsync({
      quality: jpegQuality,
      exif: true,
      skipProcessing: true,
    })
    const rotationDegrees = getStillRotationDegrees(info, picture.exif?.Orientation)

    return {
      async openTexture(gl) {
        const edgeLimitPx = Math.min(maxEdgePx, getMaxTextureEdgePx(gl))
        const image = await writeSensorImage(picture, rotationDegrees, edgeLimitPx, jpegQuality)
        try {
          // expo-gl decodes the file during this call.
          return createSensorTexture(gl, { localUri: image.uri }, image)
        } finally {
          new File(image.uri).delete()
        }
      },
      release: () => new File(picture.uri).delete(),
    } satisfies CameraStill
  })
}

/** expo-gl's decoder neither applies EXIF orientation nor scales. ImageManipulator does both. */
async function writeSensorImage(
  picture: CameraCapturedPicture,
  rotationDegrees: number,
  maxEdgePx: number,
  jpegQuality: number
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(picture.uri)
  try {
    if (rotationDegrees !== 0) context.rotate(rotationDegrees)
    if (Math.max(picture.width, picture.height) > maxEdgePx) context.resize({ height: maxEdgePx })
    const image = await context.renderAsync()
    return await image.saveAsync({ compress: jpegQuality }).finally(() => image.release())
  } finally {
    context.release()
  }
}

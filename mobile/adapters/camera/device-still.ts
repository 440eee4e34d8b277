import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { CameraCapturedPicture, CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { ImageManipulator, type ImageResult } from 'expo-image-manipulator'
import pLimit from 'p-limit'
import type { CameraStill } from '@/lib/services/camera'
import type { NativeCameraInfo } from '@/modules/camera-controls/types'
import { waitForGlResumption } from '../gl-suspension'
import { getStillRotationDegrees } from './sensor-orientation'
import { createSensorTexture } from './sensor-texture'
import { getStillLongEdgePx } from './still-size'

const JPEG_QUALITY_BY_MODE: Record<CaptureMode, number> = { quality: 1, balanced: 0.9 }
const CAPTURE_TIMEOUT_MS = 15_000

type PictureFile = Pick<CameraCapturedPicture, 'uri' | 'width' | 'height'>

// iOS rejects a capture while another is in progress.
const runExclusive = pLimit(1)

export function captureDeviceStill(
  cameraView: Pick<CameraView, 'takePictureAsync'>,
  getCameraInfo: () => Promise<NativeCameraInfo | null>,
  captureMode: CaptureMode
): Promise<CameraStill> {
  return runExclusive(async () => {
    // The phone's orientation can change while a capture is queued.
    const info = await getCameraInfo()
    if (!info) throw new Error('The camera closed before the still was captured')
    const capture = cameraView.takePictureAsync({
      quality: JPEG_QUALITY_BY_MODE[captureMode],
      exif: true,
      skipProcessing: true,
    })
    // Android never settles a capture that completes as its view unmounts, which blocks the queue.
    const picture = await (info.platform === 'android' ? addTimeout(capture) : capture)
    const rotationDegrees = getStillRotationDegrees(info, picture.exif?.Orientation)
    return createFileStill(picture, rotationDegrees, captureMode)
  })
}

/** `rotationDegrees` takes `picture` to sensor space. Releasing the still deletes the file. */
export async function createFileStill(
  picture: PictureFile,
  rotationDegrees: number,
  captureMode: CaptureMode
): Promise<CameraStill> {
  // The first still is followed by a new GL context, and iOS ends an app that draws in the background.
  await waitForGlResumption()
  return {
    async openTexture(gl) {
      await waitForGlResumption()
      const heightPx = getStillLongEdgePx(gl, captureMode, Math.max(picture.width, picture.height))
      const jpegQuality = JPEG_QUALITY_BY_MODE[captureMode]
      const image = await writeSensorImage(picture, rotationDegrees, heightPx, jpegQuality)
      await waitForGlResumption()
      try {
        // expo-gl decodes the file during this call.
        return createSensorTexture(gl, { localUri: image.uri }, image)
      } finally {
        new File(image.uri).delete()
      }
    },
    release: () => new File(picture.uri).delete(),
  }
}

function addTimeout<Result>(capture: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`takePictureAsync did not settle within ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS
    )
    void capture.then(resolve, reject).finally(() => clearTimeout(timeoutId))
  })
}

/** expo-gl's decoder neither applies EXIF orientation nor scales. ImageManipulator does both. */
async function writeSensorImage(
  picture: PictureFile,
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

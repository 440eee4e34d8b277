import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import pLimit from 'p-limit'
import pTimeout from 'p-timeout'
import type { CameraStill } from '@/lib/services/camera'
import { JPEG_QUALITY_BY_MODE } from '@/lib/stills/still-edit'
import type { CameraControls } from '@/modules/camera-controls'
import type { LivePhotoModule, NativeStill } from '@/modules/live-photo'
import { getAndroidStillRotation, getIosStillRotation } from './sensor-orientation'

/** Android never settles a capture that completes as its view unmounts, which would block the queue. */
const CAPTURE_TIMEOUT = { milliseconds: 15_000 }

const runExclusive = pLimit(1)

interface StillSource {
  cameraView: Pick<CameraView, 'takePictureAsync'>
  viewTag: number
  nativeControls: Pick<CameraControls, 'getCameraInfo'>
  /** Null on Android. */
  livePhotoModule: LivePhotoModule | null
}

export function captureDeviceStill(
  source: StillSource,
  captureMode: CaptureMode
): Promise<CameraStill> {
  const { livePhotoModule, viewTag } = source
  return runExclusive(() =>
    livePhotoModule
      ? captureIosStill(livePhotoModule, viewTag, { captureMode, hasMovie: false })
      : pTimeout(captureAndroidStill(source, captureMode), CAPTURE_TIMEOUT)
  )
}

/** Replaces `takePictureAsync`, which on iOS checks no connection and encodes the still twice. */
export async function captureIosStill(
  nativeModule: LivePhotoModule,
  viewTag: number,
  { captureMode, hasMovie }: { captureMode: CaptureMode; hasMovie: boolean }
): Promise<CameraStill & NativeStill> {
  const capture = nativeModule.captureStill(viewTag, JPEG_QUALITY_BY_MODE[captureMode], hasMovie)
  const still = await pTimeout(capture, CAPTURE_TIMEOUT)
  return {
    ...still,
    uri: still.photoUri,
    rotationDegrees: getIosStillRotation(still),
    release: () => [still.photoUri, still.movieUri].forEach(deleteExistingFile),
  }
}

async function captureAndroidStill(
  { cameraView, viewTag, nativeControls }: StillSource,
  captureMode: CaptureMode
): Promise<CameraStill> {
  // The camera's state and the phone's orientation can change while a capture is queued.
  const info = await nativeControls.getCameraInfo(viewTag)
  if (info?.platform !== 'android' || !info.isStreaming) {
    throw new Error(`The view with tag ${viewTag} has no streaming camera`)
  }
  const { uri, width, height, exif } = await cameraView.takePictureAsync({
    quality: JPEG_QUALITY_BY_MODE[captureMode],
    exif: true,
    skipProcessing: true,
  })
  const buffer = { width, height, exifOrientation: exif?.Orientation }
  const rotationDegrees = getAndroidStillRotation(info, buffer)
  return { uri, rotationDegrees, release: () => deleteExistingFile(uri) }
}

export function deleteExistingFile(uri: string): void {
  const file = new File(uri)
  if (file.exists) file.delete()
}

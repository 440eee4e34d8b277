import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import pLimit from 'p-limit'
import type { CameraStill } from '@/lib/services/camera'
import { JPEG_QUALITY_BY_MODE } from '@/lib/stills/still-edit'
import type { NativeCameraInfo } from '@/modules/camera-controls/types'
import { getStillRotationDegrees } from './sensor-orientation'

const CAPTURE_TIMEOUT_MS = 15_000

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
    return { uri: picture.uri, rotationDegrees, release: () => deleteExistingFile(picture.uri) }
  })
}

export function deleteExistingFile(uri: string): void {
  const file = new File(uri)
  if (file.exists) file.delete()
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

import { captureModeSchema } from '@smidge/core/camera/camera-state'
import { File, Paths } from 'expo-file-system'
import { loadLut } from '@/lib/filter-catalog/catalog'
import type { LivePair, LivePairRequest, LivePhotoRecorder } from '@/lib/services/camera'
import type { NativeCameraInfo } from '@/modules/camera-controls/types'
import type { LivePhotoModule, NativeLivePhoto } from '@/modules/live-photo/types'
import { deleteExistingFile } from './device-still'
import { encodeColorCube, getMovieFraming } from './live-movie-format'
import { getStillRotationDegrees } from './sensor-orientation'

/** Resolves to null if the platform or the view's current lens cannot record Live Photos. */
export async function openDeviceLiveRecorder(
  nativeModule: LivePhotoModule | null,
  viewTag: number,
  info: NativeCameraInfo
): Promise<LivePhotoRecorder | null> {
  if (!nativeModule || !(await nativeModule.getCaptureSupport(viewTag))) return null
  return {
    // Support depends on the session's preset, and both modes use the photo preset.
    captureModes: captureModeSchema.options,
    setEnabled: (isEnabled) => nativeModule.setCaptureEnabled(viewTag, isEnabled),
    async captureStill() {
      const livePhoto = await nativeModule.capturePair(viewTag)
      return {
        uri: livePhoto.photoUri,
        rotationDegrees: getStillRotationDegrees(info, livePhoto.exifOrientation),
        renderLivePair: (request) => renderLivePair(nativeModule, info, livePhoto, request),
        release: () => [livePhoto.photoUri, livePhoto.movieUri].forEach(deleteExistingFile),
      }
    },
  }
}

async function renderLivePair(
  nativeModule: LivePhotoModule,
  info: NativeCameraInfo,
  { movieUri, stillTimeSeconds }: NativeLivePhoto,
  { jpegBytes, geometry, filterId }: LivePairRequest
): Promise<LivePair> {
  if (stillTimeSeconds === undefined) throw new Error(`The movie at ${movieUri} was not recorded`)
  // Rendering drops the camera's identifier from both files, so they receive a new one.
  const contentIdentifier = crypto.randomUUID().toUpperCase()
  const outputFile = new File(Paths.cache, `${contentIdentifier}.mov`)
  const lut = filterId ? loadLut(filterId) : { size: 0, rgbBytes: new Uint8Array() }
  try {
    await nativeModule.exportMovie(
      {
        ...getMovieFraming(info, geometry),
        sourceUri: movieUri,
        outputUri: outputFile.uri,
        contentIdentifier,
        stillTimeSeconds,
        cubeDimension: lut.size,
      },
      encodeColorCube(lut)
    )
    return {
      jpegBytes: await nativeModule.addStillIdentifier(jpegBytes, contentIdentifier),
      movieBytes: await outputFile.bytes(),
    }
  } finally {
    deleteExistingFile(outputFile.uri)
  }
}

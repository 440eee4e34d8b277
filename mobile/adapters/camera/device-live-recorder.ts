import { captureModeSchema } from '@smidge/core/camera/camera-state'
import { File, Paths } from 'expo-file-system'
import { loadLut } from '@/lib/filter-catalog/catalog'
import type { LivePair, LivePairRequest, LivePhotoRecorder } from '@/lib/services/camera'
import type { LivePhotoModule, NativeStill } from '@/modules/live-photo'
import { captureIosStill, deleteExistingFile } from './device-still'
import { encodeColorCube, getMovieFraming } from './live-movie-format'

/** Resolves to null if the platform or the view's current lens cannot record Live Photos. */
export async function openDeviceLiveRecorder(
  nativeModule: LivePhotoModule | null,
  viewTag: number
): Promise<LivePhotoRecorder | null> {
  if (!nativeModule || !(await nativeModule.getCaptureSupport(viewTag))) return null
  return {
    // Support depends on the session's preset, and both modes use the photo preset.
    captureModes: captureModeSchema.options,
    setEnabled: (isEnabled) => nativeModule.setCaptureEnabled(viewTag, isEnabled),
    async captureStill(captureMode) {
      const still = await captureIosStill(nativeModule, viewTag, { captureMode, hasMovie: true })
      return { ...still, renderLivePair: (request) => renderLivePair(nativeModule, still, request) }
    },
  }
}

async function renderLivePair(
  nativeModule: LivePhotoModule,
  { movieUri, stillTimeSeconds, width, height }: NativeStill,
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
        ...getMovieFraming({ width, height }, geometry),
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

import { getPhotoPaths } from '@/lib/photos/photo'
import { THUMBNAIL_LONG_EDGE_PX } from '@/lib/stills/still-renderer'
import { SAMPLE_SCENE_IDS, type SampleSceneId } from '../camera/optics/scenes'
import { getSamplePhotoUri } from '../camera/sample-photo-assets'
import { decodeImage } from '../canvas-images'

const NEWEST_PHOTO_TIME_MS = Date.parse('2026-06-20T18:30:00Z')
const PHOTO_INTERVAL_MS = 3_600_000

export interface FakeFile {
  blob: Blob
  modifiedAtMs: number
}

/** The files of `photoCount` photos, an hour apart. The app indexes them as it would a lost index. */
export async function createSamplePhotoFiles(photoCount: number): Promise<Map<string, FakeFile>> {
  const samples = await Promise.all(SAMPLE_SCENE_IDS.slice(0, photoCount).map(loadSample))
  const fileByPath = new Map<string, FakeFile>()
  for (let index = 0; index < photoCount; index++) {
    const paths = getPhotoPaths(`sample-${index}`)
    const modifiedAtMs = NEWEST_PHOTO_TIME_MS - index * PHOTO_INTERVAL_MS
    const { original, thumbnail } = samples[index % samples.length]
    fileByPath.set(paths.original, { blob: original, modifiedAtMs })
    fileByPath.set(paths.thumbnail, { blob: thumbnail, modifiedAtMs })
  }
  return fileByPath
}

async function loadSample(sceneId: SampleSceneId): Promise<{ original: Blob; thumbnail: Blob }> {
  const original = await (await fetch(getSamplePhotoUri(sceneId))).blob()
  const { canvas } = await decodeImage(original, THUMBNAIL_LONG_EDGE_PX)
  return { original, thumbnail: await canvas.convertToBlob({ type: 'image/jpeg' }) }
}

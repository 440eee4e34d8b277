import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import { FULL_FRAME_RECT, getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedPoint, NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'
import sampleScenes from '../../sample-photos/scenes.json'

/** What the optics need to know about a photo. Points and boxes are fractions of the photo. */
export interface Scene {
  photoSize: PixelSize
  /** Center of the default framing. */
  viewCenter: NormalizedPoint
  /** Long edge of the back lens's default framing, as a fraction of the photo's height. */
  viewLongEdge: number
  /** Whether the default framing needs `rotationDegrees` 90. */
  isSideways?: boolean
  /** Elevation of the active lens in the default framing: -90 points at the ground. */
  elevationDegrees: number
  /** Null when the whole scene is at one distance, so that a tap anywhere focuses it. */
  subjectBox: NormalizedRect | null
  /** The part of the subject that must be sharp: a face, or one animal. */
  focusBox: NormalizedRect | null
  /** Whether a tap meters on the photo's own light, for a photo that may be wrongly exposed. */
  hasSpotMetering?: boolean
}

export interface SampleScene extends Scene {
  title: string
  sceneType: SceneType
}

/** The photo of a sample scene is `dev/sample-photos/<id>.jpg`. */
export type SampleSceneId = keyof typeof sampleScenes

/** The boxes are model-labeled. */
export const SAMPLE_SCENES = sampleScenes as Record<SampleSceneId, SampleScene>
export const SAMPLE_SCENE_IDS = Object.keys(SAMPLE_SCENES) as SampleSceneId[]

/** Width over height of sensor space. */
export const SENSOR_ASPECT_RATIO = 3 / 4

/** Frames the largest region of the sensor's shape, as nearly centered on `subjectBox` as fits. */
export function createPhotoScene(
  photoSize: PixelSize,
  subjectBox: NormalizedRect | null = null,
  isSideways = false
): Scene {
  const viewAspectRatio = isSideways ? 1 / SENSOR_ASPECT_RATIO : SENSOR_ASPECT_RATIO
  const relativeAspectRatio = (viewAspectRatio * photoSize.height) / photoSize.width
  const width = Math.min(1, relativeAspectRatio)
  const height = Math.min(1, 1 / relativeAspectRatio)
  const { x, y } = getRectCenter(subjectBox ?? FULL_FRAME_RECT)
  return {
    photoSize,
    viewCenter: {
      x: clampNumber(x, width / 2, 1 - width / 2),
      y: clampNumber(y, height / 2, 1 - height / 2),
    },
    viewLongEdge: height * Math.max(1, viewAspectRatio),
    isSideways,
    elevationDegrees: 0,
    subjectBox,
    focusBox: subjectBox,
  }
}

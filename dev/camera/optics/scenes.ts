import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { NormalizedPoint, NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
import sampleScenes from '../../sample-photos/scenes.json'

/** What the optics need to know about a photo. Points and boxes are fractions of the photo. */
export interface Scene {
  photoSize: PixelSize
  /** Centre of the default framing. */
  viewCenter: NormalizedPoint
  /** Long edge of the back lens's default framing, as a fraction of the photo's height. */
  viewLongEdge: number
  /** Elevation of the active lens in the default framing: -90 points at the ground. */
  elevationDegrees: number
  /** Null when the whole scene is at one distance, so that a tap anywhere focuses it. */
  subjectBox: NormalizedRect | null
  /** The part of the subject that must be sharp: a face, or one animal. */
  focusBox: NormalizedRect | null
}

export interface SampleScene extends Scene {
  title: string
  sceneType: SceneType
}

/** The photo of a sample scene is `dev/sample-photos/<id>.jpg`. */
export type SampleSceneId = keyof typeof sampleScenes

/** The boxes are model-labelled. */
export const SAMPLE_SCENES = sampleScenes as Record<SampleSceneId, SampleScene>
export const SAMPLE_SCENE_IDS = Object.keys(SAMPLE_SCENES) as SampleSceneId[]

/** Width over height of sensor space. */
export const SENSOR_ASPECT_RATIO = 3 / 4

/** Frames the largest centred portrait region of a photo that has no labels. */
export function createUnlabelledScene(photoSize: PixelSize): Scene {
  return {
    photoSize,
    viewCenter: { x: 0.5, y: 0.5 },
    viewLongEdge: Math.min(1, photoSize.width / photoSize.height / SENSOR_ASPECT_RATIO),
    elevationDegrees: 0,
    subjectBox: null,
    focusBox: null,
  }
}

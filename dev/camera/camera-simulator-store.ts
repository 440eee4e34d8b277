import type { NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
import { createDevStore } from '../state/dev-store'
import {
  DEFAULT_LENS_CONTROLS,
  NEUTRAL_OPTICS_STATE,
  type OpticsState,
  type PhonePose,
} from './optics/optics-state'
import { createPhotoScene, SAMPLE_SCENES, type SampleSceneId, type Scene } from './optics/scenes'

export interface FileSource {
  kind: 'file'
  uri: string
  photoSize: PixelSize
  /** The region that `backlightEv` shades and `backFocusSigmaPx` blurs. */
  subjectBox?: NormalizedRect
}

type PhotoSource = { kind: 'sample'; sceneId: SampleSceneId } | FileSource

export interface CameraSimulatorState extends OpticsState {
  source: PhotoSource | { kind: 'webcam' }
  /** The resolution of stills. The preview's is fixed. */
  sensorLongEdgePx: number
}

/** Starts slightly dark and out of focus, so that the first session has something to coach. */
export const cameraSimulatorStore = createDevStore<CameraSimulatorState>('camera', {
  ...NEUTRAL_OPTICS_STATE,
  source: { kind: 'sample', sceneId: 'pet-dog' },
  sensorLongEdgePx: 2048,
  lightErrorEv: -1.3,
  defocusSigmaPx: 1.5,
})

/** The ways in which a phone's camera can fail. */
export const cameraFaultStore = createDevStore('cameraFaults', {
  hasGlTexture: true,
  isInterrupted: false,
})

// An earlier tap would otherwise correct a new scene or fault before it is seen.
const FOCUS_RESETTING_KEYS = [
  'source',
  'defocusSigmaPx',
  'backFocusSigmaPx',
  'backlightEv',
] as const
cameraSimulatorStore.subscribe((state, previousState) => {
  if (FOCUS_RESETTING_KEYS.some((key) => state[key] !== previousState[key])) {
    cameraSimulatorStore.setState({ subjectLock: DEFAULT_LENS_CONTROLS.subjectLock })
  }
})

export function getScene(source: PhotoSource, { rotationDegrees }: PhonePose): Scene {
  if (source.kind === 'sample') return SAMPLE_SCENES[source.sceneId]
  const scene = createPhotoScene(source.photoSize, source.subjectBox, rotationDegrees % 180 !== 0)
  return { ...scene, hasSpotMetering: true }
}

/** Rejects if the browser cannot decode `file`. Decoding applies the EXIF orientation. */
export async function selectPhotoFile(file: Blob): Promise<void> {
  const bitmap = await createImageBitmap(file)
  const photoSize = { width: bitmap.width, height: bitmap.height }
  bitmap.close()
  cameraSimulatorStore.setState({
    source: { kind: 'file', uri: URL.createObjectURL(file), photoSize },
    // A portrait crop of a wide photo loses almost half of it, and enlarges the rest.
    rotationDegrees: photoSize.width > photoSize.height ? 90 : 0,
  })
}

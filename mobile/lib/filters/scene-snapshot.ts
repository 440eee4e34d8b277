import { IDENTITY_TRANSFORM } from '@smidge/core/geometry/affine-transform'
import { drawFrame, type FrameInput } from '@/lib/rendering/frame-rendering'
import { createOffscreenTarget, readTargetPixels } from '@/lib/rendering/render-target'

/** A swatch on a 3× screen. */
const SNAPSHOT_SIZE = { width: 156, height: 156 }
/** Coarse enough to average out sensor noise and hand tremor. */
const SIGNATURE_SIZE = { width: 6, height: 6 }
const MIN_MEAN_LEVEL_CHANGE = 5
/** The strip does not turn with the phone, so a swatch stays in the screen's axes. */
const SWATCH_SHAPE = { aspect: '1:1', rotationDegrees: 0 } as const

/** A small unfiltered copy of one frame, so that every swatch shows the same picture. */
export interface SceneSnapshot {
  frameInput: FrameInput
  signature: Uint8Array
  release(): void
}

export function captureSceneSnapshot(liveInput: FrameInput): SceneSnapshot {
  const { textureRenderer } = liveInput
  const target = createOffscreenTarget(textureRenderer.gl, SNAPSHOT_SIZE)
  drawFrame({ ...liveInput, geometry: { ...liveInput.geometry, ...SWATCH_SHAPE } }, target)
  const frameInput: FrameInput = {
    textureRenderer,
    source: target,
    // The copy is already mirrored.
    geometry: { ...SWATCH_SHAPE, lens: 'back', sensorSize: SNAPSHOT_SIZE },
  }
  return { frameInput, signature: readSignature(frameInput), release: target.release }
}

export function hasSceneChanged(previous: SceneSnapshot, next: SceneSnapshot): boolean {
  const levelChangeSum = next.signature.reduce(
    (sum, level, index) => sum + Math.abs(level - previous.signature[index]),
    0
  )
  return levelChangeSum / next.signature.length >= MIN_MEAN_LEVEL_CHANGE
}

function readSignature({ textureRenderer: { gl, drawTexture }, source }: FrameInput): Uint8Array {
  const target = createOffscreenTarget(gl, SIGNATURE_SIZE)
  drawTexture({ source, target, transform: IDENTITY_TRANSFORM, sampling: 'area' })
  const signature = readTargetPixels(gl, target)
  target.release()
  return signature
}

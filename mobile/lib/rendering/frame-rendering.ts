import {
  getFrameSize,
  getFrameToSensorTransform,
  type CameraGeometry,
} from '@smidge/core/camera/coordinate-spaces'
import type { FilterId } from '@/lib/filter-catalog/filter'
import type { JpegEncoder } from '@/lib/services/camera'
import { createOffscreenTarget, type RenderTarget, type SourceTexture } from './render-target'
import type { TextureRenderer } from './texture-renderer'

/** A sensor-space image, from the live camera or a still, and how to frame it. */
export interface FrameInput {
  textureRenderer: TextureRenderer
  source: SourceTexture
  /** `sensorSize` equals `source.size`. */
  geometry: CameraGeometry
}

export interface FrameEncodeOptions {
  quality: number
  /** Defaults to the crop's full resolution. */
  maxLongEdgePx?: number
  /** Defaults to no filter. */
  filterId?: FilterId
}

/** Draws the cropped, mirrored and upright frame. At the crop's own size it does not resample. */
export function drawFrame(
  { textureRenderer, source, geometry }: FrameInput,
  target: RenderTarget,
  filterId?: FilterId
): void {
  textureRenderer.drawTexture({
    source,
    target,
    filterId,
    transform: getFrameToSensorTransform(geometry),
    // A centered crop can start on half a texel, where interpolation would blur every pixel.
    sampling: getFrameSize(geometry).width === target.size.width ? 'nearest' : 'area',
  })
}

/** Draws synchronously into a target of its own, so calls may overlap. */
export async function encodeFrameAsJpeg(
  input: FrameInput,
  jpegEncoder: JpegEncoder,
  { quality, maxLongEdgePx, filterId }: FrameEncodeOptions
): Promise<Uint8Array<ArrayBuffer>> {
  const { gl } = input.textureRenderer
  const target = createOffscreenTarget(gl, getFrameSize(input.geometry, maxLongEdgePx))
  try {
    drawFrame(input, target, filterId)
    const { framebuffer, size } = target
    return await jpegEncoder.encodeFramebuffer({ gl, framebuffer, size, quality })
  } finally {
    target.release()
  }
}

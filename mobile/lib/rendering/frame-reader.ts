import { getFrameSize } from '@smidge/core/camera/coordinate-spaces'
import { FRAME_JPEG_QUALITY, FRAME_LONG_EDGE_PX } from '@smidge/core/coaching/limits'
import type { FrameSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { createRectTransform } from '@smidge/core/geometry/affine-transform'
import type { PixelSize } from '@smidge/core/geometry/types'
import { shallow } from 'zustand/shallow'
import type { JpegEncoder } from '@/lib/services/camera'
import { drawFrame, encodeFrameAsJpeg, type FrameInput } from './frame-rendering'
import { createOffscreenTarget, readTargetPixels, type OffscreenTarget } from './render-target'
import type { TextureRenderer } from './texture-renderer'

/** The standard deviation of a box filter that is one pixel wide. */
const AREA_SAMPLING_SIGMA_PX = Math.sqrt(1 / 12)

const MAX_REGION_SIZE: PixelSize = { width: FRAME_LONG_EDGE_PX, height: FRAME_LONG_EDGE_PX }

/** Reads the newest cropped, upright, unfiltered frame, of at most `FRAME_LONG_EDGE_PX`. */
export interface FrameReader {
  /** Null while the camera delivers no frames. The sampler is valid until the next call. */
  sampleFrame(): FrameSampler | null
  /** Rejects while the camera delivers no frames. */
  encodeFrame(): Promise<Uint8Array<ArrayBuffer>>
}

interface SamplerTargets {
  frameTarget: OffscreenTarget
  regionTarget: OffscreenTarget
}

export function createFrameReader(
  getFrameInput: () => FrameInput | null,
  jpegEncoder: JpegEncoder
): FrameReader {
  // Keyed by renderer, because GL objects do not outlive their context.
  const targetsByRenderer = new WeakMap<TextureRenderer, SamplerTargets>()
  let drawnInput: FrameInput | null = null

  function getTargets(textureRenderer: TextureRenderer, frameSize: PixelSize): SamplerTargets {
    const cachedTargets = targetsByRenderer.get(textureRenderer)
    if (cachedTargets && shallow(cachedTargets.frameTarget.size, frameSize)) return cachedTargets

    const { gl } = textureRenderer
    cachedTargets?.frameTarget.release()
    const targets = {
      frameTarget: createOffscreenTarget(gl, frameSize),
      regionTarget: cachedTargets?.regionTarget ?? createOffscreenTarget(gl, MAX_REGION_SIZE),
    }
    targetsByRenderer.set(textureRenderer, targets)
    return targets
  }

  return {
    sampleFrame() {
      const input = getFrameInput()
      if (!input) return null
      const { textureRenderer, geometry } = input
      const targets = getTargets(textureRenderer, getFrameSize(geometry, FRAME_LONG_EDGE_PX))
      if (input !== drawnInput) drawFrame(input, targets.frameTarget)
      drawnInput = input
      return createTargetSampler(textureRenderer, targets)
    },
    async encodeFrame() {
      const input = getFrameInput()
      if (!input) throw new Error('encodeFrame was called while the camera has no frame')
      return encodeFrameAsJpeg(input, jpegEncoder, {
        quality: FRAME_JPEG_QUALITY,
        maxLongEdgePx: FRAME_LONG_EDGE_PX,
      })
    },
  }
}

function createTargetSampler(
  { gl, drawTexture }: TextureRenderer,
  { frameTarget, regionTarget }: SamplerTargets
): FrameSampler {
  return {
    frameSize: frameTarget.size,
    reductionSigmaPx: AREA_SAMPLING_SIGMA_PX,
    readRegion(region, { width, height }) {
      if (Math.max(width, height) > FRAME_LONG_EDGE_PX) {
        throw new RangeError(`outputSize ${width}x${height} exceeds ${FRAME_LONG_EDGE_PX} px`)
      }
      const target = { framebuffer: regionTarget.framebuffer, size: { width, height } }
      drawTexture({
        source: frameTarget,
        target,
        transform: createRectTransform(region),
        sampling: 'nearest',
      })
      return { width, height, data: readTargetPixels(gl, target) }
    },
  }
}

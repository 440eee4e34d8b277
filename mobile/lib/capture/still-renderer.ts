import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { ExpoWebGLRenderingContext } from 'expo-gl'
import { DRAFT_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '@/lib/photos/photo'
import { encodeFrameAsJpeg } from '@/lib/rendering/frame-rendering'
import type { LutLoader } from '@/lib/rendering/lut-texture-cache'
import { createTextureRenderer, type TextureRenderer } from '@/lib/rendering/texture-renderer'
import type { CameraStill } from '@/lib/services/camera'
import type { PhotoFiles } from '@/lib/services/photos'
import type { Services } from '@/lib/services/services'
import type { CaptureRequest } from './capture-request'

const JPEG_QUALITY_BY_MODE: Record<CaptureMode, number> = { quality: 0.95, balanced: 0.88 }
const DRAFT_OPTIONS = { quality: 0.85, maxLongEdgePx: DRAFT_LONG_EDGE_PX }
const THUMBNAIL_OPTIONS = { quality: 0.8, maxLongEdgePx: THUMBNAIL_LONG_EDGE_PX }

/** Crops, mirrors, rotates and filters with the preview's shader. */
export interface StillRenderer {
  /** Draws the preview frame before it returns. */
  renderDraft(request: CaptureRequest): Promise<Uint8Array>
  /** Calls must not overlap. */
  renderStill(request: CaptureRequest, still: CameraStill): Promise<PhotoFiles>
}

interface StillRendererDependencies {
  services: Pick<Services, 'jpegEncoder'>
  /**
   * Stills have a headless context of their own. The preview's would stall while one is encoded,
   * and Android destroys it when another screen opens.
   */
  createGlContext(): Promise<ExpoWebGLRenderingContext>
  loadLut: LutLoader
}

export function createStillRenderer({
  services: { jpegEncoder },
  createGlContext,
  loadLut,
}: StillRendererDependencies): StillRenderer {
  let textureRenderer: TextureRenderer | undefined

  async function renderStill(request: CaptureRequest, still: CameraStill): Promise<PhotoFiles> {
    if (!textureRenderer || textureRenderer.gl.isContextLost()) {
      textureRenderer = createTextureRenderer(await createGlContext(), loadLut)
    }
    const { gl } = textureRenderer
    const { filterId } = request.metadata
    const quality = JPEG_QUALITY_BY_MODE[request.captureMode]
    const source = await still.openTexture(gl)
    const geometry = { ...request.previewInput.geometry, sensorSize: source.size }
    const input = { textureRenderer, source, geometry }
    try {
      return {
        jpegBytes: await encodeFrameAsJpeg(input, jpegEncoder, { quality, filterId }),
        thumbnailJpegBytes: await encodeFrameAsJpeg(input, jpegEncoder, {
          ...THUMBNAIL_OPTIONS,
          filterId,
        }),
      }
    } finally {
      source.release()
      // expo-gl batches commands, so the textures would otherwise live until the next still.
      gl.endFrameEXP()
    }
  }

  return {
    renderDraft: ({ previewInput, metadata: { filterId } }) =>
      encodeFrameAsJpeg(previewInput, jpegEncoder, { ...DRAFT_OPTIONS, filterId }),
    renderStill,
  }
}

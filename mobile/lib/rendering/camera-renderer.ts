import type { ExpoWebGLRenderingContext, GLView } from 'expo-gl'
import type { CameraController } from '@/lib/camera/camera-controller'
import { loadLut } from '@/lib/filter-catalog/catalog'
import type { FilterId } from '@/lib/filter-catalog/filter'
import type { CameraSession, CameraTexture, JpegEncoder } from '@/lib/services/camera'
import { createFrameReader, type FrameReader } from './frame-reader'
import type { FrameInput } from './frame-rendering'
import { startPreviewLoop, type PreviewLoop } from './preview-loop'
import { createTextureRenderer, type TextureRenderer } from './texture-renderer'

/** expo-gl sends no event when it fails to create a context. */
const SURFACE_TIMEOUT_MS = 5_000

/** One GL context. A restored or recreated context is a new surface. */
export interface RenderSurface {
  glView: GLView
  gl: ExpoWebGLRenderingContext
  pixelRatio: number
}

/** Keeps the preview running whenever there is both a surface and a camera session. */
export interface CameraRenderer extends FrameReader {
  setSurface(surface: RenderSurface | null): void
  /** Applies to the preview only; the frames of `FrameReader` stay unfiltered. */
  setPreviewFilter(filterId: FilterId): void
  /** The live image, or null. It is the same object until the picture or its framing changes. */
  getFrameInput(): FrameInput | null
}

interface SessionBinding {
  surface: RenderSurface
  session: CameraSession
  cameraTexture?: CameraTexture
  previewLoop?: PreviewLoop
}

export function createCameraRenderer(
  cameraController: CameraController,
  jpegEncoder: JpegEncoder
): CameraRenderer {
  let surface: RenderSurface | null = null
  let textureRenderer: TextureRenderer | null = null
  let activeBinding: SessionBinding | null = null
  let previewFilterId: FilterId = null
  let surfaceTimeoutId: ReturnType<typeof setTimeout> | undefined

  function startSurfaceTimeout(): void {
    surfaceTimeoutId = setTimeout(() => {
      console.info(`The GL context was not ready within ${SURFACE_TIMEOUT_MS} ms`)
      cameraController.reportRenderFailure()
    }, SURFACE_TIMEOUT_MS)
  }

  async function openBinding(binding: SessionBinding): Promise<void> {
    const { glView, gl, pixelRatio } = binding.surface
    try {
      const cameraTexture = await binding.session.openTexture(glView, gl)
      if (binding !== activeBinding) return cameraTexture.release()
      binding.cameraTexture = cameraTexture
      textureRenderer ??= createTextureRenderer(gl, loadLut)
      binding.previewLoop = startPreviewLoop({
        cameraController,
        textureRenderer,
        cameraTexture,
        pixelRatio,
        getFilterId: () => previewFilterId,
      })
      cameraController.reportFirstFrame(cameraTexture.size)
    } catch (error) {
      if (binding !== activeBinding) return
      // A restored context is a new surface, which opens the texture again.
      if (gl.isContextLost()) return startSurfaceTimeout()
      console.info('Opening the camera texture failed', error)
      cameraController.reportRenderFailure()
    }
  }

  function rebindSession(): void {
    clearTimeout(surfaceTimeoutId)
    activeBinding?.previewLoop?.stopLoop()
    activeBinding?.cameraTexture?.release()
    activeBinding = null
    const { session, isFallback } = cameraController.store.getState()
    if (!session || isFallback) return
    if (!surface) return startSurfaceTimeout()
    activeBinding = { surface, session }
    void openBinding(activeBinding)
  }

  function getFrameInput(): FrameInput | null {
    return activeBinding?.previewLoop?.getFrameInput() ?? null
  }

  cameraController.store.subscribe((state, previousState) => {
    if (state.session !== previousState.session) rebindSession()
  })

  return {
    ...createFrameReader(getFrameInput, jpegEncoder),
    getFrameInput,
    setPreviewFilter(filterId) {
      previewFilterId = filterId
    },
    setSurface(nextSurface) {
      // A browser restores a context in place, and its earlier textures can no longer be deleted.
      if (activeBinding && nextSurface?.gl === surface?.gl) delete activeBinding.cameraTexture
      surface = nextSurface
      textureRenderer = null
      rebindSession()
    },
  }
}

import {
  getPreviewToSensorTransform,
  getViewfinderToFrameTransform,
  getViewfinderToPreviewTransform,
} from '@smidge/core/camera/coordinate-spaces'
import { composeTransforms } from '@smidge/core/geometry/affine-transform'
import { shallow } from 'zustand/shallow'
import type { CameraController } from '@/lib/camera/camera-controller'
import type { FilterId } from '@/lib/filter-catalog/filter'
import type { CameraTexture } from '@/lib/services/camera'
import type { FrameInput } from './frame-rendering'
import type { TextureRenderer } from './texture-renderer'

export interface PreviewLoop {
  /** The newest frame; null while the context is lost or suspended. */
  getFrameInput(): FrameInput | null
  stopLoop(): void
}

interface PreviewLoopOptions {
  cameraController: CameraController
  textureRenderer: TextureRenderer
  cameraTexture: CameraTexture
  /** Physical pixels per layout point. */
  pixelRatio: number
  getFilterId(): FilterId
}

/**
 * Draws `cameraTexture` on each display frame in which its content, placement or filter has changed.
 * The image fills the viewfinder and a view clips it, so a ratio change resizes no buffer.
 */
export function startPreviewLoop({
  cameraController: { store, reportRenderFailure },
  textureRenderer,
  cameraTexture,
  pixelRatio,
  getFilterId,
}: PreviewLoopOptions): PreviewLoop {
  const { gl } = textureRenderer
  let frameInput: FrameInput | null = null
  let drawnInputs: object | null = null
  let animationFrameId = requestAnimationFrame(handleAnimationFrame)

  function getFrameInput(): FrameInput | null {
    if (gl.isContextLost() || cameraTexture.isSuspended?.()) return null
    const hasNewFrame = cameraTexture.updateFrame()
    const { lens, aspect, rotationDegrees } = store.getState()
    const geometry = { lens, aspect, rotationDegrees, sensorSize: cameraTexture.size }
    if (hasNewFrame || !shallow(geometry, frameInput?.geometry)) {
      frameInput = { textureRenderer, source: cameraTexture, geometry }
    }
    return frameInput
  }

  function drawPreview(input: FrameInput): void {
    const state = store.getState()
    const transform = composeTransforms(
      getViewfinderToPreviewTransform(state),
      getPreviewToSensorTransform(input.geometry)
    )
    // On a phone, drawingBufferWidth and drawingBufferHeight keep their initial values.
    const size = {
      width: Math.round(state.viewfinderSize.width * pixelRatio),
      height: Math.round(state.viewfinderSize.height * pixelRatio),
    }
    // In a browser they change when the canvas is resized, which also clears it.
    const { drawingBufferWidth, drawingBufferHeight } = gl
    const filterId = getFilterId()
    const inputs = { input, filterId, ...size, drawingBufferWidth, drawingBufferHeight }
    if (shallow(inputs, drawnInputs)) return

    drawnInputs = inputs
    const target = { framebuffer: null, size }
    textureRenderer.drawTexture({
      source: cameraTexture,
      target,
      transform,
      sampling: 'bilinear',
      filterId,
      frameTransform: getViewfinderToFrameTransform(state),
    })
    gl.endFrameEXP()
  }

  function handleAnimationFrame(): void {
    animationFrameId = requestAnimationFrame(handleAnimationFrame)
    try {
      const input = getFrameInput()
      if (input) drawPreview(input)
    } catch (error) {
      console.error('Drawing the preview failed', error)
      cancelAnimationFrame(animationFrameId)
      reportRenderFailure()
    }
  }

  return { getFrameInput, stopLoop: () => cancelAnimationFrame(animationFrameId) }
}

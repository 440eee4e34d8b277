import { shallow } from 'zustand/shallow'
import { composeTransforms } from '@/lib/camera/affine-transform'
import type { CameraController } from '@/lib/camera/camera-controller'
import {
  getPreviewToSensorTransform,
  getViewfinderToPreviewTransform,
} from '@/lib/camera/coordinate-spaces'
import type { CameraTexture } from '@/lib/services/camera'
import type { FrameInput } from './frame-rendering'
import type { TextureRenderer } from './texture-renderer'

export interface PreviewLoop {
  /** The newest frame; null before the first one and while the context is lost. */
  getFrameInput(): FrameInput | null
  stopLoop(): void
}

interface PreviewLoopOptions {
  cameraController: CameraController
  textureRenderer: TextureRenderer
  cameraTexture: CameraTexture
  /** Physical pixels per layout point. */
  pixelRatio: number
}

/**
 * Draws `cameraTexture` on each display frame in which its content or placement has changed. The
 * image fills the viewfinder and a view clips it to the preview, so a ratio change resizes no buffer.
 */
export function startPreviewLoop({
  cameraController: { store, reportFrame, reportFailure },
  textureRenderer,
  cameraTexture,
  pixelRatio,
}: PreviewLoopOptions): PreviewLoop {
  const { gl } = textureRenderer
  let frameCount = 0
  let drawnInputs: object | null = null
  let animationFrameId = requestAnimationFrame(handleAnimationFrame)

  function getFrameInput(): FrameInput | null {
    if (gl.isContextLost()) return null
    if (cameraTexture.updateFrame()) frameCount++
    if (frameCount === 0) return null

    const { status, sensorSize } = store.getState()
    const { size } = cameraTexture
    if (status !== 'running' || !shallow(sensorSize, size)) reportFrame(size)
    return { textureRenderer, source: cameraTexture, geometry: store.getState() }
  }

  function drawPreview(): void {
    const state = store.getState()
    const transform = composeTransforms(
      getViewfinderToPreviewTransform(state),
      getPreviewToSensorTransform(state)
    )
    // On a phone, drawingBufferWidth and drawingBufferHeight keep their initial values.
    const size = {
      width: Math.round(state.viewfinderSize.width * pixelRatio),
      height: Math.round(state.viewfinderSize.height * pixelRatio),
    }
    // In a browser they change when the canvas is resized, which also clears it.
    const { drawingBufferWidth, drawingBufferHeight } = gl
    const inputs = { frameCount, ...transform, ...size, drawingBufferWidth, drawingBufferHeight }
    if (shallow(inputs, drawnInputs)) return

    drawnInputs = inputs
    const target = { framebuffer: null, size }
    textureRenderer.drawTexture({ source: cameraTexture, target, transform, sampling: 'smooth' })
    gl.endFrameEXP()
  }

  function handleAnimationFrame(): void {
    animationFrameId = requestAnimationFrame(handleAnimationFrame)
    try {
      if (getFrameInput()) drawPreview()
    } catch (error) {
      console.error('Drawing the preview failed', error)
      reportFailure()
    }
  }

  return { getFrameInput, stopLoop: () => cancelAnimationFrame(animationFrameId) }
}

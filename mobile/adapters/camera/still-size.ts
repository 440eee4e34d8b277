import type { CaptureMode } from '@smidge/core/camera/capture-options'

const MAX_BALANCED_LONG_EDGE_PX = 2048

/** Quality keeps every pixel that a texture can hold. Balanced keeps at most a quarter. */
export function getStillLongEdgePx(
  gl: WebGLRenderingContext,
  captureMode: CaptureMode,
  sensorLongEdgePx: number
): number {
  const longEdgePx =
    captureMode === 'quality'
      ? sensorLongEdgePx
      : Math.min(Math.round(sensorLongEdgePx / 2), MAX_BALANCED_LONG_EDGE_PX)
  return Math.min(longEdgePx, gl.getParameter(gl.MAX_TEXTURE_SIZE))
}

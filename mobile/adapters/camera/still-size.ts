import type { CaptureMode } from '@smidge/core/camera/camera-state'

/** Android reads a snapshot into the Java heap at 4 bytes per pixel, which 48 MP would exhaust. */
const MAX_QUALITY_LONG_EDGE_PX = 5120
const MAX_BALANCED_LONG_EDGE_PX = 2048

/** Quality keeps every pixel of a sensor up to 20 MP. Balanced keeps at most a quarter. */
export function getStillLongEdgePx(
  gl: WebGLRenderingContext,
  captureMode: CaptureMode,
  sensorLongEdgePx: number
): number {
  const longEdgePx =
    captureMode === 'quality'
      ? Math.min(sensorLongEdgePx, MAX_QUALITY_LONG_EDGE_PX)
      : Math.min(Math.round(sensorLongEdgePx / 2), MAX_BALANCED_LONG_EDGE_PX)
  return Math.min(longEdgePx, gl.getParameter(gl.MAX_TEXTURE_SIZE))
}

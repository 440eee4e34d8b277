import {
  getFrameToPreviewTransform,
  getViewfinderToFrameTransform,
} from '@smidge/core/camera/coordinate-spaces'
import { invertTransform, transformPoint } from '@smidge/core/geometry/affine-transform'
import { containsPoint, FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { CameraController } from '@/lib/camera/camera-controller'
import { EXPOSURE_DRAG_PX_PER_EV } from '@/lib/camera/control-limits'

/** `x` and `y` are layout points in the viewfinder. A tap beside the preview is ignored. */
export function applyTap(controller: CameraController, { x, y }: { x: number; y: number }): void {
  const state = controller.store.getState()
  const { width, height } = state.viewfinderSize
  const viewfinderPoint = { x: x / width, y: y / height }
  const framePoint = transformPoint(getViewfinderToFrameTransform(state), viewfinderPoint)
  if (containsPoint(FULL_FRAME_RECT, framePoint)) controller.focusAtPoint(framePoint)
}

/**
 * Dragging up brightens, however the phone is held. Like a pinch, it is applied as an increment,
 * so reversing direction at a limit takes effect at once.
 */
export function applyDrag(
  controller: CameraController,
  { changeX, changeY }: { changeX: number; changeY: number }
): void {
  const state = controller.store.getState()
  const { b, d } = invertTransform(getFrameToPreviewTransform(state))
  const upwardPx = -(b * changeX + d * changeY)
  controller.setExposureBias(state.exposureBiasEv + upwardPx / EXPOSURE_DRAG_PX_PER_EV)
}

export function applyPinch(
  controller: CameraController,
  { scaleChange }: { scaleChange: number }
): void {
  // The recognizer divides by the distance between the fingers, which can be 0.
  if (!Number.isFinite(scaleChange) || scaleChange <= 0) return
  controller.setZoomFactor(controller.store.getState().zoomFactor * scaleChange)
}

import type { CameraState } from '../../camera/camera-state'
import type { SceneType, SubjectLabel } from '../scene-analysis'
import type { Threshold } from './hysteresis'

/** The `getSubjectSize` that raises `zoom_in`, and the one that it aims for. */
const DEFAULT_SIZES = { minSize: 0.45, targetSize: 0.64 }
const SIZE_OVERRIDES: Partial<Record<SubjectLabel, typeof DEFAULT_SIZES>> = {
  document: { minSize: 0.48, targetSize: 0.76 },
  object: { minSize: 0.42, targetSize: 0.64 },
}
/** Ratios of `zoomFactor` to `getWidestZoomFactor`. */
const ZOOMED_RATIO = { entry: 1.2, exit: 1.1 }

export function getTargetSizes(label: SubjectLabel): typeof DEFAULT_SIZES {
  return SIZE_OVERRIDES[label] ?? DEFAULT_SIZES
}

export function isWideView(sceneType: SceneType | null): boolean {
  return sceneType === 'landscape' || sceneType === 'night'
}

/** Not below 1, because an ultra-wide lens distorts a subject that is cut off at 1×. */
export function getWidestZoomFactor({ capabilities }: CameraState): number {
  return Math.max(1, capabilities.minZoomFactor)
}

export function isZoomed(cameraState: CameraState, threshold: Threshold): boolean {
  return cameraState.zoomFactor >= getWidestZoomFactor(cameraState) * ZOOMED_RATIO[threshold]
}

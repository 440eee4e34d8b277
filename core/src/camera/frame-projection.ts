import type { NormalizedPoint, NormalizedRect } from '../geometry/types'

/** The centered part of the upright camera image that the frame shows. */
export interface FrameCrop {
  widthFraction: number
  heightFraction: number
  /** Device rotation. Boxes cannot be projected between two rotations. */
  rotationDegrees: number
}

/** Magnification of the frame along each axis, relative to the unzoomed and uncropped image. */
export interface FrameScale {
  x: number
  y: number
}

export const FULL_FRAME_CROP: FrameCrop = {
  widthFraction: 1,
  heightFraction: 1,
  rotationDegrees: 0,
}

export function getFrameScale(zoomFactor: number, frameCrop: FrameCrop): FrameScale {
  return { x: zoomFactor / frameCrop.widthFraction, y: zoomFactor / frameCrop.heightFraction }
}

/** Zoom and crop both scale about the frame's center. The result may lie outside the frame. */
export function projectPoint(
  point: NormalizedPoint,
  sourceScale: FrameScale,
  targetScale: FrameScale
): NormalizedPoint {
  return {
    x: 0.5 + ((point.x - 0.5) * targetScale.x) / sourceScale.x,
    y: 0.5 + ((point.y - 0.5) * targetScale.y) / sourceScale.y,
  }
}

export function projectRect(
  rect: NormalizedRect,
  sourceScale: FrameScale,
  targetScale: FrameScale
): NormalizedRect {
  return {
    ...projectPoint(rect, sourceScale, targetScale),
    width: (rect.width * targetScale.x) / sourceScale.x,
    height: (rect.height * targetScale.y) / sourceScale.y,
  }
}

import { clampNumber } from '../math'
import type { FrameMargins, NormalizedPoint, NormalizedRect, PixelSize } from './types'

export const FULL_FRAME_RECT: NormalizedRect = { x: 0, y: 0, width: 1, height: 1 }

export function getRectCenter(rect: NormalizedRect): NormalizedPoint {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 }
}

export function getRectArea(rect: NormalizedRect): number {
  return rect.width * rect.height
}

export function createCenteredRect(
  center: NormalizedPoint,
  width: number,
  height: number
): NormalizedRect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height }
}

export function containsPoint(rect: NormalizedRect, point: NormalizedPoint): boolean {
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  )
}

/** Disjoint rectangles yield a rectangle of zero area. */
export function intersectRects(first: NormalizedRect, second: NormalizedRect): NormalizedRect {
  const x = Math.max(first.x, second.x)
  const y = Math.max(first.y, second.y)
  const right = Math.min(first.x + first.width, second.x + second.width)
  const bottom = Math.min(first.y + first.height, second.y + second.height)
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) }
}

export function clipRectToFrame(rect: NormalizedRect): NormalizedRect {
  return intersectRects(rect, FULL_FRAME_RECT)
}

export function expandRect(rect: NormalizedRect, margin: number): NormalizedRect {
  return createCenteredRect(getRectCenter(rect), rect.width + 2 * margin, rect.height + 2 * margin)
}

/** Distance from each side of `rect` to the frame's edge; negative where `rect` extends past it. */
export function getFrameMargins(rect: NormalizedRect): FrameMargins {
  return {
    left: rect.x,
    top: rect.y,
    right: 1 - rect.x - rect.width,
    bottom: 1 - rect.y - rect.height,
  }
}

export function getBoundingRect(rects: readonly NormalizedRect[]): NormalizedRect {
  const x = Math.min(...rects.map((rect) => rect.x))
  const y = Math.min(...rects.map((rect) => rect.y))
  const right = Math.max(...rects.map((rect) => rect.x + rect.width))
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height))
  return { x, y, width: right - x, height: bottom - y }
}

export function getIntersectionOverUnion(first: NormalizedRect, second: NormalizedRect): number {
  const intersectionArea = getRectArea(intersectRects(first, second))
  const unionArea = getRectArea(first) + getRectArea(second) - intersectionArea
  return unionArea === 0 ? 0 : intersectionArea / unionArea
}

/** Pixel indices; `right` and `bottom` are exclusive. */
interface PixelBounds {
  left: number
  top: number
  right: number
  bottom: number
}

/** The pixels of `region`, clipped to the image and never empty. */
export function getPixelBounds(region: NormalizedRect, { width, height }: PixelSize): PixelBounds {
  const left = clampNumber(Math.round(region.x * width), 0, width - 1)
  const top = clampNumber(Math.round(region.y * height), 0, height - 1)
  return {
    left,
    top,
    right: clampNumber(Math.round((region.x + region.width) * width), left + 1, width),
    bottom: clampNumber(Math.round((region.y + region.height) * height), top + 1, height),
  }
}

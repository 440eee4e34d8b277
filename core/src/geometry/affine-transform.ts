import type { NormalizedPoint, NormalizedRect } from './types'

/** Maps (x, y) to (a·x + c·y + e, b·x + d·y + f), as the CSS `matrix()` function does. */
export interface AffineTransform {
  a: number
  b: number
  c: number
  d: number
  e: number
  f: number
}

export const IDENTITY_TRANSFORM: AffineTransform = { a: 1, b: 0, c: 0, d: 1, e: 0, f: 0 }

const QUARTER_TURN_TRANSFORMS: AffineTransform[] = [
  IDENTITY_TRANSFORM,
  { a: 0, b: -1, c: 1, d: 0, e: 0, f: 1 },
  createCenteredScale(-1, -1),
  { a: 0, b: 1, c: -1, d: 0, e: 1, f: 0 },
]

/** Rotates about the center of the unit square. `angleDegrees` is 0, 90, 180 or 270. */
export function getCounterclockwiseRotation(angleDegrees: number): AffineTransform {
  return QUARTER_TURN_TRANSFORMS[angleDegrees / 90]
}

/** Maps the unit square onto `rect`. */
export function createRectTransform({ x, y, width, height }: NormalizedRect): AffineTransform {
  return { a: width, b: 0, c: 0, d: height, e: x, f: y }
}

/** Scales about the center of the unit square. A factor of -1 mirrors that axis. */
export function createCenteredScale(scaleX: number, scaleY: number): AffineTransform {
  return { a: scaleX, b: 0, c: 0, d: scaleY, e: (1 - scaleX) / 2, f: (1 - scaleY) / 2 }
}

/** The result applies `transforms` from first to last. */
export function composeTransforms(...transforms: AffineTransform[]): AffineTransform {
  return transforms.reduce((first, second) => ({
    a: second.a * first.a + second.c * first.b,
    b: second.b * first.a + second.d * first.b,
    c: second.a * first.c + second.c * first.d,
    d: second.b * first.c + second.d * first.d,
    e: second.a * first.e + second.c * first.f + second.e,
    f: second.b * first.e + second.d * first.f + second.f,
  }))
}

export function invertTransform({ a, b, c, d, e, f }: AffineTransform): AffineTransform {
  const determinant = a * d - b * c
  return {
    a: d / determinant,
    b: -b / determinant,
    c: -c / determinant,
    d: a / determinant,
    e: (c * f - d * e) / determinant,
    f: (b * e - a * f) / determinant,
  }
}

export function transformPoint(
  { a, b, c, d, e, f }: AffineTransform,
  { x, y }: NormalizedPoint
): NormalizedPoint {
  return { x: a * x + c * y + e, y: b * x + d * y + f }
}

/** `transform` must rotate by a multiple of 90°, so that the result is axis-aligned. */
export function transformRect(transform: AffineTransform, rect: NormalizedRect): NormalizedRect {
  const start = transformPoint(transform, rect)
  const end = transformPoint(transform, { x: rect.x + rect.width, y: rect.y + rect.height })
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  }
}

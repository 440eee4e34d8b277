import type { GestureTouchEvent } from 'react-native-gesture-handler'
import { GRID_COLUMN_COUNTS, type Settings } from '@/lib/settings/settings'

const MIN_PINCH_SCALE = 1.12
/** A released swipe is judged by where its velocity would carry it in this time. */
const SWIPE_PROJECTION_SECONDS = 0.15

export type ColumnCount = Settings['gridColumns']

/** Spreading the fingers (`scale` above 1) enlarges the photos, so it selects fewer columns. */
export function getPinchedColumnCount(columnCount: ColumnCount, scale: number): ColumnCount {
  const step = Number(scale < 1 / MIN_PINCH_SCALE) - Number(scale > MIN_PINCH_SCALE)
  return GRID_COLUMN_COUNTS[GRID_COLUMN_COUNTS.indexOf(columnCount) + step] ?? columnCount
}

/** Returns the sign of a swipe along one axis, or 0 if it ends within `thresholdPx`. */
export function getSwipeDirection(
  translationPx: number,
  velocityPxPerS: number,
  thresholdPx: number
): number {
  'worklet'
  const projectedPx = translationPx + velocityPxPerS * SWIPE_PROJECTION_SECONDS
  // A flick back toward the start cancels the swipe and does not reverse it.
  const direction = Math.sign(translationPx)
  return projectedPx * direction > thresholdPx ? direction : 0
}

/** In the view's coordinates. A pinch's own `focalX` and `focalY` are page coordinates in a browser. */
export function getTouchCenter({ allTouches }: GestureTouchEvent): { x: number; y: number } {
  'worklet'
  const [first, last] = [allTouches[0], allTouches[allTouches.length - 1]]
  return { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 }
}

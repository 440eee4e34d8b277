import { expect, it } from 'vitest'
import { getPinchedColumnCount, getSwipeDirection } from '@/components/gallery/photo-gestures'

it.each([
  [3, 2, 1],
  [3, 0.5, 5],
  [3, 1.05, 3],
  [1, 2, 1],
  [5, 0.5, 5],
  [5, 2, 3],
])('getPinchedColumnCount(%i, %f) returns %i', (columnCount, scale, expectedColumnCount) => {
  expect(getPinchedColumnCount(columnCount, scale)).toBe(expectedColumnCount)
})

it.each([
  ['a long drag', -100, 0, -1],
  ['a short drag', 30, 0, 0],
  ['a short flick', 30, 900, 1],
  ['a long drag flicked back', 100, -2_000, 0],
])('getSwipeDirection classifies %s', (_name, translationPx, velocityPxPerS, expectedDirection) => {
  expect(getSwipeDirection(translationPx, velocityPxPerS, 80)).toBe(expectedDirection)
})

import { getIntersectionOverUnion } from '@smidge/core/geometry/rect'
import { describe, expect, it } from 'vitest'
import { detectHorizon } from '../../src/analysis/scene/horizon'
import { locateDocument } from '../../src/analysis/subject/inanimate-subjects'
import { createGrayImage } from './sample-frames'

describe('detectHorizon', () => {
  it.each([
    [0, 384, 512],
    [4, 384, 512],
    [-9, 512, 288],
  ])('measures %d degrees in a %dx%d frame', (angleDegrees, width, height) => {
    const slope = Math.tan((angleDegrees * Math.PI) / 180)
    const image = createGrayImage(
      (x, y) => (y < 0.4 * height + slope * (x - width / 2) ? 200 : 90),
      { width, height }
    )
    const horizon = detectHorizon(image)
    expect(horizon?.angleDegrees).toBeCloseTo(angleDegrees, 0)
    expect(horizon?.centerY).toBeCloseTo(0.4, 2)
    expect(horizon?.confidence).toBe(1)
  })

  it('returns null for a mountain ridge', () => {
    expect(
      detectHorizon(createGrayImage((x, y) => (y < 200 + 40 * Math.sin(x / 40) ? 200 : 90)))
    ).toBeNull()
  })
})

describe('locateDocument', () => {
  it('bounds a printed page on a darker desk', () => {
    const isOnPage = (x: number, y: number) => x >= 96 && x < 288 && y >= 128 && y < 448
    const image = createGrayImage((x, y) => (isOnPage(x, y) && y % 13 > 2 ? 235 : 80))
    const expectedBox = { x: 0.25, y: 0.25, width: 0.5, height: 0.625 }
    expect(getIntersectionOverUnion(locateDocument(image), expectedBox)).toBeGreaterThan(0.9)
  })
})

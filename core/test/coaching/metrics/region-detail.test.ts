import { describe, expect, it } from 'vitest'
import { createImageSampler } from '../../../src/coaching/metrics/image-sampler'
import { measureDetailFraction } from '../../../src/coaching/metrics/region-detail'
import { readThumbnail } from '../../../src/coaching/metrics/thumbnail'
import { FULL_FRAME_RECT } from '../../../src/geometry/rect'
import { overlayPattern, renderFrame, type Pattern } from './synthetic-frames'

const UPPER_HALF = { x: 0, y: 0, width: 1, height: 0.5 }
const LOWER_HALF = { ...UPPER_HALF, y: 0.5 }

const createCheckerboard =
  (cellPx: number): Pattern =>
  (x, y) =>
    (Math.floor(x / cellPx) + Math.floor(y / cellPx)) % 2 ? 90 : 170
const createThumbnail = (pattern: Pattern, options = {}) =>
  readThumbnail(createImageSampler(renderFrame(pattern, options)))

describe('measureDetailFraction', () => {
  it.each([
    ['a gradient', (_x, y) => 100 + y / 5, {}],
    ['a fine texture', createCheckerboard(7), {}],
    ['a dark, noisy wall', () => 20, { noiseSigma: 8 }],
  ])('finds no outlines in %s', (_name, pattern, options) => {
    const thumbnail = createThumbnail(pattern, options)
    expect(measureDetailFraction(thumbnail, FULL_FRAME_RECT)).toBeLessThan(0.1)
  })

  it.each([-2, 0, 1])('measures only the given region at a gain of %d EV', (gainEv) => {
    const pattern = overlayPattern(() => 130, UPPER_HALF, createCheckerboard(50))
    const thumbnail = createThumbnail(pattern, { gainEv })
    expect(measureDetailFraction(thumbnail, UPPER_HALF)).toBeGreaterThan(0.7)
    expect(measureDetailFraction(thumbnail, LOWER_HALF)).toBe(0)
    expect(measureDetailFraction(thumbnail, FULL_FRAME_RECT, UPPER_HALF)).toBe(0)
  })

  it('returns null for a region that is thinner than two cells', () => {
    const thumbnail = createThumbnail(createCheckerboard(50))
    expect(measureDetailFraction(thumbnail, { ...UPPER_HALF, height: 0.05 })).toBeNull()
  })
})

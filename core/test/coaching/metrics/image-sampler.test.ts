import { describe, expect, it } from 'vitest'
import { createImageSampler } from '../../../src/coaching/metrics/image-sampler'
import { FULL_FRAME_RECT } from '../../../src/geometry/rect'
import type { NormalizedRect } from '../../../src/geometry/types'
import { renderFrame } from './synthetic-frames'

const sampler = createImageSampler(
  renderFrame((x, y) => 10 * y + x, { size: { width: 6, height: 6 } })
)

function readLevels(region: NormalizedRect, width: number, height: number) {
  return [...sampler.readRegion(region, { width, height }).data].filter(
    (_, index) => index % 4 === 0
  )
}

describe('createImageSampler', () => {
  it('copies a pixel-aligned region exactly', () => {
    const region = { x: 1 / 6, y: 2 / 6, width: 3 / 6, height: 2 / 6 }
    expect(readLevels(region, 3, 2)).toEqual([21, 22, 23, 31, 32, 33])
  })

  it('reduces by selecting the pixel under each output center', () => {
    expect(readLevels(FULL_FRAME_RECT, 2, 2)).toEqual([11, 14, 41, 44])
  })

  it('repeats the edge pixel outside the image', () => {
    expect(readLevels({ x: 4 / 6, y: 0, width: 4 / 6, height: 1 / 6 }, 4, 1)).toEqual([4, 5, 5, 5])
  })
})

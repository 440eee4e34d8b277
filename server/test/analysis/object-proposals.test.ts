import { createCenteredRect, FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import { describe, expect, it } from 'vitest'
import { createThumbnail } from '../../src/analysis/image/thumbnail'
import { findSolePortion } from '../../src/analysis/subject/object-proposals'
import { createGreyImage } from './sample-frames'

const PORTION = { label: 'object', score: 0.7, box: { x: 0.1, y: 0.3, width: 0.4, height: 0.4 } }
const EMPTY_PLATE = createThumbnail(createGreyImage(() => 220))

describe('findSolePortion', () => {
  it('returns the only item on an empty plate that fills the frame', () => {
    expect(findSolePortion(FULL_FRAME_RECT, [PORTION], EMPTY_PLATE)).toBe(PORTION)
  })

  it('returns null for an item among other food', () => {
    const fullPlate = createThumbnail(createGreyImage((x) => 128 + 80 * Math.sin(x / 6)))
    expect(findSolePortion(FULL_FRAME_RECT, [PORTION], fullPlate)).toBeNull()
  })

  it('returns null when the whole plate is in view', () => {
    const dishBox = createCenteredRect({ x: 0.5, y: 0.5 }, 0.9, 0.9)
    expect(findSolePortion(dishBox, [PORTION], EMPTY_PLATE)).toBeNull()
  })
})

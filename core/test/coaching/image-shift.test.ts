import { describe, expect, it } from 'vitest'
import { estimateImageShift } from '../../src/coaching/metrics/image-shift'
import { FULL_FRAME_RECT } from '../../src/geometry/rect'

const [WIDTH, HEIGHT] = [96, 128]

/** Soft discs at pseudo-random positions, shifted by a number of samples. */
function createThumbnail({ shiftX = 0, shiftY = 0, gain = 1, seed = 1 } = {}) {
  const hashIndex = (index: number) => Math.abs(Math.sin(seed * 91.7 + index) * 4375.85) % 1
  const discs = Array.from({ length: 40 }, (_, index) => ({
    x: (2 * hashIndex(index) - 0.5) * WIDTH + shiftX,
    y: (2 * hashIndex(index + 100) - 0.5) * HEIGHT + shiftY,
    radius: 6 + 14 * hashIndex(index + 200),
  }))
  const luma = new Uint8Array(WIDTH * HEIGHT).map((_, index) => {
    const getCoverage = ({ x, y, radius }) =>
      1 / (1 + Math.exp(Math.hypot((index % WIDTH) - x, Math.floor(index / WIDTH) - y) - radius))
    return (
      gain *
      Math.min(
        255,
        discs.reduce((sum, disc) => sum + 60 * getCoverage(disc), 40)
      )
    )
  })
  return { width: WIDTH, height: HEIGHT, luma, maxChannel: luma }
}

describe('estimateImageShift', () => {
  const previous = createThumbnail()

  it.each([
    { shiftX: 2.5, shiftY: 0 },
    { shiftX: -20, shiftY: 0 },
    { shiftX: 0, shiftY: 15 },
    { shiftX: 6, shiftY: -8, gain: 0.4 },
  ])('measures %o', (change) => {
    expect(estimateImageShift(previous, createThumbnail(change), FULL_FRAME_RECT)).toEqual({
      x: expect.closeTo(change.shiftX / WIDTH),
      y: expect.closeTo(change.shiftY / HEIGHT),
    })
  })

  it('returns exactly 0 for a static frame, so that a track cannot drift', () => {
    const region = { x: 0.1, y: 0.3, width: 0.5, height: 0.5 }
    expect(estimateImageShift(previous, createThumbnail({ gain: 0.8 }), region)).toEqual({
      x: 0,
      y: 0,
    })
  })

  it.each([
    ['rows', 12],
    ['rows', 40],
    ['columns', 40],
  ])('returns 0 for rolling-shutter banding across %s with a period of %i', (lines, period) => {
    const addBands = (phaseRad: number) => ({
      ...previous,
      luma: previous.luma.map((level, index) => {
        const line = lines === 'rows' ? Math.floor(index / WIDTH) : index % WIDTH
        return (100 + level / 4) * (1 + 0.3 * Math.sin(phaseRad + (2 * Math.PI * line) / period))
      }),
    })
    expect(estimateImageShift(addBands(0), addBands(2), FULL_FRAME_RECT)).toEqual({ x: 0, y: 0 })
  })

  it.each([{ seed: 2 }, { gain: 0 }])('returns null for the unrelated frame %o', (change) => {
    expect(estimateImageShift(previous, createThumbnail(change), FULL_FRAME_RECT)).toBeNull()
  })
})

import { describe, expect, it } from 'vitest'
import type { CueId } from '../../../src/coaching/cue'
import { evaluateClippingCues } from '../../../src/coaching/rules/exposure-clipping-rules'
import { evaluateExposureCues } from '../../../src/coaching/rules/exposure-rules'
import { createFrameContext, renderFrame } from '../metrics/synthetic-frames'

/** 10,000 pixels, all of which are sampled; `pixelCount` scattered ones are at `luma`. */
function createContext(pixelCount: number, luma: number, latchedCueIds: CueId[] = []) {
  const frame = renderFrame(
    (x, y) => (((100 * y + x) * 3_571) % 10_000 < pixelCount ? luma : 210),
    {
      size: { width: 100, height: 100 },
    }
  )
  return createFrameContext(frame, { latchedCueIds })
}

const BOUNDARY_CASES = [
  [501, 251, ['overexposure']],
  [500, 251, []],
  [500, 255, []],
  [9_000, 250, []],
  [4_001, 19, ['underexposure']],
  [4_000, 19, []],
  [4_000, 0, []],
  [4_500, 20, []],
] as const

describe('evaluateClippingCues', () => {
  it.each(BOUNDARY_CASES)('%i pixels at luma %i raise %j', (pixelCount, luma, expectedCueIds) => {
    const cues = evaluateClippingCues(createContext(pixelCount, luma))
    expect(cues.map(({ id }) => id)).toEqual(expectedCueIds)
  })

  it.each([
    ['overexposure', 255, 450, 400],
    ['bright_background', 255, 450, 400],
    ['underexposure', 10, 3_900, 3_800],
    ['dark_background', 10, 3_900, 3_800],
  ] as const)(
    'applies the exit threshold while %s is latched',
    (cueId, luma, latchedCount, exitCount) => {
      expect(evaluateClippingCues(createContext(latchedCount, luma, [cueId]))).toHaveLength(1)
      expect(evaluateClippingCues(createContext(exitCount, luma, [cueId]))).toEqual([])
    }
  )
})

describe('the clipping checks in a session', () => {
  const BRIGHT_CUE_IDS = ['overexposure', 'bright_background']
  const DARK_CUE_IDS = ['underexposure', 'dark_background']
  const countCues = (context, cueIds) =>
    evaluateExposureCues(context).filter(({ id }) => cueIds.includes(id)).length

  it.each([
    [501, 251, BRIGHT_CUE_IDS],
    [4_001, 19, DARK_CUE_IDS],
    [10_000, 255, ['overexposure']],
  ])('%i pixels at luma %i raise one of %j', (pixelCount, luma, cueIds) => {
    expect(countCues(createContext(pixelCount, luma), cueIds)).toBe(1)
  })

  it('raises a cue for each end that clips, but never two opposite corrections', () => {
    const context = createFrameContext(renderFrame((_, y) => (y < 100 ? 255 : 5)))
    expect(countCues(context, BRIGHT_CUE_IDS)).toBe(1)
    expect(countCues(context, DARK_CUE_IDS)).toBe(1)
    expect(countCues(context, ['overexposure', 'underexposure'])).toBeLessThan(2)
  })
})

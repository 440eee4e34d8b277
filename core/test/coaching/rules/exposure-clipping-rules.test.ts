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

describe.each([evaluateClippingCues, evaluateExposureCues])(
  'clipping in $name',
  (evaluateRules) => {
    it.each([
      [501, 251, ['overexposure']],
      [500, 251, []],
      [500, 255, []],
      [9_000, 250, []],
      [4_001, 19, ['underexposure']],
      [4_000, 19, []],
      [4_000, 0, []],
      [4_500, 20, []],
    ])('%i pixels at luma %i raise %j', (pixelCount, luma, expectedCueIds) => {
      expect(evaluateRules(createContext(pixelCount, luma)).map(({ id }) => id)).toEqual(
        expectedCueIds
      )
    })

    it.each([
      ['overexposure', 255, 450, 400],
      ['underexposure', 10, 3_900, 3_800],
    ] as const)(
      'holds a raised %s until its exit threshold',
      (cueId, luma, heldCount, exitCount) => {
        expect(evaluateRules(createContext(heldCount, luma, [cueId]))).toMatchObject([
          { id: cueId },
        ])
        expect(evaluateRules(createContext(exitCount, luma, [cueId]))).toEqual([])
      }
    )

    it.each([
      ['overexposure', 255],
      ['underexposure', 0],
    ])('raises %s with a finite errorMagnitude on a uniform frame', (cueId, luma) => {
      const cue = evaluateRules(createContext(10_000, luma)).find(({ id }) => id === cueId)
      expect(Number.isFinite(cue?.errorMagnitude)).toBe(true)
    })

    it('raises both cues, each with one small step, when both ends clip', () => {
      const frame = renderFrame((_, y) => (y < 100 ? 255 : 5))
      expect(evaluateRules(createFrameContext(frame)).slice(-2)).toMatchObject([
        { id: 'overexposure', correction: { exposureBiasEv: -0.3 } },
        { id: 'underexposure', correction: { exposureBiasEv: 0.3 } },
      ])
    })
  }
)

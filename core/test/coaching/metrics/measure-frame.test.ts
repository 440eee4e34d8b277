import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'
import { isFeaturelessFrame } from '../../../src/coaching/metrics/featureless-frame'
import { createImageSampler } from '../../../src/coaching/metrics/image-sampler'
import { measureFrame, measureFrameExposure } from '../../../src/coaching/metrics/measure-frame'
import { getLuma } from '../../../src/coaching/metrics/thumbnail'
import { createDiscs, createWholeSubject, renderFrame } from './synthetic-frames'

function measurePattern(...parameters: Parameters<typeof renderFrame>) {
  return measureFrame(createImageSampler(renderFrame(...parameters)), null)
}

describe('measureFrame', () => {
  it('subtracts the variance of reductionSigmaPx from that of blurSigmaPx', () => {
    const sampler = createImageSampler(renderFrame(createDiscs()))
    const [fullSigmaPx, reducedSigmaPx] = [0, 0.2].map(
      (reductionSigmaPx) => measureFrame({ ...sampler, reductionSigmaPx }, null).blurSigmaPx
    )
    expect(fullSigmaPx ** 2 - reducedSigmaPx ** 2).toBeCloseTo(0.04, 5)
  })

  it('takes one readback for exposure, and two with or without a subject', () => {
    const sampler = createImageSampler(renderFrame(createDiscs()))
    const readRegion = vi.spyOn(sampler, 'readRegion')
    measureFrameExposure(sampler)
    expect(readRegion.mock.calls.map(([, size]) => size)).toEqual([{ width: 96, height: 128 }])
    measureFrame(sampler, null)
    expect(readRegion).toHaveBeenCalledTimes(1 + 2)
    measureFrame(sampler, createWholeSubject('dog'))
    expect(readRegion).toHaveBeenCalledTimes(1 + 2 + 2)
  })

  it('fills the thumbnail with the luma and the largest channel of each sample', () => {
    const { thumbnail } = measurePattern(() => 200, { tint: [0.5, 0.2, 1] })
    expect([thumbnail.luma[0], thumbnail.maxChannel[0]]).toEqual([getLuma(100, 40, 200), 200])
  })

  it.each([3, 8])('estimates a noiseSigma of %i to within a third', (noiseSigma) => {
    const metrics = measurePattern(createDiscs(), { noiseSigma })
    expect(Math.abs(metrics.noiseSigma / noiseSigma - 1)).toBeLessThan(1 / 3)
  })

  it('does not count fine texture as noise', () => {
    const metrics = measurePattern((x, y) => 128 + 60 * Math.sin(1.1 * x) * Math.sin(0.9 * y))
    expect(metrics.noiseSigma).toBeLessThan(1)
  })

  it('returns finite values for any frame size and focusBox', () => {
    const edgePx = fc.oneof(fc.integer({ min: 1, max: 24 }), fc.integer({ min: 1, max: 512 }))
    const fraction = fc.double({ min: 0, max: 1, noNaN: true })
    const box = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction })
    fc.assert(
      fc.property(edgePx, edgePx, box, (width, height, focusBox) => {
        const frame = renderFrame(createDiscs(), { size: { width, height } })
        const metrics = measureFrame(createImageSampler(frame), {
          ...createWholeSubject('dog'),
          focusBox,
        })
        const values = [metrics.frameSharpness, metrics.subjectSharpness]
          .flatMap(Object.values)
          .flat()
        expect([metrics.noiseSigma, metrics.blurSigmaPx, ...values].every(Number.isFinite)).toBe(
          true
        )
        expect(metrics.subjectTone.luma.sampleCount).toBeGreaterThan(0)
      }),
      { seed: 1, numRuns: 60 }
    )
  })
})

describe('isFeaturelessFrame', () => {
  it.each([0, 2, 6])('is true for a shaded wall with a noiseSigma of %i', (noiseSigma) => {
    const metrics = measurePattern((x, y) => 120 + 0.1 * x + 0.1 * y, { noiseSigma })
    expect(isFeaturelessFrame(metrics)).toBe(true)
  })

  it('is true for a dark frame with the coarse noise that JPEG compression leaves', () => {
    const metrics = measurePattern((x, y) => 15 + 6 * Math.sin(0.7 * x) * Math.sin(0.6 * y))
    expect(isFeaturelessFrame(metrics)).toBe(true)
  })

  it('is false for a dark, blurred scene', () => {
    const metrics = measurePattern(createDiscs({ widthX: 12, widthY: 12 }), { gainEv: -5 })
    expect(isFeaturelessFrame(metrics)).toBe(false)
  })
})

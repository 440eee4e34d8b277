import { evaluateNetwork } from '@smidge/core/neural-network'
import { describe, expect, it } from 'vitest'
import { fitNetwork } from '../scripts/fit-network'

const INPUT_VALUES = Array.from({ length: 21 }, (_, index) => 100 + index)

function fitFunction(getTarget, monotonicFeatureCount) {
  const samples = INPUT_VALUES.flatMap((first) =>
    INPUT_VALUES.map((second) => ({ features: [first, second], target: getTarget(first, second) }))
  )
  return fitNetwork(samples, {
    hiddenUnitCounts: [8, 4],
    monotonicFeatureCount,
    epochCount: 150,
    weightDecay: 0,
    seed: 'test',
    getLossGradient: (output, { target }) => output - target,
  })
}

describe('fitNetwork', () => {
  const getDistance = (first, second) => (Math.abs(first - 110) + Math.abs(second - 110)) / 10

  it('fits a nonlinear function of unscaled features', () => {
    const network = fitFunction(getDistance, 0)
    expect(evaluateNetwork(network, [102, 115])).toBeCloseTo(1.3, 1)
    expect(evaluateNetwork(network, [113, 108])).toBeCloseTo(0.5, 1)
  })

  it('constrains only the first monotonicFeatureCount features', () => {
    const network = fitFunction(getDistance, 1)
    const outputs = INPUT_VALUES.map((first) => evaluateNetwork(network, [first, 110]))
    expect(outputs).toEqual(outputs.toSorted((first, second) => first - second))
    expect(evaluateNetwork(network, [110, 100])).toBeGreaterThan(outputs[10] + 0.5)
  })

  it('rejects a feature vector of another length', () => {
    const network = [{ weights: [[1, 2]], biases: [0] }]
    expect(() => evaluateNetwork(network, [1])).toThrow('features.length must be 2, received 1')
  })
})

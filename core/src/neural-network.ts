/** A fully connected layer. `weights[unitIndex]` holds one weight for each input. */
interface NetworkLayer {
  weights: number[][]
  biases: number[]
}

/** The hidden layers, and last a linear layer of one unit. */
export type NeuralNetwork = NetworkLayer[]

/** The mean output of `networks`. */
export function evaluateEnsemble(
  networks: readonly NeuralNetwork[],
  features: readonly number[]
): number {
  return (
    networks.reduce((sum, network) => sum + evaluateNetwork(network, features), 0) / networks.length
  )
}

export function evaluateNetwork(network: NeuralNetwork, features: readonly number[]): number {
  const inputCount = network[0].weights[0].length
  if (features.length !== inputCount) {
    throw new Error(`features.length must be ${inputCount}, received ${features.length}`)
  }
  return network.reduce(
    (inputs, { weights, biases }, layerIndex) =>
      weights.map((unitWeights, unitIndex) => {
        let sum = biases[unitIndex]
        for (let index = inputs.length; index-- > 0;) sum += unitWeights[index] * inputs[index]
        return layerIndex === network.length - 1 ? sum : applyActivation(sum, unitIndex)
      }),
    features
  )[0]
}

/**
 * Even units pass positive sums and odd units negative ones. Both functions are non-decreasing, so
 * non-negative weights give a monotonic network, which rectifiers alone would also make convex.
 */
export function applyActivation(sum: number, unitIndex: number): number {
  return sum > 0 === (unitIndex % 2 === 0) ? sum : 0
}

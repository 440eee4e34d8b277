import { applyActivation, type NeuralNetwork } from '@smidge/core/neural-network'
import { createRandomBytes, getRandomNumber } from './training/random-bytes'

const BATCH_SIZE = 64
const INITIAL_LEARNING_RATE = 0.01
const GRADIENT_DECAY = 0.9
const SQUARED_GRADIENT_DECAY = 0.99
const SIGNIFICANT_DIGIT_COUNT = 4

export interface NetworkSample {
  features: readonly number[]
}

interface FitOptions<Sample extends NetworkSample> {
  hiddenUnitCounts: readonly number[]
  /** The output never falls when one of the first `monotonicFeatureCount` features rises. */
  monotonicFeatureCount: number
  epochCount: number
  weightDecay: number
  seed: string
  /** The derivative of the loss by `output`: `output - target` for a squared error. */
  getLossGradient(output: number, sample: Sample): number
}

/** The parameter arrays hold one row for each unit: `inputCount` weights, and then the bias. */
interface TrainingLayer {
  inputCount: number
  nonNegativeInputCount: number
  parameters: Float64Array
  gradients: Float64Array
  meanGradients: Float64Array
  meanSquaredGradients: Float64Array
  outputs: Float64Array
  outputGradients: Float64Array
}

/** Fits a network by projected AdamW. The result takes unscaled features and is deterministic. */
export function fitNetwork<Sample extends NetworkSample>(
  samples: readonly Sample[],
  options: FitOptions<Sample>
): NeuralNetwork {
  const scales = samples[0].features.map((_, index) => measureFeatureScale(samples, index))
  const rows = samples.map(({ features }) =>
    new Float64Array(features).map(
      (value, index) => (value - scales[index].mean) / scales[index].sigma
    )
  )
  const layers = createLayers(scales.length, options)
  const stepCount = Math.ceil((options.epochCount * samples.length) / BATCH_SIZE)
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const randomBytes = createRandomBytes(`${options.seed}:${stepIndex}`, 4 * BATCH_SIZE)
    for (let offset = 0; offset < randomBytes.length; offset += 4) {
      const index = randomBytes.readUInt32LE(offset) % samples.length
      const [output] = layers.reduce(propagateForward, rows[index])
      propagateBackward(layers, rows[index], options.getLossGradient(output, samples[index]))
    }
    const learningRate = INITIAL_LEARNING_RATE * (1 - stepIndex / stepCount)
    for (const layer of layers) updateParameters(layer, learningRate, options.weightDecay)
  }
  return layers.map((layer, index) => exportLayer(layer, index === 0 ? scales : []))
}

interface FeatureScale {
  mean: number
  sigma: number
}

function measureFeatureScale(samples: readonly NetworkSample[], index: number): FeatureScale {
  const mean = samples.reduce((sum, { features }) => sum + features[index], 0) / samples.length
  const squareSum = samples.reduce((sum, { features }) => sum + (features[index] - mean) ** 2, 0)
  return { mean, sigma: Math.sqrt(squareSum / samples.length) || 1 }
}

function createLayers(
  featureCount: number,
  { hiddenUnitCounts, monotonicFeatureCount, seed }: FitOptions<never>
): TrainingLayer[] {
  return [...hiddenUnitCounts, 1].map((unitCount, layerIndex) => {
    const inputCount = [featureCount, ...hiddenUnitCounts][layerIndex]
    const nonNegativeInputCount =
      layerIndex > 0 && monotonicFeatureCount > 0 ? inputCount : monotonicFeatureCount
    const length = unitCount * (inputCount + 1)
    return {
      inputCount,
      nonNegativeInputCount,
      // Weights of one sign do not cancel, so they start smaller.
      parameters: Float64Array.from({ length }, (_, index) =>
        index % (inputCount + 1) < nonNegativeInputCount
          ? getRandomNumber(`${seed}:${layerIndex}:${index}`, 0, 2) / inputCount
          : getRandomNumber(`${seed}:${layerIndex}:${index}`, -1, 1) / Math.sqrt(inputCount)
      ),
      gradients: new Float64Array(length),
      meanGradients: new Float64Array(length),
      meanSquaredGradients: new Float64Array(length),
      outputs: new Float64Array(unitCount),
      outputGradients: new Float64Array(unitCount),
    }
  })
}

function propagateForward(
  inputs: Float64Array,
  { inputCount, parameters, outputs }: TrainingLayer,
  layerIndex: number,
  layers: readonly TrainingLayer[]
): Float64Array {
  for (let unitIndex = 0, offset = 0; unitIndex < outputs.length; unitIndex++) {
    let sum = 0
    for (let index = 0; index < inputCount; index++) sum += parameters[offset++] * inputs[index]
    sum += parameters[offset++]
    outputs[unitIndex] = layerIndex === layers.length - 1 ? sum : applyActivation(sum, unitIndex)
  }
  return outputs
}

/** Adds one sample's gradient to each layer's `gradients`. */
function propagateBackward(
  layers: readonly TrainingLayer[],
  row: Float64Array,
  lossGradient: number
): void {
  layers[layers.length - 1].outputGradients[0] = lossGradient
  for (let layerIndex = layers.length - 1; layerIndex >= 0; layerIndex--) {
    const { inputCount, parameters, gradients, outputs, outputGradients } = layers[layerIndex]
    const previousLayer = layerIndex > 0 ? layers[layerIndex - 1] : null
    const inputs = previousLayer?.outputs ?? row
    const inputGradients = previousLayer?.outputGradients.fill(0)
    for (let unitIndex = 0; unitIndex < outputs.length; unitIndex++) {
      if (layerIndex < layers.length - 1 && outputs[unitIndex] === 0) continue
      const gradient = outputGradients[unitIndex]
      const offset = unitIndex * (inputCount + 1)
      for (let index = 0; index < inputCount; index++) {
        gradients[offset + index] += gradient * inputs[index]
        if (inputGradients) inputGradients[index] += gradient * parameters[offset + index]
      }
      gradients[offset + inputCount] += gradient
    }
  }
}

function updateParameters(layer: TrainingLayer, learningRate: number, weightDecay: number): void {
  const { inputCount, parameters, gradients, meanGradients, meanSquaredGradients } = layer
  for (let index = 0; index < parameters.length; index++) {
    const gradient = gradients[index]
    const inputIndex = index % (inputCount + 1)
    meanGradients[index] += (1 - GRADIENT_DECAY) * (gradient - meanGradients[index])
    meanSquaredGradients[index] +=
      (1 - SQUARED_GRADIENT_DECAY) * (gradient * gradient - meanSquaredGradients[index])
    const direction = meanGradients[index] / (Math.sqrt(meanSquaredGradients[index]) + 1e-8)
    const decay = inputIndex < inputCount ? weightDecay * parameters[index] : 0
    const value = parameters[index] - learningRate * (direction + decay)
    parameters[index] = inputIndex < layer.nonNegativeInputCount ? Math.max(0, value) : value
  }
  gradients.fill(0)
}

/** Folds the standardization by `inputScales` into the weights and biases. */
function exportLayer(
  { inputCount, parameters, outputs }: TrainingLayer,
  inputScales: readonly FeatureScale[]
): NeuralNetwork[number] {
  const roundValue = (value: number): number => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
  const getParameter = (unitIndex: number, index: number): number =>
    parameters[unitIndex * (inputCount + 1) + index]
  const weights = Array.from(outputs, (_, unitIndex) =>
    Array.from({ length: inputCount }, (_, index) =>
      roundValue(getParameter(unitIndex, index) / (inputScales.at(index)?.sigma ?? 1))
    )
  )
  const biases = weights.map((unitWeights, unitIndex) =>
    inputScales.reduce(
      (bias, { mean }, index) => bias - mean * unitWeights[index],
      getParameter(unitIndex, inputCount)
    )
  )
  return { weights, biases: biases.map(roundValue) }
}
